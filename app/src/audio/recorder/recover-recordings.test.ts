import {
  createRestartedServices,
  openTestRecorder,
} from '@sayline/dev/testing/app/open-test-recorder';
import { waitFor } from '@testing-library/react-native';

// Durations in these tests are whole numbers of 64 ms frames.
let recorder;
let services;

beforeEach(async () => {
  ({ recorder, services } = await openTestRecorder());
  await recorder.start('Lecture');
});

const restartApp = () => openTestRecorder(createRestartedServices(services));

const waitForRecovery = restarted =>
  waitFor(() =>
    expect(restarted.recorder.phase).toMatchObject({ status: 'saved', reason: 'recovered' }),
  );

it('queues the note with the audio up to the last frame', async () => {
  await services.audioRecorder.recordAudio(3200);
  await recorder.pause();
  await recorder.resume();
  await services.audioRecorder.recordAudio(1280);

  const restarted = await restartApp();

  await waitForRecovery(restarted);
  const [note] = await restarted.listNotes();
  expect(note).toMatchObject({ status: 'queued', durationSec: 4 });
  expect(restarted.measureAudioMs(note)).toBe(4480);
});

it('removes a note that has no audio', async () => {
  const restarted = await restartApp();

  await waitFor(async () => expect(await restarted.listNotes()).toEqual([]));
});

it('keeps the audio for a later launch while the disk is full', async () => {
  await services.audioRecorder.recordAudio(1280);
  services.scenario.setState({ isDiskFull: true });
  await (await restartApp()).recorder.recover();
  services.scenario.setState({ isDiskFull: false });

  const restarted = await restartApp();

  await waitForRecovery(restarted);
  expect(restarted.measureAudioMs((await restarted.listNotes())[0])).toBe(1280);
});
