import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { NativeFileStore } from './file-store';
import FreeSpace from './specs/NativeFreeSpaceAndroid';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('./specs/NativeFreeSpaceAndroid', () => ({ getAvailableByteCount: jest.fn() }));

const MEBIBYTE = 1024 * 1024;
const store = new NativeFileStore();

function setExistingPaths(...paths) {
  fs.exists.mockImplementation(async path => paths.includes(path));
}

function startDownload(promise, onProgress = () => {}) {
  fs.downloadFile.mockReturnValue({ promise });
  const result = store.download({ url: 'https://example.com', headers: {}, path: 'a', onProgress });
  return { result, options: fs.downloadFile.mock.lastCall[0] };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test('reads only the bytes that remain in the file', async () => {
  fs.stat.mockResolvedValue({ size: 10 });
  fs.read.mockResolvedValue('//EA');

  const bytes = await store.readRange('note.aac', 7, 100);

  expect(fs.read).toHaveBeenCalledWith('/documents/note.aac', 3, 7, 'base64');
  expect([...bytes]).toEqual([0xff, 0xf1, 0x00]);
});

test.each([
  ['at the end of the file', 10, 5],
  ['past the end of the file', 11, 5],
  ['of length 0', 0, 0],
])('answers a read %s without the library', async (_, byteOffset, length) => {
  fs.stat.mockResolvedValue({ size: 10 });

  const bytes = await store.readRange('note.aac', byteOffset, length);

  expect(bytes).toHaveLength(0);
  expect(fs.read).not.toHaveBeenCalled();
});

test('appends only the bytes of a view, not its whole buffer', async () => {
  await store.append('note.aac', new Uint8Array([1, 0xff, 0xf1, 0x00, 2]).subarray(1, 4));

  expect(fs.appendFile).toHaveBeenCalledWith('/documents/note.aac', '//EA', 'base64');
});

test('lists files and leaves out directories', async () => {
  setExistingPaths('/documents/audio');
  fs.readDir.mockResolvedValue([
    { name: 'note.aac', size: 12, isFile: () => true },
    { name: 'parts', size: 64, isFile: () => false },
  ]);

  expect(await store.listFiles('audio')).toEqual([{ name: 'note.aac', byteCount: 12 }]);
});

test('treats a missing path as empty', async () => {
  setExistingPaths();

  expect(await store.listFiles('missing')).toEqual([]);
  expect(await store.getByteCount('missing')).toBeNull();
});

test('removes a missing path without the library, which would reject', async () => {
  setExistingPaths();

  await store.remove('missing');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('replaces the destination of a move on iOS', async () => {
  setExistingPaths('/documents/new', '/documents/old');

  await store.move('new', 'old');

  expect(fs.unlink).toHaveBeenCalledWith('/documents/old');
  expect(fs.moveFile).toHaveBeenCalledWith('/documents/new', '/documents/old');
});

test('keeps the destination when the source of a move is missing', async () => {
  setExistingPaths('/documents/old');
  fs.moveFile.mockRejectedValue(new Error('ENOENT'));

  await expect(store.move('new', 'old')).rejects.toThrow('ENOENT');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test("does not count Android's reserved blocks as free space", async () => {
  fs.getFSInfo.mockResolvedValue({ freeSpace: 200 * MEBIBYTE });
  FreeSpace.getAvailableByteCount.mockResolvedValue(5 * MEBIBYTE);

  expect(await store.getFreeByteCount()).toBe(5 * MEBIBYTE);
});

test('resolves a download with an error status', async () => {
  const { result } = startDownload(Promise.resolve({ statusCode: 404, jobId: 1 }));

  await expect(result).resolves.toEqual({ statusCode: 404 });
});

test('rejects a broken download that iOS leaves pending', async () => {
  const { result, options } = startDownload(new Promise(() => {}));

  options.resumable({ jobId: 1 });

  await expect(result).rejects.toThrow('The connection closed');
});

test('reports download progress only when the length is known', () => {
  const onProgress = jest.fn();
  const { options } = startDownload(new Promise(() => {}), onProgress);

  options.progress({ bytesWritten: 25, contentLength: -1 });
  options.progress({ bytesWritten: 25, contentLength: 100 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
