import type { Readable } from 'node:stream';
import { userApi, type User } from '@aiteam/contract/users';
import { eq } from 'drizzle-orm';
import { publishMember } from '../members/directory';
import { replacePicture } from '../pictures/replace';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { getUser } from './service';
import { profiles } from './tables';

/** Sets the photo, or with null removes it. */
export async function setPhoto(ctx: Context, { id }: Person, content: Readable | null): Promise<User> {
  await replacePicture(ctx, content, async (ctx, avatarKey) => {
    const before = only(await ctx.db.select().from(profiles).where(eq(profiles.id, id)).for('no key update'));
    await ctx.db.update(profiles).set({ avatarKey }).where(eq(profiles.id, id));
    await publishMember(ctx, id);
    markStale(ctx, rooms.user(id), userApi.me, {});
    return before.avatarKey;
  });
  return getUser(ctx, id);
}
