import { test } from './support/fixtures';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('first use', async ({ phone, page, server, user }) => {
  // A handler that never answers keeps the first pull pending.
  await page.route(`${server.baseUrl}/sync*`, () => {});
  await phone.signIn(user);
  await phone.capture('First load', t('notes:title'));

  await phone.setScenario({ isOffline: true });
  await page.unrouteAll();
  await phone.restart();
  await phone.capture('Offline before the first load', t('notes:notLoaded.title'));

  await phone.setScenario({ isOffline: false });
  await phone.capture('Empty', t('notes:empty.title'));
});

test('library', async ({ phone, page, user, library }) => {
  await library.addNotes([NOTES.transcribing, NOTES.idea, NOTES.lecture, NOTES.interview]);
  await phone.signIn(user);
  await phone.capture('Typical', NOTES.idea.title);

  await page.getByRole('searchbox').fill('membrane');
  await phone.capture('Search results', t('notes:search.matchCount', { count: 2 }));

  await page.getByRole('searchbox').fill('photosynthesis');
  await phone.capture('No matches', t('notes:search.emptyTitle'));

  await page.getByRole('searchbox').clear();
  await phone.setScenario({ isOffline: true });
  await phone.capture('Offline', t('offline.message'));

  await phone.setScenario({ isOffline: false, forcedStatusCode: 500 });
  await phone.capture('Server unreachable', t('notes:unreachable.message'));
});

test('unusual notes', async ({ phone, page, user, library }) => {
  const { overflowing, arabic, chinese, failed, held, silent } = NOTES;
  await library.addNotes([silent, held, failed, chinese, arabic, overflowing]);
  await phone.signIn(user);
  await phone.capture('Long title, Arabic and Chinese', overflowing.title);

  await phone.scrollBy(5000);
  await phone.capture('Failed, over the limit and silent', silent.title);

  await page.getByRole('searchbox').fill('الربيع');
  await phone.capture('Arabic search', t('notes:search.noteCount', { count: 1 }));
});

test('row actions', async ({ phone, page, user, library }) => {
  await library.addNotes([NOTES.transcribing, NOTES.failed]);
  await phone.signIn(user);

  await phone.longPress(phone.getNoteCard(NOTES.failed.title));
  await phone.capture('Menu', t('notes:menu.retry'));

  await phone.pressButton(t('notes:menu.rename'));
  await page.getByRole('textbox').fill(`${NOTES.overflowing.title} test`);
  await phone.pressButton(t('save'));
  await phone.capture('Title too long', t('textPrompt.tooLong', { count: 120 }));

  await phone.pressButton(t('common:close'));
  await phone.capture('Unsaved title', t('textPrompt.discardTitle'));

  await phone.pressButton(t('textPrompt.discard'));
  await phone.swipeLeft(phone.getNoteCard(NOTES.transcribing.title));
  await phone.capture('Swiped', t('delete'));

  await phone.pressButton(t('delete'));
  await phone.capture('Delete note', t('notes:deletion.title'));

  await phone.pressButton(t('notes:deletion.confirm'));
  await phone.capture('Undo', t('notes:deletion.deleted'));
});

test('tags', async ({ phone, page, user, library }) => {
  const name = 'design';
  const noteId = await library.addNote({ ...NOTES.idea, tags: NOTES.overflowing.tags });
  await phone.signIn(user);

  await phone.pressButton(t('notes:tags.edit'));
  await phone.capture('Edit tags', t('notes:tags.editDescription'));

  await phone.pressButton(t('notes:tags.deleteLabel', { name }));
  await phone.capture('Delete tag', t('notes:tags.deleteTitle', { name }));

  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('notes:tags.renameLabel', { name }));
  await phone.capture('Rename tag', t('notes:tags.renameDescription'));

  await phone.setScenario({ isOffline: true });
  await phone.restart();
  await phone.longPress(phone.getNoteCard(NOTES.idea.title));
  await phone.pressButton(t('notes:menu.rename'));
  await page.getByRole('textbox').fill('Pricing');
  await phone.pressButton(t('save'));
  await page.route(`**/notes/${noteId}`, route => route.continue({ postData: { title: '' } }));
  await phone.setScenario({ isOffline: false });
  await phone.capture(
    'Refused change',
    t('notes:refused.titleForNote', { title: NOTES.idea.title }),
  );
});
