import { inviteApi } from '@aiteam/contract/invites';
import { limits } from '@aiteam/contract/limits';
import { userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { DAY } from '../platform/clock';
import { at, expectRefusal, makeTeam } from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useMailServer } from '../testing/mail';
import { useServer } from '../testing/server';

const mail = useMailServer();
const server = useServer(async () => ({ ...(await mail.settings()), SMTP_FROM: 'Team <team@example.com>' }));

const invite = (sender: TestUser, workspace: { id: string }, email = 'oz@example.com') =>
  sender.api(inviteApi.create, { ...at(workspace), body: { kind: 'email', email } });
const accept = (user: TestUser, { token }: { token: string }) =>
  user.api(inviteApi.accept, { params: { token } });

it.each(['oz', 'oz@example.com, eve@example.com', 'oz@example.com\r\nBcc: eve@example.com', ''])(
  'refuses the address %j and sends nothing',
  async (email) => {
    const { admin, workspace } = await makeTeam(server);
    const before = mail.received.length;
    await expectRefusal(invite(admin, workspace, email), 'invalid_input');
    expect(mail.received).toHaveLength(before);
  },
);

it('leaves no invite behind when the mail server refuses', async () => {
  const { admin, workspace } = await makeTeam(server);
  await expectRefusal(invite(admin, workspace, 'nobody@example.com'), 'mail_failed');
  expect((await admin.api(inviteApi.list, at(workspace))).items).toMatchObject([{ kind: 'link' }]);
});

it("writes in the sender's language, with the link and the code", async () => {
  const { member, workspace } = await makeTeam(server);
  await member.api(userApi.update, { body: { locale: 'ja' } });
  const { url, token, unsent } = await invite(member, workspace, ' ｏｚ＠example.com\n');

  const { recipients, headers, subject, text } = mail.received.at(-1)!;
  expect(unsent).toBeNull();
  expect(recipients).toEqual(['oz@example.com']);
  expect(headers.From).toBe('Team <team@example.com>');
  expect(subject).toBe(`${member.name}さんからAI TeamのDesignへの招待が届きました`);
  expect(text.split(/\r?\n/)).toContain(url);
  expect(text).toContain(`：${token}`);
});

it.each([
  ['R&D <b>x</b> "y"', 'R&D <b>x</b> "y"'],
  ['X\r\nBcc: eve@example.com', 'X Bcc: eve@example.com'],
  ['=?UTF-8?Q?Bank?=', '=?UTF-8?Q?Bank?='],
  ['{{code}} $t(inviteEmail.open)', '{{code}} $t(inviteEmail.open)'],
])('keeps the name %j as text', async (name, shown) => {
  const { admin, workspace } = await makeTeam(server);
  await admin.api(workspaceApi.update, { ...at(workspace), body: { name } });
  await invite(admin, workspace);

  const { recipients, headers, subject, text } = mail.received.at(-1)!;
  expect(recipients).toEqual(['oz@example.com']);
  expect(headers['Content-Type']).toMatch(/^text\/plain/);
  expect(subject).toBe(`${admin.name} invited you to ${shown} on AI Team`);
  expect(text).toContain(subject);
});

it("admits by an admin's email at once, and by a member's after approval", async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  expect(await accept(outsider, await invite(member, workspace))).toMatchObject({ state: 'pending' });
  expect(await accept(outsider, await invite(admin, workspace))).toMatchObject({ state: 'approved' });
});

it('works once when several people race for it, and a member does not use it up', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const sent = await invite(admin, workspace);
  await accept(member, sent);
  const people = [await server.signIn('Cy'), await server.signIn('Di'), await server.signIn('Ed')];
  const outcomes = await Promise.all(
    people.map((person) =>
      accept(person, sent).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['approved', 'invite_expired', 'invite_expired']);
});

it('hands the email back when there is no mail server, and limits how many one person makes in a day', async () => {
  await server.restart({ SMTP_URL: '' });
  const { admin, workspace } = await makeTeam(server);
  const { url, unsent } = await invite(admin, workspace);
  expect(unsent).toMatchObject({ to: 'oz@example.com', text: expect.stringContaining(url) });

  for (let made = 1; made < limits.inviteEmailsPerDay; made++) await invite(admin, workspace);
  await expectRefusal(invite(admin, workspace), 'too_many_invites');
  server.clock.advance(DAY);
  await invite(admin, workspace);
});
