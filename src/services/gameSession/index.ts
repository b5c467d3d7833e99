import type {Spec as GameSessionModule} from 'native/NativeGameSession';
import type {Permission} from 'services/permission';

export interface SessionStatus {
  title: string;
  statusText: string;
  keepsScreenOn: boolean;
}

export interface GameSession {
  /** Starts or updates the session. Rejects if its service cannot start. */
  start(status: SessionStatus): Promise<void>;
  stop(): void;
  isAmbient(): boolean;
  /** Returns a function that removes `listener`. */
  onAmbientUpdate(listener: (isAmbient: boolean) => void): () => void;
}

export function createGameSession(
  sessionModule: GameSessionModule,
  notificationPermission: Permission,
): GameSession {
  let currentStatus: SessionStatus | null = null;
  let hasRequestedPermission = false;

  async function publishStatus() {
    if (currentStatus !== null) {
      await sessionModule.start(currentStatus.title, currentStatus.statusText);
    }
  }

  return {
    async start(status) {
      currentStatus = status;
      sessionModule.setKeepScreenOn(status.keepsScreenOn);
      await publishStatus();
      if (!hasRequestedPermission) {
        hasRequestedPermission = true;
        // A notification posted before the grant stays hidden until reposted.
        if (await notificationPermission.request()) {
          await publishStatus();
        }
      }
    },
    stop() {
      currentStatus = null;
      sessionModule.setKeepScreenOn(false);
      sessionModule.stop();
    },
    isAmbient: () => sessionModule.isAmbient(),
    onAmbientUpdate(listener) {
      const subscription = sessionModule.onAmbientUpdate(listener);
      return () => subscription.remove();
    },
  };
}
