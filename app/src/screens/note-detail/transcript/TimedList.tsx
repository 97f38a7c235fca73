import type { Bookmark } from '@sayline/contracts';
import { useMemo, type ReactElement } from 'react';
import { BlockList, type ListAccessories } from './BlockList';
import { createRowBlocks, type TimedRow } from './blocks';
import { TimedListRow, type RowActions } from './TimedListRow';
import { getRowHighlight, useFindMatches } from './use-find-matches';

interface TimedListProps extends ListAccessories, RowActions {
  noteId: string;
  rows: readonly TimedRow[];
  language: string | null;
  secondaryLanguage?: string | null;
  bookmarksByRow?: ReadonlyMap<number, Bookmark[]>;
}

/** Lists rows with their times. A tap plays from the row. */
export function TimedList({
  rows,
  bookmarksByRow,
  header,
  footer,
  ...rowProps
}: TimedListProps): ReactElement {
  const blocks = useMemo(() => createRowBlocks(rows), [rows]);
  const findMatches = useFindMatches(rows);

  return (
    <BlockList
      noteId={rowProps.noteId}
      blocks={blocks}
      findMatches={findMatches}
      header={header}
      footer={footer}
      renderBlock={block => (
        <TimedListRow
          {...rowProps}
          {...getRowHighlight(findMatches, block.rows[0])}
          block={block}
          isBookmarked={bookmarksByRow?.has(block.rows[0].index) ?? false}
        />
      )}
    />
  );
}
