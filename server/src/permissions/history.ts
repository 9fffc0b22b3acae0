import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { permissionApi, type PermissionChange, type PermissionSetting } from '@aiteam/contract/permissions';
import { and, desc, eq, isNull, lt, or } from 'drizzle-orm';
import { accessAsManager } from '../agents/policy';
import type { AgentRow } from '../agents/tables';
import { inReadableChannel } from '../channels/policy';
import type { Actor, Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { newId } from '../platform/ids';
import { toPage } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { permissionChanges } from './tables';

export async function recordChanges(
  ctx: Context,
  actor: Actor,
  agent: Pick<AgentRow, 'id' | 'workspaceId'>,
  settings: PermissionSetting[],
): Promise<void> {
  if (settings.length === 0) return;
  await ctx.db.insert(permissionChanges).values(
    settings.map((setting) => ({
      id: newId(),
      agentId: agent.id,
      actorId: actor.id,
      channelId: setting.name === 'channel' ? setting.channelId : null,
      setting,
      createdAt: timestamp(ctx.clock),
    })),
  );
  markStale(ctx, rooms.workspace(agent.workspaceId), permissionApi.history, { id: agent.id });
}

const settingsOf = (agent: AgentRow): PermissionSetting[] => [
  { name: 'paused', value: agent.pausedAt !== null },
  { name: 'canClaimTasks', value: agent.canClaimTasks },
  { name: 'computerId', value: agent.computerId },
  { name: 'canUseComputer', value: agent.canUseComputer },
  { name: 'onlyWhenAddressed', value: agent.onlyWhenAddressed },
  { name: 'dailyCreditCap', value: agent.dailyCreditCap },
];

export function changedSettings(before: AgentRow, after: AgentRow): PermissionSetting[] {
  const earlier = settingsOf(before);
  return settingsOf(after).filter(({ value }, index) => value !== earlier[index]?.value);
}

export async function listChanges(
  ctx: Context,
  actor: Person,
  agentId: string,
  { cursor, limit }: QueryOf<typeof permissionApi.history>,
): Promise<List<PermissionChange>> {
  const { workspaceId } = await accessAsManager(ctx, actor, agentId);
  const { id, channelId } = permissionChanges;
  const rows = await ctx.db
    .select()
    .from(permissionChanges)
    .where(
      and(
        eq(permissionChanges.agentId, agentId),
        or(isNull(channelId), inReadableChannel(actor, workspaceId, channelId)),
        when(cursor, (last) => lt(id, last)),
      ),
    )
    .orderBy(desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.id);
}
