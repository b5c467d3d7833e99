import {
  assembleWatchServices,
  type WatchServices,
} from 'services/watchServices';
import type {WatchConditions} from './conditions';
import {FakeDevice} from './FakeDevice';
import {FakeGameSession} from './FakeGameSession';
import {FakeSystemClock} from './FakeSystemClock';
import {createFakeHaptics, type Vibration} from './haptics';
import {createFakeRecorder} from './recorder';

export type SystemRequest =
  'microphonePermission' | 'notificationPermission' | 'settings' | 'exit';

export class FakeWatch extends FakeDevice<WatchConditions> {
  readonly clock = new FakeSystemClock();
  /** What the app asked the operating system to show or do, oldest first. */
  readonly systemRequests: SystemRequest[] = [];
  session: FakeGameSession | undefined;
  onVibrate: (vibration: Vibration) => void = () => undefined;

  /** Starts a new process and returns the shipped services over its fakes. */
  launch(): WatchServices {
    const {clock, conditions, systemRequests} = this;
    const {process, platform} = this.startProcess('watch');
    this.session = new FakeGameSession(conditions);

    const createPermission = (
      request: SystemRequest,
      isGranted: () => boolean,
    ) => ({
      check: async () => isGranted(),
      async request() {
        systemRequests.push(request);
        return isGranted();
      },
    });

    return assembleWatchServices({
      ...platform,
      systemClock: clock,
      haptics: createFakeHaptics(clock, conditions, process, vibration =>
        this.onVibrate(vibration),
      ),
      gameSession: this.session,
      recorder: createFakeRecorder(this.disk, conditions, process),
      microphonePermission: createPermission(
        'microphonePermission',
        () => conditions.microphone !== 'denied',
      ),
      notificationPermission: createPermission(
        'notificationPermission',
        () => true,
      ),
      openSystemSettings: () => systemRequests.push('settings'),
      exitApp: () => systemRequests.push('exit'),
    });
  }
}
