import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, test } from 'vitest';
import { at, expectRefusal, makeChannel, makeTask, say } from '../testing/factories';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const server = useServer();

test('an assigned task is claimed, reported on and billed', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages, balance } = await makeAgentTeam(server);
  await say(admin, general, 'Our competitors charge 12 a seat');
  const task = await makeTask(admin, workspace, {
    title: 'Research competitors',
    channelId: general.id,
    assigneeId: scout.id,
  });

  expect(await endedRuns()).toMatchObject([{ state: 'answered', trigger: 'assignment', credits: 1 }]);
  expect(await admin.api(taskApi.get, at(task))).toMatchObject({ status: 'in_progress', commentCount: 1 });
  const [progress] = await agentMessages();
  expect(progress?.withoutModel).toBe(true);
  expect(progress?.text).toMatch(
    /picked up “Research competitors”[^]*Research brief[^]*12 a seat[^]*#general/,
  );
  expect((await admin.api(runApi.taskReceipts, at(task))).items).toHaveLength(1);
  expect(await balance()).toBe(999);
});

test('words that follow a mention without a space are searched for', async () => {
  const { admin, general, endedRuns, agentMessages } = await makeAgentTeam(server);
  await say(admin, general, '明年的预算是三万');
  await say(admin, general, '@Scout预算多少');

  await endedRuns();
  expect((await agentMessages())[0]?.text).toContain('三万');
});

test('progress on a task without a channel goes to a DM, and a refused claim is told', async () => {
  const { admin, workspace, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
  await admin.api(agentApi.update, { ...at(scout), body: { canClaimTasks: false } });
  const task = await makeTask(admin, workspace, { assigneeId: scout.id });

  const [run] = await endedRuns();
  expect((await admin.api(runApi.get, at(run!))).steps[0]).toMatchObject({
    tool: 'claim_task',
    refusal: 'cannot_claim',
  });
  expect((await admin.api(taskApi.get, at(task))).status).toBe('todo');
  const dm = (await admin.api(channelApi.list, at(workspace))).items.find(({ kind }) => kind === 'dm');
  expect((await agentMessages(dm))[0]?.text).toContain('couldn’t claim');
});

test('at the floor a mention opens the wall and posts nothing, until a top-up and a retry', async () => {
  const { admin, member, workspace, general, endedRuns, agentMessages, balance } =
    await makeAgentTeam(server);
  const floor = { ...at(workspace), body: { floor: 1000 } };
  await expectRefusal(member.api(creditApi.setFloor, floor), 'admin_only');
  await admin.api(creditApi.setFloor, floor);
  const walls: unknown[] = [];
  (await member.connect()).raw.on('credit.wall', (items) => walls.push(...items));
  await say(member, general, '@Scout hello');

  const [refused] = await endedRuns();
  expect(refused?.state).toBe('out_of_credits');
  await eventually(() => expect(walls).toEqual([{ workspaceId: workspace.id, balance: 1000, floor: 1000 }]));
  expect(await agentMessages()).toEqual([]);

  const order = { ...at(workspace), body: { packId: 'small', clientId: 'once' } };
  await expectRefusal(member.api(creditApi.purchase, order), 'admin_only');
  await Promise.all([admin.api(creditApi.purchase, order), admin.api(creditApi.purchase, order)]);
  await member.api(runApi.retry, at(refused!));
  await expectRefusal(member.api(runApi.retry, at(refused!)), 'forbidden');
  await endedRuns(2);
  expect((await member.api(runApi.channelReceipts, at(general))).items).toMatchObject([
    { state: 'answered' },
  ]);
  expect(await balance()).toBe(1999);
});

test('receipts say when an agent has no access or is paused, only to those who can see the place', async () => {
  const { admin, member, outsider, workspace, general, scout, endedRuns } = await makeAgentTeam(server);
  await say(admin, await makeChannel(admin, workspace, { isPrivate: true }), '@Scout psst');
  await admin.api(agentApi.update, { ...at(scout), body: { paused: true } });
  await say(admin, general, '@Scout hello');

  const [paused, hidden] = await endedRuns(2);
  expect([paused?.state, hidden?.state]).toEqual(['paused', 'no_access']);
  expect((await member.api(runApi.list, at(scout))).items).toHaveLength(1);
  await expectRefusal(member.api(runApi.get, at(hidden!)), 'not_found');
  await expectRefusal(outsider.api(runApi.stop, at(paused!)), 'not_found');
});
