import type { Bookmark } from '@sayline/contracts';
import { useMemo, type ReactElement } from 'react';
import { BlockList, type ListAccessories } from './BlockList';
import { createParagraphBlocks, type TimedRow } from './blocks';
import { Paragraph } from './Paragraph';
import { useFindMatches } from './use-find-matches';

interface ParagraphListProps extends ListAccessories {
  noteId: string;
  rows: readonly TimedRow[];
  language: string | null;
  bookmarksByRow: ReadonlyMap<number, Bookmark[]>;
}

export function ParagraphList({
  rows,
  header,
  footer,
  ...paragraphProps
}: ParagraphListProps): ReactElement {
  const blocks = useMemo(() => createParagraphBlocks(rows), [rows]);
  const findMatches = useFindMatches(rows);

  return (
    <BlockList
      noteId={paragraphProps.noteId}
      blocks={blocks}
      findMatches={findMatches}
      header={header}
      footer={footer}
      renderBlock={block => (
        <Paragraph {...paragraphProps} block={block} findMatches={findMatches} />
      )}
    />
  );
}
