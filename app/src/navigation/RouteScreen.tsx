import type { NavigationProp, ParamListBase, RouteProp } from '@react-navigation/native';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, type ReactElement } from 'react';
import { ScreenFrameContext, type ScreenFrame } from '@/components/screenFrame';
import { MeContext } from '@/state/session';
import { WorkspaceContext } from '@/state/workspace';
import { useLayout } from '@/theme';
import { isTab } from './destinations';
import { LazyScreen } from './LazyScreen';
import { MainRouteContext } from './navigate';
import { routeTable } from './routes';
import { workspaceIdOf } from './types';

export interface Placement {
  /** How many screens lie under each, by its key. A panel counts only other panels. */
  depths: Record<string, number>;
  panel?: { key: string; close: () => void };
}

export const PlacementContext = createContext<Placement>({ depths: {} });

interface Props {
  route: RouteProp<ParamListBase>;
  navigation: NavigationProp<ParamListBase>;
}

/** Turns a navigator's route into the screen that its area declared. */
export function RouteScreen({ route, navigation }: Props): ReactElement {
  const definition = routeTable.get(route.name);
  if (!definition) throw new Error(`No screen is named ${route.name}`);

  const phone = useLayout() === 'phone';
  const tabsWorkspaceId = useContext(WorkspaceContext);
  const { depths, panel } = useContext(PlacementContext);
  const isMain = useContext(MainRouteContext)?.name === route.name;
  const visible = useIsFocused() || isMain;
  const tab = isTab(route.name);
  const workspaceId = tab ? tabsWorkspaceId : (workspaceIdOf(route) ?? null);
  const hasBack = (depths[route.key] ?? 0) > (definition.inSidebar && !phone ? 1 : 0);
  const onClose = panel?.key === route.key ? panel.close : undefined;

  const setTitle = useCallback((title: string) => navigation.setOptions({ title }), [navigation]);
  const frame = useMemo<ScreenFrame>(
    () => ({
      visible,
      aboveTabs: tab && phone,
      onBack: hasBack ? () => navigation.goBack() : undefined,
      onClose,
      setTitle,
    }),
    [visible, tab, phone, hasBack, navigation, onClose, setTitle],
  );

  const screen = useMemo(() => {
    const params: Record<string, unknown> = { ...route.params, workspaceId };
    // Another id in the path is another thing, which must not inherit this one's state.
    const key = definition.path.replace(/:(\w+)/g, (_, name: string) => String(params[name]));
    return <LazyScreen key={key} definition={definition} params={params} />;
  }, [definition, route.params, workspaceId]);

  // A public screen, such as an invite, can open on top of one that needs an account.
  const mayShow = useContext(MeContext) !== null || definition.public;
  return (
    <WorkspaceContext value={workspaceId}>
      <ScreenFrameContext value={frame}>{mayShow && screen}</ScreenFrameContext>
    </WorkspaceContext>
  );
}
