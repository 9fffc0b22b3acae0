import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { Role } from '@aiteam/contract/members';
import { and, eq } from 'drizzle-orm';
import { selectMembers } from '../members/directory';
import { accessWorkspace } from '../members/policy';
import { memberships } from '../members/tables';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { groupBy, only } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { enabledSkillNames } from '../skills/enabled';
import { visibleSeats } from './grants';
import { accessAgent, mayManage, selectAgents, type NamedAgent } from './policy';
import { agents } from './tables';

async function presentAgents(
  ctx: Context,
  viewer: Person,
  role: Role,
  workspaceId: string,
  rows: NamedAgent[],
): Promise<Agent[]> {
  const ids = rows.map(({ id }) => id);
  const seatsOf = groupBy(await visibleSeats(ctx, viewer, workspaceId, ids), (seat) => seat.memberId);
  const skillsOf = await enabledSkillNames(ctx, ids);
  const members = await selectMembers(
    ctx,
    and(eq(memberships.workspaceId, workspaceId), isAnyOf(memberships.memberId, ids)),
  );
  const presence = new Map(members.map((member) => [member.memberId, member.presence]));

  return rows.map((agent) => {
    const manage = mayManage(viewer, role, agent);
    const seated = seatsOf.get(agent.id) ?? [];
    return {
      ...agent,
      skills: skillsOf.get(agent.id) ?? [],
      systemPrompt: manage ? agent.systemPrompt : null,
      presence: presence.get(agent.id) ?? 'offline',
      paused: agent.pausedAt !== null,
      canReadChannelIds: seated.map(({ channelId }) => channelId),
      canPostChannelIds: seated.filter(({ canPost }) => canPost).map(({ channelId }) => channelId),
      can: { manage },
    };
  });
}

export async function listAgents(ctx: Context, actor: Person, workspaceId: string): Promise<Agent[]> {
  const { role } = await accessWorkspace(ctx, actor, workspaceId);
  return presentAgents(
    ctx,
    actor,
    role,
    workspaceId,
    await selectAgents(ctx, eq(agents.workspaceId, workspaceId)),
  );
}

export async function getAgent(ctx: Context, actor: Person, id: string): Promise<Agent> {
  const { agent, role } = await accessAgent(ctx, actor, id);
  return only(await presentAgents(ctx, actor, role, agent.workspaceId, [agent]));
}

export function announceAgent(ctx: Context, { id, workspaceId }: { id: string; workspaceId: string }): void {
  markStale(ctx, rooms.workspace(workspaceId), agentApi.list, { id: workspaceId });
  markStale(ctx, rooms.workspace(workspaceId), agentApi.get, { id });
}
