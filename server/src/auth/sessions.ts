import type { Session } from '@aiteam/contract/auth';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { DAY, timestamp } from '../platform/clock';
import { afterCommit, transact, type Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { AppError } from '../platform/errors';
import { Hook } from '../platform/hooks';
import { hashSecret, newId, newSecret } from '../platform/ids';
import { rooms } from '../platform/realtime';
import type { SignedIn } from '../platform/socket-types';
import { getUser } from '../users/service';
import { sessions } from './tables';

/** A session ends after this long without use. */
const LIFETIME = 90 * DAY;

export const signedOut = new Hook<SignedIn>();

export async function startSession(ctx: Context, userId: string): Promise<Session> {
  const token = newSecret();
  await ctx.db
    .insert(sessions)
    .values({ id: newId(), tokenHash: hashSecret(token), userId, expiresAt: timestamp(ctx.clock, LIFETIME) });
  return { token, user: await getUser(ctx, userId) };
}

const liveSession = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('hash')), gt(sessions.expiresAt, sql.placeholder('now'))),
    )
    .prepare('live_session'),
);

export async function authenticate(ctx: Context, token: unknown): Promise<SignedIn> {
  const [session] =
    typeof token === 'string'
      ? await liveSession(ctx.db).execute({ hash: hashSecret(token), now: timestamp(ctx.clock) })
      : [];
  if (!session)
    throw new AppError('unauthenticated', 'Sign in, and send the token as "Authorization: Bearer …"');

  if (session.expiresAt < timestamp(ctx.clock, LIFETIME - DAY)) {
    await ctx.db
      .update(sessions)
      .set({ expiresAt: timestamp(ctx.clock, LIFETIME) })
      .where(eq(sessions.id, session.id));
  }
  return { type: 'person', id: session.userId, sessionId: session.id };
}

async function revoke(ctx: Context, which: SQL): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(which).returning({ id: sessions.id });
  // To Socket.IO, an empty list of rooms means everybody.
  if (ended.length === 0) return;
  afterCommit(ctx, () => ctx.io.in(ended.map(({ id }) => rooms.session(id))).disconnectSockets(true));
}

export function endSession(ctx: Context, actor: SignedIn): Promise<void> {
  return transact(ctx, async (ctx) => {
    await revoke(ctx, eq(sessions.id, actor.sessionId));
    await signedOut.run(ctx, actor);
  });
}

export const endSessionsOf = (ctx: Context, userId: string): Promise<void> =>
  revoke(ctx, eq(sessions.userId, userId));

/** An expired token is refused at once, but a socket that it opened stays open until this runs. */
export const endExpiredSessions = (ctx: Context): Promise<void> =>
  revoke(ctx, lte(sessions.expiresAt, timestamp(ctx.clock)));
