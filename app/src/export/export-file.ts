import type { SharedFile } from '../services/share-sheet';
import { createFileName } from './file-name';
import { TRANSCRIPT_FORMATS, type Cue, type TranscriptFormat } from './transcript-formats';

const AUDIO_MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
};

interface TranscriptExport {
  title: string;
  format: TranscriptFormat;
  cues: readonly Cue[];
  /** The language of a translation, which becomes part of the file name. */
  languageCode?: string;
}

export function createTranscriptFile({
  title,
  format,
  cues,
  languageCode,
}: TranscriptExport): SharedFile {
  const { mimeType, formatCues } = TRANSCRIPT_FORMATS[format];
  return {
    fileName: createFileName(title, format, languageCode),
    mimeType,
    content: { text: formatCues(cues) },
  };
}

export function createAudioFile(title: string, path: string): SharedFile {
  const extension = /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? '';
  return {
    fileName: createFileName(title, extension),
    mimeType: AUDIO_MIME_TYPES[extension] ?? 'application/octet-stream',
    content: { path },
  };
}
