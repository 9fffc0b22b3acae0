import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeTask, say } from '../testing/factories';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const server = useServer();

it('counts only the work that the viewer can see', async () => {
  const { admin, member, outsider, workspace, scout, endedRuns } = await makeAgentTeam(server);
  const task = await makeTask(admin, workspace, { assigneeId: scout.id });
  const [open] = await endedRuns();
  await admin.api(taskApi.update, { ...at(task), body: { status: 'done' } });
  await say(
    admin,
    await admin.api(channelApi.openDm, { ...at(workspace), body: { memberId: scout.id } }),
    'Hello',
  );
  await endedRuns(2);

  await expectRefusal(outsider.api(agentApi.stats, at(scout)), 'not_found');
  expect(await admin.api(agentApi.stats, at(scout))).toMatchObject({ runs: 2, tasks: 1 });
  expect(await member.api(agentApi.stats, at(scout))).toEqual({
    days: 30,
    runs: 1,
    credits: open!.credits,
    tasks: 1,
  });
});
