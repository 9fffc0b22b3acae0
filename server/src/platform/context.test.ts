import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { useServer } from '../testing/server';
import { profiles } from '../users/tables';
import { afterCommit, sendAhead, together, transact, type Context } from './context';

const server = useServer();

const nameOf = async (ctx: Context, id: string) =>
  (await ctx.db.select().from(profiles).where(eq(profiles.id, id)))[0]!.displayName;
const renaming = (id: string) => ({
  text: `update profiles set display_name = 'Changed' where id = $1`,
  values: [id],
});

it.for([
  ['the commit', () => Promise.resolve()],
  ['another statement', nameOf],
] as const)('keeps nothing when a statement sent ahead of %s fails, and says why', async ([, next]) => {
  const { id, name } = await server.signIn('Ada');
  const effect = vi.fn();
  const failing = transact(server.ctx, async (ctx) => {
    sendAhead(ctx, renaming(id));
    sendAhead(ctx, { name: 'divide', text: 'select 1 / $1::int', values: [0] });
    afterCommit(ctx, effect);
    await next(ctx, id);
  });
  await expect(failing).rejects.toThrow('division by zero');
  expect(effect).not.toHaveBeenCalled();
  expect(await nameOf(server.ctx, id)).toBe(name);
});

it('lets later statements see what was sent ahead', async () => {
  const { id } = await server.signIn('Ada');
  const seen = await transact(server.ctx, (ctx) => {
    sendAhead(ctx, renaming(id));
    return nameOf(ctx, id);
  });
  expect([seen, await nameOf(server.ctx, id)]).toEqual(['Changed', 'Changed']);
});

it('keeps a transaction open until the reads beside a refused one have ended', async () => {
  const { id } = await server.signIn('Ada');
  const names: string[] = [];
  const failing = transact(server.ctx, (ctx) => {
    sendAhead(ctx, renaming(id));
    const twice = async () => names.push(await nameOf(ctx, id), await nameOf(ctx, id));
    return together([Promise.reject(new Error('Refused')), twice()]);
  });
  await expect(failing).rejects.toThrow('Refused');
  expect(names).toEqual(['Changed', 'Changed']);
});
