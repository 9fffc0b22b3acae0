import { setupLinkPath } from '@aiteam/contract/auth';
import { eq } from 'drizzle-orm';
import { isCurrentMember } from '../members/policy';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { AppError } from '../platform/errors';
import { hashSecret, newSecret } from '../platform/ids';
import { users } from '../users/tables';
import { setupLinks } from './tables';

const LIFETIME = 7 * DAY;

async function lockOwnerId(ctx: Context): Promise<string | undefined> {
  await lockName(ctx, 'owner');
  const [owner] = await ctx.db.select({ id: users.id }).from(users).where(eq(users.isOwner, true));
  return owner?.id;
}

/** A link for the operator, while a public server has no owner. */
export function newSetupLink(ctx: Context): Promise<string | undefined> {
  return transact(ctx, async (ctx) => {
    if (!ctx.config.PUBLIC_URL || (await lockOwnerId(ctx))) return undefined;
    const code = newSecret();
    await ctx.db
      .insert(setupLinks)
      .values({ codeHash: hashSecret(code), expiresAt: timestamp(ctx.clock, LIFETIME) });
    return ctx.config.PUBLIC_URL + setupLinkPath(code);
  });
}

/** Every start prints another link, and the first to be used ends them all. */
export function becomeOwner(ctx: Context, { id }: Person, code: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    if ((await lockOwnerId(ctx)) === id) return;
    const links = await ctx.db.delete(setupLinks).returning();
    const link = links.find(({ codeHash }) => codeHash === hashSecret(code));
    if (!link || link.expiresAt <= timestamp(ctx.clock)) {
      throw new AppError('link_expired', 'This set-up link has expired or was already used');
    }
    await ctx.db.update(users).set({ isOwner: true }).where(eq(users.id, id));
  });
}

/** A workspace comes with credits, which spend the operator's model key. A stranger gets none. */
export async function checkWorkspaceCreator(ctx: Context, { id }: Person): Promise<void> {
  if (!ctx.config.PUBLIC_URL || ctx.config.WORKSPACE_CREATION === 'anyone') return;
  const [user] = await ctx.db.select().from(users).where(eq(users.id, id));
  if (user?.isOwner || (await ctx.db.$count(memberships, isCurrentMember(id))) > 0) return;
  throw new AppError(
    'invite_needed',
    'On this server only its owner and the members of a workspace can create one. Ask for an invite',
  );
}
