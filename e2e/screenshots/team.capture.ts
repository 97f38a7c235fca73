import { addTeamMember, expirePlan, inviteToTeam } from '@sayline/dev/testing/server/test-teams';
import { test } from './support/fixtures';
import { SampleLibrary } from './support/sample-library';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('owner', async ({ phone, page, server }) => {
  const owner = await server.signIn({ email: 'owner@example.com', plan: 'teams' });
  const member = await addTeamMember(server, owner, { email: 'member@example.com' });
  await inviteToTeam(owner, 'invitee@example.com');
  const noteId = await new SampleLibrary(server, member).addNote(NOTES.meeting);
  await member.call('setNoteTeam', { params: { noteId }, body: { isInTeam: true } });
  await phone.signIn(owner);
  await phone.openTab(t('tabs.team'));
  await phone.capture('Typical', NOTES.meeting.title);

  await phone.pressButton(t('team:invite.action'));
  await page.getByRole('textbox').fill('colleague');
  await phone.pressButton(t('team:invite.submit'));
  await phone.capture('Invalid address', t('team:invite.invalidEmail'));

  await page.getByRole('textbox').fill('colleague@example.com');
  await phone.pressButton(t('team:invite.submit'));
  await phone.capture('Invitation waiting', t('team:invitation.share'));

  await phone.closeSheet();
  await phone.pressRow(member.email);
  await phone.capture('Member options', t('team:remove.action'));

  await phone.pressButton(t('team:remove.action'));
  await phone.capture('Remove member', t('team:remove.message'));

  await phone.pressButton(t('cancel'));
  await phone.setScenario({ isOffline: true });
  await phone.capture('Offline', t('team:offline'));

  await phone.setScenario({ isOffline: false });
  await phone.openNote(NOTES.meeting.title);
  await phone.capture('Read-only note', t('note:header.readOnly', { name: 'Member' }));

  await phone.openTab(t('note:tabs.ai'));
  await phone.capture('Read-only answers', t('ai:unavailable.read_only.title'));

  await phone.openTab(t('note:tabs.translations'));
  await phone.capture('Read-only translations', t('translations:unavailable.read_only'));
});

test('joining', async ({ phone, server }) => {
  const owner = await server.signIn({ email: 'lead@example.com', plan: 'teams' });
  const email = 'newcomer@example.com';
  await phone.signIn({ email });
  await phone.openTab(t('tabs.team'));
  await phone.capture('No team', t('team:prompt.title'));

  await inviteToTeam(owner, email);
  await phone.restart();
  await phone.openTab(t('tabs.team'));
  await phone.capture('Invited', t('team:received.message'));

  await phone.pressButton(t('team:received.accept'));
  await phone.capture('No team notes', t('team:notes.emptyTitle'));

  await phone.openTab(t('tabs.settings'));
  await phone.pressRow(email);
  await phone.capture('Plans for a member', t('plans:seat.title'));
});

test('leaving', async ({ phone, server }) => {
  const owner = await server.signIn({ plan: 'teams' });
  const member = await addTeamMember(server, owner, { email: 'leaver@example.com' });
  await phone.signIn(member);
  await phone.openTab(t('tabs.team'));
  await phone.pressRow(member.email);
  await phone.pressButton(t('team:leave.action'));
  await phone.capture('Leave team', t('team:leave.title'));
});

test('expired', async ({ phone, server }) => {
  const owner = await server.signIn({ plan: 'teams' });
  await addTeamMember(server, owner, {
    email: 'a.very.long.address.of.a.member@subdomain.example.com',
  });
  await expirePlan(server, owner);
  await phone.signIn(owner);
  await phone.openTab(t('tabs.team'));
  await phone.capture('Plan ended, long addresses', t('team:notes.expiredEmptyMessage'));
});
