import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { PAGES, queryClient } from '@/api/cache';
import { isRefusal } from '@/api/errors';
import { deviceCache } from './deviceCache';

type SavedQuery = DehydratedState['queries'][number];

function isWorthKeeping({ state, meta, queryKey: [, query] }: Query): boolean {
  const isSearch = typeof query === 'object' && query !== null && 'q' in query;
  return state.data !== undefined && !isRefusal(state.error) && meta?.persist !== false && !isSearch;
}

function forStorage(query: SavedQuery): SavedQuery {
  let { data } = query.state;
  if (query.queryKey[2] === PAGES) {
    const { pages, pageParams } = data as InfiniteData<unknown>;
    data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  }
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The server's latest answers. */
export const offlineCache = deviceCache<SavedQuery>('queries', {
  items: () =>
    dehydrate(queryClient, { shouldDehydrateQuery: isWorthKeeping })
      .queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .map(forStorage),
  restore: (queries) => hydrate(queryClient, { queries, mutations: [] }),
  watch(listener) {
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) listener();
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  },
});
