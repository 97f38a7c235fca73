import type { AppServices } from '@sayline/app/src/services/app-services';
import { FakePurchasesService } from '../fake-purchases-service';
import { createScenario, type ScenarioStore } from '../scenario';
import { ScenarioNetworkMonitor } from '../scenario-network-monitor';
import { FakeAudioFileSource } from './fake-audio-file-source';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAudioRecorder } from './fake-audio-recorder';
import { MemoryFileStore } from './memory-file-store';
import { MemorySqlDriver } from './memory-sql-driver';
import {
  FakeBrowser,
  FakeClipboard,
  FakeCrashReporter,
  FakeHaptics,
  FakeIdentityProvider,
  FakeKeepAwake,
  FakeMicrophonePermission,
  FakeRecordingNotification,
  FakeShareSheet,
  MemorySecureStore,
} from './simple-fakes';

export interface MemoryServices extends AppServices {
  scenario: ScenarioStore;
  audioFileSource: FakeAudioFileSource;
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  browser: FakeBrowser;
  clipboard: FakeClipboard;
  crashReporter: FakeCrashReporter;
  fileStore: MemoryFileStore;
  haptics: FakeHaptics;
  identityProvider: FakeIdentityProvider;
  keepAwake: FakeKeepAwake;
  microphonePermission: FakeMicrophonePermission;
  purchases: FakePurchasesService;
  recordingNotification: FakeRecordingNotification;
  secureStore: MemorySecureStore;
  shareSheet: FakeShareSheet;
  sqlDriver: MemorySqlDriver;
}

/** One simulated phone. Its files, databases and secure store last as long as the object. */
export function createMemoryServices(overrides: Partial<MemoryServices> = {}): MemoryServices {
  const scenario = overrides.scenario ?? createScenario();
  const fileStore = overrides.fileStore ?? new MemoryFileStore(scenario);
  return {
    scenario,
    apiBaseUrl: 'http://api.sayline.test',
    appVersion: '1.0.0',
    languageTags: ['en-US'],
    legalUrls: { terms: 'https://sayline.test/terms', privacy: 'https://sayline.test/privacy' },
    audioFileSource: new FakeAudioFileSource(fileStore),
    audioPlayer: new FakeAudioPlayer(fileStore),
    audioRecorder: new FakeAudioRecorder(fileStore, scenario),
    browser: new FakeBrowser(),
    clipboard: new FakeClipboard(),
    crashReporter: new FakeCrashReporter(),
    fileStore,
    haptics: new FakeHaptics(),
    identityProvider: new FakeIdentityProvider(),
    keepAwake: new FakeKeepAwake(),
    microphonePermission: new FakeMicrophonePermission(scenario),
    networkMonitor: new ScenarioNetworkMonitor(scenario),
    purchases: new FakePurchasesService(scenario),
    recordingNotification: new FakeRecordingNotification(),
    secureStore: new MemorySecureStore(),
    shareSheet: new FakeShareSheet(),
    sqlDriver: new MemorySqlDriver(),
    ...overrides,
  };
}
