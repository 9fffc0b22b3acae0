import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Ledger: InWorkspace;
  }
}

export const creditsRoutes = defineRoutes({
  Ledger: { path: 'w/:workspaceId/credits', load: () => import('./LedgerScreen') },
});
