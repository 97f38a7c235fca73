import path from 'node:path';
import type { ScriptedLanguageModel } from '@sayline/dev/models/language/scripted-language-model';
import { test as baseTest } from '../../support/fixtures';
import { CapturingPhone } from './capturing-phone';
import { writeContactSheets } from './contact-sheets';
import { createModelScript } from './model-script';
import { SampleLibrary } from './sample-library';

interface CaptureFixtures {
  /** Its captured states become contact sheets when the test ends, also after a failure. */
  phone: CapturingPhone;
  /** The notes of `user`. */
  library: SampleLibrary;
  /** Scripts the server's language model, and releases its blocked requests when the test ends. */
  modelScript: void;
}

export const test = baseTest.extend<CaptureFixtures>({
  phone: async ({ page, server, consoleErrors }, provide, { file, title }) => {
    page.on('console', message => {
      if (message.type() === 'warning') {
        consoleErrors.push(message.text());
      }
    });
    const phone = new CapturingPhone(page, server.baseUrl);
    await provide(phone);
    const baseName = `${path.basename(file, '.capture.ts')}-${title.replaceAll(' ', '-')}`;
    await writeContactSheets(page, baseName, phone.states);
  },

  library: ({ server, user }, provide) => provide(new SampleLibrary(server, user)),

  modelScript: [
    async ({ server }, provide) => {
      const testEnd = new AbortController();
      const model = server.context.languageModel as ScriptedLanguageModel;
      model.script = createModelScript(testEnd.signal);
      await provide();
      testEnd.abort();
    },
    { auto: true },
  ],
});
