import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    BrowseChannels: InWorkspace;
    ChannelMembers: InWorkspace & { channelId: string };
    ChannelSettings: InWorkspace & { channelId: string };
  }
}

export const channelsRoutes = defineRoutes({
  BrowseChannels: {
    path: 'w/:workspaceId/browse',
    load: () => import('./BrowseChannelsScreen'),
    inSidebar: true,
  },
  ChannelMembers: {
    path: 'w/:workspaceId/channels/:channelId/members',
    load: () => import('./ChannelMembersScreen'),
    beside: ['Channel'],
  },
  ChannelSettings: {
    path: 'w/:workspaceId/channels/:channelId/settings',
    load: () => import('./ChannelSettingsScreen'),
    beside: ['Channel'],
  },
});
