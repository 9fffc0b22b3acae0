import { randomInt } from 'node:crypto';
import {
  computerApi,
  PAIRING_CODE_LENGTH,
  type AnsweringMachine,
  type Computer,
} from '@aiteam/contract/computers';
import type { BodyOf, ResponseOf } from '@aiteam/contract/endpoint';
import { limits } from '@aiteam/contract/limits';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Person } from '../platform/actor';
import { MINUTE, timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { AppError, found, limitReached, notFound } from '../platform/errors';
import { hashSecret, newId, newSecret } from '../platform/ids';
import { only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { getUser } from '../users/service';
import { announceComputer, presentComputer } from './queries';
import { computers, pairings, wrongCodes } from './tables';

const LIFETIME = limits.pairingMinutes * MINUTE;
/** Within a code's lifetime. All addresses together get one chance in a thousand at it. */
const MOST_WRONG_CODES = { fromOneAddress: 10, fromAll: 1000 };

export const isLivePairing = (ctx: Context): SQL => gt(pairings.expiresAt, timestamp(ctx.clock));
const isOwnPairing = (ctx: Context, actor: Person, id: string): SQL | undefined =>
  and(eq(pairings.id, id), eq(pairings.ownerId, actor.id), isLivePairing(ctx));

/** A machine picks its own name but not this, so a stranger's cannot pass for the owner's. */
const checkOf = (tokenHash: string): string =>
  Buffer.from(tokenHash, 'base64url').toString('hex', 0, 2).toUpperCase();

/** Takes turns with other pairings, and clears away what has expired. */
async function beginPairingStep(ctx: Context): Promise<void> {
  await lockName(ctx, 'computers:pairing');
  await ctx.db.delete(pairings).where(lte(pairings.expiresAt, timestamp(ctx.clock)));
  await ctx.db.delete(wrongCodes).where(lte(wrongCodes.expiresAt, timestamp(ctx.clock)));
}

export function issueCode(ctx: Context, actor: Person): Promise<ResponseOf<typeof computerApi.pairingCode>> {
  return transact(ctx, async (ctx) => {
    await beginPairingStep(ctx);
    if ((await ctx.db.$count(computers, eq(computers.ownerId, actor.id))) >= limits.computersPerPerson)
      throw limitReached('linked computers', limits.computersPerPerson);
    await ctx.db.delete(pairings).where(eq(pairings.ownerId, actor.id));

    for (;;) {
      const code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0');
      const pairing = { id: newId(), code, expiresAt: timestamp(ctx.clock, LIFETIME) };
      const { rowCount } = await ctx.db
        .insert(pairings)
        .values({ ...pairing, ownerId: actor.id })
        .onConflictDoNothing();
      if (rowCount) return pairing;
    }
  });
}

async function checkGuessesLeft(ctx: Context, address: string): Promise<void> {
  const wrong = await ctx.db.select().from(wrongCodes).orderBy(wrongCodes.expiresAt);
  const [firstToLapse] = [
    wrong.filter((guess) => guess.address === address).at(-MOST_WRONG_CODES.fromOneAddress),
    wrong.at(-MOST_WRONG_CODES.fromAll),
  ].filter(Boolean);
  if (!firstToLapse) return;
  const retryAfterMs = Date.parse(firstToLapse.expiresAt) - ctx.clock.now();
  const message = `Too many wrong codes. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min`;
  throw new AppError('rate_limited', message, { retryAfterMs });
}

export async function answerCode(
  ctx: Context,
  address: string,
  { code, ...machine }: BodyOf<typeof computerApi.pair>,
): Promise<ResponseOf<typeof computerApi.pair>> {
  const token = newSecret();
  const tokenHash = hashSecret(token);
  const expiresAt = timestamp(ctx.clock, LIFETIME);
  const pairing = await transact(ctx, async (ctx) => {
    await beginPairingStep(ctx);
    await checkGuessesLeft(ctx, address);
    const [answered] = await ctx.db
      .update(pairings)
      .set({ code: null, machine, tokenHash, expiresAt })
      .where(eq(pairings.code, code))
      .returning();
    if (!answered) await ctx.db.insert(wrongCodes).values({ id: newId(), address, expiresAt });
    return answered;
  });
  // Thrown after the commit, or the guess would not be counted.
  if (!pairing)
    throw new AppError('wrong_code', 'That code is wrong, used or expired. Get a new one in the app');

  markStale(ctx, rooms.user(pairing.ownerId), computerApi.pairing, { id: pairing.id });
  return { token, check: checkOf(tokenHash), ownerName: (await getUser(ctx, pairing.ownerId)).displayName };
}

export async function answeringMachine(
  ctx: Context,
  actor: Person,
  id: string,
): Promise<AnsweringMachine | null> {
  const [pairing] = await ctx.db
    .select()
    .from(pairings)
    .where(isOwnPairing(ctx, actor, id));
  const { machine, tokenHash } = found(pairing, 'Pairing');
  return machine && tokenHash ? { ...machine, check: checkOf(tokenHash) } : null;
}

export function confirmMachine(ctx: Context, actor: Person, id: string): Promise<Computer> {
  return transact(ctx, async (ctx) => {
    const [pairing] = await ctx.db
      .delete(pairings)
      .where(isOwnPairing(ctx, actor, id))
      .returning();
    if (!pairing?.machine || !pairing.tokenHash) throw notFound('Answered pairing');
    const { machine, tokenHash, ownerId } = pairing;
    const computer = only(
      await ctx.db
        .insert(computers)
        .values({ id, ownerId, tokenHash, ...machine })
        .returning(),
    );
    await announceComputer(ctx, computer);
    return presentComputer(ctx, computer);
  });
}
