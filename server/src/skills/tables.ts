import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ofAgent } from '../agents/tables';

export const agentSkills = pgTable(
  'agent_skills',
  { agentId: ofAgent(), name: text().notNull(), enabled: boolean().notNull().default(true) },
  (table) => [primaryKey({ columns: [table.agentId, table.name] })],
);
