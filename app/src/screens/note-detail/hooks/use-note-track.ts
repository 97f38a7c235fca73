import { useEffect } from 'react';
import type { Track } from '../../../audio/player/player';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import type { LocalNote } from '../../../database/types';

function getServerCopy(note: LocalNote): Track['serverCopy'] {
  if (note.remoteAudioKey === null) {
    return 'missing';
  }
  return note.localAudioPath && note.isAudioDownloaded ? 'downloaded' : 'available';
}

/** Keeps the note playable while it is open. Playback stops when it is closed or deleted. */
export function useNoteTrack(note: LocalNote, initialPositionMs: number | undefined): void {
  const player = usePlayer();
  const { id: noteId, durationSec, playbackPositionMs, localAudioPath } = note;
  const serverCopy = getServerCopy(note);

  useEffect(() => {
    player.setTrack({
      noteId,
      durationMs: durationSec * 1000,
      savedPositionMs: playbackPositionMs,
      localPath: localAudioPath,
      serverCopy,
    });
  }, [player, noteId, durationSec, playbackPositionMs, localAudioPath, serverCopy]);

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
