import { useEffect } from 'react';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import type { LocalNote } from '../../../database/types';

/** Keeps the note playable while it is open. Playback stops when it is closed or deleted. */
export function useNoteTrack(note: LocalNote, initialPositionMs: number | undefined): void {
  const player = usePlayer();
  const { id: noteId, durationSec, playbackPositionMs, localAudioPath } = note;
  const canDownload = note.remoteAudioKey !== null && !note.isAudioDownloaded;

  useEffect(() => {
    player.setTrack({
      noteId,
      durationMs: durationSec * 1000,
      savedPositionMs: playbackPositionMs,
      localPath: localAudioPath,
      canDownload,
    });
  }, [player, noteId, durationSec, playbackPositionMs, localAudioPath, canDownload]);

  useEffect(() => {
    if (initialPositionMs !== undefined) {
      player.seek(noteId, initialPositionMs);
    }
  }, [player, noteId, initialPositionMs]);

  useEffect(
    () => () => {
      player.release(noteId);
    },
    [player, noteId],
  );
}
