import type { ComputerAction } from '@aiteam/contract/approvals';
import type { Machine } from '@aiteam/contract/computers';
import type { JobResult, SkillFile } from '@aiteam/contract/connector';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { runs } from '../runs/tables';
import { profileId } from '../users/tables';

/** A link in the making. It has a code until a machine answers, and becomes a computer once confirmed. */
export const pairings = pgTable('computer_pairings', {
  id: uuid().primaryKey(),
  ownerId: profileId().notNull().unique(),
  code: text().unique(),
  machine: json().$type<Machine>(),
  tokenHash: text().unique(),
  expiresAt: instant().notNull(),
});

/** Recent wrong codes, kept here so that every process counts the same ones. */
export const wrongCodes = pgTable('computer_wrong_codes', {
  id: uuid().primaryKey(),
  address: text().notNull(),
  expiresAt: instant().notNull(),
});

export const computers = pgTable(
  'computers',
  {
    id: uuid().primaryKey(),
    ownerId: profileId().notNull(),
    name: text().notNull(),
    system: text().$type<Machine['system']>().notNull(),
    folder: text().notNull(),
    tokenHash: text().notNull().unique(),
    /** Its connector's socket. It counts only while the process that holds it keeps `lastSeenAt` fresh. */
    socketId: text(),
    lastSeenAt: instant(),
  },
  (table) => [index().on(table.ownerId)],
);

export type StepState = 'asked' | 'approved' | 'denied' | 'sent' | 'taken' | 'done';

/** A step in progress. The run, the owner and the connector meet in this row, from whatever process. */
export const computerSteps = pgTable(
  'computer_steps',
  {
    id: uuid().primaryKey(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    action: json().$type<ComputerAction>().notNull(),
    /** Copied when the step is asked for, so that a skill cannot change after its approval. */
    skillFiles: json().$type<SkillFile[]>().notNull(),
    state: text().$type<StepState>().notNull(),
    result: json().$type<JobResult>(),
    /** When an unanswered request lapses. */
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.computerId)],
);

export type ComputerRow = typeof computers.$inferSelect;
