import { randomUUID } from 'node:crypto';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { attachmentApi } from '@aiteam/contract/attachments';
import { authApi } from '@aiteam/contract/auth';
import { channelApi } from '@aiteam/contract/channels';
import type { BodyInput } from '@aiteam/contract/endpoint';
import { inviteApi } from '@aiteam/contract/invites';
import { messageApi, type Message } from '@aiteam/contract/messages';
import { permissionApi } from '@aiteam/contract/permissions';
import { taskApi } from '@aiteam/contract/tasks';
import { workspaceApi } from '@aiteam/contract/workspaces';
import sharp from 'sharp';
import { apiClient, type Api } from './api-client';

export const SAMPLE = { workspace: 'Sample workspace', account: 'Sample Lead' };

const DAY_MS = 86_400_000;

const INTERVIEWS = `# Sample interview notes

Four of six trial teams stopped at the pricing page, because they could not tell what a seat includes.

Teams that invited a second person on the first day were the ones that stayed.
`;

const SIGN_UPS = [32, 45, 41, 68, 90, 124];

interface Account {
  id: string;
  api: Api;
}

interface Team {
  workspaceId: string;
  lead: Account;
  designer: Account;
  engineer: Account;
}

const at = (id: string): { params: { id: string } } => ({ params: { id } });
const inDays = (days: number): string => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

const say = (
  who: Account,
  channelId: string,
  text: string,
  more: Partial<BodyInput<typeof messageApi.send>> = {},
): Promise<Message> =>
  who.api(messageApi.send, { ...at(channelId), body: { clientId: randomUUID(), text, ...more } });

async function drawChart(): Promise<File> {
  const bars = SIGN_UPS.map(
    (count, week) =>
      `<rect x="${50 + week * 95}" y="${290 - count * 2}" width="65" height="${count * 2}" rx="6" fill="#4f7cff"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="320"><rect width="640" height="320" fill="#eef2ff"/>${bars.join('')}</svg>`;
  return new File([new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer())], 'sign-ups.png');
}

async function gatherTeam(origin: string): Promise<Team> {
  async function signIn(displayName: string): Promise<Account> {
    const { token, user } = await apiClient(origin)(authApi.signInLocally, { body: { displayName } });
    return { id: user.id, api: apiClient(origin, token) };
  }
  const [engineer, designer, lead] = [
    await signIn('Sample Engineer'),
    await signIn('Sample Designer'),
    await signIn(SAMPLE.account),
  ];
  const { id } = await lead.api(workspaceApi.create, { body: { name: SAMPLE.workspace } });
  await lead.api(workspaceApi.update, { ...at(id), body: { requiresApproval: false } });
  const { token } = await lead.api(inviteApi.create, { ...at(id), body: { kind: 'link' } });
  for (const { api } of [designer, engineer]) await api(inviteApi.accept, { params: { token } });
  return { workspaceId: id, lead, designer, engineer };
}

async function addChannel(
  { workspaceId, lead, designer, engineer }: Team,
  name: string,
  topic: string,
): Promise<string> {
  const { id } = await lead.api(channelApi.create, { ...at(workspaceId), body: { name, topic } });
  await lead.api(channelApi.addMembers, { ...at(id), body: { memberIds: [designer.id, engineer.id] } });
  return id;
}

async function addAgents({ workspaceId, lead }: Team, channelId: string): Promise<string> {
  const hire = (name: string, templateId: string) =>
    lead.api(agentApi.create, { ...at(workspaceId), body: { name, templateId } });
  const [scout, quill] = [await hire('Scout', 'researcher'), await hire('Quill', 'writer')];
  await lead.api(permissionApi.grant, { params: { id: scout.id, channelId }, body: { access: 'post' } });
  await lead.api(agentFileApi.upload, { ...at(scout.id), file: new File([INTERVIEWS], 'interviews.md') });
  return quill.id;
}

async function talk({ lead, designer, engineer }: Team, channelId: string): Promise<Message> {
  const plan = await say(
    lead,
    channelId,
    'We launch in two weeks. Still open: **pricing page**, onboarding and the announcement.',
  );
  await lead.api(messageApi.pin, { ...at(plan.id), body: { pinned: true } });
  await say(designer, channelId, 'I can take the pricing page.', { parentId: plan.id });
  await say(engineer, channelId, 'Onboarding is mine. It needs one more review.', { parentId: plan.id });

  const chart = await engineer.api(attachmentApi.upload, { body: { channelId }, file: await drawChart() });
  const news = await say(engineer, channelId, 'Trial sign-ups by week:', { attachmentIds: [chart.id] });
  for (const { api } of [lead, designer])
    await api(messageApi.react, { ...at(news.id), body: { emoji: '🎉', reacted: true } });
  await say(designer, channelId, '@Scout what did trial teams say about pricing?');
  return plan;
}

/** Fills an empty private server through its API. The agents' answers are their own. */
export async function makeSampleWorkspace(
  origin: string,
): Promise<{ workspaceId: string; channelId: string }> {
  const team = await gatherTeam(origin);
  const { workspaceId, lead, designer, engineer } = team;
  const channelId = await addChannel(team, 'launch', 'Sample data. Try anything: none of it is kept');
  const designId = await addChannel(team, 'design', 'Drafts and feedback');
  const writerId = await addAgents(team, channelId);
  const plan = await talk(team, channelId);
  await say(designer, designId, `@${SAMPLE.account} the new pricing table is ready for a look.`);

  const tasks: BodyInput<typeof taskApi.create>[] = [
    {
      title: 'Explain what a seat includes',
      channelId,
      sourceMessageId: plan.id,
      assigneeId: designer.id,
      dueAt: inDays(3),
    },
    { title: 'Choose the launch day', channelId, assigneeId: lead.id, dueAt: inDays(-1) },
    {
      title: 'Draft the announcement',
      description: 'About 200 words, for trial teams.',
      assigneeId: writerId,
    },
    { title: 'Invite a teammate during onboarding', channelId, status: 'in_review', assigneeId: engineer.id },
    { title: 'Interview six trial teams', channelId, status: 'done', assigneeId: designer.id },
  ];
  for (const body of tasks) await lead.api(taskApi.create, { ...at(workspaceId), body });
  return { workspaceId, channelId };
}
