import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { NativeShareSheet } from './share-sheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const TEXT_FILE = { fileName: '100% Büro #1.txt', mimeType: 'text/plain', content: { text: 'Hi' } };
const shareSheet = new NativeShareSheet();

beforeEach(() => jest.resetAllMocks());

test('shares text from the cache under an encoded URL', async () => {
  await shareSheet.shareFile(TEXT_FILE);

  expect(fs.writeFile).toHaveBeenCalledWith('/cache/shared/100% Büro #1.txt', 'Hi', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/100%25%20B%C3%BCro%20%231.txt',
    type: 'text/plain',
    failOnCancel: false,
  });
});

test('shares a copy of stored audio', async () => {
  await shareSheet.shareFile({ fileName: 'a.aac', mimeType: 'audio/aac', content: { path: 'b' } });

  expect(fs.copyFile).toHaveBeenCalledWith('/documents/b', '/cache/shared/a.aac');
});

test('removes the previously shared file', async () => {
  fs.exists.mockResolvedValue(true);

  await shareSheet.shareFile(TEXT_FILE);

  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
