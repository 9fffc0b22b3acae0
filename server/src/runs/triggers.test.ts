import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { messageApi } from '@aiteam/contract/messages';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, test } from 'vitest';
import { gate } from '../../../scripts/support/scripted-model';
import { DAY, HOUR } from '../platform/clock';
import { at, makeAgent, makeTask, say } from '../testing/factories';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

test('any member can DM an agent, and only they see the run', async () => {
  const { admin, member, workspace, scout } = await makeAgentTeam(server);
  const dm = await member.api(channelApi.openDm, { ...at(workspace), body: { memberId: scout.id } });
  model.play({ text: 'Hello' });
  await say(member, dm, 'Hi');
  await eventually(async () =>
    expect((await member.api(runApi.channelReceipts, at(dm))).items).toMatchObject([
      { trigger: 'dm', state: 'answered' },
    ]),
  );
  expect((await member.api(messageApi.list, at(dm))).items[0]?.text).toBe('Hello');
  expect((await admin.api(runApi.list, at(scout))).items).toEqual([]);
});

test('a reply in its thread wakes it there, and a reply in another thread does not', async () => {
  const { admin, general, endedRuns, agentMessages } = await makeAgentTeam(server);
  const requests = model.play({ text: 'Blue' }, { text: 'Navy' });
  const question = await say(admin, general, '@Scout which colour?');
  await endedRuns();
  const [answer] = await agentMessages();
  await say(admin, general, 'Elsewhere', { parentId: question.id });
  await say(admin, general, 'Which blue?', { parentId: answer!.id });

  expect((await endedRuns(2))[0]).toMatchObject({ trigger: 'thread', parentId: answer!.id });
  expect(requests[1]?.messages[1]?.content).toMatch(/"Blue"[^]*Which blue\?/);
  expect((await admin.api(messageApi.replies, at(answer!))).items[0]?.text).toBe('Navy');
});

test('a task goes to In Review, is asked about, is sent back and is delivered again', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
  const source = await say(admin, general, 'We need a slogan');
  const task = await makeTask(admin, workspace, { sourceMessageId: source.id });
  const taskId = task.id;
  const deliver = (text: string): ScriptedAnswer => ({
    calls: [
      ['claim_task', { taskId }],
      ['reply', { text }],
      ['move_task', { taskId, status: 'in_review' }],
      ['stay_silent', {}],
    ],
  });
  const requests = model.play(deliver('Go far'), { text: 'It is short' }, deliver('Go further'));
  const comment = (text: string) => admin.api(taskApi.comment, { ...at(task), body: { text } });

  await admin.api(taskApi.update, { ...at(task), body: { assigneeId: scout.id } });
  await endedRuns();
  await comment('Why that one?');
  await endedRuns(2);
  await admin.api(taskApi.update, { ...at(task), body: { status: 'in_progress' } });
  await comment('Make it bolder');

  expect((await endedRuns(3)).map(({ trigger }) => trigger)).toEqual(['comment', 'comment', 'assignment']);
  expect(requests[2]?.messages[1]?.content).toMatch(
    /"Scout","text":"Go far"[^]*Make it bolder[^]*We need a slogan/,
  );
  expect(await admin.api(taskApi.get, at(task))).toMatchObject({ status: 'in_review', commentCount: 5 });
  expect((await agentMessages()).map(({ text }) => text)).toEqual(['Go further', 'Go far']);

  await admin.api(taskApi.update, { ...at(task), body: { status: 'done' } });
  await comment('Thanks');
  await endedRuns(3);
});

test('a burst of unaddressed messages makes one run, which waits its turn and sees the earlier answer', async () => {
  const { admin, general, endedRuns } = await makeAgentTeam(server, { onlyWhenAddressed: false });
  const answer = gate();
  const requests = model.play({ text: [answer.opened] }, { text: 'no' });
  await say(admin, general, '@Scout when is lunch?');
  await eventually(() => expect(requests).toHaveLength(1));
  for (const text of ['one', 'two', 'three', 'four', 'five']) await say(admin, general, text);
  answer.open('At noon');

  expect(await endedRuns(2)).toMatchObject([{ trigger: 'message', state: 'passed' }, { trigger: 'mention' }]);
  expect(requests[1]?.messages[0]?.content).toMatch(/"one"[^]*"five"[^]*At noon/);
});

test('an agent that has something to add joins in, and its words wake nobody', async () => {
  const { admin, general, endedRuns, agentMessages } = await makeAgentTeam(server, {
    onlyWhenAddressed: false,
  });
  model.play({ text: 'Yes.' }, { text: '@Scout knows: 12 a seat' });
  await say(admin, general, 'What do rivals charge?');
  expect(await endedRuns()).toMatchObject([{ trigger: 'message', state: 'answered' }]);
  expect(await agentMessages()).toHaveLength(1);
});

test('the opening question costs one credit even after long messages in a dense script', async () => {
  const { admin, general, scout, endedRuns } = await makeAgentTeam(server);
  for (let count = 0; count < 5; count++) await say(admin, general, '漢'.repeat(2000));
  await admin.api(agentApi.update, { ...at(scout), body: { onlyWhenAddressed: false } });
  model.play({ text: 'no', tokens: null });
  await say(admin, general, '漢'.repeat(2000));
  expect(await endedRuns()).toMatchObject([{ credits: 1 }]);
});

test('out of credits, unaddressed messages open the wall once and a mention opens it again', async () => {
  const { admin, workspace, general, endedRuns } = await makeAgentTeam(server, { onlyWhenAddressed: false });
  await admin.api(creditApi.setFloor, { ...at(workspace), body: { floor: 1000 } });
  const requests = model.play();
  const socket = await admin.connect();
  for (const text of ['one', 'two', 'three', '@Scout four']) await say(admin, general, text);
  await endedRuns(2);
  await socket.flush();
  expect(socket.received('credit.wall')).toHaveLength(2);
  expect(requests).toEqual([]);
});

test('of two agents that claim a task at once, one wins and the other is told', async () => {
  const { admin, workspace, general, scout } = await makeAgentTeam(server);
  const echo = await makeAgent(admin, workspace, 'Echo');
  const task = await makeTask(admin, workspace);
  const both = gate();
  const requests = model.answerWith(async ({ messages }) => {
    if (requests.length === 2) both.open();
    await both.opened;
    return messages.length === 2 ? { calls: [['claim_task', { taskId: task.id }]] } : {};
  });
  await say(admin, general, '@Scout @Echo whoever is free');

  await eventually(() => expect(requests).toHaveLength(4));
  const results = requests.slice(2).map(({ messages }) => messages.at(-1)?.content ?? '');
  const { assigneeId } = await admin.api(taskApi.get, at(task));
  expect([scout.id, echo.id]).toContain(assigneeId);
  expect(results.filter((result) => result.includes('task_taken'))).toHaveLength(1);
  expect(results.filter((result) => result.includes('in_progress'))).toHaveLength(1);
});

test("an agent's daily cap stops it until a day has passed", async () => {
  const { admin, general, scout, endedRuns } = await makeAgentTeam(server);
  await admin.api(agentApi.update, { ...at(scout), body: { dailyCreditCap: 2 } });
  model.answerWith(() => ({ text: 'Done', tokens: 2000 }));
  await say(admin, general, '@Scout one');
  await endedRuns();
  await say(admin, general, '@Scout two');
  const [refused] = await endedRuns(2);
  expect(refused).toMatchObject({ failure: 'daily_cap', credits: 0 });

  server.clock.advance(DAY + HOUR);
  await admin.api(runApi.retry, at(refused!));
  expect((await endedRuns(3))[0]?.state).toBe('answered');
});
