import { pathTo, type Endpoint, type ParamsOf, type ResponseOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { QueryClient, type InfiniteData, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { Args, Call, Target } from './request';

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends { items: (infer Item)[] } ? Item : never;

/** Ends the key of a paged list, whose data has another shape than a single answer from the same route. */
export const PAGES = 'pages';

// The socket says when an answer goes stale and when the server is back, so nothing polls or retries.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      gcTime: 24 * 60 * 60_000,
      retry: false,
      networkMode: 'always',
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function keyOf(endpoint: Endpoint, { params = {}, query = {} }: Call = {}): QueryKey {
  return [pathTo(endpoint, params), query];
}

export async function refreshQueries(filters: QueryFilters = {}): Promise<void> {
  // An answer already on its way may predate the change. Cancelling it could starve a busy route, so ask twice.
  const rounds = queryClient.isFetching(filters) > 0 ? 2 : 1;
  for (let round = 0; round < rounds; round++) {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
}

/** Fetches a route again, with whichever queries it is shown. */
export function refresh<E extends Endpoint>(endpoint: E, ...[params]: Args<ParamsOf<E>>): Promise<void> {
  return refreshQueries({ queryKey: [pathTo<Endpoint>(endpoint, params ?? {})] });
}

export function readCache<E extends Endpoint>(
  endpoint: E,
  ...[target]: Args<Target<E>>
): ResponseOf<E> | undefined {
  return queryClient.getQueryData(keyOf(endpoint, target));
}

export function writeCache<E extends Endpoint>(endpoint: E, target: Target<E>, answer: ResponseOf<E>): void {
  queryClient.setQueryData<unknown>(keyOf(endpoint, target), answer);
}

function patch<Data>(path: string, paged: boolean, update: (data: Data) => Data): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [path] })) {
    if (state.data === undefined || (queryKey[2] === PAGES) !== paged) continue;
    queryClient.setQueryData<unknown>(queryKey, update(state.data as Data), {
      updatedAt: state.dataUpdatedAt,
    });
    // Writing marks a query fresh, but a patch does not bring what it missed earlier.
    if (state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/** Changes every cached answer of a route that `useApi` holds. */
export function patchCache<E extends Endpoint>(
  endpoint: E,
  params: ParamsOf<E>,
  update: (answer: ResponseOf<E>) => ResponseOf<E>,
): void {
  patch(pathTo(endpoint, params), false, update);
}

/** Changes the items of a list route, page by page, whether `useApi` or `usePagedApi` holds it. */
export function patchItems<E extends Endpoint>(
  endpoint: E,
  params: ParamsOf<E>,
  update: (items: ItemOf<E>[], pageIndex: number) => ItemOf<E>[],
): void {
  type Page = List<ItemOf<E>>;
  const path = pathTo(endpoint, params);
  const updatePage = (page: Page, index = 0): Page => ({ ...page, items: update(page.items, index) });
  patch<Page>(path, false, updatePage);
  patch<InfiniteData<Page>>(path, true, (data) => ({ ...data, pages: data.pages.map(updatePage) }));
}
