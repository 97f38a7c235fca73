import { sendNoteAudio } from '../audio/send-audio';
import { uploadAudioPart } from '../audio/upload-audio-part';
import type { RouteHandlers } from '../http/route-handler';
import { retranscribeNote } from './retranscribe-note';
import { transcribeNote } from './transcribe-note';
import { pollLiveTranscript } from './watch-live-transcript';

export const transcriptionHandlers: RouteHandlers<
  'uploadAudioPart' | 'downloadAudio' | 'transcribeNote' | 'retranscribeNote' | 'pollLiveTranscript'
> = {
  uploadAudioPart,
  downloadAudio: (context, { note, reply }) => sendNoteAudio(context, note, reply),
  transcribeNote,
  retranscribeNote,
  pollLiveTranscript,
};
