import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { memberApi } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { presenceApi } from '@aiteam/contract/presence';
import { runApi } from '@aiteam/contract/runs';
import { expect, test } from 'vitest';
import { admit, at, makeAgent, makeTask, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

test("a workspace does not see a former member's presence or status", async () => {
  const { admin, member, workspace } = await makeTeam(server);
  await member.api(memberApi.leave, at(workspace));
  const status = { emoji: '🤒', text: 'At the doctor', expiresAt: null };
  await member.api(presenceApi.choose, { body: { appearAway: true, status } });

  const { items } = await admin.api(memberApi.list, { ...at(workspace), query: { includeFormer: 'true' } });
  expect(items.find(({ memberId }) => memberId === member.id)).toMatchObject({
    presence: 'away',
    status: null,
    lastActiveAt: null,
  });
});

test('someone who comes back gets what is written in their old DMs', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const dm = await admin.api(channelApi.openDm, { ...at(workspace), body: { memberId: member.id } });
  await member.api(memberApi.leave, at(workspace));
  await admit(admin, workspace, member);

  await say(admin, dm, 'Welcome back');
  expect((await member.api(messageApi.list, at(dm))).items).toMatchObject([{ text: 'Welcome back' }]);
});

test('an agent that was paused before its owner left still picks up its tasks on resuming', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const agent = await makeAgent(member, workspace);
  await member.api(agentApi.update, { ...at(agent), body: { paused: true } });
  await makeTask(admin, workspace, { assigneeId: agent.id });
  server.clock.advance(1000);
  await member.api(memberApi.leave, at(workspace));

  await admin.api(agentApi.update, { ...at(agent), body: { paused: false } });
  expect((await admin.api(runApi.list, at(agent))).items).toHaveLength(2);
});
