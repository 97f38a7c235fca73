import { randomUUID } from 'node:crypto';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('an invited member reads a team note until the owner removes them', async ({
  phone,
  page,
  server,
  openSecondPhone,
}) => {
  const owner = await server.signIn({ plan: 'teams' });
  const memberEmail = `member-${randomUUID()}@example.com`;
  await insertDoneNote(server.context, {
    ownerId: owner.id,
    title: 'Launch review',
    segments: ['We launch on Friday.'],
  });
  await phone.signIn({ email: owner.email });
  const memberPhone = await openSecondPhone();

  await test.step('the owner invites an address that has no account yet', async () => {
    await phone.openTab('Team');
    await phone.pressButton('Invite');
    await page
      .getByRole('textbox', { name: 'Email address' })
      .fill(` ${memberEmail.toUpperCase()}`);
    await phone.pressButton('Send invitation');
    await expect(phone.getButton('Send a message')).toBeVisible();
    await page
      .getByRole('dialog', { name: 'Invitation waiting' })
      .getByRole('button', { name: 'Close' })
      .click();
  });

  await test.step('the member signs in and accepts', async () => {
    await memberPhone.signIn({ email: memberEmail });
    await memberPhone.page.getByRole('tab', { name: /Team.*invitation/ }).click();
    await memberPhone.pressButton('Accept');
    await expect(memberPhone.page.getByText('No team notes yet')).toBeVisible();
    await memberPhone.openTab('Notes');
  });

  await test.step('the owner moves a note to the team', async () => {
    await phone.openTab('Notes');
    await phone.openNote('Launch review');
    await phone.pressButton('More actions');
    await phone.pressButton('Move to team');
    await expect(page.getByText('Your team can now see this note')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('the member reads it', async () => {
    await memberPhone.openTab('Team');
    await memberPhone.openNote('Launch review');
    await expect(memberPhone.page.getByText('We launch on Friday.').last()).toBeVisible();
  });

  await test.step('the member finds it by searching', async () => {
    await memberPhone.pressButton('Back');
    await memberPhone.openTab('Notes');
    await memberPhone.page.getByRole('searchbox').fill('Friday');
    await expect(memberPhone.page.getByRole('heading', { name: '1 note' })).toBeVisible();
  });

  await test.step('the owner removes the member', async () => {
    await phone.openTab('Team');
    await phone.pressButton(`Options for ${memberEmail}`);
    await phone.pressButton('Remove from team');
    await phone.pressButton('Remove');
    await expect(page.getByRole('heading', { name: '1 of 5 seats' })).toBeVisible();
  });

  await test.step("the note is gone from the member's phone", async () => {
    await memberPhone.openTab('Team');
    await expect(memberPhone.getButton('See plans')).toBeVisible();
    await memberPhone.openTab('Notes');
    await expect(
      memberPhone.page.getByRole('heading', { name: 'No matching notes' }),
    ).toBeVisible();
  });
});

test('the Team tab has no serious accessibility violation', async ({ phone, page, server }) => {
  const owner = await server.signIn({ plan: 'teams' });
  await owner.call('inviteMember', { body: { email: 'invitee@example.com' } });
  await phone.signIn({ email: owner.email });

  await phone.openTab('Team');
  await expect(page.getByText('No team notes yet')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
