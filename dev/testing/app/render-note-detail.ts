import { randomUUID } from 'node:crypto';
import type { RootStackParamList } from '@sayline/app/src/navigation/routes';
import { NoteDetailScreen } from '@sayline/app/src/screens/note-detail/NoteDetailScreen';
import type { Account, Note, SyncChange } from '@sayline/contracts';
import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { createMemoryServices } from '../../devices/memory/memory-services';
import { buildAccount, buildNoteChanges, type SegmentInput } from './fixtures';
import { renderScreen } from './render-screen';
import { scriptApiRoutes } from './script-api-routes';

const DEFAULT_SEGMENTS = ['Good morning.', 'The video is ready.', 'Send the vidéo today.'];

interface NoteDetailOptions {
  note?: Partial<Note>;
  segments?: readonly SegmentInput[];
  params?: Partial<RootStackParamList['NoteDetail']>;
  account?: Account;
  changes?: SyncChange[];
  isOffline?: boolean;
  /** The server's answers, apart from a sync without changes. */
  routeScripts?: Parameters<typeof scriptApiRoutes>[0];
  component?: ComponentType;
}

/** Opens Note Detail on a note titled "Lecture", whose audio can be downloaded. */
export async function renderNoteDetail({
  note,
  segments = DEFAULT_SEGMENTS,
  params,
  account = buildAccount(),
  changes = [],
  isOffline = false,
  routeScripts,
  component = NoteDetailScreen as ComponentType,
}: NoteDetailOptions = {}): ReturnType<typeof renderScreen> {
  const noteId = note?.id ?? randomUUID();
  const services = createMemoryServices();
  services.scenario.setState({ isOffline });
  services.fileStore.respondToDownload = () => ({ statusCode: 200, bytes: new Uint8Array(8) });
  scriptApiRoutes({
    getChanges: () => ({ changes: [], cursor: '1', hasMore: false, account }),
    ...routeScripts,
  });
  const rendered = await renderScreen(component, {
    name: 'NoteDetail',
    params: { noteId, ...params },
    services,
    account,
    changes: [...buildNoteChanges({ id: noteId, title: 'Lecture', ...note }, segments), ...changes],
  });
  await screen.findByRole('tab', { name: 'Text' });
  if (segments.length > 0) {
    // Finding is possible once the transcript has loaded.
    await screen.findByRole('button', { name: /Find in note|Next match/, disabled: false });
  }
  return rendered;
}
