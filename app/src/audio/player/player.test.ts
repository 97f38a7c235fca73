import { CallActiveError } from '../../services/audio-player';
import { Player } from './player';

const NOTE_ID = 'note-1';

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

function createPlayer(trackFields = {}) {
  let emit;
  const device = {
    play: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    seek: jest.fn(async () => {}),
    setSpeed: jest.fn(async () => {}),
    subscribe(listener) {
      emit = listener;
      return () => {};
    },
  };
  const library = {
    downloadAudio: jest.fn(async () => 'downloaded.m4a'),
    savePlaybackPosition: jest.fn(async () => {}),
  };
  const player = new Player(device, library);
  player.connect();
  player.setTrack({
    noteId: NOTE_ID,
    durationMs: 60_000,
    savedPositionMs: 0,
    localPath: 'local.ogg',
    serverCopy: 'available',
    ...trackFields,
  });
  return { player, device, library, emit, getState: player.store.getState };
}

describe('Player', () => {
  it('plays the local file from the remembered position', async () => {
    const { player, device, getState } = createPlayer({ savedPositionMs: 12_000 });

    await player.play(NOTE_ID);

    expect(device.play).toHaveBeenCalledWith('local.ogg', { positionMs: 12_000, speed: 1 });
    expect(getState().playback).toEqual({ status: 'playing', noteId: NOTE_ID });
  });

  it('seeks instead of restarting when the note is already playing', async () => {
    const { player, device } = createPlayer();
    await player.play(NOTE_ID);

    await player.play(NOTE_ID, 30_000);

    expect(device.play).toHaveBeenCalledTimes(1);
    expect(device.seek).toHaveBeenCalledWith(30_000);
  });

  it('reports download progress before the first play', async () => {
    const { player, device, library } = createPlayer({ localPath: null });
    const fractions = [];
    player.store.subscribe(({ playback }) => fractions.push(playback.fraction));
    library.downloadAudio.mockImplementation(async (_noteId, onProgress) => {
      onProgress(0.5);
      return 'downloaded.m4a';
    });

    await player.play(NOTE_ID);

    expect(fractions).toContain(0.5);
    expect(device.play).toHaveBeenCalledWith('downloaded.m4a', expect.anything());
  });

  it("reports a call instead of downloading the server's copy", async () => {
    const { player, device, library, getState } = createPlayer();
    device.play.mockRejectedValue(new CallActiveError());

    await player.play(NOTE_ID);

    expect(getState().playback).toMatchObject({ status: 'failed', reason: 'call_active' });
    expect(library.downloadAudio).not.toHaveBeenCalled();
  });

  it("falls back to the server's copy when the phone cannot decode its file", async () => {
    const { player, device, getState } = createPlayer();
    device.play.mockRejectedValueOnce(new Error('Unsupported format'));

    await player.play(NOTE_ID);

    expect(device.play).toHaveBeenLastCalledWith('downloaded.m4a', expect.anything());
    expect(getState().playback.status).toBe('playing');
  });

  it.each([
    ['audio_missing', { localPath: null, serverCopy: 'missing' }],
    ['conversion_pending', { serverCopy: 'missing' }],
    ['undecodable', { serverCopy: 'available' }],
    ['undecodable', { serverCopy: 'downloaded' }],
  ])('fails with %s when no file plays for %j', async (reason, trackFields) => {
    const { player, device, getState } = createPlayer(trackFields);
    device.play.mockRejectedValue(new Error('Unsupported format'));

    await player.play(NOTE_ID);

    expect(getState().playback).toEqual({ status: 'failed', noteId: NOTE_ID, reason });
  });

  it('keeps the error of a failed download', async () => {
    const { player, library, getState } = createPlayer({ localPath: null });
    const error = new Error('Network unreachable');
    library.downloadAudio.mockRejectedValue(error);

    await player.play(NOTE_ID);

    expect(getState().playback).toMatchObject({ reason: 'download_failed', error });
  });

  it('does not start after a download that was paused', async () => {
    const { player, device, library, getState } = createPlayer({ localPath: null });
    const download = createDeferred();
    library.downloadAudio.mockReturnValue(download.promise);
    const playPromise = player.play(NOTE_ID);

    await player.pause();
    download.resolve('downloaded.m4a');
    await playPromise;

    expect(device.play).not.toHaveBeenCalled();
    expect(getState().playback.status).toBe('idle');
  });

  it('saves the position on pause', async () => {
    const { player, library, emit } = createPlayer();
    await player.play(NOTE_ID);
    emit({ type: 'progress', positionMs: 2500 });

    await player.pause();

    expect(library.savePlaybackPosition).toHaveBeenLastCalledWith(NOTE_ID, 2500);
  });

  it('saves the position every five seconds of playback', async () => {
    const { player, library, emit } = createPlayer();
    await player.play(NOTE_ID);

    [1000, 4900, 5000, 9000, 10_100].forEach(positionMs => emit({ type: 'progress', positionMs }));

    expect(library.savePlaybackPosition.mock.calls.map(call => call[1])).toEqual([5000, 10_100]);
  });

  it('ignores progress that the device reports while a seek is pending', async () => {
    const { player, emit, getState } = createPlayer();
    await player.play(NOTE_ID);

    const seekPromise = player.seek(NOTE_ID, 40_000);
    emit({ type: 'progress', positionMs: 100 });
    await seekPromise;

    expect(getState().positionsMs[NOTE_ID]).toBe(40_000);
  });

  it('returns to the start when the audio ends', async () => {
    const { player, emit, getState } = createPlayer();
    await player.play(NOTE_ID);

    emit({ type: 'stopped', positionMs: 59_600 });

    expect(getState()).toMatchObject({
      playback: { status: 'idle' },
      positionsMs: { [NOTE_ID]: 0 },
    });
  });

  it('keeps the position when the system interrupts playback', async () => {
    const { player, emit, getState } = createPlayer();
    await player.play(NOTE_ID);

    emit({ type: 'stopped', positionMs: 20_000 });

    expect(getState().positionsMs[NOTE_ID]).toBe(20_000);
  });

  it('cycles through 1.5, 2 and 1 times the speed', async () => {
    const { player, device } = createPlayer();
    await player.play(NOTE_ID);

    await Promise.all([player.cycleSpeed(), player.cycleSpeed(), player.cycleSpeed()]);

    expect(device.setSpeed.mock.calls).toEqual([[1.5], [2], [1]]);
  });

  it('applies a speed chosen while paused at the next play', async () => {
    const { player, device } = createPlayer();

    await player.cycleSpeed();
    await player.play(NOTE_ID);

    expect(device.setSpeed).not.toHaveBeenCalled();
    expect(device.play).toHaveBeenCalledWith('local.ogg', { positionMs: 0, speed: 1.5 });
  });

  it('stops before a recording starts', async () => {
    const { player, device } = createPlayer();
    await player.play(NOTE_ID);

    await player.setRecordingActive(true);

    expect(device.stop).toHaveBeenCalledTimes(1);
  });

  it('refuses to play during a recording', async () => {
    const { player, device, getState } = createPlayer();
    await player.setRecordingActive(true);

    await player.play(NOTE_ID);

    expect(device.play).not.toHaveBeenCalled();
    expect(getState().playback).toMatchObject({ status: 'failed', reason: 'recording_active' });
  });

  it('keeps playing when another note is released', async () => {
    const { player, getState } = createPlayer();
    await player.play(NOTE_ID);

    await player.release('note-2');

    expect(getState().playback.status).toBe('playing');
  });
});
