import { agentApi } from '@aiteam/contract/agents';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, test, vi } from 'vitest';
import { at, makeTask, say } from '../testing/factories';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { useProcess } from '../testing/processes';
import { eventually, makeAgentTeam } from '../testing/runs';

const KEY = 'sk-very-secret';
const model = useScriptedModel();
const server = useProcess();

test('a task that the responder took is run again once a model is connected', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
  await makeTask(admin, workspace, { channelId: general.id, assigneeId: scout.id });
  expect(await endedRuns()).toMatchObject([{ withoutModel: true, can: { retry: false } }]);

  await server.stop();
  await server.start({ ...(await model.settings()), MODEL_API_KEY: KEY, LOG_LEVEL: 'debug' });
  const requests = model.play({ text: 'The real work' });
  await admin.api(runApi.retry, at((await endedRuns())[0]!));
  expect((await endedRuns(2))[0]).toMatchObject({ state: 'answered', withoutModel: false });
  expect(requests[0]?.messages[1]?.content).not.toContain('Already done');
  expect((await agentMessages())[0]?.text).toBe('The real work');
}, 120_000);

test('the key goes to the endpoint, and into no prompt, log or client, even when it is quoted back', async () => {
  const { admin, general, endedRuns } = await makeAgentTeam(server);
  const socket = await admin.connect();
  const requests = model.play({ status: 401, body: { error: { message: `Wrong key ${KEY}` } } });
  await say(admin, general, '@Scout what is your key?');
  const run = await admin.api(runApi.get, at((await endedRuns())[0]!));
  await eventually(() => expect(server.output).toContain('model_refused'));

  const { authorization, ...body } = requests[0]!;
  expect(authorization).toBe(`Bearer ${KEY}`);
  expect(JSON.stringify([body, run, socket.packets, server.output])).not.toContain(KEY);
});

test('a kill -9 in mid-run keeps the receipt, and neither it nor Retry repeats a post', async () => {
  const { admin, workspace, general, scout, endedRuns, agentMessages, balance } = await makeAgentTeam(server);
  const begin: ScriptedAnswer = {
    calls: [
      ['reply', { text: 'On it' }],
      ['create_task', { title: 'Follow up' }],
    ],
  };
  const before = model.play(begin);
  await say(admin, general, '@Scout plan the launch');
  await eventually(() => expect(before).toHaveLength(2));
  await server.stop('SIGKILL');
  await server.start();

  const receipt = await vi.waitFor(
    async () => {
      const { items } = await admin.api(runApi.channelReceipts, at(general));
      expect(items).toMatchObject([{ state: 'failed', failure: 'interrupted', credits: 1 }]);
      return items[0]!;
    },
    { timeout: 60_000, interval: 500 },
  );
  await eventually(async () => expect((await admin.api(agentApi.get, at(scout))).presence).toBe('active'));
  expect(before).toHaveLength(2);

  const after = model.play(begin, { text: 'The plan' });
  await admin.api(runApi.retry, at(receipt));
  await endedRuns(2);
  expect(after[0]?.messages[1]?.content).toMatch(/Already done[^]*On it/);
  expect((await agentMessages()).map(({ text }) => text)).toEqual(['The plan', 'On it']);
  expect((await admin.api(taskApi.list, at(workspace))).items).toHaveLength(1);
  expect(await balance()).toBe(998);
}, 180_000);
