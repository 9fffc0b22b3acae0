import type { Endpoint, ResponseOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from '@/components/toast';
import { keyOf, PAGES, type ItemOf } from './cache';
import type { ApiError } from './errors';
import { send, type Args, type Call, type Input, type Target } from './request';

interface Behaviour {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last answer while the one for new params loads. */
  keepPrevious?: boolean;
  /** False keeps it out of the offline cache. Answers to a `q` query never go there. */
  persist?: boolean;
}

function queryBehaviour({ enabled = true, staleTime, keepPrevious, persist = true }: Behaviour) {
  return {
    enabled,
    meta: { persist },
    ...(staleTime !== undefined && { staleTime }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** The answer of a GET route, kept fresh by the server's `stale` events. */
export function useApi<E extends Endpoint, Data = ResponseOf<E>>(
  endpoint: E,
  ...[options]: Args<Target<E> & Behaviour & { select?: (answer: ResponseOf<E>) => Data }>
): UseQueryResult<Data, ApiError> {
  const { params, query, select, ...behaviour } = (options ?? {}) as Call &
    Behaviour & { select?: (answer: unknown) => Data };
  return useQuery<unknown, ApiError, Data>({
    ...queryBehaviour(behaviour),
    queryKey: keyOf(endpoint, { params, query }),
    queryFn: () => send(endpoint, { params, query }),
    select,
  });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;

const allItems = <Item>({ pages }: InfiniteData<List<Item>>): Item[] => pages.flatMap((page) => page.items);

/** A cursor-paged list, whose `data` is the items of every page loaded so far. */
export function usePagedApi<E extends Endpoint>(
  endpoint: E,
  ...[options]: Args<Target<E> & Behaviour>
): PagedQuery<ItemOf<E>> {
  const { params, query, ...behaviour } = (options ?? {}) as Call & Behaviour;
  return useInfiniteQuery<List<ItemOf<E>>, ApiError, ItemOf<E>[]>({
    ...queryBehaviour(behaviour),
    queryKey: [...keyOf(endpoint, { params, query }), PAGES],
    queryFn: ({ pageParam }) =>
      send(endpoint, { params, query: { ...query, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  });
}

/** A write. A failure shows a toast, unless `onError` takes it over. */
export function useAction<E extends Endpoint, Undo = unknown>(
  endpoint: E,
  options: Omit<UseMutationOptions<ResponseOf<E>, ApiError, Input<E>, Undo>, 'mutationFn'> = {},
): UseMutationResult<ResponseOf<E>, ApiError, Input<E>, Undo> {
  return useMutation({
    mutationFn: (input) => send<ResponseOf<E>>(endpoint, input),
    onError: (error) => toast.failure(error),
    ...options,
  });
}
