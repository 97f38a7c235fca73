import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, server, user }) => {
  await insertDoneNote(server.context, {
    ownerId: user.id,
    title: 'Cell biology',
    segments: ['Today we follow a protein.', 'It travels to the membrane.'],
  });
  await insertDoneNote(server.context, {
    ownerId: user.id,
    title: 'Roof repair',
    segments: ['The membrane under the tiles leaks.'],
  });
  await phone.signIn({ email: user.email });
});

test('acceptance 10: a tag filter and a search word leave only the tagged note', async ({
  phone,
  page,
}) => {
  await phone.openNote('Cell biology');
  await phone.pressButton('Add tag');
  await page.getByRole('textbox', { name: 'Tag name' }).fill('lecture');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'lecture' })).toBeChecked();
  await phone.pressButton('Done');
  await phone.pressButton('Back');

  await page.getByRole('checkbox', { name: 'lecture' }).click();
  await page.getByRole('searchbox').fill('membrane');

  await expect(page.getByRole('heading', { name: '1 note' })).toBeVisible();
  await expect(phone.getButton('Cell biology')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Roof repair' })).toHaveCount(0);
});

test('search works after an offline restart', async ({ phone, page }) => {
  await expect(phone.getNoteCard('Cell biology')).toBeVisible();
  await phone.setScenario({ isOffline: true });
  await phone.restart();

  await page.getByRole('searchbox').fill('TRAVELS');

  await expect(
    page.getByRole('button', { name: /^00:05 .*travels to the membrane/ }),
  ).toBeVisible();
});

test('a swipe deletes a note after confirmation, and Undo restores it', async ({ phone }) => {
  const card = phone.getNoteCard('Roof repair');
  await phone.swipeLeft(card);

  await phone.pressButton('Delete');
  await phone.pressButton('Delete note');
  await expect(card).toHaveCount(0);
  await phone.pressButton('Undo');

  await expect(card).toBeVisible();
});

test('the list has no serious accessibility violation', async ({ phone, page }) => {
  await expect(phone.getNoteCard('Cell biology')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('scrolling loads further pages, down to the oldest note', async ({
  phone,
  page,
  server,
  user,
}) => {
  for (let age = 1; age <= 45; age += 1) {
    const createdAt = new Date(Date.now() - age * 60_000);
    const note = { ownerId: user.id, title: `Lecture ${age}`, createdAt, segments: ['Hello.'] };
    await insertDoneNote(server.context, note);
  }
  await phone.restart();
  await phone.getNoteCard('Lecture 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.getNoteCard('Lecture 45')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
