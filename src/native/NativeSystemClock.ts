import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including deep sleep. */
  getElapsedRealtimeMs(): number;
  /** Milliseconds since boot, excluding deep sleep: the base of touch timestamps. */
  getUptimeMs(): number;
  /** Epoch milliseconds, which the user or the network can change. */
  getWallClockMs(): number;
  getBootCount(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemClock');
