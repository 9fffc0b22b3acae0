import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { WorkspaceContext } from '@/state/workspace';
import { makeStyles, size, space, useLayout } from '@/theme';
import { iconOf, tabs, type Destination } from './destinations';
import { RouteScreen } from './RouteScreen';
import { workspaceIdOf } from './types';
import { useDestination } from './useDestination';

const BottomTabs = createBottomTabNavigator();

function Tab({ destination, selected }: { destination: Destination; selected: boolean }): ReactElement {
  const styles = useStyles();
  const { label, spokenLabel, badge, open } = useDestination(destination);
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={spokenLabel}
      testID={`nav-${destination.name}`}
      onPress={open}
      style={styles.tab}
    >
      <Icon name={iconOf(destination, selected)} size={24} tone={tone} />
      <Text variant="micro" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </Pressable>
  );
}

/** A workspace's tab screens. On a wide screen the sidebar switches between them instead of a bar. */
export function Tabs({ route }: { route: RouteProp<ParamListBase> }): ReactElement {
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const workspaceId = workspaceIdOf(route) ?? null;
  return (
    <WorkspaceContext value={workspaceId}>
      <BottomTabs.Navigator
        key={workspaceId}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) =>
          phone && (
            <SafeAreaView role="tablist" edges={['bottom']} style={styles.bar}>
              {tabs.map((tab, index) => (
                <Tab key={tab.name} destination={tab} selected={index === state.index} />
              ))}
            </SafeAreaView>
          )
        }
      >
        {tabs.map(({ name }) => (
          <BottomTabs.Screen key={name} name={name} component={RouteScreen} />
        ))}
      </BottomTabs.Navigator>
    </WorkspaceContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    // Nearly even, with room for one long word such as Einstellungen.
    minWidth: '17%',
    paddingHorizontal: 2,
    minHeight: size.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
}));
