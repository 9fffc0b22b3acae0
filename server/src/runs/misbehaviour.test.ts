import { runApi } from '@aiteam/contract/runs';
import { expect, test } from 'vitest';
import { SECOND } from '../platform/clock';
import { at, say } from '../testing/factories';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(async () => ({
  ...(await model.settings()),
  MODEL_EXTRA_BODY: '{"max_tokens":null,"max_completion_tokens":99}',
  LOG_LEVEL: 'error',
}));

async function ask(...answers: ScriptedAnswer[]) {
  const team = await makeAgentTeam(server);
  const requests = model.play(...answers);
  await say(team.admin, team.general, '@Scout hello');
  const texts = async () => (await team.agentMessages()).map(({ text }) => text).reverse();
  return { ...team, requests, texts };
}

test.each<[string, ScriptedAnswer]>([
  ['a 503', { status: 503 }],
  ['a 408', { status: 408 }],
  ['a stream that ends early', { text: 'Half an ans', cut: 'end' }],
  ['a dropped connection', { text: 'Half an ans', calls: [['reply', { text: 'Half' }]], cut: 'drop' }],
  ['an error in mid-stream', { text: 'Half an ans', cut: 'error' }],
  ['an error sent as a 200', { body: { error: { message: 'Upstream failed', code: 502 } } }],
])('after %s the call is made again, and only the whole answer is posted', async (_, fault) => {
  const { endedRuns, texts, requests } = await ask(fault, { text: 'The whole answer' });
  expect(await endedRuns()).toMatchObject([{ state: 'answered' }]);
  expect(await texts()).toEqual(['The whole answer']);
  expect(requests[1]?.messages).toEqual(requests[0]?.messages);
});

test('a stream that is always cut short fails the run, which pays for what was sent', async () => {
  const cut: ScriptedAnswer = { text: 'Half an ans', cut: 'end' };
  const { endedRuns, texts, balance } = await ask(cut, cut, cut);
  const [run] = await endedRuns();
  expect(run).toMatchObject({ state: 'failed', failure: 'model_error' });
  expect(run?.credits).toBeGreaterThan(0);
  expect(await balance()).toBe(1000 - run!.credits);
  expect(await texts()).toEqual([]);
});

test.each<[string, () => Pick<ScriptedAnswer, 'headers' | 'body'>]>([
  ['in seconds', () => ({ headers: { 'retry-after': '50' } })],
  [
    'as a date',
    () => ({ headers: { 'retry-after': new Date(server.clock.now() + 55 * SECOND).toUTCString() } }),
  ],
  ['in the body', () => ({ headers: {}, body: [{ error: { details: [{ retryDelay: '50s' }] } }] })],
])('a 429 that names its wait %s is tried again no sooner', async (_, wait) => {
  const { admin, general, endedRuns } = await makeAgentTeam(server);
  const times: number[] = [];
  model.answerWith(() =>
    times.push(server.clock.now()) === 1 ? { status: 429, ...wait() } : { text: 'Hi' },
  );
  await say(admin, general, '@Scout hello');
  await eventually(() => {
    if (times.length === 1) server.clock.advance(2 * SECOND);
    expect(times).toHaveLength(2);
  });
  expect(times[1]! - times[0]!).toBeGreaterThanOrEqual(50 * SECOND);
  expect(await endedRuns()).toMatchObject([{ state: 'answered' }]);
});

test.each<[string, ScriptedAnswer, string]>([
  ['a wait of an hour', { status: 429, headers: { 'retry-after': '3600' } }, 'model_busy'],
  [
    'a spent quota',
    { status: 429, body: { error: { message: 'No', code: 'insufficient_quota' } } },
    'model_refused',
  ],
  ['a redirect', { status: 307, headers: { location: '/elsewhere' } }, 'model_refused'],
  ['thinking that uses up the output', { reasoning: 'Hmm', finishReason: 'length' }, 'model_error'],
])('%s fails the run at once', async (_, answer, failure) => {
  const { endedRuns, requests } = await ask(answer);
  expect(await endedRuns()).toMatchObject([{ state: 'failed', failure, can: { retry: true } }]);
  expect(requests).toHaveLength(1);
});

test.each<[string, ScriptedAnswer[]]>([
  ['before', []],
  ['during', [{ text: ['Half', new Promise(() => undefined)] }]],
])('an endpoint that falls silent %s its answer times out', async (_, answers) => {
  const { admin, general, requests } = await ask(...answers);
  await eventually(() => expect(requests).toHaveLength(1));
  await eventually(async () => {
    server.clock.advance(15 * SECOND);
    const { items } = await admin.api(runApi.channelReceipts, at(general));
    expect(items).toMatchObject([{ state: 'failed', failure: 'model_silent' }]);
  });
});

test('an endpoint that does not stream works too, and is billed by its total', async () => {
  const call = { id: 'a', type: 'function', function: { name: 'reply', arguments: '{"text":"Hi"}' } };
  const usage = { prompt_tokens: 100, completion_tokens: 10, total_tokens: 2500 };
  const { endedRuns, texts, requests } = await ask(
    { body: { choices: [{ message: { role: 'assistant', content: null, tool_calls: [call] } }], usage } },
    { text: '<think>Anything else?</think>\nBye', tokens: 500 },
  );
  expect(await endedRuns()).toMatchObject([{ tokens: 3000, credits: 3 }]);
  expect(await texts()).toEqual(['Hi', 'Bye']);
  expect(requests[0]).toMatchObject({ stream: true, max_completion_tokens: 99 });
  expect(requests[0]).not.toHaveProperty('max_tokens');
});

test("each vendor's reasoning fields are sent back whole", async () => {
  const extra_content = { google: { thought_signature: 'signed' } };
  const piece = (fields: object) => ({
    reasoning_details: [{ type: 'reasoning.text', index: 0, ...fields }],
  });
  const { endedRuns, requests } = await ask(
    {
      reasoning: 'Tasks first',
      deltas: [
        piece({ text: 'Tasks ' }),
        piece({ text: 'first', signature: 'sealed' }),
        // As Gemini sends it: whole, and with no index.
        { tool_calls: [{ id: 'a', function: { name: 'list_tasks', arguments: '{}' }, extra_content }] },
      ],
    },
    { text: 'None' },
  );
  await endedRuns();
  expect(requests[1]?.messages.slice(2)).toMatchObject([
    {
      reasoning_content: 'Tasks first',
      ...piece({ text: 'Tasks first', signature: 'sealed' }),
      tool_calls: [{ id: 'a', extra_content }],
    },
    { role: 'tool', tool_call_id: 'a', content: '[]' },
  ]);
});

test('a result written beside a tool call is posted, and a reply that is repeated is not', async () => {
  const result = 'A long result. '.repeat(20).trim();
  const { endedRuns, texts } = await ask(
    { text: result, calls: [['list_tasks', {}]] },
    { text: 'Let me say so', calls: [['reply', { text: 'Done' }]] },
    { text: 'Done' },
  );
  await endedRuns();
  expect(await texts()).toEqual([result, 'Done']);
});

test('a model that never stops calling tools is stopped', async () => {
  const { endedRuns, requests } = await ask(
    ...Array<ScriptedAnswer>(20).fill({ calls: [['list_tasks', {}]] }),
  );
  expect(await endedRuns()).toMatchObject([{ failure: 'too_many_steps', credits: 8 }]);
  expect(requests).toHaveLength(16);
});
