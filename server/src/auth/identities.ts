import { and, eq } from 'drizzle-orm';
import { afterCommit, inBackground, transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { AppError } from '../platform/errors';
import { createUser, type NewUser } from '../users/service';
import { revokeRefreshToken } from './providers/client';
import { identities } from './tables';

export type Identity = Omit<typeof identities.$inferInsert, 'userId'>;

/** The account that an identity opens. Others who ask for the same one wait for this transaction. */
export async function findAccount(
  ctx: Context,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  await lockName(ctx, `identity:${provider}:${subject}`);
  const [known] = await ctx.db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return known?.userId;
}

async function save(ctx: Context, identity: Identity, userId: string): Promise<void> {
  await ctx.db
    .insert(identities)
    .values({ ...identity, userId })
    .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: identity });
}

/** The account of an identity, made on its first sign-in. */
export function accountFor(
  ctx: Context,
  identity: Identity,
  newUser: Omit<NewUser, 'authProvider'>,
): Promise<string> {
  return transact(ctx, async (ctx) => {
    const userId =
      (await findAccount(ctx, identity)) ??
      (await createUser(ctx, { ...newUser, authProvider: identity.provider }));
    await save(ctx, identity, userId);
    return userId;
  });
}

export function addIdentity(ctx: Context, userId: string, identity: Identity): Promise<void> {
  return transact(ctx, async (ctx) => {
    if (await findAccount(ctx, identity)) {
      throw new AppError('identity_taken', 'That sign-in already opens another account on this server');
    }
    await save(ctx, identity, userId);
  });
}

/** Apple asks that an app gives up its access when an account is deleted. */
export async function removeIdentities(ctx: Context, userId: string): Promise<void> {
  const removed = await ctx.db.delete(identities).where(eq(identities.userId, userId)).returning();
  for (const { provider, refreshToken } of removed) {
    if (provider === 'local' || !refreshToken) continue;
    afterCommit(ctx, () =>
      inBackground(ctx, `revoking access at ${provider}`, revokeRefreshToken(ctx, provider, refreshToken)),
    );
  }
}
