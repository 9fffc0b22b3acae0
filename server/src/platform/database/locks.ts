import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** Makes transactions that name the same thing take turns, where no row exists yet to lock. */
export async function lockName(ctx: Context, name: string): Promise<void> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
