import { and } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { groupBy } from '../platform/lists';
import { agentSkills } from './tables';

export async function enabledSkillNames(ctx: Context, agentIds: string[]): Promise<Map<string, string[]>> {
  const rows = await ctx.db
    .select()
    .from(agentSkills)
    .where(and(isAnyOf(agentSkills.agentId, agentIds), agentSkills.enabled));
  return new Map(
    [...groupBy(rows, (row) => row.agentId)].map(([id, skills]) => [id, skills.map(({ name }) => name)]),
  );
}
