import { join } from 'node:path';
import { MAX_PEAK, WAVEFORM_PEAK_COUNT } from '@sayline/contracts';
import { z } from 'zod';
import { ignoreAudioError } from './audio-error';
import { measureFileLevels } from './decode-audio';
import { runFfmpeg } from './ffmpeg';
import { LEVEL_WINDOW_MS } from './pcm';

const PROBE_TIMEOUT_MS = 30_000;
const CONVERSION_TIMEOUT_MS = 45 * 60_000;
const MAX_SAMPLE_RATE = 48_000;
const BIT_RATE_PER_CHANNEL = 48_000;
const PLAYABLE_AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];
/** A larger error means that a copy has lost audio, or that the sample rate changes midway. */
const MAX_DURATION_ERROR_MS = 1000;
/** Longer audio is converted at a low CPU priority. */
const MAX_FOREGROUND_DURATION_MS = 15 * 60_000;

/** Tags and cover art are dropped: they can be damaged, and a public link would expose them. */
const STREAM_ARGUMENTS = ['-map', '0:a:0', '-map_metadata', '-1', '-map_chapters', '-1'];
const M4A_ARGUMENTS = ['-movflags', '+faststart', '-f', 'ipod'];
/**
 * Times each packet by its number, as the transcript is timed by samples: the source's timestamps
 * are wrong after a change of sample rate. The first packet is the encoder's priming.
 */
const CONTINUOUS_TIMESTAMP_ARGUMENTS = ['-bsf:a', 'setts=ts=(N-1)*1024/SR/TB'];

const streamSchema = z.object({
  codec_name: z.string().optional(),
  profile: z.string().default(''),
  channels: z.number().default(1),
  sample_rate: z.coerce.number().default(MAX_SAMPLE_RATE),
});
type AudioStream = z.infer<typeof streamSchema>;

interface Conversion {
  extension: 'm4a' | 'mp3';
  outputArguments: string[];
}

interface PlaybackAudio {
  filePath: string;
  extension: Conversion['extension'];
  durationMs: number;
  peaks: number[];
}

interface PlaybackSource {
  filePath: string;
  durationMs: number;
  outputDirectory: string;
  signal?: AbortSignal;
}

/**
 * Writes a seekable file that iOS, Android and browsers play. AAC and MP3 are copied without loss;
 * everything else, and a file that cannot be copied whole, is encoded as AAC.
 */
export async function createPlaybackAudio(source: PlaybackSource): Promise<PlaybackAudio> {
  const stream = await probeAudioStream(source.filePath);
  const copy = getCopyConversion(stream);
  const copiedAudio = copy && (await convertAudio(source, copy).catch(ignoreAudioError));
  return copiedAudio &&
    Math.abs(copiedAudio.durationMs - source.durationMs) <= MAX_DURATION_ERROR_MS
    ? copiedAudio
    : convertAudio(source, getAacConversion(stream));
}

async function probeAudioStream(filePath: string): Promise<AudioStream> {
  const output = await runFfmpeg({
    program: 'ffprobe',
    inputPaths: [filePath],
    outputArguments: [
      ...['-select_streams', 'a:0', '-of', 'json'],
      ...['-show_entries', 'stream=codec_name,profile,channels,sample_rate'],
    ],
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  return streamSchema.parse(JSON.parse(output.toString()).streams?.[0] ?? {});
}

function getCopyConversion(stream: AudioStream): Conversion | null {
  if (stream.codec_name === 'mp3') {
    return { extension: 'mp3', outputArguments: ['-c', 'copy', '-f', 'mp3'] };
  }
  if (stream.codec_name === 'aac' && PLAYABLE_AAC_PROFILES.includes(stream.profile)) {
    return { extension: 'm4a', outputArguments: ['-c', 'copy', ...M4A_ARGUMENTS] };
  }
  return null;
}

function getAacConversion(stream: AudioStream): Conversion {
  const channelCount = stream.channels > 1 ? 2 : 1;
  return {
    extension: 'm4a',
    outputArguments: [
      ...['-c', 'aac', '-aac_coder', 'fast', '-max_error_rate', '1', '-ac', String(channelCount)],
      ...['-b:a', String(BIT_RATE_PER_CHANNEL * channelCount)],
      ...(stream.sample_rate > MAX_SAMPLE_RATE ? ['-ar', String(MAX_SAMPLE_RATE)] : []),
      ...CONTINUOUS_TIMESTAMP_ARGUMENTS,
      ...M4A_ARGUMENTS,
    ],
  };
}

/** Decodes the result too, which measures its peaks and proves that it plays. */
async function convertAudio(
  source: PlaybackSource,
  { extension, outputArguments }: Conversion,
): Promise<PlaybackAudio> {
  const filePath = join(source.outputDirectory, `playback.${extension}`);
  const options = {
    signal: source.signal,
    isBackground: source.durationMs > MAX_FOREGROUND_DURATION_MS,
  };
  await runFfmpeg({
    inputPaths: [source.filePath],
    outputArguments: [...STREAM_ARGUMENTS, ...outputArguments, '-y', filePath],
    timeoutMs: CONVERSION_TIMEOUT_MS,
    ...options,
  });

  const levels = await measureFileLevels(filePath, options);
  const durationMs = levels.length * LEVEL_WINDOW_MS;
  return { filePath, extension, durationMs, peaks: calculatePeaks(levels) };
}

/** Uses the RMS of each interval: over minutes of speech, the maximum is the same everywhere. */
function calculatePeaks(levels: number[]): number[] {
  const peakCount = Math.min(WAVEFORM_PEAK_COUNT, levels.length);
  const amplitudes = Array.from({ length: peakCount }, (_, index) => {
    const interval = levels.slice(
      Math.floor((index * levels.length) / peakCount),
      Math.floor(((index + 1) * levels.length) / peakCount),
    );
    return Math.sqrt(interval.reduce((sum, level) => sum + level ** 2, 0) / interval.length);
  });
  const maxAmplitude = Math.max(1, ...amplitudes);
  return amplitudes.map(amplitude => Math.round((MAX_PEAK * amplitude) / maxAmplitude));
}
