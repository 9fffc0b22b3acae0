import type { MemberType } from '@aiteam/contract/members';
import type { TaskChange, TaskStatus } from '@aiteam/contract/tasks';
import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { inChannel } from '../channels/tables';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey(),
    workspaceId: inWorkspace(),
    channelId: inChannel(),
    title: text().notNull(),
    description: text(),
    status: text().$type<TaskStatus>().notNull(),
    assigneeId: profileId(),
    assigneeType: text().$type<MemberType>(),
    sourceMessageId: uuid(),
    dueAt: date(),
    position: uuid().notNull(),
    version: integer().notNull().default(1),
    commentCount: integer().notNull().default(0),
    createdBy: profileId().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.workspaceId, table.status, table.position),
    index().on(table.workspaceId, table.position),
    index().on(table.assigneeId),
    index().on(table.channelId),
  ],
);

/** A column for rows that go when their task does. */
export const ofTask = () => uuid().references(() => tasks.id, { onDelete: 'cascade' });

export const taskEvents = pgTable(
  'task_events',
  {
    id: uuid().primaryKey(),
    taskId: ofTask().notNull(),
    actorId: profileId().notNull(),
    kind: text().$type<TaskChange['kind']>().notNull(),
    payload: jsonb().$type<TaskChange['payload']>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.taskId, table.id)],
);
