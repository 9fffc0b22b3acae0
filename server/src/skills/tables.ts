import type { SkillVersion } from '@aiteam/contract/skill-library';
import {
  boolean,
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ofAgent } from '../agents/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';
import type { FileEntry } from './format/files';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A workspace's own skills. The built-in ones are in the catalogue. */
export const skills = pgTable(
  'skills',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    name: text().notNull(),
    ownerId: profileId().notNull(),
    latestVersion: integer().notNull(),
  },
  (table) => [unique().on(table.workspaceId, table.name)],
);
export type SkillRow = typeof skills.$inferSelect;

const ofSkill = () => uuid().references(() => skills.id, { onDelete: 'cascade' });

/** A version never changes. */
export const skillVersions = pgTable(
  'skill_versions',
  {
    skillId: ofSkill().notNull(),
    version: integer().notNull(),
    source: text().notNull(),
    /** From the source, so that lists and prompts need not read it. */
    description: text().notNull(),
    files: jsonb().$type<FileEntry[]>().notNull(),
    origin: text().$type<SkillVersion['origin']>().notNull(),
    restoredFrom: integer(),
    authorId: profileId().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.skillId, table.version] })],
);

/** Bundled files by their content, which a skill's versions share. */
export const skillFiles = pgTable(
  'skill_files',
  { skillId: ofSkill().notNull(), hash: text().notNull(), content: bytes().notNull() },
  (table) => [primaryKey({ columns: [table.skillId, table.hash] })],
);

export const agentSkills = pgTable(
  'agent_skills',
  {
    agentId: ofAgent(),
    name: text().notNull(),
    enabled: boolean().notNull().default(true),
    /** With `version`, null for a built-in skill. */
    skillId: ofSkill(),
    version: integer(),
  },
  (table) => [primaryKey({ columns: [table.agentId, table.name] })],
);
