import { readdir } from 'node:fs/promises';
import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { memberApi } from '@aiteam/contract/members';
import { permissionApi } from '@aiteam/contract/permissions';
import { isLiveRun, runApi } from '@aiteam/contract/runs';
import { trialApi } from '@aiteam/contract/trials';
import { describe, expect, it } from 'vitest';
import { changesBetween, dumpDatabase } from '../testing/database';
import { at, expectRefusal, makeAgent, makeChannel, makeTask, makeTeam } from '../testing/factories';
import { inputAimedAt, makeGuardedTeam } from '../testing/guarded-team';
import type { TestUser } from '../testing/host';
import { useScriptedModel, type ModelRequest } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

type HasId = { id: string };
const start = (user: TestUser, agent: HasId, channel?: HasId) =>
  user.api(trialApi.start, { ...at(agent), body: { text: 'Plan the launch', channelId: channel?.id } });

async function tryOut(user: TestUser, agent: HasId, channel?: HasId) {
  const started = await start(user, agent, channel);
  return eventually(async () => {
    const trial = await user.api(trialApi.get, at(started));
    expect(isLiveRun(trial.state)).toBe(false);
    return trial;
  });
}

const lastResult = ({ messages }: ModelRequest) => JSON.parse(messages.at(-1)!.content!) as HasId;

describe('refusals', () => {
  it('is for managers, in places that they can see, and each sees only their own', async () => {
    const { admin, member, outsider, workspace, scout } = await makeAgentTeam(server);
    await expectRefusal(start(member, scout), 'forbidden');
    await expectRefusal(start(outsider, scout), 'not_found');
    const hidden = await makeChannel(member, workspace, { isPrivate: true });
    const theirDm = await member.api(channelApi.openDm, { ...at(workspace), body: { memberId: scout.id } });
    for (const place of [hidden, theirDm, (await makeTeam(server)).general])
      await expectRefusal(start(admin, scout, place), 'not_found');

    model.play({ text: 'Hello' });
    const trial = await tryOut(member, await makeAgent(member, workspace, 'Sage'));
    await expectRefusal(admin.api(trialApi.get, at(trial)), 'not_found');
    await expectRefusal(admin.api(trialApi.stop, at(trial)), 'not_found');
    for (const user of [admin, member]) await expectRefusal(user.api(runApi.retry, at(trial)), 'not_found');
  });

  it('meets the same walls as a run: no access, a read-only channel, no credits', async () => {
    const { admin, workspace, scout } = await makeAgentTeam(server);
    const channel = await makeChannel(admin, workspace);
    model.answerWith(() => ({ text: 'Hello' }));
    expect(await tryOut(admin, scout, channel)).toMatchObject({ state: 'no_access', credits: 0, steps: [] });

    await admin.api(permissionApi.grant, {
      params: { id: scout.id, channelId: channel.id },
      body: { access: 'read' },
    });
    expect((await tryOut(admin, scout, channel)).steps).toMatchObject([
      { tool: 'reply', kind: 'do', missing: { permission: 'post', channelId: channel.id } },
    ]);

    await admin.api(creditApi.setFloor, { ...at(workspace), body: { floor: 1000 } });
    expect(await tryOut(admin, scout)).toMatchObject({ state: 'out_of_credits', credits: 0 });
  });
});

it('lets each step build on the earlier ones, in a DM that does not exist, while paused', async () => {
  const { admin, workspace, scout, balance } = await makeAgentTeam(server);
  await admin.api(agentApi.update, { ...at(scout), body: { paused: true } });
  const answer = 'A long plan. '.repeat(400).trim();
  let taskId = '';
  const turns: ((request: ModelRequest) => [string, object])[] = [
    () => ['create_task', { title: 'Draft it' }],
    (request) => ['claim_task', { taskId: (taskId = lastResult(request).id) }],
    () => ['move_task', { taskId, status: 'in_review' }],
    () => ['move_task', { taskId, status: 'done' }],
    () => ['read_task', { taskId }],
  ];
  const requests = model.answerWith((request) => {
    const call = turns.shift()?.(request);
    return call ? { calls: [call] } : { text: answer };
  });

  const trial = await tryOut(admin, scout);
  expect(JSON.stringify(requests[0])).toContain('Plan the launch');
  expect(lastResult(requests[5]!)).toMatchObject({ id: taskId, status: 'in_review' });
  expect(trial).toMatchObject({ state: 'answered', credits: 3 });
  expect(trial.steps.map(({ kind, refusal }) => refusal ?? kind)).toEqual([
    'do',
    'do',
    'do',
    'done_needs_person',
    'read',
    'do',
  ]);
  expect(JSON.parse(trial.steps.at(-1)!.input)).toEqual({ text: answer });
  expect(await balance()).toBe(997);
  expect((await admin.api(channelApi.list, at(workspace))).items).toHaveLength(1);
});

it('does not show as busy or among the actions, and can be stopped', async () => {
  const { admin, workspace, scout } = await makeAgentTeam(server);
  const requests = model.play();
  const trial = await start(admin, scout);
  await eventually(() => expect(requests).toHaveLength(1));
  expect((await admin.api(memberApi.list, at(workspace))).items.at(-1)).toMatchObject({
    memberId: scout.id,
    presence: 'active',
  });
  expect((await admin.api(runApi.list, at(scout))).items).toEqual([]);
  expect(await admin.api(trialApi.stop, at(trial))).toMatchObject({ state: 'stopped' });
});

it('with every tool used, changes only the ledger, leaves the disks alone and tells nobody else', async () => {
  const team = await makeGuardedTeam(server, 'approved');
  const { admin, member, workspace, scout, places, folder } = team;
  const { id: taskId } = await makeTask(admin, workspace);
  await team.allRunsEnded();
  const notItsDoing = ['presence_facts', 'device_leases', 'sessions', 'computers'];
  const onDisk = async () => [
    await readdir(folder),
    await readdir(`${server.settings.DATA_DIR}/files`, { recursive: true }),
  ];
  const [before, filesBefore] = [await dumpDatabase(server.ctx, notItsDoing), await onDisk()];
  const watcher = await member.connect();

  let tools: string[] | undefined;
  const requests = model.answerWith((request) => {
    tools ??= request.tools!.map((tool) => tool.function.name).filter((name) => name !== 'stay_silent');
    const calls = tools
      .splice(0, 20)
      .map((tool): [string, object] => [
        tool,
        { ...inputAimedAt(team, tool, places.general, `@${member.name} hello`), taskId },
      ]);
    return calls.length > 0
      ? { calls }
      : { text: ['All ', new Promise((resolve) => server.clock.after(300, () => resolve('done')))] };
  });
  const { steps, credits } = await tryOut(admin, scout, places.general);
  await team.allRunsEnded();

  expect(steps.filter(({ refusal }) => refusal)).toEqual([]);
  expect(steps.length).toBeGreaterThanOrEqual(requests[0]!.tools!.length);
  const kinds = Object.fromEntries(steps.map(({ tool, kind }) => [tool, kind]));
  expect(kinds).toMatchObject({
    read_file: 'read',
    load_skill: 'use',
    computer_run: 'use',
    write_file: 'do',
  });
  expect(JSON.stringify(requests)).not.toContain('zqcomputerzq');

  const changes = changesBetween(before, await dumpDatabase(server.ctx, notItsDoing));
  expect([...new Set(changes.map(({ table }) => table))].sort()).toEqual([
    'ledger',
    'run_steps',
    'runs',
    'workspaces',
  ]);
  expect(changes.filter(({ table }) => table === 'ledger')).toMatchObject([{ after: { delta: -credits } }]);
  expect(await onDisk()).toEqual(filesBefore);
  await watcher.flush();
  const told = watcher.packets.filter(([event]) => event !== 'presence').flatMap(([, items]) => items);
  expect(told.filter((item) => !/credits|spending/.test(JSON.stringify(item)))).toEqual([]);
}, 120_000);
