import { limits } from '@aiteam/contract/limits';
import { searchApi, SearchText } from '@aiteam/contract/search';
import type { ReactElement } from 'react';
import { hasCode, usePagedApi } from '@/api';
import { EmptyState, NoMatches } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { MessagePreview } from '@/screens/messages/MessagePreview';
import { useConnection } from '@/state/connection';
import { Snippet } from './Snippet';

export function SearchResults({
  workspaceId,
  channelId,
  text,
}: RouteParams['Search'] & { text: string }): ReactElement {
  const { t } = useTranslation();
  const offline = useConnection(({ state }) => state === 'offline');
  const { data: q } = SearchText.safeParse(text);
  const results = usePagedApi(searchApi.messages, {
    params: { id: workspaceId },
    query: { q: q ?? '', channelId },
    enabled: q !== undefined && !offline,
    staleTime: 0,
    keepPrevious: true,
  });

  if (offline || hasCode(results.error, 'offline')) {
    return (
      <EmptyState
        compact
        icon="cloud-offline-outline"
        title={t('search.offline')}
        message={t('search.offlineHint')}
      />
    );
  }
  if (q === undefined) {
    const advice =
      text.length > limits.searchQuery
        ? { title: t('search.tooLong'), message: t('search.tooLongHint') }
        : { title: t('search.prompt'), message: t('search.promptHint', { count: limits.searchQueryMin }) };
    return <EmptyState compact icon="search-outline" {...advice} />;
  }
  return (
    <PagedList
      key={`${channelId} ${q}`}
      query={results}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, ...excerpt } }) => (
        <MessagePreview
          showChannel
          message={message}
          body={excerpt.snippet ? <Snippet {...excerpt} /> : undefined}
        />
      )}
      empty={<NoMatches />}
    />
  );
}
