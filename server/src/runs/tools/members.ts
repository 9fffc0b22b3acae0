import type { MemberType } from '@aiteam/contract/members';
import { line } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { nameKey } from '@aiteam/contract/mentions';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { isOnRoster } from '../../members/policy';
import { memberships } from '../../members/tables';
import type { Context } from '../../platform/context';
import { when } from '../../platform/database/columns';
import { profiles } from '../../users/tables';
import { tool } from './tool';

const MOST_LISTED = 40;

export interface MemberView {
  id: string;
  name: string;
  type: MemberType;
  role: string | null;
}

/** Those who joined first, so that the list seldom changes. */
export function membersOf(ctx: Context, workspaceId: string, named?: string): Promise<MemberView[]> {
  return ctx.db
    .select({ id: profiles.id, name: profiles.displayName, type: profiles.type, role: profiles.roleTitle })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.id, memberships.memberId))
    .where(
      and(
        isOnRoster(workspaceId),
        when(named, (name) => sql`strpos(${profiles.nameKey}, ${nameKey(name)}) > 0`),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.memberId)
    .limit(MOST_LISTED);
}

export const findMembersTool = tool({
  name: 'find_members',
  description: 'Find people and agents by part of their name, to get their ids.',
  input: z.object({ query: line(limits.displayName) }),
  effect: 'read',
  run: (ctx, { run }, { query }) => membersOf(ctx, run.workspaceId, query),
});
