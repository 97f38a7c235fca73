import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { version } from '../../package.json';
import type { AppSettings } from '../app-settings';
import type { AppServices } from '../services/app-services';
import { NativeAudioFileSource } from './audio-file-source';
import { NativeAudioPlayer } from './audio-player';
import { NativeAudioRecorder } from './audio-recorder';
import { startCrashReporter } from './crash-reporter';
import { NativeFileStore } from './file-store';
import { GoogleIdentityProvider } from './identity-provider';
import { NativeKeepAwake } from './keep-awake';
import { NativeMicrophonePermission } from './microphone-permission';
import { NativeNetworkMonitor } from './network-monitor';
import { StorePurchasesService } from './purchases-service';
import { NativeRecordingNotification } from './recording-notification';
import { KeychainSecureStore } from './secure-store';
import { NativeShareSheet } from './share-sheet';
import { NativeSqlDriver } from './sql-driver';

const HAPTIC_TYPES = {
  impact: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

/** Call once, at launch: the adapters register listeners for the life of the process. */
export function createNativeServices(settings: AppSettings): AppServices {
  return {
    // First, so that it reports an error in another adapter's constructor.
    crashReporter: startCrashReporter(settings.sentryDsn),
    apiBaseUrl: settings.apiBaseUrl,
    appVersion: version,
    languageTags: getLocales().map(locale => locale.languageTag),
    legalUrls: settings.legalUrls,
    audioFileSource: new NativeAudioFileSource(),
    audioPlayer: new NativeAudioPlayer(),
    audioRecorder: new NativeAudioRecorder(),
    browser: { openUrl: url => Linking.openURL(url) },
    clipboard: { copyText: text => Clipboard.setString(text) },
    fileStore: new NativeFileStore(),
    haptics: { trigger: feedback => triggerHapticFeedback(HAPTIC_TYPES[feedback]) },
    identityProvider: new GoogleIdentityProvider(settings.googleClientIds),
    keepAwake: new NativeKeepAwake(),
    microphonePermission: new NativeMicrophonePermission(),
    networkMonitor: new NativeNetworkMonitor(settings.apiBaseUrl),
    purchases: new StorePurchasesService(),
    recordingNotification: new NativeRecordingNotification(),
    secureStore: new KeychainSecureStore(),
    shareSheet: new NativeShareSheet(),
    sqlDriver: new NativeSqlDriver(),
  };
}
