import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useNote } from '../../database/hooks/use-notes';
import type { RootStackScreenProps } from '../../navigation/routes';
import { MissingNote } from './components/MissingNote';
import { NoteSkeleton } from './components/NoteSkeleton';
import { NoteView } from './NoteView';
import { NoteViewProvider } from './NoteViewProvider';

export function NoteDetailScreen({ route }: RootStackScreenProps<'NoteDetail'>): ReactElement {
  const { noteId, positionMs, query, translationLanguage } = route.params;
  const note = useNote(noteId);
  // A search result without a position matched only the title.
  const findRequest =
    query && positionMs !== undefined ? { query, anchorMs: positionMs, stepCount: 0 } : null;

  return (
    <Screen>
      {note === undefined && <NoteSkeleton />}
      {note === null && <MissingNote />}
      {note && (
        <NoteViewProvider key={note.id} initialFindRequest={findRequest}>
          <NoteView
            note={note}
            initialPositionMs={positionMs}
            initialTranslationLanguage={translationLanguage}
          />
        </NoteViewProvider>
      )}
    </Screen>
  );
}
