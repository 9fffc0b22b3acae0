import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { attachmentApi } from '@aiteam/contract/attachments';
import { channelApi } from '@aiteam/contract/channels';
import { computerApi } from '@aiteam/contract/computers';
import { inviteApi } from '@aiteam/contract/invites';
import { messageApi } from '@aiteam/contract/messages';
import { permissionApi } from '@aiteam/contract/permissions';
import { presenceApi } from '@aiteam/contract/presence';
import { isLiveRun, runApi } from '@aiteam/contract/runs';
import { savedApi } from '@aiteam/contract/saved';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { taskApi, TaskStatus } from '@aiteam/contract/tasks';
import { expect } from '@playwright/test';
import { post } from './chat';
import { admit, makeWorkspace, say, signUp, type Account } from './people';

/** All that people type here. None of it is English, so English on a screen is ours. */
export const TYPED = {
  admin: 'Ada',
  colleague: 'Maximiliane Wolkenstein-Rodenegg',
  neighbour: '山田太郎',
  newcomer: 'Александра',
  workspace: 'Officina Typographica',
  channel: 'consectetur-adipiscing-vestibulum',
  privateChannel: 'secretum',
  agent: 'Quaestor',
  pausedAgent: 'Scriba',
  skill: 'hebdomas',
  file: 'ratio.md',
  computer: 'Machina',
  folder: '/domus/opera',
  email: 'amica.longissima.nominis@officinatypographica.test',
  short: 'Lorem ipsum',
  long: 'Lorem ipsum dolor amet, consectetur adipiscing elit, sed eiusmod tempor incididunt labore magna aliqua',
};

/** Values for the `:params` of the app's paths. */
export type Places = Record<string, string>;

const at = ({ id }: { id: string }): { params: { id: string } } => ({ params: { id } });

async function addTasks(admin: Account, other: Account, workspaceId: string, links: object): Promise<string> {
  const params = { id: workspaceId };
  for (const status of TaskStatus.options)
    await other.api(taskApi.create, { params, body: { title: TYPED.long, status, assigneeId: other.id } });
  const body = { title: TYPED.short, description: TYPED.long, dueAt: '2024-09-30', ...links };
  const task = await admin.api(taskApi.create, { params, body });
  await other.api(taskApi.update, { ...at(task), body: { assigneeId: admin.id } });
  await other.api(taskApi.comment, { ...at(task), body: { text: TYPED.short } });
  await admin.api(taskApi.update, { ...at(task), body: { status: 'in_progress' } });
  await admin.api(taskApi.update, { ...at(task), body: { status: 'todo' } });
  return task.id;
}

async function addAgents(admin: Account, workspaceId: string, channelId: string): Promise<Places> {
  const params = { id: workspaceId };
  const hire = (name: string, templateId: string) =>
    admin.api(agentApi.create, { params, body: { name, templateId } });
  const agent = await hire(TYPED.agent, 'researcher');
  const paused = await hire(TYPED.pausedAgent, 'researcher');
  await admin.api(agentApi.update, { ...at(paused), body: { paused: true } });
  await admin.api(permissionApi.grant, { params: { id: agent.id, channelId }, body: { access: 'post' } });

  const pairing = await admin.api(computerApi.pairingCode);
  const machine = { name: TYPED.computer, system: 'Linux', folder: TYPED.folder } as const;
  await admin.api(computerApi.pair, { body: { code: pairing.code, ...machine } });
  const { id: computerId } = await admin.api(computerApi.confirm, at(pairing));
  const body = { computerId, dailyCreditCap: 2500, onlyWhenAddressed: true };
  await admin.api(agentApi.update, { ...at(agent), body });

  const file = await admin.api(agentFileApi.upload, {
    ...at(agent),
    file: new File([TYPED.short], TYPED.file),
  });
  await admin.api(agentFileApi.edit, { ...at(file), body: { text: TYPED.long, baseVersion: 1 } });
  await admin.api(agentFileApi.remember, { ...at(agent), body: { text: TYPED.short } });
  const skill = { name: TYPED.skill, description: TYPED.long, body: TYPED.short, agentId: agent.id };
  const { name } = await admin.api(skillLibraryApi.create, { params, body: skill });
  await admin.api(skillLibraryApi.update, {
    params: { ...params, name },
    body: { baseVersion: 1, body: TYPED.long },
  });

  await say(admin, { id: channelId }, `@${TYPED.agent} @${TYPED.pausedAgent} ${TYPED.short}`);
  const runs = async () => (await admin.api(runApi.list, at(agent))).items;
  await expect.poll(async () => (await runs()).map(({ state }) => isLiveRun(state))).toEqual([false]);
  return { agentId: agent.id, fileId: file.id, name, runId: String((await runs())[0]?.id) };
}

/** Fills a workspace of `admin` with one or more of everything, under long names. */
export async function makeCrowdedWorkspace(origin: string, admin: Account): Promise<Places> {
  const [colleague, neighbour, newcomer] = await Promise.all([
    signUp(origin, TYPED.colleague),
    signUp(origin, TYPED.neighbour),
    signUp(origin, TYPED.newcomer),
  ]);
  const workspace = await makeWorkspace(admin, TYPED.workspace);
  await admit(admin, workspace, colleague, neighbour);
  const status = { emoji: '🌴', text: TYPED.short, expiresAt: '2099-09-30T12:00:00.000Z' };
  await colleague.api(presenceApi.choose, { body: { status } });

  const invite = await admin.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
  await admin.api(inviteApi.create, { ...at(workspace), body: { kind: 'email', email: TYPED.email } });
  await newcomer.api(inviteApi.accept, { params: { token: invite.token } });

  const addChannel = (name: string, isPrivate: boolean) =>
    admin.api(channelApi.create, { ...at(workspace), body: { name, topic: TYPED.long, isPrivate } });
  await addChannel(TYPED.privateChannel, true);
  const channel = await addChannel(TYPED.channel, false);
  await admin.api(channelApi.addMembers, { ...at(channel), body: { memberIds: [colleague.id] } });
  const dm = await neighbour.api(channelApi.openDm, { ...at(workspace), body: { memberId: admin.id } });
  await say(neighbour, dm, TYPED.short);
  await say(colleague, workspace.general, `@${admin.name} ${TYPED.long}`);

  const upload = { body: { channelId: channel.id }, file: new File([TYPED.long], TYPED.file) };
  const attachment = await admin.api(attachmentApi.upload, upload);
  const message = await post(admin, channel, { text: TYPED.long, attachmentIds: [attachment.id] });
  await post(colleague, channel, { text: TYPED.short, parentId: message.id });
  await colleague.api(messageApi.react, { ...at(message), body: { emoji: '👍', reacted: true } });
  await admin.api(messageApi.pin, { ...at(message), body: { pinned: true } });
  await admin.api(savedApi.save, { ...at(message), body: { saved: true } });

  return {
    workspaceId: workspace.id,
    channelId: channel.id,
    emptyId: (await makeWorkspace(admin, TYPED.short)).id,
    dmId: dm.id,
    messageId: message.id,
    token: invite.token,
    code: '0',
    taskId: await addTasks(admin, colleague, workspace.id, { sourceMessageId: message.id }),
    ...(await addAgents(admin, workspace.id, channel.id)),
  };
}
