import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '@/api';
import { keyboardDismissMode } from '@/platform/keyboard';
import { ListCell } from '@/platform/ListCell';
import { ErrorRow } from './ErrorRow';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

/** FlashList, set up so that a row added at the top shows, and a first tap works with the keyboard open. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardDismissMode={keyboardDismissMode}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: ReactNode;
}

/** A virtualised list of `usePagedApi`, which loads the next page as its end nears. */
export function PagedList<Item>({ query, empty, ...list }: Props<Item>): ReactElement {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage, isFetchNextPageError } = query;
  const loadMore = () => fetchNextPage({ cancelRefetch: false });
  const footer = isFetchNextPageError ? (
    <ErrorRow error={error} onRetry={loadMore} busy={isFetching} />
  ) : (
    <Skeleton rows={1} />
  );
  return (
    <QueryView
      query={{ data, error: isFetchNextPageError ? null : error, isFetching, refetch }}
      empty={empty}
    >
      {(items) => (
        <List
          data={items}
          onEndReachedThreshold={1}
          onEndReached={hasNextPage && !isFetchNextPageError ? () => void loadMore() : undefined}
          ListFooterComponent={hasNextPage ? footer : null}
          {...list}
        />
      )}
    </QueryView>
  );
}
