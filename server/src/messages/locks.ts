import { sql } from 'drizzle-orm';
import { channels, type ChannelRow } from '../channels/tables';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { byId } from '../platform/lists';

// Always in id order, or two processes' batches would deadlock. The subquery hides how many ids there are,
// without which the database would plan each call anew.
const lockedChannels = prepared((db) =>
  db
    .select()
    .from(channels)
    .where(sql`${channels.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`)
    .orderBy(channels.id)
    .for('no key update')
    .prepare('lock_channels'),
);

/** Makes writers of a channel's messages take turns, which is what numbers them without gaps. */
export async function lockChannels(ctx: Context, ids: string[]): Promise<Map<string, ChannelRow>> {
  return byId(await lockedChannels(ctx.db).execute({ ids }));
}
