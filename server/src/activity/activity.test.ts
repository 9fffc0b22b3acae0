import { activityApi } from '@aiteam/contract/activity';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { savedApi } from '@aiteam/contract/saved';
import { searchApi } from '@aiteam/contract/search';
import { taskApi } from '@aiteam/contract/tasks';
import { threadApi } from '@aiteam/contract/threads';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeChannel, makeTask, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

it('tells nobody of a mention that they cannot read, or one in code', async () => {
  const { admin, member, outsider, workspace, general } = await makeTeam(server);
  await say(admin, await makeChannel(admin, workspace, { isPrivate: true }), `@${member.name} secret`);
  await say(admin, general, `\`@${member.name}\``);
  await expectRefusal(outsider.api(activityApi.list, at(workspace)), 'not_found');
  expect((await member.api(activityApi.list, at(workspace))).items).toEqual([]);
});

it('keeps one row per task, and reads all its updates at once', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const task = await makeTask(admin, workspace, { assigneeId: member.id });
  await admin.api(taskApi.comment, { ...at(task), body: { text: 'By Friday' } });
  expect((await member.api(activityApi.list, at(workspace))).items).toMatchObject([
    { kind: 'task', unreadCount: 2, event: { kind: 'comment' } },
  ]);
  expect((await admin.api(activityApi.list, at(workspace))).items).toEqual([]);

  await member.api(activityApi.markRead, { ...at(workspace), body: { refIds: [task.id] } });
  expect(await member.api(activityApi.unread, at(workspace))).toEqual({ unreadCount: 0 });
});

it("tells a root's author of replies until they unfollow", async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const root = await say(admin, general, 'Plan?');
  await say(member, general, 'first', { parentId: root.id });
  expect((await admin.api(threadApi.list, at(general))).items).toMatchObject([
    { following: true, message: { replyCount: 1 } },
  ]);

  await admin.api(threadApi.follow, { ...at(root), body: { following: false } });
  await say(member, general, 'second', { parentId: root.id });
  expect((await admin.api(activityApi.list, at(workspace))).items).toMatchObject([
    { kind: 'thread', unreadCount: 1, message: { text: 'first' } },
  ]);
});

it('returns the counts to 0 when a reply is deleted before it is read', async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const socket = await admin.connect();
  const root = await say(admin, general, 'Plan?');
  const reply = await say(member, general, 'oops', { parentId: root.id });
  expect((await admin.api(channelApi.get, at(general))).unreadCount).toBe(1);

  await member.api(messageApi.delete, at(reply));
  await expect.poll(() => socket.received('unread')).toMatchObject([{ unreadCount: 0 }]);
  expect(await admin.api(activityApi.unread, at(workspace))).toEqual({ unreadCount: 0 });
});

it('leaves nothing of a deleted message in quotes, search, pins, saves or activity', async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const message = await say(admin, general, `@${member.name} swordfish`);
  await say(member, general, 'noted', { quotedId: message.id });
  await say(member, general, 'why?', { parentId: message.id });
  await member.api(messageApi.pin, { ...at(message), body: { pinned: true } });
  await member.api(savedApi.save, { ...at(message), body: { saved: true } });
  const placesShowingIt = async () => {
    const answers = await Promise.all([
      member.api(messageApi.list, at(general)),
      member.api(messageApi.changes, { ...at(general), query: { since: 0 } }),
      member.api(messageApi.pinned, at(general)),
      member.api(savedApi.list, at(workspace)),
      member.api(activityApi.list, at(workspace)),
      member.api(searchApi.messages, { ...at(workspace), query: { q: 'sword' } }),
    ]);
    return answers.filter((answer) => JSON.stringify(answer).includes('swordfish')).length;
  };
  expect(await placesShowingIt()).toBe(6);

  await expectRefusal(member.api(messageApi.delete, at(message)), 'forbidden');
  await admin.api(messageApi.delete, at(message));
  expect(await placesShowingIt()).toBe(0);
  expect(await member.api(messageApi.get, at(message))).toMatchObject({ deleted: true, replyCount: 1 });
});
