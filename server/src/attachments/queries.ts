import type { Attachment, attachmentApi } from '@aiteam/contract/attachments';
import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { accessChannel } from '../channels/policy';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { found, notFound } from '../platform/errors';
import { toPage } from '../platform/lists';
import { attachmentsById, presentAttachment } from './present';
import { attachments } from './tables';

export async function getAttachment(ctx: Context, actor: Actor, id: string): Promise<Attachment> {
  const attachment = found((await attachmentsById(ctx, [id])).get(id), 'Attachment');
  if (!attachment.messageId && attachment.uploaderId !== actor.id) throw notFound('Attachment');
  await accessChannel(ctx, actor, attachment.channelId, 'Attachment');
  return attachment;
}

export async function listChannelFiles(
  ctx: Context,
  actor: Actor,
  channelId: string,
  { cursor, limit, kind }: QueryOf<typeof attachmentApi.inChannel>,
): Promise<List<Attachment>> {
  await accessChannel(ctx, actor, channelId);
  const rows = await ctx.db
    .select()
    .from(attachments)
    .where(
      and(
        eq(attachments.channelId, channelId),
        isNotNull(attachments.messageId),
        when(kind, (wanted) => eq(attachments.kind, wanted)),
        when(cursor, (id) => lt(attachments.id, id)),
      ),
    )
    .orderBy(desc(attachments.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ id }) => id);
  return { ...page, items: page.items.map((row) => presentAttachment(ctx, row)) };
}
