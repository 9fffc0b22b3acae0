import type { ComponentType } from 'react';

/** Every screen's params, by its name. Each area adds its own in `screens/<area>/routes.ts`. */
export interface RouteParams {
  Workspaces: Record<never, never>;
}

export type RouteName = keyof RouteParams;

export interface InWorkspace {
  workspaceId: string;
}

export interface Route<Params> {
  /** Under `/app/`. A param that is not named in it goes in the query string. Params are always strings. */
  path: string;
  /** The screen, which gets its params as props. */
  load: () => Promise<{ default: ComponentType<Params> }>;
  /** From 1200 px it opens as a panel beside any of these screens. */
  beside?: RouteName[];
  /** The sidebar leads to it, so it has no back button while the sidebar shows. */
  inSidebar?: boolean;
  /** Opens without an account. */
  public?: boolean;
  /** For a destination: the number on its tab and its sidebar row. */
  useBadge?: () => number;
}

export type Routes<Name extends RouteName> = { [Key in Name]: Route<RouteParams[Key]> };

export function defineRoutes<Name extends RouteName = never>(routes: Routes<Name>): Routes<Name> {
  return routes;
}

/** The route that holds the tabs, at the bottom of every workspace's stack. */
export const TABS = 'Tabs';

export const WORKSPACE_PATH = 'w/:workspaceId';

export const workspaceIdOf = (route: { params?: object } | undefined): string | undefined =>
  (route?.params as Partial<InWorkspace> | undefined)?.workspaceId;
