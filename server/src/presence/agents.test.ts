import { agentApi } from '@aiteam/contract/agents';
import { creditApi } from '@aiteam/contract/credits';
import { memberApi } from '@aiteam/contract/members';
import { presenceApi } from '@aiteam/contract/presence';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../platform/clock';
import { at, expectRefusal, makeChannel, makeTask, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

async function watchScout() {
  const team = await makeAgentTeam(server);
  const { admin, member, workspace, scout } = team;
  const watcher = await member.connect();
  const heard = () => watcher.received('presence').filter(({ memberId }) => memberId === scout.id);
  const listed = async () =>
    (await member.api(memberApi.list, at(workspace))).items.find(({ memberId }) => memberId === scout.id);
  return {
    ...team,
    heard,
    listed,
    change: (body: object) => admin.api(agentApi.update, { ...at(scout), body }),
    /** Both on a watching device and in the directory. */
    shows: (state: object) =>
      eventually(async () => expect([heard().at(-1), await listed()]).toMatchObject([state, state])),
  };
}

describe('busy', () => {
  it('tells what it is on, for how long and how many wait, only to those who can see the place', async () => {
    const { admin, member, outsider, workspace, general, scout, change, shows } = await watchScout();
    const secret = await makeChannel(admin, workspace, { isPrivate: true });
    await change({ canPostChannelIds: [general.id, secret.id] });
    model.play();
    const task = await makeTask(admin, workspace, {
      title: 'Merger',
      channelId: secret.id,
      assigneeId: scout.id,
    });
    await shows({ presence: 'busy' });
    await admin.api(taskApi.comment, { ...at(task), body: { text: 'And the price' } });
    server.clock.advance(MINUTE / 6);

    const work = await admin.api(presenceApi.work, at(scout));
    expect(work).toMatchObject({ current: [{ taskId: task.id, taskTitle: 'Merger' }], waiting: 1 });
    expect(work.current[0]!.seconds).toBeGreaterThanOrEqual(10);
    expect(await member.api(presenceApi.work, at(scout))).toEqual({ current: [], waiting: 0 });
    await expectRefusal(outsider.api(presenceApi.work, at(scout)), 'not_found');
    await change({ paused: true });
  });

  it('does not flicker between back-to-back runs', async () => {
    const { admin, workspace, scout, heard, listed, shows, endedRuns } = await watchScout();
    let start = () => {};
    const started = new Promise<void>((resolve) => (start = resolve));
    let answered = 0;
    model.answerWith(() => started.then(() => (answered++, {})));
    const task = await makeTask(admin, workspace, { assigneeId: scout.id });
    for (let n = 0; n < 7; n++) await admin.api(taskApi.comment, { ...at(task), body: { text: 'More' } });
    await shows({ presence: 'busy' });
    const before = heard().length;

    start();
    const seen = new Set<string | undefined>();
    for (let state = await listed(); answered < 8; state = await listed()) seen.add(state?.presence);
    await endedRuns(8);
    await shows({ presence: 'active' });
    expect([...seen]).toEqual(['busy']);
    const states = heard()
      .slice(before)
      .map(({ presence }) => presence);
    expect(states.join(' ')).toMatch(/^(busy )*active( active)*$/);
  });

  it('numbers its changes, and the directory has the last number', async () => {
    const { change, heard, shows } = await watchScout();
    await change({ paused: true });
    await shows({ presence: 'offline' });
    await change({ paused: false });
    await shows({ presence: 'active' });
    const numbers = heard().map(({ presenceVersion }) => presenceVersion);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0]! + index));
    await shows({ presenceVersion: numbers.at(-1) });
  });
});

describe('offline', () => {
  it('shows who paused it, stops its run and starts no other', async () => {
    const { admin, general, change, shows, endedRuns } = await watchScout();
    model.play();
    await say(admin, general, '@Scout first');
    await shows({ presence: 'busy', pausedBy: null });
    await change({ paused: true });
    await shows({ presence: 'offline', pausedBy: admin.id });
    await say(admin, general, '@Scout second');
    expect(await endedRuns(2)).toMatchObject([{ state: 'paused', startedAt: null }, { state: 'paused' }]);

    await change({ paused: false });
    await shows({ presence: 'active', pausedBy: null });
  });

  it('on resume takes up the tasks that are still its own, once, and no old chatter', async () => {
    const { admin, member, workspace, general, scout, change, endedRuns } = await watchScout();
    model.answerWith(() => ({}));
    await change({ paused: true });
    const assign = () => makeTask(admin, workspace, { assigneeId: scout.id });
    const [kept, handedOn, finished] = [await assign(), await assign(), await assign()];
    await admin.api(taskApi.update, { ...at(handedOn), body: { assigneeId: member.id } });
    await admin.api(taskApi.update, { ...at(finished), body: { status: 'done' } });
    await say(admin, general, '@Scout are you there?');

    await change({ paused: false });
    expect((await endedRuns(5)).filter(({ startedAt }) => startedAt)).toMatchObject([{ taskId: kept.id }]);
    expect((await admin.api(runApi.taskReceipts, at(kept))).items).toMatchObject([{ state: 'passed' }]);
    await change({ paused: true });
    await change({ paused: false });
    await endedRuns(5);
  });

  it('does not repeat on resume what it had already said about a task', async () => {
    const { admin, workspace, general, scout, change, endedRuns, agentMessages } = await watchScout();
    const requests = model.play({ calls: [['reply', { text: 'On it' }]] });
    await makeTask(admin, workspace, { channelId: general.id, assigneeId: scout.id });
    await eventually(() => expect(requests).toHaveLength(2));
    await change({ paused: true });

    model.play({ calls: [['reply', { text: 'On it' }]] }, { text: 'Finished' });
    await change({ paused: false });
    await endedRuns(2);
    expect((await agentMessages()).map(({ text }) => text)).toEqual(['Finished', 'On it']);
  });
});

describe('why it cannot work', () => {
  it('is out of credits until the floor is lowered', async () => {
    const { admin, workspace, shows } = await watchScout();
    await admin.api(creditApi.setFloor, { ...at(workspace), body: { floor: 1000 } });
    await shows({ presence: 'active', obstacle: 'out_of_credits' });
    await admin.api(creditApi.setFloor, { ...at(workspace), body: { floor: 0 } });
    await shows({ obstacle: null });
  });

  it('has reached its daily cap until a day has passed', async () => {
    const { admin, general, change, shows } = await watchScout();
    await change({ dailyCreditCap: 2 });
    model.play({ text: 'Here', tokens: 2000 });
    await say(admin, general, '@Scout hello');
    await shows({ presence: 'active', obstacle: 'daily_cap' });
    server.clock.advance(DAY);
    await shows({ obstacle: null });
  });

  it('has a failing model until a run gets through, or an hour has passed', async () => {
    const { admin, general, shows, endedRuns } = await watchScout();
    model.play({ status: 401 }, { text: 'Here' }, { status: 401 });
    for (const [index, obstacle] of ['model_failing', null, 'model_failing'].entries()) {
      await say(admin, general, '@Scout hello');
      await endedRuns(index + 1);
      await shows({ presence: 'active', obstacle });
    }
    server.clock.advance(HOUR);
    await shows({ obstacle: null });
  });
});
