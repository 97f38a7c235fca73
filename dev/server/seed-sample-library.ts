import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@sayline/server/src/context';
import { users } from '@sayline/server/src/database/schema/accounts';
import { eq } from 'drizzle-orm';
import { signInTestUser } from '../testing/server/test-user';
import { insertDoneNote } from './insert-done-note';
import { canSynthesizeSpeech, renderSampleAudio } from './sample-audio';
import { SAMPLE_NOTES } from './sample-notes';

export const SAMPLE_ACCOUNT_EMAIL = 'solo@example.com';
const MS_PER_HOUR = 3_600_000;

/** Creates the Solo test account with its sample notes, unless the account exists. */
export async function seedSampleLibrary(context: ServerContext, baseUrl: string): Promise<void> {
  if (await context.database.$count(users, eq(users.email, SAMPLE_ACCOUNT_EMAIL))) {
    return;
  }
  const usesSpeech = await canSynthesizeSpeech();
  const renderedNotes = await Promise.all(
    SAMPLE_NOTES.map(async note => ({
      ...note,
      ...(await renderSampleAudio(note.paragraphs, usesSpeech)),
    })),
  );
  const user = await signInTestUser(baseUrl, {
    email: SAMPLE_ACCOUNT_EMAIL,
    plan: 'solo',
    minutesUsedThisMonth: 412,
  });
  for (const { title, hoursAgo, tagNames, audio, segments } of renderedNotes) {
    const createdAt = new Date(Date.now() - hoursAgo * MS_PER_HOUR);
    const ownerId = user.id;
    const noteId = await insertDoneNote(context, { ownerId, title, createdAt, audio, segments });
    for (const name of tagNames) {
      const tagId = randomUUID();
      await user.call('createTag', { params: { tagId }, body: { name } });
      await user.call('setNoteTag', { params: { noteId, tagId }, body: { isAttached: true } });
    }
  }
}
