import { LanguageModelError } from '@sayline/server/src/inference/language-model';
import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { insertSampleNote } from './support/sample-note';

const SEGMENTS = ['Good morning.', 'I will write the release notes.', 'The beta ships on Friday.'];

test.beforeEach(async ({ phone, server, user }) => {
  await insertSampleNote(server, { ownerId: user.id, title: 'Launch review', segments: SEGMENTS });
  await phone.signIn({ email: user.email });
  await phone.openNote('Launch review');
  await phone.openTab('AI');
});

test.afterEach(({ server }) => server.context.languageModel.reset());

async function askQuestion(phone, question) {
  await phone.page.getByRole('textbox', { name: 'Ask about this note' }).fill(question);
  await phone.pressButton('Send question');
}

test('acceptance 8: action items are saved, and still there after a restart', async ({
  phone,
  page,
}) => {
  const actionItem = page.getByRole('checkbox', { name: 'I will write the release notes.' });
  await phone.pressButton('Action items');
  await expect(actionItem).toBeVisible();

  await phone.setScenario({ isOffline: true });
  await phone.restart();
  await phone.openNote('Launch review');
  await phone.openTab('AI');

  await expect(actionItem).toBeVisible();
});

test('the time in an answer plays the recording from there', async ({ phone, page }) => {
  await askQuestion(phone, 'When is the beta?');

  await phone.pressButton('Play from 00:10');

  await expect(phone.getButton('Pause')).toBeVisible();
  await expect(page.getByText(/^0?0:1[1-4]$/)).toBeVisible();
});

test('a question that could not be sent stays in its field until it is sent', async ({
  phone,
  page,
}) => {
  const field = page.getByRole('textbox', { name: 'Ask about this note' });
  await phone.setScenario({ forcedStatusCode: 500 });
  await askQuestion(phone, 'When is the beta?');
  await expect(page.getByRole('alert')).toContainText('Something went wrong on our side');

  await phone.setScenario({ forcedStatusCode: null });
  await phone.pressButton('Send question');

  await expect(page.getByText('The beta ships on Friday.', { exact: true })).toBeVisible();
  await expect(field).toHaveValue('');
});

test('Retry finishes a failed answer', async ({ phone, page, server }) => {
  const model = server.context.languageModel;
  model.script.onPoints = () => Promise.reject(new LanguageModelError('unavailable', 'Status 500'));
  await askQuestion(phone, 'When is the beta?');
  await expect(page.getByRole('alert')).toContainText('The AI is unavailable');
  model.reset();

  await phone.pressButton('Retry');

  await expect(page.getByText('The beta ships on Friday.', { exact: true })).toBeVisible();
  await expect(page.getByText('When is the beta?')).toHaveCount(1);
});

test('the AI tab has no serious accessibility violation', async ({ phone, page }) => {
  await phone.pressButton('Action items');
  await expect(page.getByRole('checkbox', { name: 'release notes' })).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
