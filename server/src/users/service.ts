import type { BodyOf } from '@aiteam/contract/endpoint';
import { userApi, type User } from '@aiteam/contract/users';
import { eq } from 'drizzle-orm';
import { publishMember } from '../members/directory';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { Hook } from '../platform/hooks';
import { newId } from '../platform/ids';
import { markStale, rooms } from '../platform/realtime';
import { named, pictureLink } from './profiles';
import { profiles, users } from './tables';

export const userRenamed = new Hook<{ userId: string; displayName: string }>();
/** Runs once the person has left every workspace, and before their row goes. */
export const accountDeleted = new Hook<Person>();

export async function getUser(ctx: Context, id: string): Promise<User> {
  const [row] = await ctx.db
    .select()
    .from(users)
    .innerJoin(profiles, eq(profiles.id, users.id))
    .where(eq(users.id, id));
  const { users: user, profiles: profile } = found(row, 'User');
  const { authProvider, locale, theme } = user;
  return {
    id,
    displayName: profile.displayName,
    avatarUrl: pictureLink(ctx, profile.avatarKey),
    authProvider,
    locale,
    theme,
  };
}

export type NewUser = Pick<User, 'displayName' | 'authProvider'> & Partial<Pick<User, 'locale'>>;

export function createUser(ctx: Context, { displayName, authProvider, locale }: NewUser): Promise<string> {
  return transact(ctx, async (ctx) => {
    const id = newId();
    await ctx.db.insert(profiles).values({ id, type: 'person', ...named(displayName) });
    await ctx.db.insert(users).values({ id, authProvider, locale, createdAt: timestamp(ctx.clock) });
    return id;
  });
}

export function updateUser(
  ctx: Context,
  { id }: Person,
  changes: BodyOf<typeof userApi.update>,
): Promise<User> {
  const { displayName, locale, theme } = changes;
  return transact(ctx, async (ctx) => {
    if (locale ?? theme) await ctx.db.update(users).set({ locale, theme }).where(eq(users.id, id));
    if (displayName) {
      await ctx.db.update(profiles).set(named(displayName)).where(eq(profiles.id, id));
      await userRenamed.run(ctx, { userId: id, displayName });
      await publishMember(ctx, id);
    }
    markStale(ctx, rooms.user(id), userApi.me, {});
    return getUser(ctx, id);
  });
}
