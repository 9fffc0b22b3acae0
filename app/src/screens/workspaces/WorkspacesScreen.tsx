import { workspaceApi } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { anchorOf, showMenu } from '@/components/menu';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import { deleteAccount } from '@/screens/auth/deleteAccount';
import { openJoinWorkspace } from '@/screens/invites/JoinSheet';
import { pickLanguage } from '@/screens/settings/pickLanguage';
import { signOut } from '@/state/account';
import { useMe } from '@/state/session';
import { space } from '@/theme';
import { openCreateWorkspace } from './CreateWorkspaceSheet';
import { MyRequests } from './MyRequests';
import { WorkspaceRow } from './WorkspaceRow';

export default function WorkspacesScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const workspaces = useApi(workspaceApi.list);

  // Settings belongs to a workspace, so someone who has none finds these here.
  function showAccountMenu(event: GestureResponderEvent): void {
    showMenu({
      anchor: anchorOf(event),
      items: [
        { icon: 'language', label: t('settings.language'), onPress: pickLanguage },
        { icon: 'log-out-outline', label: t('auth.signOut'), onPress: signOut },
        { icon: 'trash-outline', label: t('account.delete'), destructive: true, onPress: deleteAccount },
      ],
    });
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button icon="add" label={t('workspaces.create')} onPress={openCreateWorkspace} style={styles.button} />
      <Button
        variant="secondary"
        icon="enter-outline"
        label={t('workspaces.join')}
        onPress={openJoinWorkspace}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen
      scroll
      title={t('workspaces.title')}
      subtitle={t('workspaces.signedInAs', { name: me.displayName })}
      actions={<IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showAccountMenu} />}
    >
      <MyRequests title={t('workspaces.requests')} />
      <QueryView
        query={workspaces}
        empty={
          <EmptyState
            icon="people-circle-outline"
            title={t('workspaces.emptyTitle')}
            message={t('workspaces.emptyMessage')}
          >
            <View style={styles.afterMessage}>{buttons}</View>
          </EmptyState>
        }
      >
        {({ items }) => (
          <>
            <SectionCard title={t('workspaces.yours')}>
              {items.map((workspace) => (
                <WorkspaceRow
                  key={workspace.id}
                  workspace={workspace}
                  onPress={() => switchTo('Home', { workspaceId: workspace.id })}
                />
              ))}
            </SectionCard>
            {buttons}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, flexBasis: 220 },
  afterMessage: { alignSelf: 'stretch', marginTop: space.lg },
});
