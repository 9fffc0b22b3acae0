import { eq } from 'drizzle-orm';
import { leaveAllWorkspaces } from '../members/departure';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { setPhoto } from './photo';
import { accountDeleted } from './service';
import { users } from './tables';

/** Only the profile's name is left, as the author of what they wrote. */
export function deleteAccount(ctx: Context, actor: Person): Promise<void> {
  return transact(ctx, async (ctx) => {
    await leaveAllWorkspaces(ctx, actor);
    await setPhoto(ctx, actor, null);
    await accountDeleted.run(ctx, actor);
    await ctx.db.delete(users).where(eq(users.id, actor.id));
  });
}
