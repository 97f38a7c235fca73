import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * On Android, react-native-fs counts the blocks that are reserved for the system as free, so it
 * never reports a full disk. Null on iOS.
 */
export interface Spec extends TurboModule {
  getAvailableByteCount(): Promise<number>;
}

export default TurboModuleRegistry.get<Spec>('FreeSpaceAndroid');
