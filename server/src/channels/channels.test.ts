import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

it('hides a private channel, and its name, from everyone outside it, admins too', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const secret = await makeChannel(member, workspace, { name: 'Plans', isPrivate: true });
  await expectRefusal(admin.api(channelApi.get, at(secret)), 'not_found');
  await expectRefusal(admin.api(channelApi.join, at(secret)), 'not_found');
  await expectRefusal(
    admin.api(channelApi.addMembers, { ...at(secret), body: { memberIds: [admin.id] } }),
    'not_found',
  );
  expect((await admin.api(channelApi.list, at(workspace))).items).toMatchObject([{ name: 'general' }]);

  await makeChannel(admin, workspace, { name: 'Plans' });
  await expectRefusal(makeChannel(admin, workspace, { name: 'plans' }), 'name_taken');
});

it("refuses leaving general, renaming another's channel and posting in an archive", async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const channel = await makeChannel(admin, workspace);
  await expectRefusal(
    member.api(channelApi.removeMember, { params: { id: general.id, memberId: member.id } }),
    'channel_fixed',
  );
  await expectRefusal(member.api(channelApi.update, { ...at(channel), body: { name: 'Mine' } }), 'forbidden');
  await admin.api(channelApi.update, { ...at(channel), body: { archived: true } });
  await expectRefusal(say(admin, channel, 'hello'), 'channel_archived');
});

it('cuts off an open socket on removal', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const socket = await member.connect();
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await admin.api(channelApi.addMembers, { ...at(secret), body: { memberIds: [member.id] } });
  await say(admin, secret, 'before');
  await admin.api(channelApi.removeMember, { params: { id: secret.id, memberId: member.id } });
  await say(admin, secret, 'after');

  await socket.flush();
  expect(socket.received('message.new').flatMap(({ text }) => text || [])).toEqual(['before']);
  await expectRefusal(member.api(messageApi.list, at(secret)), 'not_found');
});

it('gives two people one DM, named for the other', async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const open = (user: typeof admin, memberId: string) =>
    user.api(channelApi.openDm, { ...at(workspace), body: { memberId } });
  await expectRefusal(open(admin, outsider.id), 'not_found');
  const [mine, theirs] = await Promise.all([open(admin, member.id), open(member, admin.id)]);
  expect([theirs.id, mine.name, theirs.name]).toEqual([mine.id, member.name, admin.name]);
});

it("counts others' unread messages up to 100, and sums them for the workspace unless muted", async () => {
  const { admin, member, general } = await makeTeam(server);
  const socket = await admin.connect();
  const badge = async () => (await member.api(workspaceApi.list)).items[0]!.unreadCount;
  await say(member, general, 'my own');
  expect(await badge()).toBe(0);

  await Promise.all(
    Array.from({ length: 110 }, (_, n) =>
      socket.emit('message.send', { channelId: general.id, clientId: String(n), text: 'hi' }),
    ),
  );
  expect(await badge()).toBe(100);
  await member.api(channelApi.markRead, { ...at(general), body: { seq: 108 } });
  expect(await member.api(channelApi.markRead, { ...at(general), body: { seq: 5 } })).toMatchObject({
    unreadCount: 3,
  });
  await member.api(channelApi.mute, { ...at(general), body: { muted: true } });
  expect(await badge()).toBe(0);
});

it('tells a reader when a deletion takes their count below its cap', async () => {
  const { admin, member, general } = await makeTeam(server);
  const sent = await Promise.all(Array.from({ length: 101 }, () => say(admin, general, 'Hello')));
  const socket = await member.connect();
  for (const message of sent.slice(0, 2)) await admin.api(messageApi.delete, at(message));
  await socket.flush();
  expect(socket.received('unread').map(({ unreadCount }) => unreadCount)).toEqual([99]);
});
