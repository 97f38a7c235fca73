import type {
  Browser,
  Clipboard,
  CrashReporter,
  Haptics,
  KeepAwake,
} from '@sayline/app/src/services/app-services';
import type { IdentityProvider } from '@sayline/app/src/services/identity-provider';
import type { MicrophonePermission } from '@sayline/app/src/services/microphone-permission';
import type {
  RecordingAction,
  RecordingNotification,
  RecordingNotificationContent,
} from '@sayline/app/src/services/recording-notification';
import type { SecureStore } from '@sayline/app/src/services/secure-store';
import type { SharedFile, ShareSheet } from '@sayline/app/src/services/share-sheet';
import { Emitter } from '@sayline/app/src/services/emitter';
import type { ScenarioStore } from '../scenario';

type HapticFeedback = Parameters<Haptics['trigger']>[0];

export class FakeBrowser implements Browser {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}

export class FakeHaptics implements Haptics {
  readonly feedbacks: HapticFeedback[] = [];

  trigger(feedback: HapticFeedback): void {
    this.feedbacks.push(feedback);
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}

export class FakeIdentityProvider implements IdentityProvider {
  /** An ID token, null for a cancelled sign-in, or the error to reject with. */
  nextResult: string | null | Error = 'test-id-token';

  async requestIdToken(): Promise<string | null> {
    if (this.nextResult instanceof Error) {
      throw this.nextResult;
    }
    return this.nextResult;
  }
}

export class FakeMicrophonePermission implements MicrophonePermission {
  hasOpenedSettings = false;

  constructor(private readonly scenario: ScenarioStore) {}

  async isGranted(): Promise<boolean> {
    return !this.scenario.getState().isMicrophoneDenied;
  }

  request(): Promise<boolean> {
    return this.isGranted();
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}

export class FakeRecordingNotification
  extends Emitter<RecordingAction>
  implements RecordingNotification
{
  content: RecordingNotificationContent | null = null;

  async show(content: RecordingNotificationContent): Promise<void> {
    this.content = content;
  }

  async hide(): Promise<void> {
    this.content = null;
  }

  pressAction(action: RecordingAction): void {
    this.emit(action);
  }
}

export class MemorySecureStore implements SecureStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedMessages: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareMessage(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }
}
