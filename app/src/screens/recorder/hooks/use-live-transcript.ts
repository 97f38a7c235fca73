import { useIsFocused } from '@react-navigation/native';
import { getLivePollDelayMs } from '@sayline/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useNote } from '../../../database/hooks/use-notes';
import { useApi, useSyncStatus } from '../../../session/use-session';

type LiveTextNotice = 'offline' | 'wifi' | 'out_of_minutes' | 'unavailable';

interface LiveTranscript {
  /** Oldest first. The last one may still change. */
  paragraphs: string[];
  languageDetected: string | null;
  /** Why no new text arrives. The recording itself is unaffected. */
  notice: LiveTextNotice | null;
}

/** Polls only while the screen is visible, because each poll asks the server for recognition. */
export function useLiveTranscript(noteId: string | null): LiveTranscript {
  const api = useApi();
  const note = useNote(noteId ?? '');
  const isFocused = useIsFocused();
  const { uploadWaitReason, isUnreachable } = useSyncStatus();
  const canPoll = noteId !== null && isFocused && note?.isOnServer && uploadWaitReason === null;

  const { data, isError } = useQuery({
    queryKey: ['liveTranscript', noteId],
    queryFn: canPoll ? () => api.request('pollLiveTranscript', { params: { noteId } }) : skipToken,
    refetchInterval: ({ state }) =>
      getLivePollDelayMs(state.data?.processedByteCount ?? null, note?.uploadedByteCount ?? 0),
    retry: 2,
  });

  function getNotice(): LiveTextNotice | null {
    const errorCode = data ? data.errorCode : note?.errorCode;
    if (errorCode === 'usage_limit_exceeded') {
      return 'out_of_minutes';
    }
    return uploadWaitReason ?? (errorCode || isError || isUnreachable ? 'unavailable' : null);
  }

  const segmentTexts = data?.recentSegments.map(segment => segment.text) ?? [];
  return {
    paragraphs: data?.provisionalText ? [...segmentTexts, data.provisionalText] : segmentTexts,
    languageDetected: data?.languageDetected ?? null,
    notice: getNotice(),
  };
}
