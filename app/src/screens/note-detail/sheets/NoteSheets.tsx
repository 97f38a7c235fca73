import type { ReactElement } from 'react';
import { RenameNoteSheet } from '../../../components/RenameNoteSheet';
import type { LocalNote } from '../../../database/types';
import type { TimedRow } from '../transcript/blocks';
import { BookmarksSheet } from './BookmarksSheet';
import { ExportSheet } from './ExportSheet';
import { NoteMenu } from './NoteMenu';
import { RetranscribeSheet } from './RetranscribeSheet';
import { ShareLinkSheet } from './ShareLinkSheet';
import { TagSheet } from './TagSheet';

export type NoteSheetName =
  'menu' | 'title' | 'tags' | 'bookmarks' | 'export' | 'shareLink' | 'retranscribe';

export interface NoteSheetProps {
  note: LocalNote;
  isOpen: boolean;
  onClose(): void;
}

interface NoteSheetsProps {
  note: LocalNote;
  segments: readonly TimedRow[];
  openSheet: NoteSheetName | null;
  onChange(openSheet: NoteSheetName | null): void;
}

/** Shows at most one of the note's sheets. */
export function NoteSheets({ note, segments, openSheet, onChange }: NoteSheetsProps): ReactElement {
  function getSheetProps(name: NoteSheetName): NoteSheetProps {
    return { note, isOpen: openSheet === name, onClose: () => onChange(null) };
  }

  return (
    <>
      <NoteMenu {...getSheetProps('menu')} onOpenSheet={onChange} />
      <ExportSheet {...getSheetProps('export')} onShareLink={() => onChange('shareLink')} />
      <ShareLinkSheet {...getSheetProps('shareLink')} />
      <TagSheet {...getSheetProps('tags')} />
      <BookmarksSheet {...getSheetProps('bookmarks')} segments={segments} />
      <RetranscribeSheet {...getSheetProps('retranscribe')} />
      <RenameNoteSheet {...getSheetProps('title')} />
    </>
  );
}
