import { channelApi } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, useApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/PagedList';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import { useChannels } from '@/screens/channels/useChannels';
import { correctUnread } from '@/state/unread';
import { space } from '@/theme';
import { ConversationRow } from './ConversationRow';
import { useUnreadConversations } from './useUnreadConversations';

export default function UnreadScreen(): ReactElement {
  const { t } = useTranslation();
  const channels = useChannels();
  const counts = useApi(channelApi.unread);
  const conversations = useUnreadConversations(channels.data);
  const markRead = useAction(channelApi.markRead, { onSuccess: (unread) => correctUnread([unread]) });

  function markAllRead(): void {
    for (const { channelId, lastSeq } of conversations)
      markRead.mutate({ params: { id: channelId }, body: { seq: lastSeq } });
  }

  return (
    <Screen
      title={t('home.unread')}
      width="column"
      actions={
        conversations.length > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('home.markAllRead')}
            disabled={markRead.isPending}
            onPress={markAllRead}
          />
        )
      }
    >
      <QueryView<unknown> query={channels.data ? counts : channels}>
        {() =>
          conversations.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('home.caughtUp')}
              message={t('home.caughtUpHint')}
            />
          ) : (
            <List
              data={conversations}
              keyExtractor={({ channelId }) => channelId}
              contentContainerStyle={styles.content}
              renderItem={({ item }) => (
                <ConversationRow channel={item.channel} unreadCount={item.unreadCount} />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.sm } });
