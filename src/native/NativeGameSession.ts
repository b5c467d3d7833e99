import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Starts the foreground service, or updates its Ongoing Activity. Resolves
   * once the service is in the foreground and rejects if it cannot start.
   */
  start(title: string, statusText: string): Promise<void>;
  stop(): void;
  setKeepScreenOn(isEnabled: boolean): void;
  isAmbient(): boolean;
  /** Emits `isAmbient` on entry, on exit and on each periodic ambient update. */
  readonly onAmbientUpdate: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GameSession');
