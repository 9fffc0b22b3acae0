import type { authApi, ProviderProof, Session } from '@aiteam/contract/auth';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { userApi, type User } from '@aiteam/contract/users';
import { and, eq } from 'drizzle-orm';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { forbidden } from '../platform/errors';
import { markStale, rooms } from '../platform/realtime';
import { getUser } from '../users/service';
import { users } from '../users/tables';
import { finishAttempt } from './attempts';
import { accountFor, addIdentity } from './identities';
import { startSession } from './sessions';

export async function signInWithProvider(
  ctx: Context,
  provider: string,
  { locale, ...proof }: BodyOf<typeof authApi.signInWithProvider>,
): Promise<Session> {
  const { identity, displayName } = await finishAttempt(ctx, provider, proof);
  return startSession(ctx, await accountFor(ctx, identity, { displayName, locale }));
}

/** Gives a local account a way in that still works once the server is public. */
export async function attachProvider(
  ctx: Context,
  { id }: Person,
  provider: string,
  proof: ProviderProof,
): Promise<User> {
  const { identity } = await finishAttempt(ctx, provider, proof);
  return transact(ctx, async (ctx) => {
    const [attached] = await ctx.db
      .update(users)
      .set({ authProvider: identity.provider })
      .where(and(eq(users.id, id), eq(users.authProvider, 'local')))
      .returning();
    if (!attached) throw forbidden('Only a local account can attach a provider');
    await addIdentity(ctx, id, identity);
    markStale(ctx, rooms.user(id), userApi.me, {});
    return getUser(ctx, id);
  });
}
