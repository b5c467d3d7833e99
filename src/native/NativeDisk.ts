import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Calls fsync on `filePath`, which react-native-fs never does. */
  flushFile(filePath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Disk');
