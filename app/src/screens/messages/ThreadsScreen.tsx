import { threadApi } from '@aiteam/contract/threads';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { useTranslation } from '@/i18n/translation';
import { openThread } from '@/navigation/openMessage';
import type { RouteParams } from '@/navigation/types';
import { space } from '@/theme';
import { MessagePreview } from './MessagePreview';
import { ReplyCount } from './ReplyCount';
import { useChannelLabel } from './useChannelLabel';

export default function ThreadsScreen({ channelId }: RouteParams['Threads']): ReactElement {
  const { t } = useTranslation();
  const threads = usePagedApi(threadApi.list, { params: { id: channelId } });
  return (
    <Screen width="column" title={t('messages.threadsTitle')} subtitle={useChannelLabel(channelId)}>
      <PagedList
        query={threads}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item: { message, following } }) => (
          <MessagePreview
            message={message}
            onOpen={openThread}
            footer={
              <View style={styles.footer}>
                <ReplyCount message={message} />
                {following && <Tag icon="notifications-outline" label={t('messages.following')} />}
              </View>
            }
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.noThreads')}
            message={t('messages.noThreadsHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xs,
  },
});
