import { buildAccount, buildNote } from '@sayline/dev/testing/app/fixtures';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { act, screen } from '@testing-library/react-native';
import { RecorderScreen } from '../RecorderScreen';

const NO_TEXT = {
  recentSegments: [],
  provisionalText: null,
  languageDetected: null,
  errorCode: null,
  processedByteCount: null,
};

function startRecording(getLiveTranscript) {
  const getRequestedNoteId = () => requests.at(-1).url.split('/').at(-1);
  const requests = scriptApiRoutes({
    getChanges: () => ({ changes: [], cursor: '1', hasMore: false, account: buildAccount() }),
    createNote: () => ({ note: buildNote({ id: getRequestedNoteId(), status: 'draft' }) }),
    pollLiveTranscript: () => ({ ...NO_TEXT, ...getLiveTranscript() }),
  });
  return renderScreen(RecorderScreen, { name: 'Recorder' });
}

it('replaces the provisional text as the server revises it', async () => {
  let provisionalText = 'Most people';
  await startRecording(() => ({ provisionalText }));
  await screen.findByText('Most people');

  provisionalText = 'Most people finish';

  expect(await screen.findByText('Most people finish')).toBeOnTheScreen();
  expect(screen.queryByText('Most people')).toBeNull();
});

it('shows the detected language beside Auto', async () => {
  await startRecording(() => ({ languageDetected: 'es' }));

  expect(await screen.findByText('Auto · Spanish')).toBeOnTheScreen();
});

it('sets Arabic right to left', async () => {
  await startRecording(() => ({ languageDetected: 'ar', provisionalText: 'صباح الخير' }));

  expect(await screen.findByText('صباح الخير')).toHaveStyle({ writingDirection: 'rtl' });
});

it.each([
  ['usage_limit_exceeded', /out of minutes/],
  ['recognizer_unavailable', /Live text is unavailable/],
])('explains %s while the recording continues', async (errorCode, expectedText) => {
  const { services } = await startRecording(() => ({ errorCode }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(services.audioRecorder.isRecording).toBe(true);
});

it('keeps the text and says so when the phone goes offline', async () => {
  const { services } = await startRecording(() => ({ provisionalText: 'Most people' }));
  await screen.findByText('Most people');

  await act(async () => services.scenario.setState({ isOffline: true }));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Most people')).toBeOnTheScreen();
});
