import type { AgentPermissions } from '@aiteam/contract/agents';

export const GRANTS = ['none', 'read', 'post'] as const;
export type Grant = (typeof GRANTS)[number];

type ChannelAccess = Pick<AgentPermissions, 'canReadChannelIds' | 'canPostChannelIds'>;

export function grantOf({ canReadChannelIds, canPostChannelIds }: ChannelAccess, channelId: string): Grant {
  if (canPostChannelIds.includes(channelId)) return 'post';
  return canReadChannelIds.includes(channelId) ? 'read' : 'none';
}

export function withGrant(access: ChannelAccess, channelId: string, grant: Grant): ChannelAccess {
  const updated = (ids: string[], allowed: boolean) =>
    ids.filter((id) => id !== channelId).concat(allowed ? [channelId] : []);
  return {
    canReadChannelIds: updated(access.canReadChannelIds, grant !== 'none'),
    canPostChannelIds: updated(access.canPostChannelIds, grant === 'post'),
  };
}
