import { MAX_AUDIO_BYTE_COUNT } from '@sayline/contracts';
import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createSilentAdts } from '@sayline/dev/devices/memory/silent-adts';
import { createScenario } from '@sayline/dev/devices/scenario';
import { pressButton } from '@sayline/dev/testing/app/press-control';
import { renderApp } from '@sayline/dev/testing/app/render-app';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

const lecture = { name: 'Lecture 3.MP3', bytes: createSilentAdts(60_000) };
const textFile = { name: 'notes.m4a', bytes: Buffer.from('Meeting notes') };

const createOfflineServices = () =>
  createMemoryServices({ scenario: createScenario({ isOffline: true }) });

async function pickFile(file) {
  const { services } = await renderApp({ services: createOfflineServices() });
  services.audioFileSource.nextFile = file;
  await screen.findByRole('heading', { name: 'No notes yet' });
  await pressButton('Import');
  return services;
}

it('creates a note with the name of the file and the chosen language', async () => {
  await pickFile(lecture);
  await pressButton(/Spoken language/);
  await userEvent.press(await screen.findByRole('radio', { name: /Spanish/ }));

  await pressButton('Transcribe');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByText('Lecture 3')).toBeOnTheScreen();
  expect(screen.getByText(/Spanish/)).toBeOnTheScreen();
});

it('stores a misnamed file once, under the extension of its content', async () => {
  const { fileStore } = await pickFile(lecture);

  await pressButton('Transcribe');

  await waitFor(() => expect(fileStore.listPaths()).toEqual([expect.stringMatching(/\.aac$/)]));
});

it('stays on Notes when the picker is cancelled', async () => {
  await pickFile(null);

  expect(screen.getByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
});

it('removes its copy when it is closed', async () => {
  const { fileStore } = await pickFile(lecture);
  await screen.findByText(/^AAC/);

  await pressButton('Close');

  await waitFor(() => expect(fileStore.listPaths()).toEqual([]));
});

it.each([
  ['This file is too large', { ...lecture, byteCount: MAX_AUDIO_BYTE_COUNT + 1 }],
  ['This file is empty', { ...lecture, bytes: new Uint8Array() }],
  ['This type of file isn’t supported', textFile],
])('refuses a file with "%s"', async (name, file) => {
  await pickFile(file);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('accepts another file after a refusal', async () => {
  const { audioFileSource } = await pickFile(textFile);
  audioFileSource.nextFile = lecture;

  await pressButton('Choose another file');

  expect(await screen.findByText('Lecture 3')).toBeOnTheScreen();
});

it('opens for a file that another app sent before launch', async () => {
  const services = createOfflineServices();
  services.audioFileSource.openFile(lecture);

  await renderApp({ services });

  expect(await screen.findByText('Lecture 3')).toBeOnTheScreen();
});

it('shows a second opened file after the first is imported', async () => {
  const { audioFileSource } = await pickFile(lecture);
  await act(async () => audioFileSource.openFile({ ...lecture, name: 'Lecture 4.oga' }));

  await pressButton('Transcribe');

  expect(await screen.findByText('Lecture 4')).toBeOnTheScreen();
});
