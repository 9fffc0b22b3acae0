import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { LayerHost } from '@/components/LayerHost';
import { closeAllSheets, ROOT_LAYER } from '@/components/layers';
import { preloadLanguages } from '@/i18n';
import { useTranslation } from '@/i18n/translation';
import { preloadLater, preloadOnFirstUse } from '@/platform/preload';
import { useSession } from '@/state/session';
import { useCurrentWorkspace } from '@/state/workspace';
import { useLayout, useTheme } from '@/theme';
import { isTab } from './destinations';
import { linking } from './linking';
import { navigationRef, switchTo } from './navigate';
import { PanelStack } from './PanelStack';
import { RouteScreen } from './RouteScreen';
import { routeTable } from './routes';
import { preloadScreens } from './screenCode';
import { Tabs } from './Tabs';
import { TABS } from './types';

const stackNames = [...routeTable.keys()].filter((name) => !isTab(name));

/** Leaves nothing of an account on screen for whoever signs in next. */
function clearOnSignOut(): () => void {
  return useSession.subscribe(({ session }, { session: previous }) => {
    if (!previous || previous.user.id === session?.user.id) return;
    closeAllSheets();
    switchTo('Workspaces', {});
  });
}

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const phone = useLayout() === 'phone';
  const [lastWorkspaceId] = useState(() => useCurrentWorkspace.getState().id);
  const theme = useMemo<NavigationTheme>(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.card } }),
    [dark, colors],
  );

  useEffect(clearOnSignOut, []);
  useEffect(() => preloadLater(preloadScreens), []);
  useEffect(() => preloadOnFirstUse(preloadLanguages), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) =>
          options?.title ? t('nav.pageTitle', { screen: String(options.title) }) : t('nav.appName'),
      }}
    >
      <PanelStack.Navigator
        initialRouteName={lastWorkspaceId ? TABS : 'Workspaces'}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(!phone && { animation: 'none' }) }}
      >
        <PanelStack.Screen name={TABS} component={Tabs} initialParams={{ workspaceId: lastWorkspaceId }} />
        {stackNames.map((name) => (
          <PanelStack.Screen key={name} name={name} component={RouteScreen} />
        ))}
      </PanelStack.Navigator>
      <LayerHost layer={ROOT_LAYER} />
    </NavigationContainer>
  );
}
