import { randomUUID } from 'node:crypto';
import { messageApi, type Message, type MessageDraft } from '@aiteam/contract/messages';
import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, menuItem, message } from './locators';
import { admit, makeWorkspace, type Account } from './people';

interface Channel {
  id: string;
  workspaceId: string;
}

export const channelPath = ({ workspaceId, id }: Channel): string => `/app/w/${workspaceId}/channels/${id}`;

export const composer = (scope: Page | Locator): Locator => field(scope, 'Message');

/** A workspace that these people are all in, the first as its admin. */
export async function makeTeam(admin: Account, ...members: Account[]): ReturnType<typeof makeWorkspace> {
  const workspace = await makeWorkspace(admin);
  await admit(admin, workspace, ...members);
  return workspace;
}

/** Like `say`, for a reply, a quote or files. */
export function post(author: Account, { id }: Channel, draft: Partial<MessageDraft>): Promise<Message> {
  return author.api(messageApi.send, { params: { id }, body: { clientId: randomUUID(), ...draft } });
}

/** Sends through the composer. */
export async function send(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Picks an item from the menu of the message that holds this text. */
export async function choose(page: Page, text: string, item: string): Promise<void> {
  await message(page, text).click({ button: 'right' });
  await menuItem(page, item).click();
  await expect(page.getByRole('menu')).toBeHidden();
}
