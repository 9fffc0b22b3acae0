import { workspaceApi } from '@aiteam/contract/workspaces';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApi } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { OfflineLine } from '@/components/OfflineLine';
import { Pressable } from '@/components/Pressable';
import { QueryView } from '@/components/QueryView';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import { openJoinWorkspace } from '@/screens/invites/JoinSheet';
import { useWorkspaceUnread } from '@/state/unread';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { makeStyles, radius, size, space } from '@/theme';
import { openCreateWorkspace } from './CreateWorkspaceSheet';
import { MyRequests } from './MyRequests';
import { WorkspaceRow } from './WorkspaceRow';

const UNDER_THE_SWITCHER = { x: space.sm, y: size.header };

function SwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<SheetHandle>(null);
  const currentId = useWorkspaceId();
  const workspaces = useApi(workspaceApi.list);
  const closeThen = (action: () => void) => sheet.current?.close(action);
  return (
    <Sheet
      ref={sheet}
      layout="rows"
      title={t('workspaces.title')}
      anchor={UNDER_THE_SWITCHER}
      onClose={onClose}
    >
      <QueryView query={workspaces}>
        {({ items }) =>
          items.map((workspace) => (
            <WorkspaceRow
              key={workspace.id}
              workspace={workspace}
              current={workspace.id === currentId}
              onPress={() => closeThen(() => switchTo('Home', { workspaceId: workspace.id }))}
            />
          ))
        }
      </QueryView>
      <MyRequests />
      <View style={styles.actions}>
        <ListRow icon="add" title={t('workspaces.create')} onPress={() => closeThen(openCreateWorkspace)} />
        <ListRow
          icon="enter-outline"
          title={t('workspaces.join')}
          onPress={() => closeThen(openJoinWorkspace)}
        />
      </View>
    </Sheet>
  );
}

/** Names the open workspace. Its badge counts what is unread in the others. */
export function WorkspaceSwitcher(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspaceId = useWorkspaceId();
  const { name = '', iconUrl } = useWorkspace() ?? {};
  const elsewhere = Object.entries(useWorkspaceUnread()).reduce(
    (sum, [id, count]) => (id === workspaceId ? sum : sum + count),
    0,
  );
  const label = t('workspaces.switch', { name });
  return (
    <Pressable
      testID="workspace-switcher"
      aria-label={elsewhere > 0 ? t('nav.withBadge', { name: label, count: elsewhere }) : label}
      onPress={() => openSheet((close) => <SwitcherSheet onClose={close} />)}
      style={styles.switcher}
    >
      <Avatar square name={name} imageUrl={iconUrl} />
      <View style={styles.names}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <OfflineLine />
      </View>
      <Icon name="chevron-down" size={16} />
      <Badge count={elsewhere} testID="workspace-switcher-badge" />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: { marginTop: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  switcher: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  names: { flexShrink: 1 },
}));
