import { version } from '@sayline/app/package.json';
import { APP_SETTINGS } from '@sayline/app/src/app-settings';
import type { AppServices } from '@sayline/app/src/services/app-services';
import { FakePurchasesService } from '../fake-purchases-service';
import { FakeHaptics, FakeKeepAwake, FakeRecordingNotification } from '../memory/simple-fakes';
import type { ScenarioStore } from '../scenario';
import { ScenarioNetworkMonitor } from '../scenario-network-monitor';
import { applyScenarioToRequests } from '../scenario-requests';
import { TestIdentityProvider } from '../test-identity-provider';
import { BrowserAudioFileSource } from './browser-audio-file-source';
import { BrowserAudioPlayer } from './browser-audio-player';
import { BrowserAudioRecorder } from './browser-audio-recorder';
import { BrowserMicrophonePermission } from './browser-microphone-permission';
import { BrowserShareSheet } from './browser-share-sheet';
import { browserSqlDriver } from './browser-sql-driver';
import { IndexedDbFileStore } from './indexed-db-file-store';

interface BrowserServicesOptions {
  apiBaseUrl: string;
  scenario: ScenarioStore;
}

/** A phone simulated in the browser. Its files, databases and secure store survive a reload. */
export async function createBrowserServices({
  apiBaseUrl,
  scenario,
}: BrowserServicesOptions): Promise<AppServices> {
  applyScenarioToRequests(scenario);
  const fileStore = await IndexedDbFileStore.open(scenario);
  return {
    apiBaseUrl,
    appVersion: version,
    languageTags: [...navigator.languages],
    legalUrls: APP_SETTINGS.legalUrls,
    audioFileSource: new BrowserAudioFileSource(fileStore),
    audioPlayer: new BrowserAudioPlayer(fileStore),
    audioRecorder: new BrowserAudioRecorder(fileStore, scenario),
    browser: {
      openUrl: async url => {
        window.open(url, '_blank', 'noopener');
      },
    },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    crashReporter: { reportError: error => console.error(error) },
    fileStore,
    haptics: new FakeHaptics(),
    identityProvider: new TestIdentityProvider(apiBaseUrl, scenario),
    keepAwake: new FakeKeepAwake(),
    microphonePermission: new BrowserMicrophonePermission(scenario),
    networkMonitor: new ScenarioNetworkMonitor(scenario),
    purchases: new FakePurchasesService(scenario),
    recordingNotification: new FakeRecordingNotification(),
    secureStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    shareSheet: new BrowserShareSheet(fileStore),
    sqlDriver: browserSqlDriver,
  };
}
