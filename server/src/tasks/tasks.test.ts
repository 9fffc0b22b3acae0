import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import { describe, expect, it } from 'vitest';
import {
  agentActor,
  at,
  expectRefusal,
  makeAgent,
  makeChannel,
  makeTask,
  makeTeam,
  say,
} from '../testing/factories';
import { useServer } from '../testing/server';
import { claimTask, commentOnTask, updateTask } from './service';

const server = useServer();

describe('refusals', () => {
  it("hides a private channel's task from everyone outside it", async () => {
    const { admin, member, outsider, workspace } = await makeTeam(server);
    const socket = await member.connect();
    const secret = await makeChannel(admin, workspace, { isPrivate: true });
    const task = await makeTask(admin, workspace, { channelId: secret.id });

    for (const user of [member, outsider]) {
      await expectRefusal(user.api(taskApi.get, at(task)), 'not_found');
      await expectRefusal(user.api(taskApi.events, at(task)), 'not_found');
      await expectRefusal(user.api(taskApi.update, { ...at(task), body: { status: 'done' } }), 'not_found');
      await expectRefusal(makeTask(user, workspace, { channelId: secret.id }), 'not_found');
    }
    await expectRefusal(
      admin.api(taskApi.update, { ...at(task), body: { assigneeId: member.id } }),
      'assignee_no_access',
    );
    expect((await member.api(taskApi.list, at(workspace))).items).toEqual([]);
    expect((await member.api(taskApi.board, at(workspace))).todo.count).toBe(0);
    expect(await member.api(taskApi.counts, at(workspace))).toMatchObject({ todo: 0 });
    expect(await admin.api(taskApi.counts, at(workspace))).toEqual({
      todo: 1,
      in_progress: 0,
      in_review: 0,
      done: 0,
    });
    await socket.flush();
    expect(socket.received('task.updated')).toEqual([]);
  });

  it('refuses a missing title, an impossible day and an assignee from outside', async () => {
    const { admin, outsider, workspace } = await makeTeam(server);
    await expectRefusal(makeTask(admin, workspace, { title: undefined }), 'invalid_input');
    await expectRefusal(makeTask(admin, workspace, { dueAt: '2027-02-30' }), 'invalid_input');
    await expectRefusal(makeTask(admin, workspace, { assigneeId: outsider.id }), 'not_found');
    expect((await admin.api(taskApi.list, at(workspace))).items).toEqual([]);
  });

  it('lets only its creator or an admin delete a task', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    await expectRefusal(member.api(taskApi.delete, at(await makeTask(admin, workspace))), 'forbidden');
    const task = await makeTask(member, workspace);
    await admin.api(taskApi.delete, at(task));
    await expectRefusal(member.api(taskApi.get, at(task)), 'not_found');
  });
});

describe('the board', () => {
  it('moves a task live and keeps its history', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const socket = await member.connect();
    const task = await makeTask(admin, workspace, { assigneeId: member.id, dueAt: '2027-03-01' });
    const moved = await member.api(taskApi.update, { ...at(task), body: { status: 'in_review' } });
    await admin.api(taskApi.comment, { ...at(task), body: { text: 'Looks good' } });

    await expect.poll(() => socket.received('task.updated').slice(0, 2)).toEqual([task, moved]);
    const { items } = await admin.api(taskApi.events, at(task));
    expect(items.map(({ kind }) => kind)).toEqual(['comment', 'status', 'assigned', 'created']);
    expect(await admin.api(taskApi.board, at(workspace))).toMatchObject({
      todo: { count: 0 },
      in_review: { count: 1, items: [{ dueAt: '2027-03-01', commentCount: 1, assigneeType: 'person' }] },
    });
  });

  it('filters by assignee', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    for (const assigneeId of [admin.id, member.id, null]) await makeTask(admin, workspace, { assigneeId });
    for (const [filter, assigneeId] of [
      [member.id, member.id],
      ['none', null],
    ]) {
      const { items } = await admin.api(taskApi.list, { ...at(workspace), query: { assigneeId: filter! } });
      expect(items).toMatchObject([{ assigneeId }]);
    }
  });

  it('keeps both changes when two people edit different fields at once', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const task = await makeTask(admin, workspace);
    await Promise.all([
      admin.api(taskApi.update, { ...at(task), body: { title: 'New title' } }),
      member.api(taskApi.update, { ...at(task), body: { description: 'New description' } }),
    ]);
    expect(await admin.api(taskApi.get, at(task))).toMatchObject({
      title: 'New title',
      description: 'New description',
    });
  });

  it('takes a task off the boards of others when it moves to a private channel, and unassigns who leaves it', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const socket = await member.connect();
    const secret = await makeChannel(admin, workspace, { isPrivate: true });
    const task = await makeTask(admin, workspace);
    await admin.api(taskApi.update, { ...at(task), body: { channelId: secret.id } });
    await expect.poll(() => socket.received('task.removed')).toMatchObject([{ id: task.id }]);

    await admin.api(channelApi.addMembers, { ...at(secret), body: { memberIds: [member.id] } });
    await admin.api(taskApi.update, { ...at(task), body: { assigneeId: member.id } });
    await member.api(channelApi.removeMember, { params: { id: secret.id, memberId: member.id } });
    expect(await admin.api(taskApi.get, at(task))).toMatchObject({ assigneeId: null });
  });
});

describe('a task from a message', () => {
  it('takes the first 200 characters without breaking an emoji, and links both ways', async () => {
    const { admin, workspace, general } = await makeTeam(server);
    const source = await say(admin, general, `${'a'.repeat(199)}👩‍💻`);
    const task = await makeTask(admin, workspace, { title: undefined, sourceMessageId: source.id });
    expect(task).toMatchObject({ title: 'a'.repeat(199), channelId: general.id });
    expect((await admin.api(messageApi.get, at(source))).taskIds).toEqual([task.id]);

    await admin.api(taskApi.delete, at(task));
    expect((await admin.api(messageApi.get, at(source))).taskIds).toEqual([]);
  });

  it('shows its source only to those who can read it', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const source = await say(admin, await makeChannel(admin, workspace, { isPrivate: true }), 'secret');
    const task = await makeTask(admin, workspace, { sourceMessageId: source.id, channelId: null });
    expect((await admin.api(taskApi.get, at(task))).sourceMessage?.text).toBe('secret');
    expect((await member.api(taskApi.get, at(task))).sourceMessage).toBeNull();
  });
});

describe('agents', () => {
  it('reach In Review, and neither enter nor leave Done', async () => {
    const { admin, workspace } = await makeTeam(server);
    const scout = agentActor(await makeAgent(admin, workspace));
    const { id } = await makeTask(admin, workspace);
    await expectRefusal(updateTask(server.ctx, scout, id, { status: 'in_review' }), 'forbidden');
    await claimTask(server.ctx, scout, id);
    await updateTask(server.ctx, scout, id, { status: 'in_review' });
    await expectRefusal(updateTask(server.ctx, scout, id, { status: 'done' }), 'done_needs_person');
    await admin.api(taskApi.update, { params: { id }, body: { status: 'done' } });
    await expectRefusal(claimTask(server.ctx, scout, id), 'done_needs_person');
  });

  it('claim one at a time, and only with permission', async () => {
    const { admin, workspace } = await makeTeam(server);
    const [scout, sage, idle] = await Promise.all(
      ['Scout', 'Sage', 'Idle'].map((name) => makeAgent(admin, workspace, name)),
    );
    await admin.api(agentApi.update, { ...at(idle!), body: { canClaimTasks: false } });
    const { id } = await makeTask(admin, workspace);

    await expectRefusal(claimTask(server.ctx, agentActor(idle!), id), 'cannot_claim');
    const claims = await Promise.allSettled(
      [scout!, sage!].map((agent) => claimTask(server.ctx, agentActor(agent), id)),
    );
    expect(claims.flatMap((claim) => (claim.status === 'rejected' ? claim.reason.code : []))).toEqual([
      'task_taken',
    ]);
  });

  it('may claim an open task from a private conversation, but write nothing on it', async () => {
    const { admin, workspace } = await makeTeam(server);
    const agent = await makeAgent(admin, workspace);
    const dm = await admin.api(channelApi.openDm, { ...at(workspace), body: { memberId: agent.id } });
    const scout = agentActor(agent, dm.id);
    const { id } = await makeTask(admin, workspace);

    await expectRefusal(commentOnTask(server.ctx, scout, id, 'secret'), 'forbidden');
    await expectRefusal(updateTask(server.ctx, scout, id, { title: 'secret' }), 'forbidden');
    expect(await claimTask(server.ctx, scout, id)).toMatchObject({
      status: 'in_progress',
      assigneeId: agent.id,
    });
  });
});
