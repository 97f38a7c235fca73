import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createScenario } from '@sayline/dev/devices/scenario';
import { buildAccount } from '@sayline/dev/testing/app/fixtures';
import { pressButton } from '@sayline/dev/testing/app/press-control';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { RecorderScreen } from './RecorderScreen';

const MINUTE_MS = 60_000;

async function openRecorder({ scenario = {}, user = {}, component = RecorderScreen } = {}) {
  const services = createMemoryServices({
    scenario: createScenario({ isOffline: true, ...scenario }),
  });
  const account = buildAccount({ user });
  const { getCurrentRoute } = await renderScreen(component, {
    name: 'Recorder',
    services,
    account,
  });
  const recordAudio = durationMs => act(() => services.audioRecorder.recordAudio(durationMs));
  return { services, getCurrentRoute, recordAudio };
}

async function startRecording(options) {
  const context = await openRecorder(options);
  await screen.findByText('Recording');
  return context;
}

it("starts by itself with the account's default mode and language", async () => {
  const { services } = await startRecording({
    user: { defaultMode: 'meeting', defaultLanguage: 'de' },
  });

  expect(services.audioRecorder.isRecording).toBe(true);
  expect(screen.getByRole('radio', { name: 'Meeting' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Spoken language: German' })).toBeOnTheScreen();
});

it('shows the recorded time', async () => {
  const { recordAudio } = await startRecording();

  await recordAudio(768_000);

  expect(screen.getByRole('timer', { name: '12 minutes 48 seconds' })).toHaveTextContent('12:48');
});

it('commits nothing for level samples within one second', async () => {
  const onRender = jest.fn();
  const ProfiledRecorder = () => (
    <Profiler id="recorder" onRender={onRender}>
      <RecorderScreen />
    </Profiler>
  );
  const { recordAudio } = await startRecording({ component: ProfiledRecorder });
  await screen.findByText(/^Offline/);
  await recordAudio(1000);
  onRender.mockClear();

  for (let sampleIndex = 0; sampleIndex < 9; sampleIndex++) {
    await recordAudio(100);
  }

  expect(onRender).not.toHaveBeenCalled();
});

it('leads to Note Detail after Stop', async () => {
  const { recordAudio, getCurrentRoute } = await startRecording();
  await recordAudio(1000);

  await pressButton('Stop');

  await waitFor(() => expect(getCurrentRoute().name).toBe('NoteDetail'));
});

it('keeps recording when it is minimized', async () => {
  const { services, getCurrentRoute } = await startRecording();

  await pressButton('Minimize');

  expect(getCurrentRoute().name).toBe('Tabs');
  expect(services.audioRecorder.isRecording).toBe(true);
});

it('releases the microphone on Pause, and offers Resume', async () => {
  const { services } = await startRecording();

  await pressButton('Pause');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
  expect(services.audioRecorder.isRecording).toBe(false);
});

it('says why a call paused the recording', async () => {
  const { services } = await startRecording();

  await act(async () => services.scenario.setState({ hasIncomingCall: true }));

  expect(await screen.findByText('Paused for a call.')).toBeOnTheScreen();
});

it('confirms a bookmark with its time', async () => {
  const { recordAudio } = await startRecording();
  await recordAudio(12_000);

  await pressButton('Bookmark');

  expect(await screen.findByText('Bookmark added at 00:12')).toBeOnTheScreen();
});

it('changes the language while recording', async () => {
  await startRecording();
  await pressButton('Spoken language: Auto');

  await userEvent.press(await screen.findByRole('radio', { name: /French/ }));

  expect(await screen.findByRole('button', { name: 'Spoken language: French' })).toBeOnTheScreen();
});

describe('Discard', () => {
  it('returns to Start after confirmation', async () => {
    const { services, recordAudio } = await startRecording();
    await recordAudio(5000);
    await pressButton('Discard recording');

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it('keeps recording when it is cancelled', async () => {
    const { services } = await startRecording();
    await pressButton('Discard recording');

    await pressButton('Keep it');

    expect(services.audioRecorder.isRecording).toBe(true);
  });
});

describe('the cap', () => {
  it('offers Switch to Meeting two minutes before it', async () => {
    const { recordAudio } = await startRecording();
    await recordAudio(28 * MINUTE_MS);

    await pressButton('Switch to Meeting');

    expect(screen.getByText('of 4:00:00 · saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Less than two minutes left.')).toBeNull();
  });

  it('is named as the reason why the recording ended', async () => {
    const { recordAudio } = await startRecording();

    await recordAudio(30 * MINUTE_MS);

    expect(await screen.findByText(/reached its time limit/)).toBeOnTheScreen();
  });

  it('is named as the reason why Quick mode is refused', async () => {
    const { recordAudio } = await startRecording({ user: { defaultMode: 'meeting' } });
    await recordAudio(31 * MINUTE_MS);

    await userEvent.press(screen.getByRole('radio', { name: 'Quick' }));

    expect(await screen.findByText(/already longer than Quick/)).toBeOnTheScreen();
  });
});

describe('without microphone permission', () => {
  const scenario = { isMicrophoneDenied: true };

  it('links to Settings', async () => {
    const { services } = await openRecorder({ scenario });

    await pressButton('Open Settings');

    expect(services.microphonePermission.hasOpenedSettings).toBe(true);
  });

  it('says when Settings cannot be opened', async () => {
    const { services } = await openRecorder({ scenario });
    jest
      .spyOn(services.microphonePermission, 'openSettings')
      .mockRejectedValue(new Error('Failed'));

    await pressButton('Open Settings');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('offers Start once the permission is granted in Settings', async () => {
    const { services } = await openRecorder({ scenario });
    await screen.findByRole('heading', { name: 'Allow the microphone' });
    services.scenario.setState({ isMicrophoneDenied: false });

    await pressButton('Open Settings');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
  });
});
