import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { getAdtsDurationMs, parseAdtsHeader, scanAdtsFrames } from './adts';

function encodeTone({ format = 'adts', sampleRate = 16000, channelCount = 1 } = {}) {
  const options = `-v error -f lavfi -i sine=duration=2 -ar ${sampleRate} -ac ${channelCount}`;
  return execFileSync('ffmpeg', `${options} -id3v2_version 0 -f ${format} -`.split(' '));
}

describe('parseAdtsHeader', () => {
  it.each([
    { sampleRate: 16000, channelCount: 1 },
    { sampleRate: 48000, channelCount: 2 },
  ])('reads $sampleRate Hz with $channelCount channel(s)', format => {
    expect(parseAdtsHeader(encodeTone(format))).toMatchObject({ ...format, sampleCount: 1024 });
  });

  it('rejects an MP3 frame, which has the same sync bits', () => {
    expect(parseAdtsHeader(encodeTone({ format: 'mp3' }))).toBeNull();
  });

  it('rejects a frame length that would not advance a scan', () => {
    expect(parseAdtsHeader(Uint8Array.of(0xff, 0xf1, 0x60, 0x40, 0x00, 0x1f, 0xfc))).toBeNull();
  });
});

describe('scanAdtsFrames', () => {
  const audio = encodeTone();

  it('covers a complete file', () => {
    const scan = scanAdtsFrames(audio);

    expect(scan).toMatchObject({ byteCount: audio.length, hasInvalidHeader: false });
    // 32 frames hold 2 s; the encoder adds one frame of priming.
    expect(getAdtsDurationMs(scan.frames)).toBe(33 * 64);
  });

  it.each([1, 6, 7, 20])('excludes a frame that is truncated after %i bytes', byteCount => {
    const frameOffset = scanAdtsFrames(audio).frames[5].byteOffset;

    const scan = scanAdtsFrames(audio.subarray(0, frameOffset + byteCount));

    expect(scan).toMatchObject({ byteCount: frameOffset, hasInvalidHeader: false });
  });

  it('reports bytes that are not ADTS', () => {
    const scan = scanAdtsFrames(Buffer.concat([audio, Buffer.alloc(16)]));

    expect(scan).toMatchObject({ byteCount: audio.length, hasInvalidHeader: true });
  });
});
