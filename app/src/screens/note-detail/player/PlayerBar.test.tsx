import { pressControl } from '@sayline/dev/testing/app/press-control';
import { renderNoteDetail } from '@sayline/dev/testing/app/render-note-detail';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { NoteDetailScreen } from '../NoteDetailScreen';

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

async function startPlayback(options) {
  const { services } = await renderNoteDetail(options);
  await pressControl('button', 'Play');
  await waitFor(() => expect(services.audioPlayer.playback).not.toBeNull());
  await act(async () => {});
  return services.audioPlayer;
}

beforeEach(() => setWindowSize(390, 844));

it('shows the elapsed and the remaining time', async () => {
  const audioPlayer = await startPlayback({ note: { durationSec: 60 } });

  act(() => audioPlayer.advanceTo(12_400));

  expect(screen.getByText('00:12')).toBeOnTheScreen();
  expect(screen.getByText('−00:48')).toBeOnTheScreen();
});

it('renders nothing for a playback tick within the same second and segment', async () => {
  const onRender = jest.fn();
  const ProfiledScreen = props => (
    <Profiler id="note" onRender={onRender}>
      <NoteDetailScreen {...props} />
    </Profiler>
  );
  const audioPlayer = await startPlayback({ component: ProfiledScreen });
  act(() => audioPlayer.advanceTo(1000));
  onRender.mockClear();

  act(() => [1100, 1500, 1900].forEach(positionMs => audioPlayer.advanceTo(positionMs)));

  expect(onRender).not.toHaveBeenCalled();
});

it('changes the speed of the running playback', async () => {
  const audioPlayer = await startPlayback();

  await pressControl('button', 'Playback speed, 1×');

  await waitFor(() => expect(audioPlayer.playback.speed).toBe(1.5));
});

it.each([
  ['Back 10 seconds', 25_000, 15_000],
  ['Back 10 seconds', 4000, 0],
  ['Forward 10 seconds', 55_000, 60_000],
])('"%s" moves from %d ms to %d ms', async (name, positionMs, expected) => {
  const audioPlayer = await startPlayback({ note: { durationSec: 60 } });
  act(() => audioPlayer.advanceTo(positionMs));

  await pressControl('button', name);

  await waitFor(() => expect(audioPlayer.playback.positionMs).toBe(expected));
});

it('lets a screen reader adjust the position', async () => {
  await renderNoteDetail();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(() =>
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '10 seconds of 1 minute' }),
  );
});

it('marks the playing segment with a new bookmark', async () => {
  const audioPlayer = await startPlayback();
  await pressControl('tab', 'Timestamps');
  act(() => audioPlayer.advanceTo(7000));

  await pressControl('button', 'Add bookmark');

  expect(
    await screen.findByRole('button', { name: '00:05 The video is ready. (bookmarked)' }),
  ).toBeOnTheScreen();
});

it('stops when the user leaves the note', async () => {
  const audioPlayer = await startPlayback();

  await pressControl('button', 'Back');

  await waitFor(() => expect(audioPlayer.playback).toBeNull());
});

it('explains that audio which is not on the phone needs a connection', async () => {
  const { services } = await renderNoteDetail({ isOffline: true });
  services.fileStore.respondToDownload = () => Promise.reject(new Error('Network unreachable'));

  await pressControl('button', 'Play');

  expect(await screen.findByText(/Go online to download it/)).toBeOnTheScreen();
});

it('expands from one line to all controls on a small phone', async () => {
  setWindowSize(320, 568);
  await renderNoteDetail();

  await pressControl('button', 'Show all player controls');

  expect(screen.getByRole('button', { name: 'Playback speed, 1×' })).toBeOnTheScreen();
});
