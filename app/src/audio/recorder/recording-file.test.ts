import { execFileSync, spawnSync } from 'node:child_process';
import { scanAdtsFrames } from '@sayline/contracts';
import { MemoryFileStore } from '@sayline/dev/devices/memory/memory-file-store';
import { createSilentAdts } from '@sayline/dev/devices/memory/silent-adts';
import { createScenario } from '@sayline/dev/devices/scenario';
import fc from 'fast-check';
import { RecordingFile } from './recording-file';

const AUDIO_PATH = 'audio/note.aac';

function encodeNoise(durationSec, seed) {
  const input = `-f lavfi -i anoisesrc=duration=${durationSec}:seed=${seed}:amplitude=0.2`;
  const options = `-v error ${input} -ar 16000 -ac 1 -b:a 32k -f adts -`;
  return Uint8Array.from(execFileSync('ffmpeg', options.split(' ')));
}

function decode(audio) {
  const options = '-v warning -xerror -f aac -i - -f s16le -';
  const { status, stdout } = spawnSync('ffmpeg', options.split(' '), { input: audio });
  return { status, sampleCount: stdout.length / 2 };
}

const join = (...parts) => Uint8Array.from(Buffer.concat(parts));
const getWholeFrames = bytes => bytes.subarray(0, scanAdtsFrames(bytes).byteCount);
const toHex = bytes => Buffer.from(bytes).toString('hex');

function setUp() {
  const fileStore = new MemoryFileStore(createScenario());
  return { fileStore, file: new RecordingFile(fileStore, AUDIO_PATH) };
}

const firstPart = encodeNoise(2, 1);
const secondPart = encodeNoise(3, 2);

describe('while recording', () => {
  it('holds back a frame that the recorder has not finished', async () => {
    const { fileStore, file } = setUp();
    const writtenBytes = firstPart.subarray(0, firstPart.length - 5);
    await fileStore.append(await file.beginPart(), writtenBytes);

    await file.appendNewFrames();

    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(getWholeFrames(writtenBytes)));
  });

  it('joins a resumed part after the last whole frame of the previous one', async () => {
    const { fileStore, file } = setUp();
    const truncatedPart = firstPart.subarray(0, firstPart.length - 5);
    await fileStore.append(await file.beginPart(), truncatedPart);
    await file.appendNewFrames();
    await fileStore.append(await file.beginPart(), secondPart);

    await file.appendNewFrames();

    const expectedAudio = join(getWholeFrames(truncatedPart), secondPart);
    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(expectedAudio));
  });

  it('appends a backlog that is longer than one read', async () => {
    const { fileStore, file } = setUp();
    await fileStore.append(await file.beginPart(), createSilentAdts(3_600_000));

    await file.appendNewFrames();

    expect(file.durationSec).toBe(3600);
  });

  it('completes an append that failed in the middle of a frame', async () => {
    const { fileStore, file } = setUp();
    await fileStore.append(await file.beginPart(), firstPart);
    fileStore.writeFile(AUDIO_PATH, firstPart.subarray(0, 1001));

    await file.appendNewFrames();

    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(firstPart));
  });
});

describe('after a crash', () => {
  /** The files of a second part that was cut at one byte while its append was cut at another. */
  function setUpCrash(recordedByteCount, appendedByteCount) {
    const { fileStore, file } = setUp();
    const recordedBytes = secondPart.subarray(0, recordedByteCount);
    const appendedBytes = getWholeFrames(recordedBytes).subarray(0, appendedByteCount);
    fileStore.writeFile(`${AUDIO_PATH}.parts/0.aac`, firstPart);
    fileStore.writeFile(`${AUDIO_PATH}.parts/${firstPart.length}.aac`, recordedBytes);
    fileStore.writeFile(AUDIO_PATH, join(firstPart, appendedBytes));
    return { fileStore, file, expectedAudio: join(firstPart, getWholeFrames(recordedBytes)) };
  }

  it('recovers every whole frame, as audio that ffmpeg decodes, wherever the files were cut', () => {
    const cutOffset = fc.noBias(fc.nat(secondPart.length));
    const property = fc.asyncProperty(cutOffset, cutOffset, async (recorded, appended) => {
      const { fileStore, file, expectedAudio } = setUpCrash(recorded, appended);

      await file.recover();

      const audio = fileStore.readFile(AUDIO_PATH);
      expect(toHex(audio)).toBe(toHex(expectedAudio));
      expect(decode(audio)).toEqual({ status: 0, sampleCount: file.durationMs * 16 });
    });
    return fc.assert(property, { seed: 20270110, numRuns: 30 });
  });

  it('changes nothing when recovery runs again', async () => {
    const { fileStore, file, expectedAudio } = setUpCrash(9000, 4000);
    await file.recover();

    await new RecordingFile(fileStore, AUDIO_PATH).recover();

    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(expectedAudio));
  });

  it('rebuilds audio that a power loss cut before the last part', async () => {
    const { fileStore, file, expectedAudio } = setUpCrash(9000, 0);
    fileStore.writeFile(AUDIO_PATH, firstPart.subarray(0, 777));

    await file.recover();

    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(expectedAudio));
  });

  it('keeps audio that is longer than what a power loss left of its part', async () => {
    const { fileStore, file } = setUpCrash(100, 0);
    fileStore.writeFile(AUDIO_PATH, join(firstPart, secondPart));

    await file.recover();

    expect(file.byteCount).toBe(firstPart.length + secondPart.length);
  });

  it('drops the zeros that a power loss leaves at the end of a part', async () => {
    const { fileStore, file } = setUp();
    fileStore.writeFile(`${AUDIO_PATH}.parts/0.aac`, join(firstPart, new Uint8Array(4096)));

    await file.recover();

    expect(toHex(fileStore.readFile(AUDIO_PATH))).toBe(toHex(firstPart));
  });
});
