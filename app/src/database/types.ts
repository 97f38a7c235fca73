import type { ErrorCode, Note, RecordingMode, Segment, Translation } from '@sayline/contracts';
import type { OutboxChange } from './outbox-change';

export interface LocalTag {
  id: string;
  name: string;
}

export interface TagSummary extends LocalTag {
  noteCount: number;
}

/** A note with its pending edits applied, and with this phone's upload state in its status. */
export interface LocalNote extends Note {
  tags: LocalTag[];
  excerpt: string;
  isOwn: boolean;
  isRecording: boolean;
  isOnServer: boolean;
  /** The status is then `uploading`, with the uploaded fraction as `progress`, or `queued`. */
  isUploadPending: boolean;
  uploadedByteCount: number;
  localAudioPath: string | null;
  /** True when the local file is the server's playable copy rather than the original. */
  isAudioDownloaded: boolean;
  /** As of the read: saving the position notifies no query. */
  playbackPositionMs: number;
}

export interface NoteFilter {
  scope: 'own' | 'team' | 'all';
  /** A note must have all of these tags. */
  tagIds?: readonly string[];
}

export interface NoteEdit {
  title?: string;
  mode?: RecordingMode;
  languageRequested?: string;
}

export type TranscriptSegment = Omit<Segment, 'id' | 'noteId'>;

export interface TranslatedSegment extends Omit<TranscriptSegment, 'isCorrected'> {
  originalText: string;
}

export interface TranslationSummary extends Omit<Translation, 'segments'> {
  segmentCount: number;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchSnippet {
  text: string;
  ranges: TextRange[];
  segmentIndex: number;
  startMs: number;
  /** The language of the translation that matched; null for the transcript. */
  language: string | null;
}

export interface SearchResult {
  note: LocalNote;
  titleRanges: TextRange[];
  snippets: SearchSnippet[];
  matchCount: number;
}

export interface RefusedChange {
  id: number;
  type: OutboxChange['type'];
  noteTitle: string | null;
  errorCode: ErrorCode;
}

/** Settings that stay on this phone. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isWifiOnlyUpload: boolean;
  recentLanguages: string[];
}

export interface StorageUsage {
  totalByteCount: number;
  /** Audio that the server can serve again. */
  removableByteCount: number;
}

export interface UnsyncedWork {
  recordingCount: number;
  changeCount: number;
}
