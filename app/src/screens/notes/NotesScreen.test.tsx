import { pressButton } from '@sayline/dev/testing/app/press-control';
import { buildTeamAccount, TEAM_MEMBER, TEAM_OWNER } from '@sayline/dev/testing/app/team-fixtures';
import { randomUUID } from 'node:crypto';
import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { buildNoteChanges, TEST_USER_ID } from '@sayline/dev/testing/app/fixtures';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays, subMinutes } from 'date-fns';
import { NotesScreen } from './NotesScreen';

const [LECTURE_TAG_ID, EXAM_TAG_ID, BIOLOGY_NOTE_ID] = [randomUUID(), randomUUID(), randomUUID()];

const LIBRARY = [
  { type: 'tag', tag: { id: LECTURE_TAG_ID, ownerId: TEST_USER_ID, name: 'lecture' } },
  { type: 'tag', tag: { id: EXAM_TAG_ID, ownerId: TEST_USER_ID, name: 'exam' } },
  ...buildNoteChanges(
    { id: BIOLOGY_NOTE_ID, title: 'Biology', tagIds: [LECTURE_TAG_ID, EXAM_TAG_ID] },
    ['Good morning.', 'The protein reaches the membrane.'],
  ),
  ...buildNoteChanges({ title: 'History', tagIds: [LECTURE_TAG_ID] }, ['Rome fell slowly.']),
  ...buildNoteChanges({ title: 'Roof' }, ['The membrane leaks.']),
];

function renderOffline(changes, account) {
  const services = createMemoryServices();
  services.scenario.setState({ isOffline: true });
  return renderScreen(NotesScreen, { services, changes, account });
}

const findCard = title => screen.findByRole('button', { name: new RegExp(`^${title}, `) });
const queryCard = title => screen.queryByRole('button', { name: new RegExp(`^${title}, `) });

async function toggleTag(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function searchFor(query) {
  fireEvent.changeText(await screen.findByLabelText('Search notes and transcripts'), query);
}

describe('the list', () => {
  test('an empty library offers Record, which opens the Recorder', async () => {
    const { getCurrentRoute } = await renderOffline([]);
    await screen.findByRole('heading', { name: 'No notes yet' });

    await pressButton('Record');

    expect(getCurrentRoute()?.name).toBe('Recorder');
  });

  test('Record clears the tag filter, which would hide the new note', async () => {
    await renderOffline(LIBRARY);
    await toggleTag('exam');
    await waitFor(() => expect(queryCard('Roof')).toBeNull());

    await pressButton('Record');

    expect(await screen.findByText('Roof', { includeHiddenElements: true })).toBeTruthy();
  });

  test('a team member without notes of their own can search those of the team', async () => {
    const account = buildTeamAccount(TEAM_MEMBER);
    const teamNote = { title: 'Launch review', ownerId: TEAM_OWNER.id, teamId: account.team.id };
    await renderOffline(buildNoteChanges(teamNote, ['We launch on Friday.']), account);
    await screen.findByRole('heading', { name: 'No notes yet' });

    await searchFor('friday');

    expect(await screen.findByRole('button', { name: 'Launch review' })).toBeOnTheScreen();
  });

  test('notes are grouped under one heading for each day', async () => {
    const today = new Date().toISOString();
    await renderOffline([
      ...buildNoteChanges({ createdAt: today }),
      ...buildNoteChanges({ createdAt: today }),
      ...buildNoteChanges({ createdAt: subDays(today, 1).toISOString() }),
    ]);

    expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
  });

  test.each([
    [{ status: 'transcribing', progress: 0.62 }, 'Transcribing 62%'],
    [{ status: 'queued' }, 'Queued'],
    [{ status: 'uploading' }, 'Waiting for audio'],
    [{ status: 'failed', errorCode: 'audio_damaged' }, 'Failed'],
    [{ status: 'draft', errorCode: 'usage_limit_exceeded' }, 'Needs minutes'],
  ])('a note with %j has the badge "%s"', async (fields, badge) => {
    await renderOffline(buildNoteChanges({ title: 'Review', ...fields }));

    expect(await findCard('Review')).toHaveAccessibleName(new RegExp(`, ${badge}$`));
  });

  test('a large library renders only the first rows', async () => {
    const changes = Array.from({ length: 300 }, (_value, index) =>
      buildNoteChanges({
        title: `Lecture ${index}`,
        createdAt: subMinutes(Date.now(), index).toISOString(),
      }),
    );

    await renderOffline(changes.flat());
    await findCard('Lecture 0');

    expect(screen.getAllByRole('button', { name: /^Lecture / }).length).toBeLessThan(30);
  });

  test('the Offline banner shows without a connection', async () => {
    await renderOffline(LIBRARY);

    expect(await screen.findByText(/New notes upload when you’re back/)).toBeOnTheScreen();
  });
});

describe('search and tags', () => {
  test('a snippet opens its note at the time of the match', async () => {
    const { getCurrentRoute } = await renderOffline(LIBRARY);
    await searchFor('protein');

    await pressButton(/^00:05 .*protein/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'NoteDetail',
      params: { noteId: BIOLOGY_NOTE_ID, positionMs: 5000, query: 'protein' },
    });
  });

  test('two selected tags leave only the notes that have both', async () => {
    await renderOffline(LIBRARY);
    await findCard('History');

    await toggleTag('lecture');
    await toggleTag('exam');

    await waitFor(() => expect(queryCard('History')).toBeNull());
    expect(queryCard('Biology')).toBeOnTheScreen();
  });

  test('a search that a tag empties offers to search all notes', async () => {
    await renderOffline(LIBRARY);
    await toggleTag('lecture');
    await searchFor('leaks');

    await pressButton('Search all notes');

    expect(await screen.findByRole('button', { name: 'Roof' })).toBeOnTheScreen();
  });

  test('a renamed tag shows its new name on its notes', async () => {
    await renderOffline(LIBRARY);
    await pressButton('Edit tags');
    await pressButton('Rename exam');

    fireEvent.changeText(await screen.findByLabelText('Tag name'), 'finals');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Rename finals' });
    await pressButton('Close');

    expect(await findCard('Biology')).toHaveAccessibleName(/finals/);
  });

  test('deleting the selected tag shows all notes again', async () => {
    await renderOffline(LIBRARY);
    await toggleTag('exam');
    await pressButton('Edit tags');

    await pressButton('Delete exam');
    await pressButton('Delete tag');
    await pressButton('Close');

    expect(await findCard('Roof')).toBeOnTheScreen();
  });
});

describe('the long-press menu', () => {
  async function chooseMenuAction(title, action) {
    await renderOffline(LIBRARY);
    fireEvent(await findCard(title), 'longPress');
    await pressButton(action);
  }

  test('Rename changes the title in the list', async () => {
    await chooseMenuAction('Roof', 'Rename');

    fireEvent.changeText(await screen.findByLabelText('Title'), 'Roof repair');
    await pressButton('Save');

    expect(await findCard('Roof repair')).toBeOnTheScreen();
  });

  test('Tags adds a tag without opening the note', async () => {
    await chooseMenuAction('Roof', 'Tags');
    await screen.findByLabelText('Tag name');

    await toggleTag('exam');
    await screen.findByRole('checkbox', { name: 'exam', checked: true });
    await pressButton('Done');

    expect(await findCard('Roof')).toHaveAccessibleName(/, exam, /);
  });

  test('cancelling a deletion keeps the note', async () => {
    await chooseMenuAction('Roof', 'Delete');

    await pressButton('Cancel');

    expect(await findCard('Roof')).toBeOnTheScreen();
  });

  test('Undo restores a deleted note', async () => {
    await chooseMenuAction('Roof', 'Delete');
    await pressButton('Delete note');
    await findCard('Biology');
    await waitFor(() => expect(queryCard('Roof')).toBeNull());

    await pressButton('Undo');

    expect(await findCard('Roof')).toBeOnTheScreen();
  });
});

describe('sync notices', () => {
  test('an unreachable server is reported, and the notes stay listed', async () => {
    await renderScreen(NotesScreen, { changes: LIBRARY });

    expect(await screen.findByText(/Can’t reach Sayline/)).toBeOnTheScreen();
    expect(await findCard('Roof')).toBeOnTheScreen();
  });

  async function renderRefusedChange() {
    scriptApiRoutes({ updateNote: () => 'invalid_request' });
    const { services } = await renderScreen(NotesScreen, { changes: LIBRARY });
    fireEvent(await findCard('Roof'), 'longPress');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Roof repair');
    await pressButton('Save');
    await screen.findByText(/A change to “Roof.*” wasn’t saved/);
    return services;
  }

  test('a change that the server refuses is reported until it is dismissed', async () => {
    await renderRefusedChange();

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(/wasn’t saved/)).toBeNull());
  });

  test('a dismissal that cannot be saved is reported', async () => {
    const services = await renderRefusedChange();
    await services.sqlDriver.refuseWrites();

    await pressButton('Dismiss');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });
});
