import { defineRoutes } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    DeviceLink: { code: string };
    Setup: { code: string };
  }
}

export const authRoutes = defineRoutes({
  DeviceLink: { path: 'link/:code', load: () => import('./DeviceLinkScreen'), public: true },
  Setup: { path: 'setup/:code', load: () => import('./SetupScreen'), public: true },
});
