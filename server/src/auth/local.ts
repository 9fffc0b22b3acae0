import type { authApi, Session } from '@aiteam/contract/auth';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { and, desc, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { accessInvite } from '../invites/invites';
import type { Config } from '../platform/config';
import { transact, type Context } from '../platform/context';
import { isUniqueViolation } from '../platform/database/connection';
import { AppError } from '../platform/errors';
import { profiles } from '../users/tables';
import { accountFor, findAccount } from './identities';
import { startSession } from './sessions';
import { identities } from './tables';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip)$/;
const ACCOUNTS_OFFERED = 50;

const isLocal = eq(identities.provider, 'local');
const subjectOf = (displayName: string): string => displayName.normalize('NFKC').toLowerCase();
const identityOf = (displayName: string) => ({ provider: 'local', subject: subjectOf(displayName) }) as const;
const nameTaken = (): AppError => new AppError('name_taken', 'Another local account has that name');

/**
 * A name is no secret, so only someone at this machine may sign in with one. The checks rule out the
 * network, a proxy or tunnel, a rebound DNS name, and another site's page in the same browser.
 */
export function isAtThisMachine(config: Config, { socket, headers }: FastifyRequest): boolean {
  const { host = '', origin } = headers;
  return (
    !config.PUBLIC_URL &&
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)) &&
    [undefined, `http://${host}`, config.DEV_ORIGIN].includes(origin)
  );
}

export async function localAccountNames(ctx: Context): Promise<string[]> {
  const rows = await ctx.db
    .select({ name: profiles.displayName })
    .from(identities)
    .innerJoin(profiles, eq(profiles.id, identities.userId))
    .where(isLocal)
    .orderBy(desc(profiles.id))
    .limit(ACCOUNTS_OFFERED);
  return rows.map(({ name }) => name);
}

export async function signInLocally(
  ctx: Context,
  request: FastifyRequest,
  account: BodyOf<typeof authApi.signInLocally>,
): Promise<Session> {
  if (!isAtThisMachine(ctx.config, request)) {
    throw new AppError(
      'local_sign_in_refused',
      'Local accounts work only on the machine that runs a private server',
    );
  }
  return startSession(ctx, await accountFor(ctx, identityOf(account.displayName), account));
}

/** From the network a name makes a new account, and never opens one that exists. */
export function signUpInvited(
  ctx: Context,
  { invite, ...account }: BodyOf<typeof authApi.signUpInvited>,
): Promise<Session> {
  if (!ctx.config.TRIAL_URL) {
    throw new AppError('local_sign_in_refused', 'An invite makes an account only in a trial');
  }
  return transact(ctx, async (ctx) => {
    await accessInvite(ctx, invite);
    const identity = identityOf(account.displayName);
    if (await findAccount(ctx, identity)) throw nameTaken();
    return startSession(ctx, await accountFor(ctx, identity, account));
  });
}

/** The name is how a local account signs in, so the two change together. */
export async function followRename(
  ctx: Context,
  user: { userId: string; displayName: string },
): Promise<void> {
  try {
    await ctx.db
      .update(identities)
      .set({ subject: subjectOf(user.displayName) })
      .where(and(isLocal, eq(identities.userId, user.userId)));
  } catch (error) {
    throw isUniqueViolation(error) ? nameTaken() : error;
  }
}
