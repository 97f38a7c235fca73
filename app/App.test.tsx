import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { buildAccount } from '@sayline/dev/testing/app/fixtures';
import { renderApp } from '@sayline/dev/testing/app/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

function createOfflineServices(overrides) {
  const services = createMemoryServices(overrides);
  services.scenario.setState({ isOffline: true });
  return services;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('the app follows the language of the phone', async () => {
  await renderApp({ services: createOfflineServices({ languageTags: ['de-DE'] }) });

  expect(await screen.findByRole('heading', { name: 'Noch keine Notizen' })).toBeOnTheScreen();
});

test('the Team tab names the number of pending invitations', async () => {
  const invitation = {
    id: randomUUID(),
    teamName: 'Newsroom',
    ownerName: 'Member',
    ownerEmail: 'member@example.com',
  };

  await renderApp({
    services: createOfflineServices(),
    account: buildAccount({ receivedInvitations: [invitation] }),
  });

  expect(screen.getByRole('tab', { name: 'Team, 1 invitation' })).toBeOnTheScreen();
});

describe('when a screen crashes during a recording', () => {
  async function crashWhileRecording() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    // The Settings screen reads the version while it renders.
    const services = createOfflineServices();
    Object.defineProperty(services, 'appVersion', {
      get() {
        throw new Error('Simulated render failure');
      },
    });
    await renderApp({ services });
    await screen.findByRole('heading', { name: 'No notes yet' });
    await pressButton('Record');
    await waitFor(() => expect(services.audioRecorder.isRecording).toBe(true));
    await pressButton('Minimize');
    fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
    await screen.findByRole('heading', { name: 'Something went wrong' });
    return services;
  }

  test('the error is reported', async () => {
    const { crashReporter } = await crashWhileRecording();

    expect(crashReporter.errors).toEqual([new Error('Simulated render failure')]);
  });

  test('the recording goes on, and the notes open again', async () => {
    const { audioRecorder } = await crashWhileRecording();

    await pressButton('Back to my notes');

    expect(await screen.findByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
    expect(audioRecorder.isRecording).toBe(true);
  });
});
