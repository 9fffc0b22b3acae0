import { lazy, type ComponentType } from 'react';
import { routeTable } from './routes';
import type { Route } from './types';

const components = new Map<Route<object>, ComponentType<object>>();

export function componentOf(route: Route<object>): ComponentType<object> {
  const component = components.get(route) ?? lazy(route.load);
  components.set(route, component);
  return component;
}

/** React remembers that a lazy component failed to load, so a retry needs a new one. */
export function forgetComponent(route: Route<object>): void {
  components.delete(route);
}

/** Fetches every screen in the background, so that each opens at once, and still opens after going offline. */
export async function preloadScreens(): Promise<void> {
  for (const route of routeTable.values()) {
    const [loaded] = await Promise.allSettled([route.load()]);
    if (loaded.status === 'fulfilled' && !components.has(route)) components.set(route, loaded.value.default);
  }
}
