import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  StackActions,
  useLocale,
  useNavigationBuilder,
  type NavigationProp,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  StackView,
  type StackNavigationEventMap,
  type StackNavigationOptions,
  type StackNavigatorProps,
} from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, size, useLayout } from '@/theme';
import { HistoryRouter } from './historyRouter';
import { MainRouteContext, type MainRoute } from './navigate';
import { PlacementContext, type Placement } from './RouteScreen';
import { routeTable } from './routes';
import { Shell } from './Shell';
import { TABS, workspaceIdOf } from './types';

type State = StackNavigationState<ParamListBase>;
type Entry = State['routes'][number];

const nameOf = (route: Entry): string =>
  route.name === TABS ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name;

/** How many of the stack's routes stay in the main area: all but those on top that open beside the one below them. */
function mainCount(routes: Entry[]): number {
  const opensBeside = (panel: Entry, main: Entry) =>
    routeTable.get(panel.name)?.beside?.some((name) => name === nameOf(main));
  return (
    routes.findIndex((main, index) => routes.slice(index + 1).every((panel) => opensBeside(panel, main))) + 1
  );
}

/** A stack whose top screen becomes a panel beside the one below it, where there is room. */
function PanelStackNavigator(props: StackNavigatorProps): ReactElement {
  const styles = useStyles();
  const { direction } = useLocale();
  const split = useLayout() === 'split';
  const { state, describe, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackNavigationOptions,
    StackNavigationEventMap
  >(HistoryRouter, props);

  const { mainState, mainRoute, placement } = useMemo(() => {
    const count = split ? mainCount(state.routes) : state.routes.length;
    const routes = state.routes.slice(0, count);
    const panels = state.routes.slice(count);
    const main = routes.at(-1);
    const top = panels.at(-1);
    return {
      mainState: { ...state, routes, index: count - 1 },
      mainRoute: (main && { name: nameOf(main), params: main.params }) satisfies MainRoute | undefined,
      placement: {
        depths: Object.fromEntries(
          [routes, panels].flatMap((stack) => stack.map(({ key }, depth) => [key, depth])),
        ),
        panel: top && { key: top.key, close: () => navigation.dispatch(StackActions.pop(panels.length)) },
      } satisfies Placement,
    };
  }, [state, split, navigation]);

  return (
    <NavigationContent>
      <MainRouteContext value={mainRoute}>
        <PlacementContext value={placement}>
          <Shell
            workspaceId={workspaceIdOf(mainRoute)}
            isPublic={routeTable.get(mainRoute?.name ?? '')?.public}
          >
            <View role="main" style={styles.main}>
              <StackView
                direction={direction}
                state={mainState}
                describe={describe}
                descriptors={descriptors}
                navigation={navigation}
              />
            </View>
            {placement.panel && (
              <View role="complementary" style={styles.panel}>
                {descriptors[placement.panel.key]?.render()}
              </View>
            )}
          </Shell>
        </PlacementContext>
      </MainRouteContext>
    </NavigationContent>
  );
}

export const PanelStack = createNavigatorFactory(PanelStackNavigator)() as TypedNavigator<{
  ParamList: ParamListBase;
  NavigatorID: undefined;
  State: State;
  ScreenOptions: StackNavigationOptions;
  EventMap: StackNavigationEventMap;
  NavigationList: Record<string, NavigationProp<ParamListBase>>;
  Navigator: typeof PanelStackNavigator;
}>;

const useStyles = makeStyles(({ colors }) => ({
  main: { flex: 1, overflow: 'hidden' },
  panel: { width: size.panel, borderLeftWidth: 1, borderColor: colors.border },
}));
