import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { expect, test } from './support/fixtures';
import { getOnlyServerNote } from './support/server-notes';

test('a student tags lectures from the list, and looks one up while recording', async ({
  phone,
  page,
  server,
  user,
}) => {
  for (const title of ['Week 1', 'Week 2']) {
    await insertDoneNote(server.context, {
      ownerId: user.id,
      title,
      segments: [`This is ${title} of cell biology.`],
    });
  }
  await phone.signIn({ email: user.email });

  await test.step('two spellings of a name give one tag', async () => {
    for (const [title, name] of [
      ['Week 1', ' Bio\u00A0101 '],
      ['Week 2', 'ＢＩＯ １０１'],
    ]) {
      await phone.longPress(phone.getNoteCard(title));
      await phone.pressButton('Tags');
      await page.getByRole('textbox', { name: 'Tag name' }).fill(name);
      await phone.pressButton('Done');
      await expect(phone.getNoteCard(title)).toHaveAccessibleName(/, Bio 101, /);
    }
  });

  await test.step('a pasted list becomes vocabulary terms', async () => {
    await phone.openTab('Settings');
    await phone.pressButton('Vocabulary, None');
    await page.getByRole('textbox', { name: 'Name or term' }).fill('Golgi\r\n Krebs cycle \nATP\n');
    await phone.pressButton('Add');
    await expect(phone.getButton('Remove Krebs cycle')).toBeVisible();
    await phone.pressButton('Close');
    await phone.openTab('Notes');
  });

  await test.step('the recording stays in sight, and in the list', async () => {
    await page.getByRole('checkbox', { name: 'Bio 101' }).click();
    await phone.pressButton('Record');
    await expect(page.getByRole('timer').last()).toHaveText(/00:0[6-9]|00:[1-5]\d/);
    await phone.pressButton('Minimize');
    await expect(page.getByRole('button', { name: /, Recording$/ })).toBeVisible();
    await phone.openNote('Week 1');
    await phone.getButton('Stop recording').last().click();
    await expect(page.getByText(/weekly planning/).last()).toBeVisible();
  });
});

test('a journalist checks a pasted quote, corrects it and asks about it', async ({
  phone,
  page,
  server,
  user,
}) => {
  await insertDoneNote(server.context, {
    ownerId: user.id,
    title: 'Interview',
    segments: ['Thank you for coming.', "We didn't close the café", 'because of the rent. 🎉'],
  });
  await phone.signIn({ email: user.email });

  await page.getByRole('searchbox').fill('  didn’t close the\u00A0cafe\u0301\nbecause ');
  await page.getByRole('button', { name: /^00:05 / }).click();
  await expect(page.getByText('1 of 1')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Find in note' }).fill('ＲＥＮＴ. 🎉');
  await expect(page.getByText('1 of 1')).toBeVisible();
  await phone.pressButton('Correct');
  await page
    .getByRole('textbox', { name: 'Text at 00:05' })
    .fill(' We didn’t\n\nsell the cafe\u0301 ');
  await phone.pressButton('Save');
  await phone.pressButton('Done');
  await phone.pressButton('Interview, edit title');
  await page.getByRole('textbox', { name: 'Title' }).fill('\u00A0“Café” owner 👩‍🍳\n');
  await phone.pressButton('Save');
  await phone.openTab('AI');
  await page
    .getByRole('textbox', { name: 'Ask about this note' })
    .fill('\nDid they sell\nthe café? ');
  await phone.pressButton('Send question');

  await expect(phone.getButton('Play from 00:05')).toBeVisible();
  expect(await getOnlyServerNote(user)).toMatchObject({
    note: { title: '“Café” owner 👩‍🍳' },
    segments: [{}, { text: 'We didn’t sell the café' }, {}],
    answers: [{ prompt: 'Did they sell the café?' }],
  });
});
