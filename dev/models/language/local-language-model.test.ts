import { expect, it } from 'vitest';
import { LocalLanguageModel } from './local-language-model';
import { createLines } from './test-session';

it('says that a translation is sample text when its language pair is not installed', async () => {
  const model = new LocalLanguageModel(['eng-spa']);
  const request = { sourceLanguage: 'en', targetLanguage: 'fr', lines: createLines(['Hello']) };

  const { items } = await model.translateLines(request, new AbortController().signal);

  expect(items).toEqual([{ index: 0, text: 'Sample text, not a translation (Français): Hello' }]);
  expect(model.getTranslationModelVersion('en', 'fr')).toBe('dev-sample-text');
});
