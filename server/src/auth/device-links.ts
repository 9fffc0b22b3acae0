import { deviceLinkPath, type authApi, type Session } from '@aiteam/contract/auth';
import type { ResponseOf } from '@aiteam/contract/endpoint';
import { and, eq, gt } from 'drizzle-orm';
import { MINUTE, timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { hashSecret, newSecret } from '../platform/ids';
import { only } from '../platform/lists';
import { isLoopbackUrl } from '../platform/loopback';
import type { SignedIn } from '../platform/socket-types';
import { startSession } from './sessions';
import { deviceLinks, sessions } from './tables';

const LIFETIME = 5 * MINUTE;

export async function createDeviceLink(
  ctx: Context,
  { sessionId }: SignedIn,
  origin: string,
): Promise<ResponseOf<typeof authApi.createDeviceLink>> {
  const code = newSecret();
  const link = { codeHash: hashSecret(code), expiresAt: timestamp(ctx.clock, LIFETIME) };
  await ctx.db
    .insert(deviceLinks)
    .values({ ...link, sessionId })
    .onConflictDoUpdate({ target: deviceLinks.sessionId, set: link });
  return { url: origin + deviceLinkPath(code), localOnly: isLoopbackUrl(origin), expiresAt: link.expiresAt };
}

export function signInDevice(ctx: Context, code: string): Promise<Session> {
  return transact(ctx, async (ctx) => {
    const [link] = await ctx.db
      .delete(deviceLinks)
      .where(and(eq(deviceLinks.codeHash, hashSecret(code)), gt(deviceLinks.expiresAt, timestamp(ctx.clock))))
      .returning();
    if (!link) throw new AppError('link_expired', 'This link has expired or was already used');
    const { userId } = only(await ctx.db.select().from(sessions).where(eq(sessions.id, link.sessionId)));
    return startSession(ctx, userId);
  });
}
