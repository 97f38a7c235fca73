import { MAX_AUDIO_DURATION_SEC } from '@sayline/contracts';
import { ApiError } from '../http/api-error';

const MESSAGES = {
  audio_empty: 'The file holds no audio',
  audio_unsupported: 'The file is not M4A, MP3, WAV, AAC, Ogg or FLAC audio',
  audio_damaged: 'The audio file is damaged or incomplete, and cannot be decoded',
  audio_too_long: `The audio is longer than ${MAX_AUDIO_DURATION_SEC / 3600} hours`,
};

/** A fault of the audio itself, which a retry does not repair. */
export class AudioError extends ApiError {
  override name = 'AudioError';

  constructor(code: keyof typeof MESSAGES) {
    super(code, MESSAGES[code]);
  }
}

export function assertDurationWithinLimit(durationMs: number): void {
  if (Math.round(durationMs / 1000) > MAX_AUDIO_DURATION_SEC) {
    throw new AudioError('audio_too_long');
  }
}

/** A rejection handler that resolves to undefined for an AudioError, and rethrows any other. */
export function ignoreAudioError(error: unknown): undefined {
  if (!(error instanceof AudioError)) {
    throw error;
  }
}
