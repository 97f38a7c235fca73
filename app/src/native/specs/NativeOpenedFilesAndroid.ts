import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type OpenedFile = {
  /** A content:// URI that the app may read. */
  uri: string;
  name: string;
  byteCount: number | null;
};

/** Files from VIEW and SEND intents. Null on iOS, where an opened file arrives through Linking. */
export interface Spec extends TurboModule {
  /** Returns the file that was opened last, once. The first call enables `onFileOpened`. */
  takeFile(): Promise<OpenedFile | null>;
  readonly onFileOpened: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('OpenedFilesAndroid');
