import { and, eq } from 'drizzle-orm';
import { transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { createUser, type NewUser } from '../users/service';
import { identities } from './tables';

/** The account of a provider's subject, made on their first sign-in. */
export function accountFor(ctx: Context, subject: string, newUser: NewUser): Promise<string> {
  const provider = newUser.authProvider;
  return transact(ctx, async (ctx) => {
    await lockName(ctx, `identity:${provider}:${subject}`);
    const [known] = await ctx.db
      .select()
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (known) return known.userId;

    const userId = await createUser(ctx, newUser);
    await ctx.db.insert(identities).values({ provider, subject, userId });
    return userId;
  });
}
