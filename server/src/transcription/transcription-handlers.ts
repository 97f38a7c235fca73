import { sendNoteAudio } from '../audio/send-audio';
import { uploadAudioPart } from '../audio/upload-audio-part';
import type { RouteHandlers } from '../http/route-handler';
import { pollLiveTranscript } from './live-transcription';
import { retranscribeNote } from './retranscribe-note';
import { transcribeNote } from './transcribe-note';

export const transcriptionHandlers: RouteHandlers<
  'uploadAudioPart' | 'downloadAudio' | 'transcribeNote' | 'retranscribeNote' | 'pollLiveTranscript'
> = {
  uploadAudioPart,
  downloadAudio: (context, { note, reply }) => sendNoteAudio(context, note, reply),
  transcribeNote,
  retranscribeNote,
  pollLiveTranscript,
};
