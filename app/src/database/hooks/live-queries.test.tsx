import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { buildNoteChanges, buildSegmentChanges } from '@sayline/dev/testing/app/fixtures';
import { seedAccount } from '@sayline/dev/testing/app/seed-account';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ServicesProvider } from '../../services/ServicesProvider';
import { SessionProvider } from '../../session/SessionProvider';
import { useAccountContext, useSession } from '../../session/use-session';
import { applyChanges } from '../../sync/apply-changes';
import { NOTE_PAGE_SIZE, useNote, useNotes, useNoteSearch } from './use-notes';
import { useSegments } from './use-segments';

const id = randomUUID();
const buildTexts = count => Array.from({ length: count }, (_value, index) => `Segment ${index}.`);

function WhenSignedIn({ children }) {
  return useSession().userId ? children : null;
}

async function renderQuery(useQueryHook, changes, initialProps) {
  const services = createMemoryServices();
  services.scenario.setState({ isOffline: true });
  await seedAccount(services, { changes });
  const values = [];
  let context;
  const { rerender } = renderHook(
    props => {
      context = useAccountContext();
      values.push(useQueryHook(props));
    },
    {
      initialProps,
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>
          <SessionProvider>
            <WhenSignedIn>{children}</WhenSignedIn>
          </SessionProvider>
        </ServicesProvider>
      ),
    },
  );
  await waitFor(() => expect(context).toBeDefined());
  const receive = received =>
    act(() => context.database.write(tx => applyChanges(tx, context, received)));
  return { values, rerender, receive, getValue: () => values.at(-1) };
}

it('loads one page of a long list, and more on request', async () => {
  const changes = Array.from({ length: 50 }, () => buildNoteChanges()).flat();
  const { getValue } = await renderQuery(() => useNotes({ scope: 'own' }), changes);
  await waitFor(() => expect(getValue().notes).toHaveLength(NOTE_PAGE_SIZE));

  act(() => getValue().loadMore());

  await waitFor(() => expect(getValue().notes).toHaveLength(50));
  expect(getValue().hasMore).toBe(false);
});

it('keeps the object of an unchanged note when another arrives above it', async () => {
  const { getValue, receive } = await renderQuery(
    () => useNotes({ scope: 'own' }),
    buildNoteChanges(),
  );
  await waitFor(() => expect(getValue().notes).toHaveLength(1));
  const [unchanged] = getValue().notes;

  await receive(buildNoteChanges({ createdAt: '2026-09-01T00:00:00Z' }));

  await waitFor(() => expect(getValue().notes).toHaveLength(2));
  expect(getValue().notes[1]).toBe(unchanged);
});

it('tells a note that is loading from one that is gone', async () => {
  const { getValue, receive, values } = await renderQuery(
    () => useNote(id),
    buildNoteChanges({ id }),
  );
  await waitFor(() => expect(getValue()).toMatchObject({ id }));

  await receive([{ type: 'note_removed', id }]);

  await waitFor(() => expect(getValue()).toBeNull());
  expect(values[0]).toBeUndefined();
});

it('never reports "no results" while a query that has results is loading', async () => {
  const { getValue, rerender, values } = await renderQuery(
    query => useNoteSearch({ query, scope: 'own' }),
    buildNoteChanges({}, ['Budget.']),
    '',
  );
  await waitFor(() => expect(getValue().results).toEqual([]));
  values.length = 0;

  rerender('bud');

  await waitFor(() => expect(getValue().results).toHaveLength(1));
  expect(values.map(value => value.results)).not.toContainEqual([]);
});

it('finds a note that arrives during the first load of a search', async () => {
  const { getValue, rerender, receive } = await renderQuery(
    query => useNoteSearch({ query, scope: 'own' }),
    [],
    '',
  );
  await waitFor(() => expect(getValue().results).toEqual([]));

  rerender('bud');
  await receive(buildNoteChanges({}, ['Budget.']));

  await waitFor(() => expect(getValue().results).toHaveLength(1));
});

it('shows the first page of a long transcript before the rest', async () => {
  const { getValue, values } = await renderQuery(
    () => useSegments(id),
    buildNoteChanges({ id }, buildTexts(450)),
  );

  await waitFor(() => expect(getValue().isComplete).toBe(true));

  expect(values.find(value => !value.isLoading).segments).toHaveLength(100);
  expect(getValue().segments.map(segment => segment.text)).toEqual(buildTexts(450));
});

it('keeps the objects of earlier segments when a transcript grows', async () => {
  const { getValue, receive } = await renderQuery(
    () => useSegments(id),
    buildNoteChanges({ id }, buildTexts(150)),
  );
  await waitFor(() => expect(getValue().segments).toHaveLength(150));
  const earlier = getValue().segments;

  await receive(buildSegmentChanges(id, buildTexts(201)).slice(1));

  await waitFor(() => expect(getValue().segments).toHaveLength(201));
  expect(earlier.every((segment, index) => getValue().segments[index] === segment)).toBe(true);
});

it('shows no fewer segments while a growing transcript loads its new page', async () => {
  const { getValue, receive, values } = await renderQuery(
    () => useSegments(id),
    buildNoteChanges({ id }, buildTexts(200)),
  );
  await waitFor(() => expect(getValue().segments).toHaveLength(200));
  values.length = 0;

  await receive(buildSegmentChanges(id, buildTexts(201)).slice(2));

  await waitFor(() => expect(getValue().segments).toHaveLength(201));
  expect(Math.min(...values.map(value => value.segments.length))).toBeGreaterThanOrEqual(200);
});
