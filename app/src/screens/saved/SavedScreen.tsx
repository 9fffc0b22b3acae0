import { savedApi } from '@aiteam/contract/saved';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { setSaved } from '@/screens/messages/messageActions';
import { MessagePreview } from '@/screens/messages/MessagePreview';

export default function SavedScreen({ workspaceId }: RouteParams['Saved']): ReactElement {
  const { t } = useTranslation();
  const saves = usePagedApi(savedApi.list, { params: { id: workspaceId } });
  return (
    <Screen width="column" title={t('nav.saved')}>
      <PagedList
        query={saves}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item: { message } }) => (
          <MessagePreview
            showChannel
            message={message}
            action={
              <IconButton
                icon="bookmark"
                tone="accent"
                label={t('saved.remove')}
                onPress={() => void setSaved(message, false)}
              />
            }
          />
        )}
        empty={<EmptyState icon="bookmark-outline" title={t('saved.empty')} message={t('saved.emptyHint')} />}
      />
    </Screen>
  );
}
