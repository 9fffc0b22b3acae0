import { workspaceApi } from '@aiteam/contract/workspaces';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApi } from '@/api';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WorkspaceGone } from '@/screens/workspaces/WorkspaceGone';
import { useSession } from '@/state/session';
import { useCurrentWorkspace, WorkspaceContext } from '@/state/workspace';
import { useLayout, useTheme } from '@/theme';
import { Overlays } from './Overlays';
import { routeTable } from './routes';
import { Sidebar } from './Sidebar';
import { RouteTableContext } from './useDestination';

interface Props {
  workspaceId: string | undefined;
  isPublic: boolean | undefined;
  children: ReactNode;
}

/** What surrounds the screens. Sign-in takes their place without changing the URL, so a link survives it. */
export function Shell({ workspaceId, isPublic, children }: Props): ReactElement {
  const { colors } = useTheme();
  const phone = useLayout() === 'phone';
  const userId = useSession(({ session }) => session?.user.id);
  const { data: isMember = true, isFetching } = useApi(workspaceApi.list, {
    enabled: userId !== undefined,
    select: ({ items }) => items.some(({ id }) => id === workspaceId),
  });

  useLayoutEffect(() => {
    if (userId && workspaceId && isMember) useCurrentWorkspace.setState({ id: workspaceId });
  }, [userId, workspaceId, isMember]);

  if (!userId && !isPublic) return <SignInScreen />;
  if (workspaceId && !isMember) return <WorkspaceGone checking={isFetching} />;
  return (
    <WorkspaceContext value={workspaceId ?? null}>
      <SafeAreaView edges={['left', 'right']} style={[styles.fill, { backgroundColor: colors.card }]}>
        <RouteTableContext value={routeTable}>
          <View style={styles.columns}>
            {workspaceId && !phone ? <Sidebar key={workspaceId} /> : null}
            {children}
          </View>
        </RouteTableContext>
        {workspaceId ? <Overlays /> : null}
      </SafeAreaView>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, columns: { flex: 1, flexDirection: 'row' } });
