import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';
import { getOnlyServerNote, getServerNotes } from './support/server-notes';

const DONE_NOTE = /, Done$/;

async function getTimerSec(page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Waits until the timer has reached `minimumSec`, and returns its reading. */
async function recordUntil(page, minimumSec) {
  await expect
    .poll(() => getTimerSec(page), { intervals: [100], timeout: 120_000 })
    .toBeGreaterThanOrEqual(minimumSec);
  return getTimerSec(page);
}

test.beforeEach(({ phone, user }) => phone.signIn({ email: user.email }));

test('acceptance 2: a 45 s recording ends done, with segments up to its end', async ({
  phone,
  page,
  user,
}) => {
  await phone.pressButton('Record');
  await expect(page.getByRole('radio', { name: 'Quick' })).toBeChecked();
  await recordUntil(page, 45);

  await phone.pressButton('Stop');

  await phone.openTab('Timestamps');
  await expect(page.getByRole('button', { name: /^00:00 Good morning/ })).toBeVisible();
  await phone.pressButton('Back');
  await expect(page.getByRole('button', { name: DONE_NOTE })).toBeVisible();
  const { segments } = await getOnlyServerNote(user);
  expect(Math.abs(segments.at(-1).endMs - 45_000)).toBeLessThan(3000);
});

test('acceptance 3: a denied microphone is explained, and creates no note', async ({
  phone,
  page,
}) => {
  await phone.setScenario({ isMicrophoneDenied: true });

  await phone.pressButton('Record');

  await expect(page.getByText('Sayline needs the microphone to record')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.pressButton('Close');
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('acceptance 4: an offline recording waits, then transcribes by itself', async ({
  phone,
  page,
  user,
}) => {
  await phone.setScenario({ isOffline: true });
  await phone.pressButton('Record');
  await recordUntil(page, 20);
  await phone.pressButton('Stop');
  await phone.pressButton('Back');
  await expect(page.getByText('New notes upload when you’re back.')).toBeVisible();
  await expect(page.getByRole('button', { name: /, Waiting to upload$/ })).toBeVisible();
  expect(await getServerNotes(user)).toEqual([]);

  await phone.setScenario({ isOffline: false });

  await expect(page.getByRole('button', { name: DONE_NOTE })).toBeVisible();
});

test('text appears before Stop', async ({ phone, page }) => {
  await phone.pressButton('Record');

  await expect(page.getByText(/Good morning/)).toBeVisible();
  await expect(phone.getButton('Stop')).toBeEnabled();
});

test('closing the page while recording keeps the audio up to the last second', async ({
  phone,
  page,
  context,
  server,
  user,
}) => {
  // Offline, so that all of the audio has to come from the phone's own storage.
  await phone.setScenario({ isOffline: true });
  await phone.pressButton('Record');
  const recordedSec = await recordUntil(page, 7);
  await page.close();

  const reopened = new Phone(await context.newPage(), server.baseUrl);
  await reopened.launch();
  await reopened.setScenario({ isOffline: false });

  await expect(reopened.page.getByText('Sayline closed while recording.')).toBeVisible();
  await expect(reopened.page.getByRole('button', { name: DONE_NOTE })).toBeVisible();
  const { note } = await getOnlyServerNote(user);
  expect(note.durationSec).toBeGreaterThanOrEqual(recordedSec - 1);
});

test('an incoming call pauses, and Resume continues the same note', async ({
  phone,
  page,
  user,
}) => {
  await phone.pressButton('Record');
  await recordUntil(page, 4);
  await phone.setScenario({ hasIncomingCall: true });
  await expect(page.getByText(/Tap Resume after the call/)).toBeVisible();
  await phone.setScenario({ hasIncomingCall: false });

  await phone.pressButton('Resume');
  await recordUntil(page, (await getTimerSec(page)) + 4);
  await phone.pressButton('Stop');

  await phone.pressButton('Back');
  await expect(page.getByRole('button', { name: DONE_NOTE })).toBeVisible();
  expect((await getOnlyServerNote(user)).note.durationSec).toBeGreaterThanOrEqual(8);
});

test("Discard removes the server's copy", async ({ phone, user }) => {
  await phone.pressButton('Record');
  await expect.poll(() => getServerNotes(user)).toMatchObject([{ status: 'uploading' }]);

  await phone.pressButton('Discard recording');
  await phone.pressButton('Discard');

  await expect.poll(() => getServerNotes(user)).toEqual([]);
});

test('running out of minutes stops only the live text', async ({ phone, page, server, user }) => {
  await server.signIn({ email: user.email, minutesUsedThisMonth: 30 });

  await phone.pressButton('Record');

  await expect(page.getByText('You’re out of minutes this month.')).toBeVisible({
    timeout: 60_000,
  });
  await recordUntil(page, (await getTimerSec(page)) + 1);
  await phone.pressButton('Stop');
  await expect(phone.getButton('See plans')).toBeVisible();
});

test('on mobile data, Wi-Fi-only upload explains the missing live text', async ({
  phone,
  page,
}) => {
  await phone.openTab('Settings');
  await page.getByRole('switch', { name: /Wi-Fi/ }).click();
  await phone.openTab('Notes');
  await phone.setScenario({ isCellular: true });

  await phone.pressButton('Record');

  await expect(page.getByText('Waiting for Wi-Fi. The recording is safe')).toBeVisible();
});

test('the Recorder has no serious accessibility violation', async ({ phone, page }) => {
  await phone.pressButton('Record');
  await expect(page.getByText(/Good morning/)).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
