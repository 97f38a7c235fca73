import { useEffect, useRef } from 'react';
import type { JobStatus } from '@sayline/contracts';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when the job goes from pending to done. */
export function useCompletionAnnouncement(
  { id, status }: { id: string; status: JobStatus },
  message: string,
): void {
  const pendingId = useRef<string | null>(null);

  useEffect(() => {
    if (status === 'done' && pendingId.current === id) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    pendingId.current = status === 'pending' ? id : null;
  }, [id, status, message]);
}
