import { messageApi } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { setPinned } from './messageActions';
import { MessagePreview } from './MessagePreview';
import { useChannelLabel } from './useChannelLabel';

export default function PinnedScreen({ channelId }: RouteParams['Pinned']): ReactElement {
  const { t } = useTranslation();
  const pins = usePagedApi(messageApi.pinned, { params: { id: channelId } });
  return (
    <Screen width="column" title={t('messages.pinnedTitle')} subtitle={useChannelLabel(channelId)}>
      <PagedList
        query={pins}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MessagePreview
            message={item}
            action={
              <IconButton
                icon="pin"
                tone="warning"
                label={t('messages.unpin')}
                onPress={() => void setPinned(item, false)}
              />
            }
          />
        )}
        empty={
          <EmptyState icon="pin-outline" title={t('messages.noPins')} message={t('messages.noPinsHint')} />
        }
      />
    </Screen>
  );
}
