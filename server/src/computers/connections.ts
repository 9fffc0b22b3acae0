import { JobReport, type Job } from '@aiteam/contract/connector';
import { Id } from '@aiteam/contract/fields';
import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import { SECOND, timestamp } from '../platform/clock';
import { inBackground, transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { AppError } from '../platform/errors';
import { toRefusal } from '../platform/gate';
import { hashSecret } from '../platform/ids';
import type { Stop } from '../platform/module';
import { repeat } from '../platform/schedule';
import { runs } from '../runs/tables';
import { profiles } from '../users/tables';
import { hasWorkingRun } from './approvals';
import { connectorsOf, dismiss, type ConnectorSocket } from './namespace';
import { isLivePairing } from './pairing';
import { announceComputer, ONLINE_LEASE_MS } from './queries';
import { computers, computerSteps, pairings } from './tables';

const UPKEEP_MS = 5 * SECOND;

async function authenticate(ctx: Context, token: unknown): Promise<string> {
  ctx.requireLink();
  const hash = hashSecret(typeof token === 'string' ? token : '');
  // In this order, so that a confirmation between the two reads cannot hide the token from both.
  if (await ctx.db.$count(pairings, and(eq(pairings.tokenHash, hash), isLivePairing(ctx))))
    throw new AppError('computer_unconfirmed', 'Its owner has not confirmed this computer yet');
  const [computer] = await ctx.db.select().from(computers).where(eq(computers.tokenHash, hash));
  if (!computer) throw new AppError('unauthenticated', 'This computer is not linked');
  return computer.id;
}

function goOnline(ctx: Context, { id: socketId, data }: ConnectorSocket): Promise<void> {
  return transact(ctx, async (ctx) => {
    const isIt = eq(computers.id, data.computerId);
    const [computer] = await ctx.db.select().from(computers).where(isIt).for('no key update');
    if (!computer) return dismiss(ctx, socketId, 'unlinked');
    await ctx.db
      .update(computers)
      .set({ socketId, lastSeenAt: timestamp(ctx.clock) })
      .where(isIt);
    dismiss(ctx, computer.socketId, 'replaced');
    await announceComputer(ctx, computer);
  });
}

async function goOffline(ctx: Context, where: SQL | undefined): Promise<void> {
  const gone = await ctx.db.update(computers).set({ socketId: null }).where(where).returning();
  for (const computer of gone) await announceComputer(ctx, computer);
}

const isStepOf = ({ data }: ConnectorSocket, id: string): SQL | undefined =>
  and(eq(computerSteps.id, id), eq(computerSteps.computerId, data.computerId));

async function handOver(ctx: Context, socket: ConnectorSocket, id: string): Promise<Job | null> {
  const [step] = await ctx.db
    .update(computerSteps)
    .set({ state: 'taken' })
    .where(and(isStepOf(socket, id), eq(computerSteps.state, 'sent'), hasWorkingRun(ctx)))
    .returning();
  if (!step) return null;
  const [agent] = await ctx.db
    .select({ name: profiles.displayName })
    .from(runs)
    .innerJoin(profiles, eq(profiles.id, runs.agentId))
    .where(eq(runs.id, step.runId));
  return agent ? { agentName: agent.name, action: step.action, skillFiles: step.skillFiles } : null;
}

async function fileReport(ctx: Context, socket: ConnectorSocket, input: unknown): Promise<void> {
  const report = JobReport.safeParse(input).data;
  if (!report) return;
  await ctx.db
    .update(computerSteps)
    .set({ state: 'done', result: report.result })
    .where(and(isStepOf(socket, report.id), eq(computerSteps.state, 'taken')));
}

/** Vouches for the connectors that this process holds, and announces those of a process that died as offline. */
async function keepUp(ctx: Context, held: Set<ConnectorSocket>): Promise<void> {
  const ours = [...held];
  const ids = ours.map(({ id }) => id);
  const renewed = await ctx.db
    .update(computers)
    .set({ lastSeenAt: timestamp(ctx.clock) })
    .where(isAnyOf(computers.socketId, ids))
    .returning({ socketId: computers.socketId });
  const known = new Set(renewed.map(({ socketId }) => socketId));
  // It reconnects, and so learns where it stands.
  for (const socket of ours) if (!known.has(socket.id)) socket.conn.close();

  const isLapsed = lte(computers.lastSeenAt, timestamp(ctx.clock, -ONLINE_LEASE_MS));
  await goOffline(ctx, and(isNotNull(computers.socketId), isLapsed));
}

export function serveConnectors(ctx: Context): Stop {
  const held = new Set<ConnectorSocket>();
  const unfinished = new Set<Promise<unknown>>();

  function track(what: string, work: Promise<unknown>): void {
    const tracked = work.finally(() => unfinished.delete(tracked));
    unfinished.add(tracked);
    inBackground(ctx, what, tracked);
  }

  connectorsOf(ctx)
    .use((socket, next) => {
      authenticate(ctx, socket.handshake.auth.token).then(
        (computerId) => {
          socket.data = { computerId };
          next();
        },
        (error: unknown) => next(new Error(toRefusal(ctx, error).code)),
      );
    })
    .on('connection', (socket) => {
      const online = goOnline(ctx, socket).finally(() => held.add(socket));
      track('Connecting a computer', online);
      socket.on('take', (id, ack) => {
        if (Id.safeParse(id).success && typeof ack === 'function')
          track('Handing over a job', handOver(ctx, socket, id).then(ack));
      });
      socket.on('report', (report) => track("Filing a job's result", fileReport(ctx, socket, report)));
      socket.on('disconnect', () => {
        const offline = Promise.allSettled([online]).then(() => {
          held.delete(socket);
          return goOffline(ctx, eq(computers.socketId, socket.id));
        });
        track('Disconnecting a computer', offline);
      });
    });

  const stopUpkeep = repeat(ctx, 'Computer upkeep', UPKEEP_MS, () => keepUp(ctx, held));
  return async () => {
    await stopUpkeep();
    await Promise.allSettled(unfinished);
  };
}
