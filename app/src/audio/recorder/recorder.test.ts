import { openTestRecorder } from '@sayline/dev/testing/app/open-test-recorder';
import { waitFor } from '@testing-library/react-native';

// Durations in these tests are whole numbers of 64 ms frames.
const MINUTE_MS = 60_000;

async function startRecording(settings = { mode: 'quick', language: 'auto' }) {
  const context = await openTestRecorder();
  context.recorder.reset(settings);
  await context.recorder.start('Lecture');
  const getNote = async () => (await context.listNotes())[0];
  return { ...context, getNote, microphone: context.services.audioRecorder };
}

const waitForPhase = (recorder, phase) =>
  waitFor(() => expect(recorder.phase).toMatchObject(phase));

describe('starting', () => {
  it('creates the note before the microphone opens', async () => {
    const { recorder, services, listNotes } = await openTestRecorder();
    let notesAtStart;
    jest.spyOn(services.audioRecorder, 'start').mockImplementation(async () => {
      notesAtStart = await listNotes();
    });

    await recorder.start('Lecture');

    expect(notesAtStart).toMatchObject([{ title: 'Lecture', isRecording: true }]);
  });

  it.each([
    [{ isMicrophoneDenied: true }, { status: 'denied' }],
    [{ hasIncomingCall: true }, { status: 'idle', failure: 'microphone_in_use' }],
    [{ isDiskFull: true }, { status: 'idle', failure: 'disk_full' }],
  ])('leaves no note with %j', async (scenario, expectedPhase) => {
    const { recorder, services, listNotes } = await openTestRecorder();
    services.scenario.setState(scenario);

    await recorder.start('Lecture');

    expect(recorder.phase).toEqual(expectedPhase);
    expect(await listNotes()).toEqual([]);
  });

  it('creates one note for a double tap', async () => {
    const { recorder, listNotes } = await openTestRecorder();

    await Promise.all([recorder.start('Lecture'), recorder.start('Lecture')]);

    expect(await listNotes()).toHaveLength(1);
  });

  it('stops playback', async () => {
    const { recorder, services } = await openTestRecorder();
    services.audioPlayer.playback = { path: 'other.aac', positionMs: 0, speed: 1 };

    await recorder.start('Lecture');

    expect(services.audioPlayer.playback).toBeNull();
  });
});

describe('recording', () => {
  it('appends to the note before Stop', async () => {
    const { microphone, getNote, measureAudioMs } = await startRecording();

    await microphone.recordAudio(3200);

    await waitFor(async () => expect((await getNote()).durationSec).toBe(3));
    expect(measureAudioMs(await getNote())).toBe(3200);
  });

  it('releases the audio for upload at every second checkpoint', async () => {
    const { recorder, account, microphone } = await startRecording();
    const reportProgress = jest.spyOn(account.actions, 'reportRecordingProgress');

    for (let index = 0; index < 3; index++) {
      await microphone.recordAudio(2560);
    }
    await recorder.pause('user');

    // The third report is that of the pause.
    expect(reportProgress).toHaveBeenCalledTimes(3);
  });

  it('continues after a failed checkpoint and loses nothing', async () => {
    const { recorder, account, microphone, getNote, measureAudioMs } = await startRecording();
    const reportProgress = jest
      .spyOn(account.actions, 'reportRecordingProgress')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await microphone.recordAudio(3200);
    await waitFor(() => expect(reportProgress).toHaveBeenCalled());

    await microphone.recordAudio(3200);
    await recorder.stop();

    expect(measureAudioMs(await getNote())).toBe(6400);
  });

  it('continues the same audio after Pause and Resume', async () => {
    const { recorder, microphone, getNote, measureAudioMs } = await startRecording();
    await microphone.recordAudio(1280);
    await recorder.pause();
    await recorder.resume();
    await microphone.recordAudio(640);

    await recorder.stop();

    expect(measureAudioMs(await getNote())).toBe(1920);
  });

  it('places a bookmark at the position in the audio, also after a pause', async () => {
    const { recorder, microphone, getNote } = await startRecording();
    await microphone.recordAudio(1280);
    await recorder.pause();
    await recorder.resume();
    await microphone.recordAudio(640);

    await recorder.addBookmark();

    expect((await getNote()).bookmarks).toMatchObject([{ positionMs: 1920 }]);
  });

  it('writes a change of mode and language to the note', async () => {
    const { recorder, getNote } = await startRecording();

    recorder.setMode('meeting');
    await recorder.setLanguage('es');

    expect(await getNote()).toMatchObject({ mode: 'meeting', languageRequested: 'es' });
  });
});

describe('ending', () => {
  it('queues the note with its duration and peaks, and keeps one file', async () => {
    const { recorder, services, microphone, getNote } = await startRecording();
    await microphone.recordAudio(3200, -20);
    await microphone.recordAudio(3200, 0);

    await recorder.stop();

    const note = await getNote();
    expect(note).toMatchObject({ status: 'queued', durationSec: 6, peaks: [26, 255] });
    expect(services.fileStore.listPaths()).toEqual([note.localAudioPath]);
  });

  it('names the replacement of a note that another phone deleted meanwhile', async () => {
    const { recorder, account, microphone, getNote } = await startRecording();
    await microphone.recordAudio(1280);
    await account.pull([{ type: 'note_removed', id: recorder.phase.noteId }]);

    await recorder.stop();

    expect(await getNote()).toMatchObject({ id: recorder.phase.noteId, status: 'queued' });
  });

  it('removes the note and its audio on Discard', async () => {
    const { recorder, services, microphone, listNotes } = await startRecording();
    await microphone.recordAudio(3200);

    await recorder.discard();

    expect(await listNotes()).toEqual([]);
    expect(services.fileStore.listPaths()).toEqual([]);
    expect(microphone.isRecording).toBe(false);
  });

  it('keeps no note when Stop comes before the first frame', async () => {
    const { recorder, listNotes } = await startRecording();

    await recorder.stop();

    expect(recorder.phase).toEqual({ status: 'idle', failure: 'too_short' });
    expect(await listNotes()).toEqual([]);
  });
});

describe('caps', () => {
  it.each([
    ['quick', 30],
    ['meeting', 240],
  ])('stops and saves %s mode at exactly %i minutes', async (mode, minutes) => {
    const { recorder, microphone, getNote, measureAudioMs } = await startRecording({ mode });

    await microphone.recordAudio(minutes * MINUTE_MS + 128);

    await waitForPhase(recorder, { status: 'saved', reason: 'cap' });
    expect(measureAudioMs(await getNote())).toBe(minutes * MINUTE_MS);
  });

  it('records past 30 minutes after a switch to Meeting', async () => {
    const { recorder, microphone, getNote } = await startRecording();
    await microphone.recordAudio(28 * MINUTE_MS);
    recorder.setMode('meeting');

    await microphone.recordAudio(4 * MINUTE_MS);
    await recorder.stop();

    expect((await getNote()).durationSec).toBe(32 * 60);
  });

  it('refuses Quick mode past 30 minutes, and keeps recording', async () => {
    const { recorder, microphone } = await startRecording({ mode: 'meeting' });
    await microphone.recordAudio(32 * MINUTE_MS);

    const isAccepted = recorder.setMode('quick');

    expect(isAccepted).toBe(false);
    expect(recorder.store.getState()).toMatchObject({
      mode: 'meeting',
      phase: { status: 'recording' },
    });
  });
});

describe('interruptions', () => {
  it.each(['call', 'microphone_in_use'])(
    'pauses with the reason %s and keeps the audio',
    async reason => {
      const { recorder, microphone, getNote, measureAudioMs } = await startRecording();
      await microphone.recordAudio(1280);

      microphone.interrupt(reason);

      await waitForPhase(recorder, { status: 'paused', reason });
      await waitFor(async () => expect(measureAudioMs(await getNote())).toBe(1280));
    },
  );

  it('stays paused when Resume comes during the call', async () => {
    const { recorder, services } = await startRecording();
    services.scenario.setState({ hasIncomingCall: true });

    await recorder.resume();

    expect(recorder.phase).toMatchObject({ status: 'paused', reason: 'microphone_in_use' });
  });

  it('pauses when the native recorder writes something other than ADTS', async () => {
    const { recorder, services, microphone } = await startRecording();
    const [partPath] = services.fileStore.listPaths();
    await services.fileStore.append(partPath, new Uint8Array(64));

    await microphone.recordAudio(3200);

    await waitForPhase(recorder, { status: 'paused', reason: 'write_failed' });
  });
});

describe('a full disk', () => {
  it('stops and saves while there is still room to do so', async () => {
    const { recorder, services, microphone, getNote, measureAudioMs } = await startRecording();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(1_000_000);

    await microphone.recordAudio(3200);

    await waitForPhase(recorder, { status: 'saved', reason: 'disk_full' });
    expect(measureAudioMs(await getNote())).toBe(3200);
  });

  it('keeps frames that it cannot append, and saves them once there is room', async () => {
    const { recorder, services, microphone, getNote, measureAudioMs } = await startRecording();
    await microphone.recordAudio(1280);
    services.scenario.setState({ isDiskFull: true });
    await microphone.recordAudio(1280);
    await waitForPhase(recorder, { status: 'paused', reason: 'disk_full' });

    services.scenario.setState({ isDiskFull: false });
    await recorder.stop();

    expect(measureAudioMs(await getNote())).toBe(1280);
  });
});
