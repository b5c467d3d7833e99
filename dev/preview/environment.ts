import type {PhoneConditions, WatchConditions} from '../fakes/conditions';
import type {FakeLink} from '../fakes/FakeLink';
import type {Vibration} from '../fakes/haptics';

/** What the preview page shares with its two device frames. */
export interface PreviewEnvironment {
  link: FakeLink;
  watchConditions: WatchConditions;
  phoneConditions: PhoneConditions;
  fontScale: number;
  isWatchDimmed: boolean;
  /** Set by the watch frame. */
  onDimChange?(): void;
  logVibration(vibration: Vibration): void;
}

declare global {
  interface Window {
    preview: PreviewEnvironment;
  }
}
