import type { AiAnswer, Translation } from '@sayline/contracts';
import { LanguageModelError } from '@sayline/server/src/inference/language-model';
import { beforeEach } from 'vitest';
import { ScriptedLanguageModel } from '../../models/language/scripted-language-model';
import { type DoneNote, insertDoneNote } from '../../server/insert-done-note';
import { setUpTestServer } from './set-up-test-server';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

interface OwnedNote {
  user: TestUser;
  params: { noteId: string };
  readAnswers(): Promise<AiAnswer[]>;
  readTranslations(): Promise<Translation[]>;
}

interface LanguageModelServer {
  server: TestServer;
  model: ScriptedLanguageModel;
  /** Signs in a new user who owns one transcribed note. */
  createOwnedNote(note: Omit<DoneNote, 'ownerId'>): Promise<OwnedNote>;
}

/** A test server whose model has its default script and no recorded request in each test. */
export async function setUpLanguageModelServer(): Promise<LanguageModelServer> {
  const model = new ScriptedLanguageModel();
  const server = await setUpTestServer({ languageModel: model });
  beforeEach(async () => {
    await server.runAllJobs();
    model.reset();
  });

  async function createOwnedNote(note: Omit<DoneNote, 'ownerId'>): Promise<OwnedNote> {
    const user = await server.signIn();
    const params = { noteId: await insertDoneNote(server.context, { ...note, ownerId: user.id }) };
    return {
      user,
      params,
      readAnswers: async () => (await user.call('getNote', { params })).answers,
      readTranslations: async () => (await user.call('getNote', { params })).translations,
    };
  }

  return { server, model, createOwnedNote };
}

export function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new LanguageModelError('unavailable', 'Chat request failed: status 500'));
}
