import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * Holds audio focus and a foreground service during playback. Null on iOS, where the audio
 * session and the audio background mode do the same.
 */
export interface Spec extends TurboModule {
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Audio focus was lost, the headphones were unplugged, or the user tapped Pause. */
  readonly onPauseRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('BackgroundPlaybackAndroid');
