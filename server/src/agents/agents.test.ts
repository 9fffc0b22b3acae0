import { agentApi } from '@aiteam/contract/agents';
import { memberApi } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { taskApi } from '@aiteam/contract/tasks';
import { templateApi } from '@aiteam/contract/templates';
import { expect, it } from 'vitest';
import { accessChannel } from '../channels/policy';
import { postMessage } from '../messages/post';
import {
  agentActor,
  at,
  expectRefusal,
  makeAgent,
  makeChannel,
  makeTask,
  makeTeam,
  say,
} from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

const postAs = (actor: ReturnType<typeof agentActor>, channelId: string) =>
  postMessage(server.ctx, {
    actor,
    draft: { channelId, clientId: actor.runId, text: 'hello', attachmentIds: [], mentionHints: [] },
  });

it('lets only its owner or an admin change an agent, and nobody grant a channel they cannot see', async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  const secret = await makeChannel(member, workspace, { isPrivate: true });
  await expectRefusal(outsider.api(agentApi.get, at(scout)), 'not_found');
  await expectRefusal(member.api(agentApi.update, { ...at(scout), body: { paused: true } }), 'forbidden');
  await expectRefusal(
    admin.api(agentApi.update, { ...at(scout), body: { canReadChannelIds: [secret.id] } }),
    'not_found',
  );
  await expectRefusal(makeAgent(member, workspace, 'SCOUT'), 'name_taken');
  expect(await member.api(agentApi.get, at(scout))).toMatchObject({
    systemPrompt: null,
    can: { manage: false },
  });
});

it('keeps a run to its grants and its audience', async () => {
  const { admin, workspace, general } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  const [readOnly, secret] = [
    await makeChannel(admin, workspace),
    await makeChannel(admin, workspace, { isPrivate: true }),
  ];
  const body = { canReadChannelIds: [readOnly.id], canPostChannelIds: [general.id, secret.id] };
  await admin.api(agentApi.update, { ...at(scout), body });

  await expectRefusal(postAs(agentActor(scout), readOnly.id), 'cannot_post');
  await expectRefusal(accessChannel(server.ctx, agentActor(scout), secret.id), 'not_found');
  await expectRefusal(postAs(agentActor(scout, secret.id), general.id), 'forbidden');
  expect(await postAs(agentActor(scout, secret.id), secret.id)).toMatchObject({ authorName: 'Scout' });
});

it("starts Active in general, with its template's skills", async () => {
  const { admin, workspace, general } = await makeTeam(server);
  const template = (await admin.api(templateApi.list)).items.find(({ id }) => id === 'researcher')!;
  const scout = await makeAgent(admin, workspace);
  expect(scout).toMatchObject({
    canPostChannelIds: [general.id],
    canClaimTasks: true,
    canUseComputer: false,
  });
  expect(scout.skills.toSorted()).toEqual(template.skills.toSorted());
  expect((await admin.api(memberApi.list, at(workspace))).items.at(-1)).toMatchObject({
    displayName: 'Scout',
    presence: 'active',
  });
});

it('keeps a mention on its agent after a rename', async () => {
  const { admin, workspace, general } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  const message = await say(admin, general, '交给@Scout处理');
  await admin.api(agentApi.update, { ...at(scout), body: { name: 'Ranger' } });
  await makeAgent(admin, workspace, 'Scout');
  expect(
    (await admin.api(messageApi.edit, { ...at(message), body: { text: '@Scout please' } })).mentions,
  ).toEqual([scout.id]);
});

it('unassigns its tasks and keeps its messages when deleted', async () => {
  const { admin, workspace, general } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  const message = await postAs(agentActor(scout), general.id);
  const task = await makeTask(admin, workspace, { assigneeId: scout.id });
  await admin.api(agentApi.delete, at(scout));

  expect(await admin.api(taskApi.get, at(task))).toMatchObject({ assigneeId: null });
  expect(await admin.api(messageApi.get, at(message))).toMatchObject({ authorName: 'Scout', text: 'hello' });
  expect((await admin.api(memberApi.list, at(workspace))).items).toHaveLength(2);
});
