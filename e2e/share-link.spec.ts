import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { insertSampleNote } from './support/sample-note';

const UNAVAILABLE_TITLE = 'This link is no longer available';

async function shareSampleNote(server, user, includeAudio) {
  const noteId = await insertSampleNote(server, { ownerId: user.id });
  const { url } = await user.call('shareNote', { params: { noteId }, body: { includeAudio } });
  return url;
}

test('acceptance 9: a link shows the transcript without login until it is revoked', async ({
  phone,
  page,
  browser,
  server,
  user,
}) => {
  await insertSampleNote(server, { ownerId: user.id });
  await phone.signIn({ email: user.email });
  await phone.openNote('Cell biology');
  await phone.pressButton('More actions');
  await phone.pressButton('Share link');
  await page.getByRole('switch', { name: 'Public link' }).click();
  const url = await page.getByText(`${server.baseUrl}/s/`).innerText();
  const privatePage = await browser.newPage();

  await privatePage.goto(url);
  await expect(privatePage.getByRole('heading', { name: 'Cell biology' })).toBeVisible();
  await expect(privatePage.getByRole('listitem').first()).toHaveText(
    /00:00\s*Today we follow a protein\./,
  );
  await expect(privatePage.getByRole('textbox')).toHaveCount(0);

  await phone.pressButton('Revoke link');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByRole('switch', { name: 'Public link' })).not.toBeChecked();
  await privatePage.reload();
  await expect(privatePage.getByRole('heading', { name: UNAVAILABLE_TITLE })).toBeVisible();
  await privatePage.close();
});

test('acceptance 12: a deleted note leaves the list and its link no longer opens', async ({
  phone,
  page,
  request,
  server,
  user,
}) => {
  const url = await shareSampleNote(server, user, true);
  await phone.signIn({ email: user.email });
  await phone.openNote('Cell biology');

  await phone.pressButton('More actions');
  await phone.pressButton('Delete');
  await phone.pressButton('Delete note');

  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await expect.poll(async () => (await request.get(url)).text()).toContain(UNAVAILABLE_TITLE);
  expect((await request.get(`${url}/audio`)).status()).toBe(404);
});

test('a timestamp on the public page plays from its segment', async ({ page, server, user }) => {
  await page.goto(await shareSampleNote(server, user, true));

  await page.getByRole('link', { name: 'Play from 00:10' }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('listitem').last()).toHaveAttribute('aria-current', 'true');
});

test('the public page requests nothing from another origin', async ({ page, server, user }) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(await shareSampleNote(server, user, true));

  expect([...origins]).toEqual([server.baseUrl]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the public page has no serious accessibility violation in ${colorScheme}`, async ({
    page,
    server,
    user,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto(await shareSampleNote(server, user, true));
    await page.getByRole('link', { name: 'Play from 00:05' }).click();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test("the public page shows the transcript and the browser's player", async ({
    page,
    server,
    user,
  }) => {
    await page.goto(await shareSampleNote(server, user, true));

    await expect(page.getByText('Then it leaves the cell.')).toBeVisible();
    await expect(page.locator('audio')).toBeVisible();
  });
});
