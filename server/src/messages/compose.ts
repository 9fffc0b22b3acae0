import type { MessageDraft } from '@aiteam/contract/messages';
import { and, eq, type SQL } from 'drizzle-orm';
import { unsentFileNames } from '../attachments/linking';
import type { ChannelRow } from '../channels/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { unique } from '../platform/lists';
import { toTsvector } from '../search/tokens';
import { resolveMentions } from './mentions';
import { isShown } from './policy';
import { messages, type MessageRow } from './tables';

export type Content = Pick<
  MessageRow,
  'text' | 'searchTokens' | 'mentionLabels' | 'parentId' | 'quotedId' | 'attachmentIds'
>;

export const searchTokensOf = (text: string, fileNames: string[]): string =>
  toTsvector([text, ...fileNames].join(' '));

/** Checks what a draft refers to, and works out what is stored for it. Plain text costs no query. */
export async function composeContent(
  ctx: Context,
  actor: Actor,
  channel: ChannelRow,
  draft: MessageDraft,
): Promise<Content> {
  async function sibling(id: string, isUsable: SQL | undefined, what: string) {
    const [row] = await ctx.db
      .select({ id: messages.id, parentId: messages.parentId })
      .from(messages)
      .where(and(eq(messages.id, id), eq(messages.channelId, channel.id), isUsable));
    return found(row, what);
  }

  const parent = draft.parentId ? await sibling(draft.parentId, isShown, 'Thread') : null;
  // A draft can wait offline for days, so a quote of a message deleted meanwhile must not stop it.
  const quoted = draft.quotedId ? await sibling(draft.quotedId, undefined, 'Quoted message') : null;
  const attachmentIds = unique(draft.attachmentIds);
  const fileNames = await unsentFileNames(ctx, actor, channel.id, attachmentIds);

  return {
    text: draft.text,
    searchTokens: searchTokensOf(draft.text, fileNames),
    mentionLabels: await resolveMentions(
      ctx,
      { workspaceId: channel.workspaceId, channelId: channel.id },
      draft,
    ),
    // Threads are one level deep: a reply to a reply joins the same thread.
    parentId: parent && (parent.parentId ?? parent.id),
    quotedId: quoted?.id ?? null,
    attachmentIds,
  };
}
