import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { Emitter } from '../services/emitter';
import type {
  RecordingAction,
  RecordingNotification,
  RecordingNotificationContent,
} from '../services/recording-notification';
import type { Unsubscribe } from '../services/unsubscribe';

const CHANNEL_ID = 'recording';
const NOTIFICATION_ID = 'recording';
const RECORDING_ACTIONS: RecordingAction[] = ['pause', 'resume', 'stop'];

/** A microphone foreground service on Android. On iOS, the audio background mode is enough. */
export class NativeRecordingNotification implements RecordingNotification {
  private readonly emitter = new Emitter<RecordingAction>();
  private readonly needsService = Platform.OS === 'android';

  constructor() {
    if (this.needsService) {
      // While this task is pending, JavaScript timers run in the background.
      notifee.registerForegroundService(() => new Promise(() => {}));
      notifee.onForegroundEvent(event => this.handleEvent(event));
      notifee.onBackgroundEvent(async event => this.handleEvent(event));
    }
  }

  async show(content: RecordingNotificationContent): Promise<void> {
    if (!this.needsService) {
      return;
    }
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: content.channelName,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: content.title,
      body: content.body,
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
        smallIcon: 'ic_notification',
        autoCancel: false,
        ongoing: true,
        onlyAlertOnce: true,
        visibility: AndroidVisibility.PUBLIC,
        showChronometer: content.isTimerRunning,
        timestamp: Math.round(Date.now() - content.elapsedMs),
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: content.actions.map(({ action, label }) => ({
          title: label,
          pressAction: { id: action },
        })),
      },
    });
  }

  async hide(): Promise<void> {
    if (this.needsService) {
      await notifee.stopForegroundService();
    }
  }

  subscribe(listener: (action: RecordingAction) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    const action = RECORDING_ACTIONS.find(id => id === detail.pressAction?.id);
    if (type === EventType.ACTION_PRESS && action) {
      this.emitter.emit(action);
    }
  }
}
