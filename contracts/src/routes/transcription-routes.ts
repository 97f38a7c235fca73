import { z } from 'zod';
import { errorCodeSchema } from '../errors';
import { languageChoiceSchema } from '../language-code';
import { noteSchema, segmentSchema } from '../note';
import { countParameterSchema, countSchema } from '../primitives';
import { noteParamsSchema, type Route } from './route';

export const transcriptionRoutes = {
  uploadAudioPart: {
    method: 'POST',
    path: '/notes/:noteId/audio',
    summary: 'Append application/octet-stream audio at a byte offset; a gap is 409',
    access: 'note_owner',
    params: noteParamsSchema,
    query: z.object({ byteOffset: countParameterSchema }),
    body: z.custom<ArrayBuffer | Uint8Array>(
      body => body instanceof Uint8Array,
      'must be sent as application/octet-stream',
    ),
    status: 200,
    response: z.object({ byteCount: countSchema }),
  },
  downloadAudio: {
    method: 'GET',
    path: '/notes/:noteId/audio',
    summary: 'Download playable audio; supports Range',
    access: 'note_reader',
    params: noteParamsSchema,
    status: 200,
  },
  transcribeNote: {
    method: 'POST',
    path: '/notes/:noteId/transcribe',
    summary: 'Mark the audio complete and transcribe it, or retry a failed or held note',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({ byteCount: countSchema }),
    status: 202,
    response: z.object({ note: noteSchema }),
  },
  retranscribeNote: {
    method: 'POST',
    path: '/notes/:noteId/retranscribe',
    summary: 'Transcribe a done note again in another language',
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({ language: languageChoiceSchema }),
    status: 202,
    response: z.object({ note: noteSchema }),
  },
  pollLiveTranscript: {
    method: 'POST',
    path: '/notes/:noteId/live',
    summary: 'Read the newest text of a running recording, and request provisional text',
    access: 'note_owner',
    params: noteParamsSchema,
    status: 200,
    response: z.object({
      /** The last few published segments. */
      recentSegments: z.array(segmentSchema),
      /** The speech after `recentSegments`. It can still change, and is never charged. */
      provisionalText: z.string().nullable(),
      languageDetected: z.string().nullable(),
      /** Why live text has stopped, such as `usage_limit_exceeded`. */
      errorCode: errorCodeSchema.nullable(),
      /** The text changes only once more audio than this is uploaded; null during recognition. */
      processedByteCount: countSchema.nullable(),
    }),
  },
} as const satisfies Record<string, Route>;
