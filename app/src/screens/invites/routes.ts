import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Invite: { token: string };
    ActiveInvites: InWorkspace;
  }
}

export const invitesRoutes = defineRoutes({
  Invite: { path: 'invite/:token', load: () => import('./InviteScreen'), public: true },
  ActiveInvites: { path: 'w/:workspaceId/invites', load: () => import('./ActiveInvitesScreen') },
});
