import type { LedgerEntry } from '@aiteam/contract/credits';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { inWorkspace } from '../workspaces/tables';

export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    delta: integer().notNull(),
    reason: text().$type<LedgerEntry['reason']>().notNull(),
    /** Names the run or the purchase, so that neither is booked twice. */
    onceKey: text().notNull(),
    memberId: uuid().notNull(),
    runId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.workspaceId, table.reason, table.onceKey),
    index().on(table.workspaceId, table.id),
  ],
);
