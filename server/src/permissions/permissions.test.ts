import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { messageApi } from '@aiteam/contract/messages';
import { permissionApi, type ChannelGrant } from '@aiteam/contract/permissions';
import { runApi } from '@aiteam/contract/runs';
import { describe, expect, it } from 'vitest';
import { at, expectRefusal, makeAgent, makeChannel, makeTask, makeTeam, say } from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useScriptedModel } from '../testing/model';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

type HasId = { id: string };
const grant = (user: TestUser, agent: HasId, channel: HasId, access: ChannelGrant) =>
  user.api(permissionApi.grant, { params: { id: agent.id, channelId: channel.id }, body: { access } });
const historyOf = async (user: TestUser, agent: HasId) =>
  (await user.api(permissionApi.history, at(agent))).items.map(({ actorId, setting }) => ({
    actorId,
    ...setting,
  }));

describe('refusals', () => {
  it('lets only the owner and admins grant, or read the history and spending', async () => {
    const { member, outsider, general, scout } = await makeAgentTeam(server);
    for (const [user, code] of [
      [member, 'forbidden'],
      [outsider, 'not_found'],
    ] as const) {
      await expectRefusal(grant(user, scout, general, 'none'), code);
      await expectRefusal(user.api(permissionApi.history, at(scout)), code);
      await expectRefusal(user.api(permissionApi.spending, at(scout)), code);
    }
  });

  it('lets nobody grant, take away or learn of a channel that they cannot see', async () => {
    const { admin, member, outsider, workspace, general } = await makeTeam(server);
    const scout = await makeAgent(member, workspace);
    const [granted, other] = [
      await makeChannel(member, workspace, { isPrivate: true }),
      await makeChannel(member, workspace, { isPrivate: true }),
    ];
    await grant(member, scout, granted, 'read');
    const dm = await admin.api(channelApi.openDm, { ...at(workspace), body: { memberId: member.id } });
    const abroad = (await makeTeam(server)).general;

    for (const channel of [granted, other, dm, abroad, outsider])
      await expectRefusal(grant(admin, scout, channel, 'post'), 'not_found');
    await grant(admin, scout, granted, 'none');
    await admin.api(agentApi.update, {
      ...at(scout),
      body: { canReadChannelIds: [], canPostChannelIds: [] },
    });

    expect(await member.api(agentApi.get, at(scout))).toMatchObject({ canReadChannelIds: [granted.id] });
    const told = [await admin.api(agentApi.list, at(workspace)), await historyOf(admin, scout)];
    expect(JSON.stringify(told)).not.toContain(granted.id);
    expect(
      (await historyOf(member, scout)).map((change) => 'channelId' in change && change.channelId),
    ).toEqual([general.id, granted.id]);
  });
});

describe('granting', () => {
  it('shows the agent among the members, with one notice for each real change', async () => {
    const { admin, workspace, scout } = await makeAgentTeam(server);
    const channel = await makeChannel(admin, workspace);
    for (const access of ['read', 'read', 'post'] as const) await grant(admin, scout, channel, access);
    expect((await admin.api(channelApi.get, at(channel))).memberIds).toContain(scout.id);
    await grant(admin, scout, channel, 'none');
    expect((await admin.api(channelApi.get, at(channel))).memberIds).not.toContain(scout.id);

    const { items } = await admin.api(messageApi.list, at(channel));
    const notices = items.filter(({ notice }) => notice?.values.name === 'Scout');
    expect(notices.map(({ notice }) => notice?.code)).toEqual([
      'member_removed',
      'agent_may_post',
      'agent_may_read',
    ]);
  });

  it('keeps both of two grants made at once', async () => {
    const { admin, workspace, scout } = await makeAgentTeam(server);
    const channels = [await makeChannel(admin, workspace), await makeChannel(admin, workspace)];
    await Promise.all(channels.map((channel) => grant(admin, scout, channel, 'post')));
    expect((await admin.api(agentApi.get, at(scout))).canPostChannelIds).toHaveLength(3);
  });

  it('records every change with who made it, and nothing that stayed the same', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const scout = await makeAgent(member, workspace);
    const channel = await makeChannel(admin, workspace);
    await grant(member, scout, channel, 'read');
    await admin.api(agentApi.update, {
      ...at(scout),
      body: { canClaimTasks: false, onlyWhenAddressed: false, name: 'Scout II' },
    });
    await member.api(agentApi.update, { ...at(scout), body: { dailyCreditCap: 50, paused: true } });
    await admin.api(channelApi.removeMember, { params: { id: channel.id, memberId: scout.id } });

    expect((await historyOf(member, scout)).reverse()).toEqual([
      { actorId: member.id, name: 'channel', channelId: channel.id, value: 'read' },
      { actorId: admin.id, name: 'canClaimTasks', value: false },
      { actorId: member.id, name: 'paused', value: true },
      { actorId: member.id, name: 'dailyCreditCap', value: 50 },
      { actorId: admin.id, name: 'channel', channelId: channel.id, value: 'none' },
    ]);
    await member.api(agentApi.delete, at(scout));
  });
});

describe('in a run', () => {
  it('applies a change at the next action, tells the model, and logs what would let it through', async () => {
    const { admin, workspace, general, scout, endedRuns, agentMessages } = await makeAgentTeam(server);
    const plans = await makeChannel(admin, workspace);
    const task = await makeTask(admin, workspace);
    await grant(admin, scout, plans, 'post');
    const post = (text: string): [string, object] => ['post_message', { channelId: plans.id, text }];
    const turns: [before: () => Promise<unknown>, call: [string, object]][] = [
      [() => Promise.resolve(), post('One')],
      [() => grant(admin, scout, plans, 'read'), post('Two')],
      [() => grant(admin, scout, plans, 'none'), ['read_history', { channelId: plans.id }]],
      [
        () => admin.api(agentApi.update, { ...at(scout), body: { canClaimTasks: false } }),
        ['claim_task', { taskId: task.id }],
      ],
      [() => grant(admin, scout, plans, 'post'), post('Three')],
    ];
    const requests = model.answerWith(async () => {
      const turn = turns.shift();
      await turn?.[0]();
      return turn ? { calls: [turn[1]] } : {};
    });
    await say(admin, general, '@Scout go');

    const [run] = await endedRuns();
    expect((await admin.api(runApi.get, at(run!))).steps).toMatchObject([
      { refusal: null },
      { refusal: 'cannot_post', missing: { permission: 'post', channelId: plans.id } },
      { refusal: 'not_found', missing: { permission: 'read', channelId: plans.id } },
      { refusal: 'cannot_claim', missing: { permission: 'claim' } },
      { refusal: null },
    ]);
    expect((await agentMessages(plans)).map(({ text }) => text)).toEqual(['Three', 'One']);
    expect(requests[2]!.messages.at(-1)!.content).toContain('no permission to post');
  });

  it('wakes for an unaddressed message only while "only when addressed" is off', async () => {
    const { admin, general, scout, endedRuns } = await makeAgentTeam(server, { onlyWhenAddressed: true });
    model.answerWith(() => ({ text: 'no' }));
    await say(admin, general, 'Ignored');
    await admin.api(agentApi.update, { ...at(scout), body: { onlyWhenAddressed: false } });
    const { id } = await say(admin, general, 'Looked at');
    expect(await endedRuns()).toMatchObject([{ messageId: id }]);
  });

  it('stops at the daily cap, and goes on once it is lifted', async () => {
    const { admin, general, scout, endedRuns } = await makeAgentTeam(server);
    model.answerWith(() => ({ text: 'Here', tokens: 3000 }));
    for (const [index, dailyCreditCap] of [3, 3, null].entries()) {
      await admin.api(agentApi.update, { ...at(scout), body: { dailyCreditCap } });
      await say(admin, general, '@Scout hello');
      await endedRuns(index + 1);
    }
    expect((await endedRuns(3)).map(({ failure }) => failure)).toEqual([null, 'daily_cap', null]);
    expect(await admin.api(permissionApi.spending, at(scout))).toEqual({ credits: 6 });
  });
});
