import type { MemberType, Role } from '@aiteam/contract/members';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { profileId } from '../users/tables';
import { inWorkspace } from '../workspaces/tables';

export const memberships = pgTable(
  'memberships',
  {
    workspaceId: inWorkspace(),
    memberId: profileId().notNull(),
    memberType: text().$type<MemberType>().notNull(),
    role: text().$type<Role>().notNull(),
    joinedAt: instant().notNull(),
    /** A former member has no access. The row stays so that their name can still be shown. */
    leftAt: instant(),
    /** When someone else last ended the membership. */
    removedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.memberId] }), index().on(table.memberId)],
);

export type Membership = typeof memberships.$inferSelect;
