import { ScriptedLanguageModel } from '@sayline/dev/models/language/scripted-language-model';
import {
  createLines,
  createMeetingTexts,
  createTestSession,
} from '@sayline/dev/models/language/test-session';
import { expect, it } from 'vitest';
import { generateTitle } from './generate-title';

it('reads the start and the end of a 4-hour transcript', async () => {
  const model = new ScriptedLanguageModel();

  await generateTitle(createTestSession(model), 'en', createLines(createMeetingTexts(2880)));

  const indexes = model.titleRequests[0].lines.map(line => line.index);
  expect([indexes[0], indexes.at(-1)]).toEqual([0, 2879]);
});

it.each([
  ['removes enclosing quotation marks', '“Launch review”', 'Launch review'],
  ['keeps inner quotation marks', '"Alpha" or "Beta"', '"Alpha" or "Beta"'],
  ['makes one storable line', 'Launch\0\nreview', 'Launch review'],
  ['cuts a title at 120 characters', '🎉'.repeat(200), '🎉'.repeat(120)],
])('%s', async (_, reply, expectedTitle) => {
  const session = createTestSession(new ScriptedLanguageModel({ onTitle: () => reply }));

  const title = await generateTitle(session, 'en', createLines(['Hello']));

  expect(title).toBe(expectedTitle);
});
