import type {Spec as GameSessionModule} from 'native/NativeGameSession';
import type {WatchConditions} from './conditions';
import {FakeEmitter} from './FakeEmitter';

export class FakeGameSession implements GameSessionModule {
  /** The Ongoing Activity, or null while no session runs. */
  status: {title: string; statusText: string} | null = null;
  keepsScreenOn = false;
  private isDimmed = false;
  private readonly ambientUpdates = new FakeEmitter<boolean>();
  readonly onAmbientUpdate = this.ambientUpdates.subscribe;

  constructor(private readonly conditions: WatchConditions) {}

  async start(title: string, statusText: string): Promise<void> {
    if (!this.conditions.canStartSession) {
      throw new Error('startForeground is not allowed');
    }
    this.status = {title, statusText};
  }

  stop(): void {
    this.status = null;
  }

  setKeepScreenOn(isEnabled: boolean): void {
    this.keepsScreenOn = isEnabled;
  }

  isAmbient(): boolean {
    return this.isDimmed;
  }

  emitAmbientUpdate(isAmbient: boolean): void {
    this.isDimmed = isAmbient;
    this.ambientUpdates.emit(isAmbient);
  }
}
