import type { TestUser } from '@sayline/dev/testing/server/test-user';
import { test } from './support/fixtures';
import { NOTES } from './support/sample-notes';

async function shareNote(owner: TestUser, noteId: string, includeAudio: boolean): Promise<string> {
  const { url } = await owner.call('shareNote', { params: { noteId }, body: { includeAudio } });
  return url;
}

test('links', async ({ phone, page, user, library }) => {
  const { meeting, overflowing, arabic, chinese, transcribing } = NOTES;
  const noteId = await library.addNote(meeting);
  const url = await shareNote(user, noteId, true);
  await page.goto(url);
  await page.getByRole('link', { name: '00:10' }).click();
  await phone.capture('With audio', meeting.title);

  // The first minute is enough here, and axe needs minutes for the rows of four hours.
  const longNote = { ...overflowing, segments: overflowing.segments.slice(0, 12) };
  const states = {
    'Long title': longNote,
    Arabic: arabic,
    Chinese: chinese,
    Transcribing: transcribing,
  };
  for (const [name, note] of Object.entries(states)) {
    await page.goto(await shareNote(user, await library.addNote(note), false));
    await phone.capture(name, note.title);
  }

  await user.call('revokeShareLink', { params: { noteId } });
  await page.goto(url);
  await phone.capture('Revoked', 'Sayline');
});
