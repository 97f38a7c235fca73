import { openTestRecorder } from '@sayline/dev/testing/app/open-test-recorder';
import { waitFor } from '@testing-library/react-native';

async function startRecording() {
  const { recorder, services } = await openTestRecorder();
  await recorder.start('Lecture');
  await services.audioRecorder.recordAudio(64_000);
  return { recorder, ...services };
}

const waitForContent = (notification, content) =>
  waitFor(() => expect(notification.content).toMatchObject(content));

it('shows a running timer with Pause and Stop', async () => {
  const { recordingNotification } = await startRecording();

  await waitForContent(recordingNotification, {
    title: 'Recording',
    isTimerRunning: true,
    actions: [{ label: 'Pause' }, { label: 'Stop' }],
  });
});

it('pauses from the notification, which then shows the time and Resume', async () => {
  const { recordingNotification } = await startRecording();

  recordingNotification.pressAction('pause');

  await waitForContent(recordingNotification, {
    title: 'Paused',
    body: '01:04',
    isTimerRunning: false,
    actions: [{ label: 'Resume' }, { label: 'Stop' }],
  });
});

it('continues the timer from the recorded time after Resume', async () => {
  const { recorder, recordingNotification } = await startRecording();
  await recorder.pause();

  recordingNotification.pressAction('resume');

  await waitForContent(recordingNotification, { elapsedMs: 64_000, isTimerRunning: true });
});

it('saves from the notification, and then hides it', async () => {
  const { recorder, recordingNotification } = await startRecording();

  recordingNotification.pressAction('stop');

  await waitFor(() => expect(recorder.phase.status).toBe('saved'));
  await waitFor(() => expect(recordingNotification.content).toBeNull());
});

it('warns in the notification two minutes before the cap', async () => {
  const { audioRecorder, recordingNotification } = await startRecording();

  await audioRecorder.recordAudio(28 * 60_000 - 64_000);

  await waitForContent(recordingNotification, { body: 'Less than two minutes left.' });
});

it('keeps the screen awake only while recording in Meeting mode', async () => {
  const { recorder, keepAwake } = await startRecording();
  const inQuickMode = keepAwake.isEnabled;

  recorder.setMode('meeting');
  const inMeetingMode = keepAwake.isEnabled;
  await recorder.stop();

  expect([inQuickMode, inMeetingMode, keepAwake.isEnabled]).toEqual([false, true, false]);
});

it('gives haptic feedback on Start and Stop', async () => {
  const { recorder, haptics } = await startRecording();

  await recorder.stop();

  expect(haptics.feedbacks).toEqual(['impact', 'success']);
});
