import * as fs from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { NativeAudioFileSource } from './audio-file-source';

let mockOpenedFiles;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(async () => ({ size: 42 })),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { audio: 'audio' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('./specs/NativeOpenedFilesAndroid', () => ({
  __esModule: true,
  get default() {
    return mockOpenedFiles;
  },
}));

const INTENT_FILE = { uri: 'content://messenger/1', name: 'voice.opus', byteCount: null };

function createIosSource(initialUrl = null) {
  Platform.OS = 'ios';
  mockOpenedFiles = null;
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return new NativeAudioFileSource();
}

function createAndroidSource(launchFile = null) {
  Platform.OS = 'android';
  mockOpenedFiles = { onFileOpened: jest.fn(), takeFile: jest.fn(async () => launchFile) };
  return new NativeAudioFileSource();
}

function waitForOpenedFile(source) {
  return new Promise(resolve => source.subscribeToOpenedFiles(resolve));
}

beforeEach(() => jest.clearAllMocks());

test('resolves to null when the user cancels the picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createIosSource().pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(createIosSource().pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('decodes the URL of a file picked on iOS', async () => {
  pick.mockResolvedValue([{ uri: 'file:///picked/100%25%20B%C3%BCro.m4a', name: 'a', size: 1 }]);
  const file = await createIosSource().pickFile();

  await file.copyTo('imports/1');

  expect(fs.moveFile).toHaveBeenCalledWith('/picked/100% Büro.m4a', '/documents/imports/1');
});

test('leaves the original of a file picked on Android', async () => {
  pick.mockResolvedValue([{ uri: 'content://media/audio%3A7', name: 'talk.mp3', size: 1 }]);
  const file = await createAndroidSource().pickFile();

  await file.copyTo('imports/1');

  expect(fs.copyFile).toHaveBeenCalledWith('content://media/audio%3A7', '/documents/imports/1');
  expect(fs.moveFile).not.toHaveBeenCalled();
});

test('delivers the file that launched the app on Android to a later subscriber', async () => {
  const source = createAndroidSource(INTENT_FILE);
  await new Promise(setImmediate);

  expect(await waitForOpenedFile(source)).toMatchObject({ name: 'voice.opus', byteCount: null });
});

test('delivers a file opened on Android while the app runs', async () => {
  const source = createAndroidSource();
  const [notifyFileOpened] = mockOpenedFiles.onFileOpened.mock.lastCall;
  mockOpenedFiles.takeFile.mockResolvedValue(INTENT_FILE);

  notifyFileOpened();

  expect(await waitForOpenedFile(source)).toMatchObject({ name: 'voice.opus' });
});

test('moves a file opened on iOS out of the Inbox', async () => {
  const source = createIosSource('file:///documents/Inbox/New%20Recording.m4a');

  const file = await waitForOpenedFile(source);

  expect(file).toMatchObject({ name: 'New Recording.m4a', byteCount: 42 });
  expect(fs.moveFile).toHaveBeenCalledWith(
    '/documents/Inbox/New Recording.m4a',
    expect.stringMatching(/^\/temporary\//),
  );
});

test('ignores a URL that is not a file', async () => {
  const source = createIosSource();
  const [, openUrl] = Linking.addEventListener.mock.lastCall;

  openUrl({ url: 'com.sayline.app:/oauth2redirect' });
  openUrl({ url: 'file:///documents/Inbox/talk.mp3' });

  expect(await waitForOpenedFile(source)).toMatchObject({ name: 'talk.mp3' });
});
