import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Reports that a recording has lost the microphone, which react-native-nitro-sound does not. */
export interface Spec extends TurboModule {
  /** Must resolve before the recorder starts. */
  startMonitoring(): Promise<void>;
  stopMonitoring(): Promise<void>;
  isCallActive(): Promise<boolean>;
  /** The value is `call` or `microphone_in_use`. */
  readonly onInterruption: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioInterruptions');
