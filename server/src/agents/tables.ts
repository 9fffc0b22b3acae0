import type { Language } from '@aiteam/contract/languages';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

/** Its name and role are in its profile, which outlives it. The channels it may use are its seats. */
export const agents = pgTable(
  'agents',
  {
    id: profileId().primaryKey(),
    workspaceId: inWorkspace(),
    ownerId: profileId().notNull(),
    templateId: text(),
    systemPrompt: text().notNull(),
    replyLanguage: text().$type<Language>(),
    pausedAt: instant(),
    pausedBy: profileId(),
    canClaimTasks: boolean().notNull().default(true),
    canUseComputer: boolean().notNull().default(false),
    computerId: uuid(),
    onlyWhenAddressed: boolean().notNull().default(false),
    dailyCreditCap: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId)],
);

/** A column for rows that go when their agent does. */
export const ofAgent = () =>
  uuid()
    .notNull()
    .references(() => agents.id, { onDelete: 'cascade' });

export type AgentRow = typeof agents.$inferSelect;
