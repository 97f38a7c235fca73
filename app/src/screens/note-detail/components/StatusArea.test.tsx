import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createScenario } from '@sayline/dev/devices/scenario';
import { buildAccount, buildNote } from '@sayline/dev/testing/app/fixtures';
import { openTestAccount, startTestRecording } from '@sayline/dev/testing/app/open-test-account';
import { pressButton, pressControl } from '@sayline/dev/testing/app/press-control';
import { renderNoteDetail } from '@sayline/dev/testing/app/render-note-detail';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { seedAccount } from '@sayline/dev/testing/app/seed-account';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { NoteDetailScreen } from '../NoteDetailScreen';

const findHeading = name => screen.findByRole('heading', { name });

it.each([
  ['Queued', { status: 'queued' }],
  ['Waiting for the audio', { status: 'uploading' }],
  ['Not enough minutes left', { status: 'draft', errorCode: 'usage_limit_exceeded' }],
  ['Transcription failed', { status: 'failed', errorCode: 'recognizer_unavailable' }],
  ['No speech found', { status: 'done' }],
  ['Transcribing again', { retranscription: { language: 'fr', status: 'pending', progress: 0 } }],
  [
    'Couldn’t transcribe again',
    { retranscription: { language: 'fr', status: 'failed', progress: 0 } },
  ],
])('reads "%s" for %j', async (title, note) => {
  await renderNoteDetail({ note, segments: [] });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('shows the progress above the segments recognized so far', async () => {
  await renderNoteDetail({ note: { status: 'transcribing', progress: 0.62 } });

  expect(await screen.findByText('Good morning.')).toBeOnTheScreen();
  expect(screen.getByText('62%')).toBeOnTheScreen();
});

it('says that an unfinished note waits while offline', async () => {
  await renderNoteDetail({ note: { status: 'queued' }, segments: [], isOffline: true });

  expect(await screen.findByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
});

it('says that the server cannot be reached while a note is unfinished', async () => {
  const routeScripts = { getChanges: () => 'service_unavailable' };

  await renderNoteDetail({ note: { status: 'queued' }, segments: [], routeScripts });

  expect(await screen.findByRole('heading', { name: 'Can’t reach Sayline' })).toBeOnTheScreen();
});

it('names the cause of a failure', async () => {
  await renderNoteDetail({
    note: { status: 'failed', errorCode: 'audio_damaged' },
    segments: [],
  });

  expect(await screen.findByText(/This audio is damaged/)).toBeOnTheScreen();
});

it('leads from a note over the limit to Plans', async () => {
  const note = { status: 'draft', errorCode: 'usage_limit_exceeded' };
  const { getCurrentRoute } = await renderNoteDetail({ note, segments: [] });

  await pressControl('button', 'See plans');

  expect(getCurrentRoute().name).toBe('Plans');
});

it.each([
  [20 * 60, /or when your minutes reset/],
  [45 * 60, /longer than your plan’s 30 minutes a month/],
])(
  'promises next month only for a held note that fits the plan (%d s)',
  async (durationSec, message) => {
    const note = { status: 'draft', errorCode: 'usage_limit_exceeded', durationSec };

    await renderNoteDetail({ note, segments: [] });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

describe('a request to transcribe', () => {
  function renderNote(fields) {
    const id = randomUUID();
    const transcribeNote = () => ({ note: buildNote({ id, status: 'transcribing' }) });
    return renderNoteDetail({
      note: { id, ...fields },
      segments: [],
      routeScripts: { transcribeNote },
    });
  }

  it('follows Retry on a failed note', async () => {
    await renderNote({ status: 'failed', errorCode: 'recognizer_unavailable' });

    await pressButton('Retry');

    expect(await findHeading('Transcribing')).toBeOnTheScreen();
  });

  it('follows the confirmation for a recording that another phone did not finish', async () => {
    await renderNote({ status: 'uploading', isAudioComplete: false, remoteAudioKey: null });
    await pressButton('Use what has arrived');

    await pressButton('Finish note');

    expect(await findHeading('Transcribing')).toBeOnTheScreen();
  });
});

describe('a recording that is only on this phone', () => {
  async function renderRecording({
    scenario = {},
    isWifiOnlyUpload = false,
    durationSec = 60,
  } = {}) {
    const services = createMemoryServices({ scenario: createScenario(scenario) });
    await seedAccount(services, {});
    const context = await openTestAccount({ services });
    const { noteId } = await startTestRecording(context);
    await context.actions.finishRecording(noteId, { durationSec, peaks: [] });
    await context.actions.updatePreferences({ isWifiOnlyUpload });
    await context.close();
    scriptApiRoutes({
      getChanges: () => ({ changes: [], cursor: '1', hasMore: false, account: buildAccount() }),
      createNote: () => ({ note: buildNote({ id: noteId, status: 'draft' }) }),
      uploadAudioPart: () => new Promise(() => {}),
    });
    await renderScreen(NoteDetailScreen, {
      name: 'NoteDetail',
      params: { noteId },
      services,
      isSeeded: true,
    });
  }

  it('is called saved while it uploads', async () => {
    await renderRecording();

    expect(await findHeading('Uploading')).toBeOnTheScreen();
    expect(screen.getByText('Your recording is saved on this phone.')).toBeOnTheScreen();
  });

  it('waits for Wi-Fi on mobile data when the setting asks for it', async () => {
    await renderRecording({ scenario: { isCellular: true }, isWifiOnlyUpload: true });

    expect(await findHeading('Waiting for Wi-Fi')).toBeOnTheScreen();
  });

  it('shows no plan prompt offline when the minutes cover it', async () => {
    await renderRecording({ scenario: { isOffline: true }, durationSec: 30 * 60 });

    expect(await findHeading('Offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  it('shows the plan prompt offline when it is longer than the remaining minutes', async () => {
    await renderRecording({ scenario: { isOffline: true }, durationSec: 45 * 60 });

    expect(await findHeading('Not enough minutes left')).toBeOnTheScreen();
  });
});
