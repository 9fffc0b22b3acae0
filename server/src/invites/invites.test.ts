import { channelApi } from '@aiteam/contract/channels';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { memberApi } from '@aiteam/contract/members';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { DAY } from '../platform/clock';
import { at, expectRefusal, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

async function invitedTeam() {
  const team = await makeTeam(server);
  const { token } = await team.member.api(inviteApi.create, {
    ...at(team.workspace),
    body: { kind: 'link' },
  });
  return { ...team, token, accept: () => team.outsider.api(inviteApi.accept, { params: { token } }) };
}

it('lets no outsider invite, and no plain member decide', async () => {
  const { admin, member, outsider, workspace, accept } = await invitedTeam();
  await expectRefusal(
    outsider.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } }),
    'not_found',
  );
  await accept();
  const [request] = (await admin.api(joinRequestApi.queue, at(workspace))).items;
  const approval = { ...at(request!), body: { state: 'approved' } } as const;
  await expectRefusal(member.api(joinRequestApi.decide, approval), 'admin_only');
  await expectRefusal(outsider.api(joinRequestApi.decide, approval), 'not_found');
  await expectRefusal(outsider.api(channelApi.list, at(workspace)), 'not_found');
});

it('expires a link after 7 days', async () => {
  const { accept } = await invitedTeam();
  server.clock.advance(7 * DAY);
  await expectRefusal(accept(), 'invite_expired');
});

it('keeps a rejected person out, even if an approval follows', async () => {
  const { admin, outsider, workspace, accept } = await invitedTeam();
  await accept();
  const [request] = (await admin.api(joinRequestApi.queue, at(workspace))).items;
  await admin.api(joinRequestApi.decide, { ...at(request!), body: { state: 'rejected' } });
  expect(
    await admin.api(joinRequestApi.decide, { ...at(request!), body: { state: 'approved' } }),
  ).toMatchObject({ state: 'rejected' });
  expect((await outsider.api(workspaceApi.list)).items).toEqual([]);
});

it('admits at once with approval off, by a code as people type it, on a socket that is already open', async () => {
  const { admin, outsider, workspace, general, token } = await invitedTeam();
  const socket = await outsider.connect();
  await admin.api(workspaceApi.update, { ...at(workspace), body: { requiresApproval: false } });
  const typed = ` ${token.slice(0, 8)}-${token.slice(8)} `.toLowerCase();
  expect(await outsider.api(inviteApi.accept, { params: { token: typed } })).toMatchObject({
    state: 'approved',
  });

  const welcome = await say(admin, general, 'Welcome');
  await expect.poll(() => socket.received('message.new')).toEqual([welcome]);
});

it('lists the invites that work, and revokes one only through its own workspace', async () => {
  const { admin, outsider, workspace, token, accept } = await invitedTeam();
  const listed = async () => (await admin.api(inviteApi.list, at(workspace))).items;
  const [invite] = await listed();
  expect(invite).toMatchObject({ token, localOnly: true });

  const other = await outsider.api(workspaceApi.create, { body: { name: 'Other' } });
  await expectRefusal(
    outsider.api(inviteApi.revoke, { params: { id: other.id, inviteId: invite!.id } }),
    'not_found',
  );
  await admin.api(inviteApi.revoke, { params: { id: workspace.id, inviteId: invite!.id } });
  await expectRefusal(accept(), 'invite_expired');
  expect(await listed()).not.toContainEqual(invite);
});

it("reuses only the caller's own link, and only for a day", async () => {
  const { admin, member, workspace, token } = await invitedTeam();
  const reused = async (user: typeof admin) =>
    (await user.api(inviteApi.create, { ...at(workspace), body: { kind: 'link', reuse: true } })).token;
  expect(await reused(member)).toBe(token);
  expect(await reused(admin)).not.toBe(token);
  server.clock.advance(DAY);
  expect(await reused(member)).not.toBe(token);
});

it("revokes a removed person's invites, and makes them ask again by an older one", async () => {
  const { admin, member, workspace, accept } = await invitedTeam();
  const newLink = () => admin.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
  const rejoin = async ({ token }: { token: string }) =>
    (await member.api(inviteApi.accept, { params: { token } })).state;
  const older = await newLink();
  await admin.api(workspaceApi.update, { ...at(workspace), body: { requiresApproval: false } });
  await admin.api(memberApi.remove, { params: { id: workspace.id, memberId: member.id } });

  await expectRefusal(accept(), 'invite_expired');
  expect(await rejoin(older)).toBe('pending');
  server.clock.advance(1);
  expect(await rejoin(await newLink())).toBe('approved');
});

it('gives links the public address, when there is one', async () => {
  const { admin, workspace } = await invitedTeam();
  await server.restart({ PUBLIC_URL: 'https://chat.example.com' });
  const { url, token, localOnly } = await admin.api(inviteApi.create, {
    ...at(workspace),
    body: { kind: 'link' },
  });
  expect({ url, localOnly }).toEqual({
    url: `https://chat.example.com/app/invite/${token}`,
    localOnly: false,
  });
});
