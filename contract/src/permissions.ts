import * as z from 'zod';
import { Agent, type AgentPermissions } from './agents';
import { endpoint } from './endpoint';
import { Count, Id, listOf, pageQuery, Timestamp } from './fields';

export const ChannelGrant = z.enum(['none', 'read', 'post']);
export type ChannelGrant = z.infer<typeof ChannelGrant>;

type ChannelAccess = Pick<AgentPermissions, 'canReadChannelIds' | 'canPostChannelIds'>;

export function grantOf(
  { canReadChannelIds, canPostChannelIds }: ChannelAccess,
  channelId: string,
): ChannelGrant {
  if (canPostChannelIds.includes(channelId)) return 'post';
  return canReadChannelIds.includes(channelId) ? 'read' : 'none';
}

export function withGrant(access: ChannelAccess, channelId: string, grant: ChannelGrant): ChannelAccess {
  const updated = (ids: string[], allowed: boolean) =>
    ids.filter((id) => id !== channelId).concat(allowed ? [channelId] : []);
  return {
    canReadChannelIds: updated(access.canReadChannelIds, grant !== 'none'),
    canPostChannelIds: updated(access.canPostChannelIds, grant === 'post'),
  };
}

/** A setting, with the value that it was given. */
export const PermissionSetting = z.union([
  z.object({ name: z.literal('channel'), channelId: Id, value: ChannelGrant }),
  z.object({
    name: z.enum(['canClaimTasks', 'canUseComputer', 'onlyWhenAddressed', 'paused']),
    value: z.boolean(),
  }),
  z.object({ name: z.literal('dailyCreditCap'), value: Count.nullable() }),
  z.object({ name: z.literal('computerId'), value: Id.nullable() }),
]);
export type PermissionSetting = z.infer<typeof PermissionSetting>;

export const PermissionChange = z
  .object({ id: Id, actorId: Id, setting: PermissionSetting, createdAt: Timestamp })
  .meta({ id: 'PermissionChange' });
export type PermissionChange = z.infer<typeof PermissionChange>;

export const permissionApi = {
  grant: endpoint({
    method: 'PUT',
    path: '/agents/{id}/channels/{channelId}',
    summary: "Set an agent's access to one channel that you can see, as its owner or an admin",
    body: z.object({ access: ChannelGrant }),
    response: Agent,
  }),
  history: endpoint({
    method: 'GET',
    path: '/agents/{id}/permission-changes',
    summary: "Who changed an agent's permissions, newest first, without the channels that you cannot see",
    query: pageQuery(Id),
    response: listOf(PermissionChange),
  }),
  spending: endpoint({
    method: 'GET',
    path: '/agents/{id}/spending',
    summary: "What counts against an agent's daily cap, as its owner or an admin",
    response: z.object({ credits: Count.describe('Billed in the last 24 hours') }),
  }),
};
