import {
  buildNoteChanges,
  buildSegmentChanges,
  buildTranslation,
} from '@sayline/dev/testing/app/fixtures';
import { openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';
import { searchNotes } from './search-notes';

const id = randomUUID();

const openNote = (segments, overrides = {}) =>
  openTestAccount({ changes: buildNoteChanges({ id, ...overrides }, segments) });

async function search(context, query, request = {}) {
  return (await searchNotes(context, { query, scope: 'own', limit: 20, ...request })).results;
}

const getHighlights = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));
const getTitles = results => results.map(result => result.note.title);

it.each([
  ['video', 'Regardez la vidéo ce soir.', 'vidéo'],
  ['привет', 'Он сказал Привет всем.', 'Привет'],
  ['会议', '今天的会议很长。', '会议'],
  ['100%', 'We are 100% sure.', '100%'],
  ['"', 'She said "yes.', '"'],
  ['"yes" OR', 'Say "yes" or no.', '"yes" or'],
  ['😀', 'Well done 😀 everyone.', '😀'],
  ['done\0everyone', 'Well done everyone.', 'done everyone'],
])('finds %j as a literal substring and highlights it', async (query, text, expected) => {
  const context = await openNote(['An opening with 100 items 🎙️🎙️🎙️🎙️.', text]);

  const [{ snippets }] = await search(context, query);

  expect(snippets).toMatchObject([{ segmentIndex: 1, startMs: 5000, language: null }]);
  expect(getHighlights(snippets[0])).toEqual([expected]);
});

it.each(['%', '_', 'b_dget', 'bud*', 'budget NOT x', 'plan budget', ' ', 'budget'.repeat(100)])(
  'gives %j no special meaning',
  async query => {
    const context = await openNote(['The budget plan.']);

    expect(await search(context, query)).toEqual([]);
  },
);

it('finds a phrase that spans two segments of different pages', async () => {
  const filler = Array.from({ length: 99 }, () => 'Filler.');
  const context = await openNote([...filler, 'We approved the spring', 'budget yesterday.']);

  const [{ snippets }] = await search(context, 'spring budget');

  expect(snippets[0].segmentIndex).toBe(99);
  expect(getHighlights(snippets[0])).toEqual(['spring budget']);
});

it('highlights a match in the title', async () => {
  const context = await openNote(['Nothing here.'], { title: 'Été à Paris' });

  expect(await search(context, 'ete')).toMatchObject([
    { titleRanges: [{ start: 0, end: 3 }], snippets: [], matchCount: 1 },
  ]);
});

it('finds a translation and names its language', async () => {
  const context = await openNote(['Hello.', 'The meeting.']);
  const segments = ['Bonjour.', 'La réunion.'].map((text, index) => ({ index, text }));
  await context.pull([
    { type: 'translation', translation: buildTranslation({ noteId: id, segments }) },
  ]);

  expect(await search(context, 'reunion')).toMatchObject([
    { snippets: [{ text: 'La réunion.', language: 'fr', startMs: 5000 }] },
  ]);
});

it('no longer finds a removed translation', async () => {
  const context = await openNote(['Hello.']);
  const translation = buildTranslation({ noteId: id, segments: [{ index: 0, text: 'Bonjour.' }] });
  await context.pull([{ type: 'translation', translation }]);

  await context.pull([{ type: 'translation_removed', id: translation.id }]);

  expect(await search(context, 'bonjour')).toEqual([]);
});

it('finds an offline correction in place of the recognized text', async () => {
  const context = await openNote(['The cell wall is wreck a nice.']);

  await context.actions.correctSegment(id, 0, 'The cell wall is recognized.');

  expect(await search(context, 'recognized')).toHaveLength(1);
  expect(await search(context, 'wreck')).toEqual([]);
});

it('finds the segments that a running transcription has delivered', async () => {
  const context = await openNote(['First part.'], { status: 'transcribing' });
  await search(context, 'first');

  await context.pull(buildSegmentChanges(id, ['First part.', 'Second part.']));

  expect(await search(context, 'second')).toHaveLength(1);
});

it('counts every match and shows the first two', async () => {
  const filler = 'Nothing of interest is said in this long sentence, which separates two matches.';
  const context = await openNote(['Budget one.', filler, 'Budget two.', filler, 'Budget, budget.']);

  const [result] = await search(context, 'budget');

  expect(result.matchCount).toBe(4);
  expect(result.snippets.map(snippet => snippet.segmentIndex)).toEqual([0, 2]);
});

it('shortens a long segment around the match at word boundaries', async () => {
  const context = await openNote([`${'before '.repeat(30)}target ${'after '.repeat(30)}`.trim()]);

  const [{ snippets }] = await search(context, 'target');

  expect(snippets[0].text).toMatch(/^…(before )+target( after)+…$/);
  expect(getHighlights(snippets[0])).toEqual(['target']);
});

it('requires every tag of the filter', async () => {
  const [bothId, oneId] = [randomUUID(), randomUUID()];
  const context = await openTestAccount({
    changes: [
      ...buildNoteChanges({ id: bothId, title: 'Both' }, ['Photosynthesis.']),
      ...buildNoteChanges({ id: oneId, title: 'One' }, ['Photosynthesis.']),
    ],
  });
  const lecture = await context.actions.addTag(bothId, 'lecture');
  const biology = await context.actions.addTag(bothId, 'biology');
  await context.actions.attachTag(oneId, lecture.id);

  const results = await search(context, 'photo', { tagIds: [lecture.id, biology.id] });

  expect(getTitles(results)).toEqual(['Both']);
});

it.each(['budget', 'bu'])('pages the notes that match %j from the newest', async query => {
  const changes = [3, 1, 4, 2].flatMap(day =>
    buildNoteChanges({ title: `Budget ${day}`, createdAt: `2026-05-0${day}T08:00:00Z` }, [
      'Budget',
    ]),
  );
  const context = await openTestAccount({ changes });

  const page = await searchNotes(context, { query, scope: 'own', limit: 3 });

  expect(getTitles(page.results)).toEqual(['Budget 4', 'Budget 3', 'Budget 2']);
  expect(page.hasMore).toBe(true);
});

it('finds all of many notes that were created in the same second', async () => {
  const changes = Array.from({ length: 30 }, () => buildNoteChanges({}, ['Budget.'])).flat();
  const context = await openTestAccount({ changes });

  expect(await search(context, 'budget', { limit: 50 })).toHaveLength(30);
});

it('finds all of several long notes that arrive together', async () => {
  const segments = [...Array.from({ length: 1000 }, () => 'Filler.'), 'Budget.'];
  const changes = Array.from({ length: 3 }, () => buildNoteChanges({}, segments)).flat();
  const context = await openTestAccount({ changes });

  expect(await search(context, 'budget')).toHaveLength(3);
});

it("finds a teammate's note in the team scope only", async () => {
  const context = await openNote(['Budget.'], { ownerId: randomUUID(), teamId: randomUUID() });

  expect(await search(context, 'budget', { scope: 'own' })).toEqual([]);
  expect(await search(context, 'budget', { scope: 'team' })).toHaveLength(1);
});

it('does not find a note during its Undo window', async () => {
  const context = await openNote(['Budget.']);

  await context.actions.deleteNote(id);

  expect(await search(context, 'budget')).toEqual([]);
});
