import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { LayerHost } from '@/components/LayerHost';
import { ROOT_LAYER } from '@/components/layers';
import { navigationRef } from '@/navigation/navigate';
import { routeTable } from '@/navigation/routes';
import { TABS } from '@/navigation/types';
import { Providers } from '@/Providers';
import { workspace } from './fixtures';
import { startServices } from './harness';

function FirstScreenOnly(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return <NavigationContent>{descriptors[state.routes[0].key].render()}</NavigationContent>;
}

const Stack = createNavigatorFactory(FirstScreenOnly)();
const Nothing = () => null;

/** Renders a screen or a part of one, signed in and connected. Navigation is recorded for `currentRoute`. */
export async function renderScreen(ui: ReactElement, { services = [] } = {}) {
  await startServices(services);
  const wrapper = ({ children }) => (
    <Providers>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name={TABS} initialParams={{ workspaceId: workspace.id }}>
            {() => children}
          </Stack.Screen>
          {[...routeTable.keys()].map((name) => (
            <Stack.Screen key={name} name={name} component={Nothing} />
          ))}
        </Stack.Navigator>
        <LayerHost layer={ROOT_LAYER} />
      </NavigationContainer>
    </Providers>
  );
  const view = render(ui, { wrapper });
  await act(async () => {});
  return view;
}

export const currentRoute = () => navigationRef.getCurrentRoute();
