import { CommonActions, createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { isTab } from './destinations';
import { TABS, workspaceIdOf, type RouteName, type RouteParams } from './types';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

function open(name: RouteName, params: object, keepStack: boolean): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const workspaceId = workspaceIdOf({ params });
  const [bottom] = state.routes;
  const isHere = bottom?.name === TABS && workspaceIdOf(bottom) === workspaceId;

  if (isTab(name)) {
    const tabParams = { workspaceId, screen: name, params: { ...params, workspaceId: undefined } };
    if (isHere) navigationRef.dispatch(CommonActions.navigate(TABS, tabParams, { pop: true }));
    else navigationRef.resetRoot({ routes: [{ name: TABS, params: tabParams }] });
    return;
  }
  if (keepStack && (isHere || !workspaceId)) {
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
    return;
  }
  const below = workspaceId ? [isHere ? bottom : { name: TABS, params: { workspaceId } }] : [];
  const same =
    isHere &&
    state.routes.find((route) => route.name === name && route.params && isSame(route.params, params));
  const routes = [...below, same || { name, params }];
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes } as never));
}

const isSame = (a: object, b: object): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * Opens a screen over the current one, switching workspace if need be. If a screen of that name is already
 * open, it goes back to that one with the new params.
 */
export function navigate<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
  open(name, params, true);
}

/** Opens a screen in place of all that are open, as a menu does. */
export function switchTo<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
  open(name, params, false);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export interface MainRoute {
  name: string;
  params?: object;
}

export const MainRouteContext = createContext<MainRoute | undefined>(undefined);

/** The params of the screen in the main area, if it is this one. For marking a sidebar row as selected. */
export function useOpenParams<Name extends RouteName>(name: Name): RouteParams[Name] | undefined {
  const route = useContext(MainRouteContext);
  return route?.name === name ? ((route.params ?? {}) as RouteParams[Name]) : undefined;
}
