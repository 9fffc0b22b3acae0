import type { Role } from '@aiteam/contract/members';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { forbidden, found, type AppError } from '../platform/errors';
import { profiles } from '../users/tables';
import { agents, type AgentRow } from './tables';

export type NamedAgent = AgentRow & { name: string; roleTitle: string; icon: string };

/** Agents with their profiles. It checks no access. */
export function selectAgents(ctx: Context, where: SQL | undefined): Promise<NamedAgent[]> {
  return ctx.db
    .select({
      ...getTableColumns(agents),
      name: profiles.displayName,
      roleTitle: sql<string>`${profiles.roleTitle}`,
      icon: sql<string>`${profiles.icon}`,
    })
    .from(agents)
    .innerJoin(profiles, eq(profiles.id, agents.id))
    .where(where)
    .orderBy(agents.id);
}

/** Changes to one agent take turns. Lock before loading it. */
export const lockAgent = (ctx: Context, id: string): Promise<void> => lockName(ctx, `agent:${id}`);

export const mayManage = (actor: Person, role: Role, agent: AgentRow): boolean =>
  role === 'admin' || agent.ownerId === actor.id;

export const managersOnly = (): AppError => forbidden("Only the agent's owner or an admin may do this");

export async function accessAgent(
  ctx: Context,
  actor: Person,
  id: string,
): Promise<{ agent: NamedAgent; role: Role }> {
  const agent = found((await selectAgents(ctx, eq(agents.id, id)))[0], 'Agent');
  const { role } = await accessWorkspace(ctx, actor, agent.workspaceId, 'Agent');
  return { agent, role };
}

export async function accessAsManager(ctx: Context, actor: Person, id: string): Promise<NamedAgent> {
  const { agent, role } = await accessAgent(ctx, actor, id);
  if (!mayManage(actor, role, agent)) throw managersOnly();
  return agent;
}
