import { nameKey } from '@aiteam/contract/mentions';
import { eq } from 'drizzle-orm';
import { DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { fileLink } from '../platform/file-links';
import { only } from '../platform/lists';
import { profiles } from './tables';

/** The columns that hold a name, which must change together. */
export const named = (displayName: string): { displayName: string; nameKey: string } => ({
  displayName,
  nameKey: nameKey(displayName),
});

export async function displayNameOf(ctx: Context, id: string): Promise<string> {
  return only(await ctx.db.select({ name: profiles.displayName }).from(profiles).where(eq(profiles.id, id)))
    .name;
}

/** A photo or workspace icon. Its link lasts a week or more, since the app keeps lists of members for long. */
export const pictureLink = (ctx: Context, key: string | null): string | null =>
  key && fileLink(ctx, { key, fileName: 'picture.webp', mimeType: 'image/webp' }, 7 * DAY);
