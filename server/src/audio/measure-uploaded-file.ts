import type { ServerContext } from '../context';
import type { NoteRow } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import { withAudioFile } from './audio-parts';
import { measureDurationMs } from './measure-duration';

/** Per API process. Each measurement takes an ffmpeg process and a temporary copy of the file. */
export const MAX_MEASUREMENTS_PER_USER = 8;

const runningMeasurements = new Set<{ ownerId: string }>();

/** Returns the duration of the note's uploaded audio in milliseconds. */
export async function measureUploadedFile(context: ServerContext, note: NoteRow): Promise<number> {
  const measurement = { ownerId: note.ownerId };
  const ownMeasurements = [...runningMeasurements].filter(other => other.ownerId === note.ownerId);
  if (ownMeasurements.length >= MAX_MEASUREMENTS_PER_USER) {
    throw new ApiError(
      'rate_limited',
      `At most ${MAX_MEASUREMENTS_PER_USER} files of an account are measured at once`,
    );
  }
  runningMeasurements.add(measurement);
  try {
    return await withAudioFile(context, note, measureDurationMs);
  } finally {
    runningMeasurements.delete(measurement);
  }
}
