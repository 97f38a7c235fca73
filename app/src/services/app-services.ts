import type { AppSettings } from '../app-settings';
import type { AudioFileSource } from './audio-file-source';
import type { AudioPlayer } from './audio-player';
import type { AudioRecorder } from './audio-recorder';
import type { FileStore } from './file-store';
import type { IdentityProvider } from './identity-provider';
import type { MicrophonePermission } from './microphone-permission';
import type { NetworkMonitor } from './network-monitor';
import type { PurchasesService } from './purchases-service';
import type { RecordingNotification } from './recording-notification';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';
import type { SqlDriver } from './sql-driver';

export interface Browser {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  trigger(feedback: 'impact' | 'selection' | 'success' | 'warning'): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface CrashReporter {
  /** For an unhandled error that an error boundary caught. */
  reportError(error: unknown): void;
}

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface AppServices {
  apiBaseUrl: string;
  appVersion: string;
  /** The phone's preferred languages as BCP-47 tags, most preferred first. */
  languageTags: string[];
  legalUrls: AppSettings['legalUrls'];
  audioFileSource: AudioFileSource;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  browser: Browser;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  fileStore: FileStore;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  keepAwake: KeepAwake;
  microphonePermission: MicrophonePermission;
  networkMonitor: NetworkMonitor;
  purchases: PurchasesService;
  recordingNotification: RecordingNotification;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
}
