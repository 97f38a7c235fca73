import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { NativeRecordingNotification } from './recording-notification';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const CONTENT = {
  channelName: 'Recording',
  title: 'Recording',
  body: 'Tap to open',
  elapsedMs: 90_000,
  isTimerRunning: true,
  actions: [{ action: 'stop', label: 'Stop' }],
};

function createNotification(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  const notification = new NativeRecordingNotification();
  const actions = [];
  notification.subscribe(action => actions.push(action));
  return { notification, actions };
}

afterEach(() => jest.useRealTimers());

test('runs a microphone foreground service on Android', async () => {
  const { notification } = createNotification('android');

  await notification.show(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [128],
    actions: [{ title: 'Stop', pressAction: { id: 'stop' } }],
  });
});

test('counts up from the elapsed time', async () => {
  jest.useFakeTimers({ now: 1_000_000 });
  const { notification } = createNotification('android');

  await notification.show(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    showChronometer: true,
    timestamp: 910_000,
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports an action from %s', async method => {
  const { actions } = createNotification('android');
  const [emitEvent] = notifee[method].mock.lastCall;

  await emitEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'pause' } } });

  expect(actions).toEqual(['pause']);
});

test('reports no action for a tap on the notification itself', () => {
  const { actions } = createNotification('android');
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;

  emitEvent({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } });

  expect(actions).toEqual([]);
});

test('shows nothing on iOS', async () => {
  const { notification } = createNotification('ios');

  await notification.show(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
