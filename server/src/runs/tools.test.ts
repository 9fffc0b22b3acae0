import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, test } from 'vitest';
import { gate } from '../../../scripts/support/scripted-model';
import { at, makeChannel, makeTask, say } from '../testing/factories';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const BUDGET = 6000;
const model = useScriptedModel();
const server = useServer(async () => ({
  ...(await model.settings()),
  MODEL_CONTEXT_CHARACTERS: String(BUDGET),
}));
type Team = Awaited<ReturnType<typeof makeAgentTeam>>;

async function call({ admin, general, endedRuns }: Team, calls: ScriptedAnswer['calls']) {
  const requests = model.play({ calls }, {});
  await say(admin, general, '@Scout go');
  const { steps, state } = await admin.api(runApi.get, at((await endedRuns())[0]!));
  return { steps, state, results: requests[1]!.messages.slice(3).map(({ content }) => content) };
}

test('the chat tools act as the agent, and each step names what it touched', async () => {
  const team = await makeAgentTeam(server);
  const { admin, member, workspace, general, scout } = team;
  const note = await say(admin, general, 'The launch is in March');
  const { steps, results } = await call(team, [
    ['search_messages', { query: 'launch' }],
    ['read_history', { channelId: general.id }],
    ['react', { messageId: note.id, emoji: '👍' }],
    ['post_message', { channelId: general.id, parentId: note.id, text: 'Noted' }],
    ['read_history', { channelId: general.id, threadId: note.id }],
    ['find_members', { query: member.name.toUpperCase() }],
    ['send_dm', { memberId: member.id, text: 'Psst' }],
  ]);

  expect(results.slice(0, 2)).toEqual(Array(2).fill(expect.stringContaining('The launch is in March')));
  expect(results[4]).toContain('Noted');
  expect(results[5]).toContain(member.id);
  expect(await admin.api(messageApi.get, at(note))).toMatchObject({
    replyCount: 1,
    reactions: [{ emoji: '👍', memberIds: [scout.id] }],
  });
  const dm = (await member.api(channelApi.list, at(workspace))).items.find(({ kind }) => kind === 'dm');
  expect((await member.api(messageApi.list, at(dm!))).items[0]?.text).toBe('Psst');
  expect(steps.map(({ refs }) => refs.map(({ label }) => label).join())).toEqual([
    ...Array<string>(5).fill('general'),
    '',
    member.name,
  ]);
});

test('the task tools work, and nothing comes out of Done', async () => {
  const team = await makeAgentTeam(server);
  const { admin, member, workspace, general, scout } = team;
  const open = await makeTask(admin, workspace, { title: 'Open', description: 'In detail' });
  const done = await makeTask(admin, workspace, { title: 'Shipped', status: 'done', assigneeId: scout.id });
  const { steps, results } = await call(team, [
    ['list_tasks', { status: 'todo', assigneeId: null }],
    ['read_task', { taskId: open.id }],
    ['comment_on_task', { taskId: open.id, text: 'Seen' }],
    ['create_task', { title: 'Follow up', assigneeId: member.id, dueAt: '2027-03-01' }],
    ['move_task', { taskId: done.id, status: 'todo' }],
  ]);

  expect(JSON.parse(results[0]!)).toMatchObject([{ title: 'Open' }]);
  expect(results[1]).toContain('In detail');
  expect(steps.map(({ refusal }) => refusal)).toEqual([null, null, null, null, 'done_needs_person']);
  expect((await admin.api(taskApi.get, at(open))).commentCount).toBe(1);
  expect(await admin.api(taskApi.get, at(steps[3]!.refs[0]!))).toMatchObject({
    title: 'Follow up',
    channelId: general.id,
    assigneeId: member.id,
  });
});

test('a refusal names the missing permission, but never a private channel', async () => {
  const team = await makeAgentTeam(server);
  const plans = await makeChannel(team.admin, team.workspace);
  const secret = await makeChannel(team.admin, team.workspace, { isPrivate: true });
  const { steps, state } = await call(team, [
    ['read_history', { channelId: plans.id }],
    ['read_history', { channelId: secret.id }],
  ]);
  expect(steps.map(({ missing }) => missing)).toEqual([{ permission: 'read', channelId: plans.id }, null]);
  expect(state).toBe('passed');
});

test('the prompt has its stable part first, stays within its budget and names the language', async () => {
  const { admin, member, general, scout, endedRuns } = await makeAgentTeam(server);
  for (let index = 0; index < 20; index++)
    await say(member, general, `Note ${index}. ${'words '.repeat(100)}`);
  const history: ScriptedAnswer = { calls: [['read_history', { channelId: general.id }]] };
  const requests = model.play({ text: 'Hola' }, history, history, history, { text: 'Ja' });
  await say(admin, general, '@Scout ¿qué tal?');
  await endedRuns();
  await admin.api(agentApi.update, { ...at(scout), body: { replyLanguage: 'de' } });
  await say(admin, general, `@Scout ${'long '.repeat(3000)}`);
  await endedRuns(2);

  const [first, second] = requests.map(({ messages }) => messages.map(({ content }) => content ?? ''));
  expect(second![0]).toBe(first![0]);
  expect(first![0]).toContain(`${member.name} (person, id ${member.id})`);
  expect(first![1]).toContain(new Date(server.clock.now()).toISOString().slice(0, 10));
  expect(first![1]).toMatch(/Note 19[^]*¿qué tal\?[^]*language that this request is written in/);
  expect(first![1]).not.toContain('Note 0.');
  expect(second![1]).toContain('Always write in Deutsch');
  for (const opening of [first![1]!, second![1]!]) expect(opening.length).toBeLessThan(BUDGET);
  const results = requests[4]!.messages.filter(({ role }) => role === 'tool');
  expect(results.map(({ content }) => content).join('').length).toBeLessThanOrEqual(BUDGET);
});

test('a reply streams in few packets, only to those who may see its home, and then ends', async () => {
  const { admin, member, workspace, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await admin.api(agentApi.update, { ...at(scout), body: { canPostChannelIds: [secret.id] } });
  const [inside, outside] = [await admin.connect(), await member.connect()];
  const rest = gate();
  model.play({ text: [...'x'.repeat(300), rest.opened] });
  await say(admin, secret, '@Scout hello');

  await eventually(() => expect(inside.received('run.draft').at(-1)?.text).toHaveLength(300));
  rest.open('!');
  const [run] = await endedRuns();
  await Promise.all([inside.flush(), outside.flush()]);
  expect(inside.received('run.draft').length).toBeLessThan(100);
  expect(inside.received('run.draft').at(-1)).toMatchObject({
    runId: run!.id,
    placeId: secret.id,
    text: null,
  });
  expect((await agentMessages(secret))[0]?.clientId).toMatch(run!.id);
  expect(outside.received('run.draft')).toEqual([]);
});

test('the words of a reply call stream too, until the agent may no longer post', async () => {
  const { admin, general, scout, endedRuns } = await makeAgentTeam(server);
  const socket = await admin.connect();
  const [more, end] = [gate(), gate()];
  const half = { index: 0, id: 'a', function: { name: 'reply', arguments: '{"text":"Half a' } };
  const deltas = [{ tool_calls: [half] }];
  model.play({ deltas, text: [more.opened, end.opened] }, { text: 'Hello?' });
  await say(admin, general, '@Scout hello');
  await eventually(() => expect(socket.received('run.draft').at(-1)?.text).toBe('Half a'));

  await admin.api(agentApi.update, {
    ...at(scout),
    body: { canReadChannelIds: [general.id], canPostChannelIds: [] },
  });
  server.clock.advance(2000);
  more.open(' ');
  await eventually(() => expect(socket.received('run.draft').at(-1)?.text).toBe(''));
  end.open();
  expect(await endedRuns()).toMatchObject([{ state: 'no_access' }]);
});

test('deleting an agent stops its runs, unassigns its tasks and keeps its messages readable', async () => {
  const { admin, workspace, general, scout, agentMessages } = await makeAgentTeam(server);
  const requests = model.play({ calls: [['reply', { text: 'On it' }]] });
  const task = await makeTask(admin, workspace, { channelId: general.id, assigneeId: scout.id });
  await eventually(() => expect(requests).toHaveLength(2));
  await admin.api(agentApi.delete, at(scout));

  expect((await admin.api(runApi.taskReceipts, at(task))).items).toMatchObject([
    { state: 'stopped', can: { retry: false } },
  ]);
  expect((await admin.api(taskApi.get, at(task))).assigneeId).toBeNull();
  expect(await agentMessages()).toMatchObject([{ authorName: 'Scout', text: 'On it' }]);
});

test("an open run's log tells nothing of what it wrote in private places", async () => {
  const team = await makeAgentTeam(server);
  const { admin, member, workspace, general, scout } = team;
  const room = await makeChannel(admin, workspace, { name: 'secret-room', isPrivate: true });
  await admin.api(agentApi.update, { ...at(scout), body: { canPostChannelIds: [general.id, room.id] } });
  const { steps } = await call(team, [
    ['post_message', { channelId: room.id, text: 'A secret' }],
    ['send_dm', { memberId: member.id, text: 'Another secret' }],
  ]);
  expect(await team.agentMessages(room)).toHaveLength(1);
  expect(JSON.stringify(steps)).not.toContain('secret');
});
