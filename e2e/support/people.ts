import { randomUUID } from 'node:crypto';
import { agentApi, type Agent } from '@aiteam/contract/agents';
import { authApi, type Session } from '@aiteam/contract/auth';
import { channelApi, type Channel } from '@aiteam/contract/channels';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import type { Language } from '@aiteam/contract/languages';
import { messageApi, type Message } from '@aiteam/contract/messages';
import { workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { apiClient, type Api } from '../../scripts/support/api-client';

/** Someone who acts through the API only. */
export interface Account extends Session {
  id: string;
  name: string;
  api: Api;
}

/** Someone signed in, in a browser of their own. Their page is blank until `page.goto('/app')`. */
export interface Person extends Account {
  page: Page;
}

let accountsMade = 0;

/** Tests share a server, where the same name is the same account: "Ada" becomes "Ada7". */
export const uniqueName = (name: string): string => `${name}${++accountsMade}`;

export async function signUp(origin: string, name: string, locale?: Language): Promise<Account> {
  const body = { displayName: uniqueName(name), locale };
  const session = await apiClient(origin)(authApi.signInLocally, { body });
  return { ...session, id: session.user.id, name: body.displayName, api: apiClient(origin, session.token) };
}

/** The browser storage that the app leaves after a sign-in. */
export function signedInStorage(
  origin: string,
  { token, user }: Session,
): NonNullable<BrowserContextOptions['storageState']> {
  const value = JSON.stringify({ state: { session: { token, user } }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'session', value }] }] };
}

export async function makeWorkspace(
  admin: Account,
  name = 'Design',
): Promise<Workspace & { general: Channel }> {
  const workspace = await admin.api(workspaceApi.create, { body: { name } });
  const { items } = await admin.api(channelApi.list, { params: { id: workspace.id } });
  const general = items.find((channel) => channel.isDefault);
  if (!general) throw new Error('A new workspace has no default channel');
  return { ...workspace, general };
}

/** Invites people, and approves their requests to join. */
export async function admit(admin: Account, { id }: { id: string }, ...newcomers: Account[]): Promise<void> {
  const { token } = await admin.api(inviteApi.create, { params: { id }, body: { kind: 'link' } });
  for (const newcomer of newcomers) await newcomer.api(inviteApi.accept, { params: { token } });

  const { items } = await admin.api(joinRequestApi.queue, { params: { id } });
  for (const request of items.filter(({ userId }) => newcomers.some((newcomer) => newcomer.id === userId))) {
    await admin.api(joinRequestApi.decide, { params: { id: request.id }, body: { state: 'approved' } });
  }
}

export function say(author: Account, { id }: { id: string }, text: string): Promise<Message> {
  return author.api(messageApi.send, { params: { id }, body: { clientId: randomUUID(), text } });
}

/** Signs in through the screen, from the sign-in page. */
export async function signInLocally(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

export const addScout = (owner: Account, workspaceId: string): Promise<Agent> =>
  owner.api(agentApi.create, {
    params: { id: workspaceId },
    body: { name: 'Scout', templateId: 'researcher' },
  });
