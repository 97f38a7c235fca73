import type { RouteOutput, routes } from '@sayline/contracts';
import { usageEntries } from '@sayline/server/src/database/schema/usage';
import { getNotePrefix } from '@sayline/server/src/notes/note-objects';
import { eq } from 'drizzle-orm';
import { afterEach } from 'vitest';
import { InterceptedRecognizer } from '../../models/speech/intercepted-recognizer';
import { setUpTestServer } from './set-up-test-server';
import type { TestServer, TestServerOptions } from './test-server';
import type { TestUser } from './test-user';

type NoteResponse = RouteOutput<typeof routes.getNote, 'response'>;

interface TranscriptionTest {
  server: TestServer;
  recognizer: InterceptedRecognizer;
  /** Reads the note at once. */
  readNote(user: TestUser, noteId: string): Promise<NoteResponse>;
  /** Reads the note after every job and retry has run. */
  readSettledNote(user: TestUser, noteId: string): Promise<NoteResponse>;
  getUsedSeconds(user: TestUser): Promise<number>;
  /** The keys of the note's objects, without its prefix. */
  listObjectNames(noteId: string): Promise<string[]>;
}

/** Like `setUpTestServer`, with a recognizer that is reset after each test. */
export async function setUpTranscriptionTest(
  options?: TestServerOptions,
): Promise<TranscriptionTest> {
  const recognizer = new InterceptedRecognizer();
  const server = await setUpTestServer({ speechRecognizer: recognizer, ...options });
  afterEach(async () => {
    recognizer.interceptor = null;
    await server.runAllJobs();
    recognizer.reset();
  });

  function readNote(user: TestUser, noteId: string): Promise<NoteResponse> {
    return user.call('getNote', { params: { noteId } });
  }

  return {
    server,
    recognizer,
    readNote,
    async readSettledNote(user, noteId) {
      await server.runAllJobs();
      return readNote(user, noteId);
    },
    async getUsedSeconds(user) {
      const entries = await server.context.database
        .select()
        .from(usageEntries)
        .where(eq(usageEntries.userId, user.id));
      return entries.reduce((sum, entry) => sum + entry.seconds, 0);
    },
    async listObjectNames(noteId) {
      const prefix = getNotePrefix(noteId);
      const keys = await server.context.storage.listKeys(prefix);
      return keys.map(key => key.slice(prefix.length));
    },
  };
}
