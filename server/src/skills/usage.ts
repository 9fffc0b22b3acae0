import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import { and, eq, sql } from 'drizzle-orm';
import { announceAgent } from '../agents/queries';
import { agents } from '../agents/tables';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { markStale, rooms } from '../platform/realtime';
import { agentSkills } from './tables';

export type SkillUse = typeof agentSkills.$inferSelect & { ownerId: string };

/** Which agents of a workspace have one skill, or with no name any skill. */
export function usesOf(
  ctx: Context,
  workspaceId: string,
  skill?: { name: string; row: { id: string } | null },
): Promise<SkillUse[]> {
  const { agentId, name, enabled, skillId, version } = agentSkills;
  return ctx.db
    .select({ agentId, name, enabled, skillId, version, ownerId: agents.ownerId })
    .from(agentSkills)
    .innerJoin(agents, eq(agents.id, agentId))
    .where(
      and(
        eq(agents.workspaceId, workspaceId),
        when(
          skill,
          (only) => sql`${name} = ${only.name} and ${skillId} is not distinct from ${only.row?.id ?? null}`,
        ),
      ),
    )
    .orderBy(agentId);
}

/** Tells clients that these skills changed, for the library and for these agents. */
export function announceSkills(ctx: Context, workspaceId: string, names: string[], agentIds: string[]): void {
  const everyone = rooms.workspace(workspaceId);
  markStale(ctx, everyone, skillLibraryApi.list, { id: workspaceId });
  for (const name of names) {
    markStale(ctx, everyone, skillLibraryApi.get, { id: workspaceId, name });
    markStale(ctx, everyone, skillLibraryApi.versions, { id: workspaceId, name });
  }
  for (const id of agentIds) {
    announceAgent(ctx, { id, workspaceId });
    markStale(ctx, everyone, skillApi.list, { id });
  }
}
