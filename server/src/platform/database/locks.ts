import type { Context } from '../context';

/** Makes transactions that name the same thing take turns, where no row exists yet to lock. */
export async function lockName(ctx: Context, name: string): Promise<void> {
  const text = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';
  await ctx.db.$client.query({ name: 'lock_name', text, values: [name] });
}
