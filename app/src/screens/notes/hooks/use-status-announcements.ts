import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { LocalNote } from '../../../database/types';

/** Tells screen readers when a listed note finishes or fails while the list is on screen. */
export function useStatusAnnouncements(notes: LocalNote[] | undefined): void {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const previousStatuses = useRef(new Map<string, LocalNote['status']>());

  useEffect(() => {
    for (const { id, title, status } of notes ?? []) {
      const hasChanged = (previousStatuses.current.get(id) ?? status) !== status;
      if (hasChanged && (status === 'done' || status === 'failed') && navigation.isFocused()) {
        AccessibilityInfo.announceForAccessibility(t(`announcements.${status}`, { title }));
      }
    }
    previousStatuses.current = new Map(notes?.map(note => [note.id, note.status]));
  }, [notes, navigation, t]);
}
