import { activityApi } from '@aiteam/contract/activity';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { patchItems, refresh, useAction, usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { ApprovalRequests } from '@/screens/computers/ApprovalRequests';
import { useApprovalCount } from '@/screens/computers/useApprovals';
import { ActivityRow } from './ActivityRow';
import { useUnreadActivity } from './useUnreadActivity';

export default function ActivityScreen({ workspaceId }: RouteParams['Activity']): ReactElement {
  const { t } = useTranslation();
  const params = { id: workspaceId };
  const activity = usePagedApi(activityApi.list, { params });
  const unread = useUnreadActivity();
  const approvals = useApprovalCount();
  const { mutate } = useAction(activityApi.markRead, {
    onSettled: () => Promise.all([refresh(activityApi.list, params), refresh(activityApi.unread, params)]),
  });

  /** Marks one row read, or all of them. */
  function markRead(refId?: string): void {
    patchItems(activityApi.list, params, (items) =>
      items.map((item) => (!refId || item.refId === refId ? { ...item, unread: false } : item)),
    );
    mutate({ params, body: { refIds: refId ? [refId] : undefined } });
  }

  return (
    <Screen
      width="column"
      title={t('nav.activity')}
      actions={
        unread > 0 && (
          <IconButton icon="checkmark-done" label={t('activity.markAllRead')} onPress={() => markRead()} />
        )
      }
    >
      <PagedList
        query={activity}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ActivityRow item={item} onRead={markRead} />}
        ListHeaderComponent={ApprovalRequests}
        empty={
          approvals > 0 ? (
            <ScrollView>
              <ApprovalRequests />
            </ScrollView>
          ) : (
            <EmptyState
              icon="notifications-outline"
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
