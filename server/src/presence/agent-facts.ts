import { RunFailure } from '@aiteam/contract/runs';
import {
  and,
  desc,
  eq,
  exists,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { agents } from '../agents/tables';
import { HOUR, SECOND, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { spentToday } from '../runs/daily-cap';
import { runs } from '../runs/tables';
import { workspaces } from '../workspaces/tables';

/** How long the next queued run may take to be claimed without the agent looking idle in between. */
const HANDOVER = 2 * SECOND;
/** After this long a failure says little about whether the model works now. */
const FAILURE_COUNTS_FOR = HOUR;
const MODEL_FAILURES = RunFailure.options.filter((failure) => failure.startsWith('model_'));

type Facts = Record<'isPaused' | 'pausedBy' | 'isWorking' | 'obstacle', SQLWrapper>;

/** What an agent's presence is derived from, as subqueries. */
export function agentFacts(ctx: Context, agentId: SQLWrapper): Facts {
  const { db, clock } = ctx;
  const itself = eq(agents.id, agentId);
  const itsRuns = and(eq(runs.agentId, agentId), isNull(runs.trial));
  const hasRun = (where: SQL | undefined): SQL =>
    exists(db.select({ id: runs.id }).from(runs).where(and(itsRuns, where)));
  const endedWithin = (ms: number): SQL => gt(runs.endedAt, timestamp(clock, -ms));
  const ranWithin = (ms: number): SQL | undefined => and(isNotNull(runs.startedAt), endedWithin(ms));

  const holdsLease = hasRun(and(eq(runs.state, 'working'), gt(runs.leaseUntil, timestamp(clock))));
  const isBetweenRuns = and(hasRun(eq(runs.state, 'queued')), hasRun(ranWithin(HANDOVER)));

  const modelFailed = db
    .select({ failed: inArray(runs.failure, MODEL_FAILURES) })
    .from(runs)
    .where(and(itsRuns, ranWithin(FAILURE_COUNTS_FOR)))
    .orderBy(desc(runs.endedAt))
    .limit(1);
  const obstacle = sql`case
    when ${lte(workspaces.creditBalance, workspaces.creditFloor)} then 'out_of_credits'
    when ${agents.dailyCreditCap} is not null and ${spentToday(ctx, agentId)} >= ${agents.dailyCreditCap} then 'daily_cap'
    when ${modelFailed} then 'model_failing' end`;

  return {
    isPaused: exists(
      db
        .select({ id: agents.id })
        .from(agents)
        .where(and(itself, isNotNull(agents.pausedAt))),
    ),
    pausedBy: db.select({ id: agents.pausedBy }).from(agents).where(itself),
    isWorking: sql`(${holdsLease} or ${isBetweenRuns})`,
    obstacle: db
      .select({ obstacle })
      .from(agents)
      .innerJoin(workspaces, eq(workspaces.id, agents.workspaceId))
      .where(itself),
  };
}
