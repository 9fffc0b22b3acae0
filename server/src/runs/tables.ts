import type { MissingPermission, RunFailure, RunRef, RunState, RunTrigger } from '@aiteam/contract/runs';
import type { TrialRequest } from '@aiteam/contract/trials';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idList, instant } from '../platform/database/columns';
import { inWorkspace } from '../workspaces/tables';

/** A run outlives its agent, message and task, because it must still be billed when they go mid-run. */
export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    agentId: uuid().notNull(),
    trigger: text().$type<RunTrigger>().notNull(),
    /** The message or task event that woke the agent or, for a retry, the run that it repeats. */
    triggerId: uuid().notNull(),
    triggeredBy: uuid().notNull(),
    /** The human action that pays for this run, and who took it. */
    chainId: uuid().notNull(),
    personId: uuid().notNull(),
    channelId: uuid(),
    messageId: uuid(),
    parentId: uuid(),
    taskId: uuid(),
    /** Set for a trial, which has no home and keeps nothing that it does. */
    trial: json().$type<TrialRequest>(),
    state: text().$type<RunState>().notNull(),
    failure: text().$type<RunFailure>(),
    retried: boolean().notNull().default(false),
    /** For a retry, the earlier attempts whose steps it must not repeat. */
    attemptIds: idList(),
    withoutModel: boolean().notNull(),
    /** Set while a process works on the run, and until it has billed it. */
    leaseUntil: instant(),
    tokens: integer().notNull().default(0),
    /** The most credits that the model call in flight can cost. */
    held: integer().notNull().default(0),
    credits: integer().notNull().default(0),
    createdAt: instant().notNull(),
    startedAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    unique().on(table.agentId, table.triggerId),
    index().on(table.workspaceId),
    index().on(table.agentId, table.id),
    index().on(table.agentId, table.endedAt),
    index().on(table.channelId, table.id),
    index().on(table.taskId),
    index().on(table.chainId),
    index('runs_queued_index')
      .on(table.id)
      .where(sql`${table.state} = 'queued'`),
    index('runs_leased_index')
      .on(table.agentId)
      .where(sql`${table.leaseUntil} is not null`),
  ],
);

export const runSteps = pgTable(
  'run_steps',
  {
    id: uuid().primaryKey(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    tool: text().notNull(),
    input: text().notNull(),
    /** Identifies a step that wrote something, so that a retry can tell that it was done. */
    digest: text(),
    effect: text().$type<'read' | 'write'>(),
    refusal: text(),
    missing: json().$type<MissingPermission>(),
    refs: json().$type<RunRef[]>().notNull().default([]),
    unfinished: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.runId, table.id)],
);

/** Credits spent on the model over all workspaces. It is kept apart, so that deleting a workspace frees none. */
export const modelSpending = pgTable('model_spending', {
  hour: instant().primaryKey(),
  credits: integer().notNull(),
});

export type RunRow = typeof runs.$inferSelect;
