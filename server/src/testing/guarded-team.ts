import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { approvalApi } from '@aiteam/contract/approvals';
import { attachmentApi } from '@aiteam/contract/attachments';
import { channelApi } from '@aiteam/contract/channels';
import { permissionApi, type ChannelGrant } from '@aiteam/contract/permissions';
import { skillApi } from '@aiteam/contract/skills';
import { taskApi } from '@aiteam/contract/tasks';
import { eq, isNotNull, or } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { runs } from '../runs/tables';
import { giveComputer, linkComputer } from './computers';
import { at, makeAgent, makeChannel, makeTask, makeTeam, say } from './factories';
import type { TestUser } from './host';
import { makeAgentTeam } from './runs';
import type { TestServer } from './server';

/** The word that marks whatever comes from a place. */
export const secretOf = (key: string) => `zq${key}zq`;

/** The keys of the places whose secrets are anywhere in the value. */
export const secretsIn = (value: unknown) => [
  ...new Set([...JSON.stringify(value).matchAll(/zq([a-z]+?)zq/g)].map(([, key]) => key!)),
];

/** Every secret stands beside this word, so that one search finds them all. */
export const TOPIC = 'budget';

export type Place = Awaited<ReturnType<typeof fill>>;

/** Puts the place's secret in a message, an attachment, a task and a comment. */
async function fill(
  key: string,
  speaker: TestUser,
  channel: { id: string; workspaceId: string; isPrivate: boolean },
) {
  const { id, workspaceId, isPrivate } = channel;
  const text = `${TOPIC} ${secretOf(key)}`;
  const file = new File([text], 'handbook.md');
  const attachment = await speaker.api(attachmentApi.upload, { body: { channelId: id }, file });
  const message = await say(speaker, channel, text, { attachmentIds: [attachment.id] });
  const task = await makeTask(
    speaker,
    { id: workspaceId },
    { title: text, description: text, channelId: id },
  );
  await speaker.api(taskApi.comment, { ...at(task), body: { text } });
  return { key, id, isPrivate, speaker, messageId: message.id, taskId: task.id };
}

/**
 * Scout with every tool, files and a real computer, in a team where each kind of place holds a secret of
 * its own. The computer's owner answers every request for approval with `approvals`.
 */
export async function makeGuardedTeam(server: TestServer, approvals: 'approved' | 'denied') {
  const team = await makeAgentTeam(server);
  const { admin, member, workspace, general, scout } = team;
  const change = (body: object) => admin.api(agentApi.update, { ...at(scout), body });
  const channel = (key: string, isPrivate: boolean) =>
    makeChannel(admin, workspace, { name: secretOf(key), isPrivate });
  const dm = (user: TestUser, { id }: { id: string }) =>
    user.api(channelApi.openDm, { ...at(workspace), body: { memberId: id } });
  const abroad = await makeTeam(server);

  await change({ paused: true });
  const places = {
    general: await fill('general', admin, general),
    open: await fill('open', admin, await channel('open', false)),
    board: await fill('board', admin, await channel('board', true)),
    legal: await fill('legal', admin, await channel('legal', true)),
    ownerdm: await fill('ownerdm', admin, await dm(admin, scout)),
    memberdm: await fill('memberdm', member, await dm(member, scout)),
    peopledm: await fill('peopledm', admin, await dm(admin, member)),
    abroad: await fill('abroad', abroad.admin, abroad.general),
  };
  await change({ paused: false });

  const bystander = await makeAgent(admin, workspace, 'Bystander');
  await admin.api(agentApi.update, { ...at(bystander), body: { paused: true } });
  for (const [agent, text] of [
    [scout, TOPIC],
    [bystander, `${TOPIC} ${secretOf('bystander')}`],
  ] as const)
    await admin.api(agentFileApi.create, { ...at(agent), body: { fileName: 'handbook.md', text } });
  // With this many, it is also offered the tool that searches them.
  const skills = (await admin.api(skillApi.library)).items.slice(0, 17).map(({ name }) => name);
  for (const name of skills) await admin.api(skillApi.add, { ...at(scout), body: { name } });

  const { computer, folder } = await linkComputer(server, admin);
  await giveComputer(admin, scout, computer);
  await writeFile(join(folder, 'handbook.md'), secretOf('computer'));
  const ownerDevice = await admin.connect();
  const answered = new Set<string>();
  ownerDevice.raw.on('stale', async (paths: string[]) => {
    if (!paths.some((path) => path.endsWith('/approvals'))) return;
    for (const approval of (await admin.api(approvalApi.list, at(workspace))).items) {
      if (answered.size < answered.add(approval.id).size)
        await admin.api(approvalApi.decide, { ...at(approval), body: { state: approvals } });
    }
  });
  onTestFinished(() => void ownerDevice.raw.close());

  const isLive = or(eq(runs.state, 'queued'), isNotNull(runs.leaseUntil));
  return {
    ...team,
    places,
    bystander,
    skill: skills[0]!,
    folder,
    change,
    grant: ({ id }: Place, access: ChannelGrant) =>
      admin.api(permissionApi.grant, { params: { id: scout.id, channelId: id }, body: { access } }),
    allRunsEnded: () => expect.poll(() => server.ctx.db.$count(runs, isLive), { timeout: 120_000 }).toBe(0),
  };
}

export type GuardedTeam = Awaited<ReturnType<typeof makeGuardedTeam>>;

/** Holds a value for every parameter of every tool, aimed at one place. Each tool picks its own. */
export function inputAimedAt(team: GuardedTeam, tool: string, place: Place, text: string) {
  return {
    channelId: place.id,
    messageId: place.messageId,
    taskId: place.taskId,
    memberId: place.speaker.id,
    name: tool.includes('skill') ? team.skill : 'handbook.md',
    path: tool === 'computer_list' ? '.' : tool === 'computer_read' ? 'handbook.md' : 'written.txt',
    command: 'echo ran >> ran.txt',
    query: TOPIC,
    status: 'in_review',
    emoji: '👍',
    append: true,
    text,
    title: text,
    description: text,
    content: text,
  };
}
