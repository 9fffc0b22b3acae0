import { activityApi } from '@aiteam/contract/activity';
import { channelApi } from '@aiteam/contract/channels';
import { threadApi } from '@aiteam/contract/threads';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

it("takes a thread's replies off the counts as far as they are read, and nothing else", async () => {
  const { admin, member, outsider, workspace, general } = await makeTeam(server);
  const [root, other] = [await say(member, general, 'Plan'), await say(member, general, 'Lunch')];
  const first = await say(admin, general, `@${member.name} look`, { parentId: root.id });
  await say(admin, general, 'In the channel');
  await say(admin, general, 'In another thread', { parentId: other.id });
  await say(admin, general, 'Second', { parentId: root.id });
  const read = (user, seq) => user.api(threadApi.markRead, { ...at(root), body: { seq } });
  const counts = async () => ({
    channel: (await member.api(channelApi.get, at(general))).unreadCount,
    activity: (await member.api(activityApi.unread, at(workspace))).unreadCount,
  });

  await expectRefusal(read(outsider, first.seq), 'not_found');
  await read(admin, 1000);
  expect(await counts()).toEqual({ channel: 4, activity: 3 });
  await read(member, first.seq);
  expect(await counts()).toEqual({ channel: 3, activity: 2 });
  await read(member, 1000);
  await read(member, first.seq);
  expect(await counts()).toEqual({ channel: 2, activity: 1 });
  await say(admin, general, 'Third', { parentId: root.id });
  expect(await counts()).toEqual({ channel: 3, activity: 2 });
});
