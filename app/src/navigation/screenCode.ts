import { useEffect, useState, type ComponentType } from 'react';
import { preloadToasts } from '@/platform/toasts';
import HomeScreen from '@/screens/home/HomeScreen';
import WorkspacesScreen from '@/screens/workspaces/WorkspacesScreen';
import { routeTable } from './routes';
import type { Route } from './types';

/** The app starts on one of these, so they come with it. */
const FIRST_SCREENS = { Home: HomeScreen, Workspaces: WorkspacesScreen };

const loaded = new Map(
  Object.entries(FIRST_SCREENS).map(([name, screen]) => [
    routeTable.get(name),
    screen as ComponentType<object>,
  ]),
);

async function load(route: Route<object>): Promise<void> {
  loaded.set(route, (await route.load()).default);
}

/**
 * A screen's component once its code has loaded; throws if it cannot be. React's `lazy` would hold a
 * placeholder for 300 ms, and never try again after a failure.
 */
export function useScreenCode(route: Route<object>): ComponentType<object> | undefined {
  const [outcome, setOutcome] = useState<PromiseSettledResult<void>>();
  const component = loaded.get(route);
  useEffect(() => {
    if (!component) void Promise.allSettled([load(route)]).then(([result]) => setOutcome(result));
  }, [route, component]);
  if (outcome?.status === 'rejected') throw outcome.reason;
  return component;
}

/** Fetches every screen, one by one, so that each opens at once and still opens after going offline. */
export async function preloadScreens(): Promise<void> {
  await Promise.allSettled([preloadToasts()]);
  for (const route of routeTable.values()) await Promise.allSettled([load(route)]);
}
