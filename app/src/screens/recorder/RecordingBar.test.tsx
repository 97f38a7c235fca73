import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createScenario } from '@sayline/dev/devices/scenario';
import { createRestartedServices } from '@sayline/dev/testing/app/open-test-recorder';
import { pressButton } from '@sayline/dev/testing/app/press-control';
import { renderApp } from '@sayline/dev/testing/app/render-app';
import { act, screen, userEvent } from '@testing-library/react-native';

async function startMinimizedRecording() {
  const services = createMemoryServices({ scenario: createScenario({ isOffline: true }) });
  await renderApp({ services });
  await screen.findByRole('heading', { name: 'No notes yet' });
  await pressButton('Record');
  await screen.findByText('of 30:00 · saved on this phone');
  await act(() => services.audioRecorder.recordAudio(16_000));
  await pressButton('Minimize');
  return services;
}

it('leads back to the running recording from another tab', async () => {
  await startMinimizedRecording();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  await userEvent.press(screen.getByHintText('Open the recorder'));

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeEnabled();
  expect(screen.getByRole('timer')).toHaveTextContent('00:16');
});

it('agrees with the note’s card while recording', async () => {
  await startMinimizedRecording();

  expect(await screen.findByRole('button', { name: /, .*, Recording$/ })).toBeOnTheScreen();
});

it('agrees with the note’s card while paused', async () => {
  await startMinimizedRecording();
  await userEvent.press(screen.getByHintText('Open the recorder'));

  await pressButton('Pause');
  await pressButton('Minimize');

  expect(await screen.findByRole('button', { name: /, .*, Paused$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Recording')).not.toBeOnTheScreen();
});

it('opens the note after Stop', async () => {
  await startMinimizedRecording();

  await pressButton('Stop recording');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('says why the recording ended while the Recorder was closed', async () => {
  const services = await startMinimizedRecording();

  await act(() => services.audioRecorder.recordAudio(30 * 60_000));

  expect(await screen.findByText(/reached its time limit/)).toBeOnTheScreen();
});

it('shows the same recording after Android has recreated the activity', async () => {
  const services = await startMinimizedRecording();
  screen.unmount();
  await services.audioRecorder.recordAudio(16_000);

  await renderApp({ services, isSeeded: true });

  expect(await screen.findByRole('timer')).toHaveTextContent('00:32');
  expect(services.audioRecorder.isRecording).toBe(true);
});

it('reports a recording that was recovered at launch', async () => {
  const services = await startMinimizedRecording();
  screen.unmount();

  await renderApp({ services: createRestartedServices(services), isSeeded: true });

  expect(await screen.findByText(/closed while recording/)).toBeOnTheScreen();
});
