import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '../../../api/api-error';
import type { LocalNote, TranslationSummary } from '../../../database/types';
import { createAudioFile, createTranscriptFile } from '../../../export/export-file';
import type { TranscriptFormat } from '../../../export/transcript-formats';
import { useServices } from '../../../services/ServicesProvider';
import type { SharedFile } from '../../../services/share-sheet';
import { useActions } from '../../../session/use-session';

export type ExportFormat = TranscriptFormat | 'audio';

type ExportRefusal = 'audio_not_ready' | 'transcript_not_ready' | 'transcript_empty';

interface ExportRequest {
  format: ExportFormat;
  translation?: TranslationSummary;
}

interface NoteExport {
  /** Resolves when the system share sheet has closed. */
  exportNote: UseMutationResult<void, Error, ExportRequest>;
  /** Null unless the audio is being downloaded. */
  downloadFraction: number | null;
}

/** Why the note cannot be exported in `format`, or null when it can. */
export function getExportRefusal(note: LocalNote, format: ExportFormat): ExportRefusal | null {
  if (format === 'audio') {
    const hasAudio = note.localAudioPath !== null || note.remoteAudioKey !== null;
    return hasAudio && !note.isRecording ? null : 'audio_not_ready';
  }
  if (note.status !== 'done') {
    return 'transcript_not_ready';
  }
  return note.segmentCount === 0 ? 'transcript_empty' : null;
}

export function useExport(note: LocalNote): NoteExport {
  const { shareSheet } = useServices();
  const actions = useActions();
  const [downloadFraction, setDownloadFraction] = useState<number | null>(null);

  async function createFile({ format, translation }: ExportRequest): Promise<SharedFile> {
    if (format === 'audio') {
      const path =
        note.localAudioPath ?? (await actions.downloadAudio(note.id, setDownloadFraction));
      return createAudioFile(note.title, path);
    }
    const cues = await (translation
      ? actions.loadTranslatedSegments(translation.id)
      : actions.loadSegments(note.id));
    // Sync delivers a note and its segments separately, and a partial file would look complete.
    if (cues.length < note.segmentCount) {
      throw new ApiError('transcript_not_ready');
    }
    return createTranscriptFile({
      title: note.title,
      format,
      cues,
      languageCode: translation?.targetLanguage,
    });
  }

  const exportNote = useMutation({
    mutationFn: async (request: ExportRequest) => shareSheet.shareFile(await createFile(request)),
    onSettled: () => setDownloadFraction(null),
  });
  return { exportNote, downloadFraction };
}
