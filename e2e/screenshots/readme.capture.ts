import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { scriptLiveTranscript } from './support/live-transcript';
import { QUESTIONS } from './support/model-script';
import { waitForLayout } from './support/page-checks';
import { NOTES } from './support/sample-notes';
import { MEETING_LINES } from './support/sample-texts';

async function writeImage(page: Page, name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await waitForLayout(page);
  const path = fileURLToPath(new URL(`../../docs/images/${name}.png`, import.meta.url));
  await page.screenshot({ path });
}

test('images', async ({ phone, page, server, user, library }) => {
  const params = { noteId: await library.addNote({ ...NOTES.meeting, ageHours: 1 }) };
  await library.addBookmark(params.noteId, 11_000);
  await library.addNotes([NOTES.transcribing, NOTES.idea, NOTES.lecture, NOTES.interview]);
  await user.call('requestAnswer', { params, body: { kind: 'action_items' } });
  await user.call('requestAnswer', {
    params,
    body: { kind: 'question', prompt: QUESTIONS.answered },
  });
  await server.waitForJobs();
  await phone.signIn({ email: user.email, plan: 'solo' });
  await phone.waitForText(NOTES.lecture.title);
  await writeImage(page, 'notes', 'light');

  await phone.openNote(NOTES.meeting.title);
  await phone.openTab('Timestamps');
  await page.getByRole('button', { name: /^00:10 / }).click();
  await phone.waitForText('00:11');
  await writeImage(page, 'note-detail', 'light');

  await phone.pressButton('Pause');
  await phone.openTab('AI');
  await page.getByRole('checkbox', { name: 'Write the release notes' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await writeImage(page, 'answers', 'dark');

  await phone.pressButton('Back');
  await scriptLiveTranscript(page, MEETING_LINES.slice(0, 3), 'en');
  await phone.pressButton('Record');
  await expect(page.getByRole('timer')).toHaveText(/^00:1[4-9]/, { timeout: 60_000 });
  await writeImage(page, 'recorder', 'dark');
});
