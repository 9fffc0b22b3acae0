import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { isTab } from './destinations';
import { routeTable } from './routes';
import { TABS, WORKSPACE_PATH, workspaceIdOf } from './types';

const paths = [...routeTable].map(([name, { path }]) => [name, path] as const);
const tabPaths = paths
  .filter(([name]) => isTab(name))
  .map(([name, path]) => [name, path.slice(WORKSPACE_PATH.length + 1)] as const);

export const linking: LinkingOptions<{ [TABS]: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['aiteam://'],
  // React Navigation's own gives up after 150 ms, and a slow start would lose the link that caused it.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    path: 'app',
    screens: {
      [TABS]: { path: WORKSPACE_PATH, screens: Object.fromEntries<string>(tabPaths) },
      ...Object.fromEntries(paths.filter(([name]) => !isTab(name))),
    },
  },

  // A link into a workspace gets that workspace's tabs under it, so that Back has somewhere to go.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [route] = state?.routes ?? [];
    const workspaceId = workspaceIdOf(route);
    if (!route || !workspaceId || route.name === TABS) return state;
    return { index: 1, routes: [{ name: TABS, params: { workspaceId } }, route] };
  },
};
