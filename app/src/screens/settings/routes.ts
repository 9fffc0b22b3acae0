import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Settings: InWorkspace;
  }
}

export const settingsRoutes = defineRoutes({
  Settings: { path: 'w/:workspaceId/settings', load: () => import('./SettingsScreen') },
});
