import {
  formatTimestamp,
  getTranscriptLanguage,
  MAX_SEGMENT_TEXT_LENGTH,
  type Bookmark,
} from '@sayline/contracts';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import type { LocalNote } from '../../../database/types';
import { useActions } from '../../../session/use-session';
import { useBookmarkActions } from '../hooks/use-bookmark-actions';
import { useCopyText } from '../hooks/use-copy-text';
import type { TimedRow } from '../transcript/blocks';

export interface SegmentSelection {
  row: TimedRow;
  /** Null while the sheet closes and after that. */
  sheet: 'menu' | 'correction' | null;
}

interface SegmentSheetsProps {
  note: LocalNote;
  canCorrect: boolean;
  bookmarksByRow: ReadonlyMap<number, Bookmark[]>;
  selection: SegmentSelection;
  onChange(selection: SegmentSelection): void;
}

/** The menu and the correction sheet of one segment. */
export function SegmentSheets({
  note,
  canCorrect,
  bookmarksByRow,
  selection: { row, sheet },
  onChange,
}: SegmentSheetsProps): ReactElement {
  const { t } = useTranslation(['note', 'common']);
  const { correctSegment } = useActions();
  const { addBookmark, removeBookmarks } = useBookmarkActions(note.id);
  const copyText = useCopyText();
  const showToast = useToast();
  const time = formatTimestamp(row.startMs);
  const bookmarks = bookmarksByRow.get(row.index);

  function closeSheet(): void {
    onChange({ row, sheet: null });
  }

  async function saveCorrection(text: string): Promise<void> {
    if (text !== row.text) {
      await correctSegment(note.id, row.index, text);
      showToast({ message: t('correction.saved') });
    }
  }

  const actions: (SheetAction | false)[] = [
    canCorrect && {
      label: t('correction.action'),
      icon: Pencil,
      onPress: () => onChange({ row, sheet: 'correction' }),
    },
    { label: t('common:copy'), icon: Copy, onPress: () => copyText(row.text) },
    note.isOwn && {
      label: t(bookmarks ? 'bookmarks.remove' : 'bookmarks.add'),
      icon: BookmarkIcon,
      onPress: () => (bookmarks ? removeBookmarks(bookmarks) : addBookmark(row.startMs)),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={closeSheet}
        title={time}
        description={row.text}
        actions={actions.filter(action => action !== false)}
      />
      <TextPromptSheet
        isOpen={sheet === 'correction'}
        onClose={closeSheet}
        title={t('correction.title')}
        label={t('correction.label', { time })}
        initialValue={row.text}
        maxCount={MAX_SEGMENT_TEXT_LENGTH}
        inputProps={{ multiline: true, className: 'h-32', language: getTranscriptLanguage(note) }}
        onSubmit={saveCorrection}
      />
    </>
  );
}
