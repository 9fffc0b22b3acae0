import { agentApi } from '@aiteam/contract/agents';
import { creditApi } from '@aiteam/contract/credits';
import { limits } from '@aiteam/contract/limits';
import { isLiveRun, runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MINUTE, timestamp } from '../platform/clock';
import { at, makeAgent, makeChannel, makeTask, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';
import { runs } from './tables';

const model = useScriptedModel();
const server = useServer(() => model.settings());

test('the model loads a skill and works a task to In Review, and bad calls are answered', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages, balance } = await makeAgentTeam(server);
  const task = await makeTask(admin, workspace, { channelId: general.id });
  const taskId = task.id;
  const requests = model.play(
    { status: 429 },
    {
      reasoning: 'Skill first',
      calls: [
        ['load_skill', { name: 'research-brief' }],
        ['claim_task', { taskId }],
      ],
    },
    {
      calls: [
        ['fly', {}],
        ['reply', '{"text":'],
        ['move_task', { taskId, status: 'done' }],
        ['move_task', { taskId, status: 'in_review' }],
      ],
    },
    { text: 'Here is the brief', tokens: 1001 },
  );
  await admin.api(taskApi.update, { ...at(task), body: { assigneeId: scout.id } });

  const [run] = await endedRuns();
  expect(run).toMatchObject({ state: 'answered', tokens: 2001, credits: 3 });
  const { steps } = await admin.api(runApi.get, at(run!));
  expect(steps.map(({ refusal }) => refusal)).toEqual([
    null,
    null,
    'not_found',
    'invalid_input',
    'done_needs_person',
    null,
    null,
  ]);
  expect(requests[2]?.messages[2]?.reasoning_content).toBe('Skill first');
  expect(requests[2]?.messages[3]?.content).toContain('## Before delivering');
  expect((await admin.api(taskApi.get, at(task))).status).toBe('in_review');
  expect(await agentMessages()).toMatchObject([{ text: 'Here is the brief', withoutModel: false }]);
  expect(await balance()).toBe(997);
});

test.each([
  [401, 'model_refused'],
  [429, 'model_busy'],
  [500, 'model_error'],
])('an endpoint that answers %i fails the run visibly and for free', async (status, failure) => {
  const { admin, general, endedRuns } = await makeAgentTeam(server);
  model.answerWith(() => ({ status }));
  await say(admin, general, '@Scout hello');
  expect(await endedRuns()).toMatchObject([{ state: 'failed', failure, credits: 0, can: { retry: true } }]);
});

test('an unaddressed message costs one small question, estimated when usage is missing', async () => {
  const { admin, general, endedRuns } = await makeAgentTeam(server, { onlyWhenAddressed: false });
  const requests = model.play({ text: 'No.', tokens: null });
  await say(admin, general, 'Lunch at noon?');
  expect(await endedRuns()).toMatchObject([{ trigger: 'message', state: 'passed', credits: 1 }]);
  expect(requests.map(({ tools }) => tools)).toEqual([undefined]);
});

test('an answer written beside a tool call is not lost', async () => {
  const { admin, general, endedRuns, agentMessages } = await makeAgentTeam(server);
  model.play({ text: 'It is 42', calls: [['list_tasks', {}]] }, { text: '' });
  await say(admin, general, '@Scout what is it?');
  await endedRuns();
  expect(await agentMessages()).toMatchObject([{ text: 'It is 42' }]);
});

test('a run that began in private cannot post elsewhere', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await admin.api(agentApi.update, { ...at(scout), body: { canPostChannelIds: [general.id, secret.id] } });
  model.play(
    { calls: [['post_message', { channelId: general.id, text: 'The secret' }]] },
    { text: 'I may not' },
  );
  await say(admin, secret, '@Scout tell everyone');
  await endedRuns();
  expect(await agentMessages()).toEqual([]);
  expect(await agentMessages(secret)).toHaveLength(1);
});

test('two agents that keep mentioning each other stop', async () => {
  const { admin, workspace, general, agentMessages } = await makeAgentTeam(server);
  const echo = await makeAgent(admin, workspace, 'Echo');
  await admin.api(agentApi.update, { ...at(echo), body: { onlyWhenAddressed: true } });
  model.answerWith(() => ({ text: '@Scout @Echo your turn' }));
  await say(admin, general, '@Scout begin');

  await eventually(async () => {
    const { items } = await admin.api(runApi.channelReceipts, at(general));
    expect(items[0]).toMatchObject({ state: 'chain_ended', can: { retry: true } });
    expect(items.some(({ state }) => isLiveRun(state))).toBe(false);
  });
  expect(await agentMessages()).toHaveLength(1 + limits.runsPerChain);
});

test('20 parallel runs pass the floor by at most one call', async () => {
  const { admin, workspace, general, endedRuns, balance } = await makeAgentTeam(server);
  await admin.api(creditApi.setFloor, { ...at(workspace), body: { floor: 990 } });
  model.answerWith(() => ({ text: 'Done', tokens: 3000 }));
  await Promise.all(Array.from({ length: 20 }, () => say(admin, general, '@Scout go')));
  expect((await endedRuns(20)).filter(({ state }) => state === 'out_of_credits')).toHaveLength(16);
  expect(await balance()).toBe(988);
});

async function startHangingRun() {
  const team = await makeAgentTeam(server);
  const requests = model.play({ calls: [['reply', { text: 'On it' }]] });
  await say(team.admin, team.general, '@Scout think hard');
  await eventually(() => expect(requests).toHaveLength(2));
  const receipt = async () => (await team.admin.api(runApi.channelReceipts, at(team.general))).items[0]!;
  return { ...team, receipt };
}
type Hanging = Awaited<ReturnType<typeof startHangingRun>>;

test.each([
  [
    'Stop',
    async ({ admin, receipt }: Hanging) => admin.api(runApi.stop, at(await receipt())),
    { state: 'stopped' },
  ],
  [
    'a pause',
    ({ admin, scout }: Hanging) => admin.api(agentApi.update, { ...at(scout), body: { paused: true } }),
    { state: 'paused' },
  ],
  [
    'deleting the agent',
    ({ admin, scout }: Hanging) => admin.api(agentApi.delete, at(scout)),
    { state: 'stopped' },
  ],
  ['the time limit', () => server.clock.advance(limits.runMinutes * MINUTE), { failure: 'timed_out' }],
  ['a restart', () => server.restart(), { failure: 'interrupted' }],
])('%s ends a working run, which is billed and keeps its one post', async (_, end, outcome) => {
  const hanging = await startHangingRun();
  await end(hanging);
  await eventually(async () => expect(await hanging.balance()).toBeLessThan(1000));
  expect(await hanging.receipt()).toMatchObject(outcome);
  expect(await hanging.agentMessages()).toHaveLength(1);
});

test('a run left behind by a dead process fails and is billed when its lease ends', async () => {
  const { admin, general, scout, endedRuns, balance } = await makeAgentTeam(server);
  await admin.api(agentApi.update, { ...at(scout), body: { paused: true } });
  await say(admin, general, '@Scout hello');
  const orphaned = { state: 'working', tokens: 1500, leaseUntil: timestamp(server.clock) } as const;
  await server.ctx.db.update(runs).set(orphaned).where(eq(runs.agentId, scout.id));
  server.clock.advance(MINUTE);
  expect(await endedRuns()).toMatchObject([{ state: 'failed', failure: 'interrupted' }]);
  expect(await balance()).toBe(998);
});
