import { defineRoutes } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Invite: { token: string };
  }
}

export const invitesRoutes = defineRoutes({
  Invite: { path: 'invite/:token', load: () => import('./InviteScreen'), public: true },
});
