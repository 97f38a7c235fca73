import { readFile } from 'node:fs/promises';
import { parseText } from 'media-captions';
import { findAccessibilityViolations } from './support/accessibility';
import { createSpeechFile } from './support/audio-files';
import { expect, test } from './support/fixtures';
import { insertSampleNote } from './support/sample-note';

const FOUR_HOUR_SEGMENTS = Array.from({ length: 2880 }, (_, index) => `This is line ${index}.`);

async function exportNote(phone, format) {
  await phone.pressButton('Export');
  await phone.page.getByRole('radio', { name: format }).click();
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.pressButton(`Export ${format}`);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function getPositionSec(page) {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

test.describe('a short note', () => {
  let noteId;

  test.beforeEach(async ({ phone, server, user }) => {
    noteId = await insertSampleNote(server, { ownerId: user.id });
    await phone.signIn({ email: user.email });
    await phone.openNote('Cell biology');
  });

  test('acceptance 7: the SRT export has blocks 1 to 3 with comma-millisecond times', async ({
    phone,
  }) => {
    const file = await exportNote(phone, 'SRT');

    const { cues } = await parseText(file.text, { type: 'srt', strict: true });
    expect(file.name).toBe('Cell biology.srt');
    expect(cues.map(cue => cue.id)).toEqual(['1', '2', '3']);
    expect(file.text).toContain('2\n00:00:05,000 --> 00:00:10,000\nIt travels to the membrain.\n');
  });

  test('a sentence is found, heard, corrected and exported offline', async ({
    phone,
    page,
    user,
  }) => {
    await phone.pressButton('Play');
    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
    await phone.setScenario({ isOffline: true });
    await phone.restart();

    await page.getByRole('searchbox').fill('membrain');
    await page.getByRole('button', { name: /^00:05 .*membrain/ }).click();
    await expect(page.getByText('1 of 1')).toBeVisible();
    await phone.pressButton('Play');
    await expect.poll(() => getPositionSec(page), { intervals: [100] }).toBeGreaterThan(5);
    await phone.pressButton('Pause');
    await phone.longPress(page.getByRole('button', { name: '00:05 It travels' }));
    await page.getByRole('dialog').getByRole('button', { name: 'Correct' }).click();
    await page.getByRole('textbox', { name: 'Text at 00:05' }).fill('It travels to the membrane.');
    await phone.pressButton('Save');
    await phone.pressButton('Done');
    const file = await exportNote(phone, 'TXT');
    await phone.setScenario({ isOffline: false });

    const expectedText =
      'Today we follow a protein. It travels to the membrane. Then it leaves the cell.';
    expect(file.text).toBe(expectedText);
    await expect
      .poll(async () => (await user.call('getNote', { params: { noteId } })).transcript.fullText)
      .toBe(expectedText);
  });

  test('a position dragged on the waveform is remembered after a restart', async ({
    phone,
    page,
  }) => {
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    await page.mouse.move(x + 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.5, y + 20, { steps: 5 });
    await page.mouse.up();
    await phone.openTab('Timestamps');
    await expect(phone.getButton('Correct')).toBeVisible();

    await phone.restart();
    await phone.openNote('Cell biology');

    await expect.poll(() => getPositionSec(page)).toBe(7);
  });

  test('a note that is deleted on another phone closes with an explanation', async ({
    phone,
    page,
    user,
  }) => {
    await phone.setScenario({ isOffline: true });
    await user.call('deleteNote', { params: { noteId } });

    await phone.setScenario({ isOffline: false });

    await expect(page.getByText('This note is no longer available')).toBeVisible();
  });

  test('Note Detail has no serious accessibility violation', async ({ phone, page }) => {
    await phone.openTab('Timestamps');
    await phone.pressButton('Forward 10 seconds');
    await expect(phone.getButton('Correct')).toBeVisible();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});

test('Transcribe again replaces the transcript with one in the chosen language', async ({
  phone,
  page,
  user,
}) => {
  await phone.signIn({ email: user.email });
  await phone.importFile(await createSpeechFile('Talk.mp3', { durationSec: 10 }));
  await expect(page.getByText(/Good morning/).last()).toBeVisible();
  await phone.pressButton('More actions');
  await phone.pressButton('Transcribe again');
  await page.getByRole('searchbox', { name: 'Search languages' }).fill('Spanish');
  await page.getByRole('radio', { name: 'Spanish' }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Transcribe again' }).click();

  await expect(page.getByText('0:10 · Spanish')).toBeVisible();
});

test.describe('a four-hour note', () => {
  test.beforeEach(async ({ phone, server, user }) => {
    await insertSampleNote(server, { ownerId: user.id, segments: FOUR_HOUR_SEGMENTS });
    await phone.signIn({ email: user.email });
  });

  test('opens at a search result near its end', async ({ page }) => {
    await page.getByRole('searchbox').fill('line 2870.');

    await page.getByRole('button', { name: /^3:59:10 / }).click();

    await expect(
      page.getByRole('button', { name: '3:59:10 This is line 2870.', exact: true }),
    ).toBeInViewport();
  });

  test('returns to the playing segment after the user scrolled away', async ({ phone, page }) => {
    const playingRow = page.getByRole('button', { name: '00:05 This is line 1.' });
    await phone.openNote('Cell biology');
    await phone.openTab('Timestamps');
    await playingRow.click();
    await page.mouse.wheel(0, 3000);
    await expect(playingRow).not.toBeInViewport();

    await phone.pressButton('Follow playback');

    await expect(playingRow).toBeInViewport();
  });
});
