import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_AUDIO_BYTE_COUNT } from '@sayline/contracts';
import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { stageFile } from './staged-file';

function encodeTone(outputOptions) {
  const options = `-v error -f lavfi -i sine=duration=0.3 ${outputOptions} -`;
  return execFileSync('ffmpeg', options.split(' '));
}

async function stageBytes(
  bytes,
  { byteCount = bytes.length, services = createMemoryServices() } = {},
) {
  services.audioFileSource.nextFile = { name: 'recording.mp3', bytes, byteCount };
  const result = await stageFile(services.fileStore, await services.audioFileSource.pickFile());
  return { result, paths: services.fileStore.listPaths() };
}

it.each([
  ['m4a', '-f ipod -movflags empty_moov'],
  ['mp3', '-f mp3'],
  ['mp3', '-f mp3 -id3v2_version 0 -ar 8000'],
  ['wav', '-f wav'],
  ['aac', '-f adts'],
  ['aac', '-f adts -write_id3v2 1'],
  ['ogg', '-c:a libvorbis -f ogg'],
  ['ogg', '-f opus'],
])('identifies %s (%s) by its content', async (format, outputOptions) => {
  const { result } = await stageBytes(encodeTone(outputOptions));

  expect(result).toMatchObject({ status: 'staged', file: { format } });
});

it.each([
  ['an empty file', 'empty', Buffer.alloc(0)],
  ['a text file', 'unsupported', Buffer.from('Meeting notes for Monday')],
  ['a UTF-16 text file', 'unsupported', Buffer.from('\uFEFFMeeting notes', 'utf16le')],
  ['a playlist', 'unsupported', Buffer.from('#EXTM3U\n#EXTINF:10,\nfirst.mp3\n')],
  ['a JPEG image', 'unsupported', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['a file of zeros', 'unsupported', Buffer.alloc(5000)],
])('refuses %s as %s and keeps no copy', async (_description, refusal, bytes) => {
  expect(await stageBytes(bytes)).toEqual({ result: { status: 'refused', refusal }, paths: [] });
});

describe('the duration', () => {
  // Encoders write the duration last, so the output has to be a file and not a pipe.
  function encodeFile(extension, outputOptions) {
    const path = join(tmpdir(), `${randomUUID()}.${extension}`);
    const options = `-v error -f lavfi -i sine=duration=3.5 ${outputOptions}`;
    execFileSync('ffmpeg', [...options.split(' '), path]);
    const bytes = readFileSync(path);
    rmSync(path);
    return bytes;
  }

  it.each([
    ['m4a', '-movflags faststart'],
    ['m4a', '-ar 44100'],
    ['mp3', '-ar 8000'],
    ['mp3', '-ar 22050 -ac 2'],
    ['mp3', '-ar 44100 -ac 2'],
    ['mp3', '-ar 48000 -id3v2_version 0'],
    ['wav', '-ar 44100 -ac 2'],
    ['wav', '-rf64 always'],
  ])('is read from the headers of %s (%s)', async (format, options) => {
    const { result } = await stageBytes(encodeFile(format, options));

    expect(result.file.durationSec).toBe(3);
  });

  it.each([
    ['m4a', '-movflags empty_moov'],
    ['mp3', '-write_xing 0'],
    ['aac', '-ar 16000'],
  ])('is 0 for %s that does not state it (%s)', async (format, options) => {
    const { result } = await stageBytes(encodeFile(format, options));

    expect(result.file.durationSec).toBe(0);
  });

  it('counts only the audio that a truncated WAV file has', async () => {
    const bytes = encodeFile('wav', '-ar 16000');

    const { result } = await stageBytes(bytes.subarray(0, bytes.length / 2));

    expect(result.file.durationSec).toBe(1);
  });

  it('is 0 when the header states far more than the file can hold', async () => {
    const bytes = encodeFile('m4a', '-ar 16000');
    bytes.writeUInt32BE(0xffffffff, bytes.indexOf('mvhd') + 20);

    const { result } = await stageBytes(bytes);

    expect(result.file.durationSec).toBe(0);
  });
});

it('refuses a file over 500 MB without copying it', async () => {
  const source = { name: 'long.wav', byteCount: MAX_AUDIO_BYTE_COUNT + 1, copyTo: jest.fn() };

  const result = await stageFile(createMemoryServices().fileStore, source);

  expect(result).toEqual({ status: 'refused', refusal: 'too_large' });
  expect(source.copyTo).not.toHaveBeenCalled();
});

it('measures the copy when the provider reports no size', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.fileStore, 'getByteCount').mockResolvedValue(MAX_AUDIO_BYTE_COUNT + 1);

  const { result } = await stageBytes(encodeTone('-f wav'), { byteCount: null, services });

  expect(result).toEqual({ status: 'refused', refusal: 'too_large' });
});

it('refuses a file that does not fit on the disk', async () => {
  const services = createMemoryServices();
  services.scenario.setState({ isDiskFull: true });

  const { result } = await stageBytes(encodeTone('-f wav'), { services });

  expect(result).toEqual({ status: 'refused', refusal: 'disk_full' });
});

it('reports a copy that fails', async () => {
  const source = {
    name: 'cloud.m4a',
    byteCount: 10,
    copyTo: () => Promise.reject(new Error('EIO')),
  };

  const result = await stageFile(createMemoryServices().fileStore, source);

  expect(result).toEqual({ status: 'refused', refusal: 'unreadable' });
});
