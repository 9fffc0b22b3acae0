import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import Constants from 'expo-constants';
import { PAGES, queryClient } from '@/api/cache';
import { isRefusal } from '@/api/errors';
import type { AccountService } from './account';
import { useSession } from './session';

const KEY = 'queries';
const SAVE_EVERY_MS = 1000;
/** Android cannot read back a stored value over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 650_000;
/** Another release may expect other shapes. */
const release = Constants.expoConfig?.version ?? '';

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

/** The latest answers that fit. */
function snapshot(): string {
  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: isWorthKeeping });
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const json = JSON.stringify(forStorage(query));
    if (json.length > room) continue;
    kept.push(json);
    room -= json.length;
  }
  return `{"release":${JSON.stringify(release)},"queries":[${kept.join()}]}`;
}

/** Keeps the server's latest answers on the device, so that the app opens without a connection. */
export const offlineCache: AccountService = {
  async restore({ storageKey, token }) {
    const json = await AsyncStorage.getItem(storageKey(KEY));
    if (!json || useSession.getState().session?.token !== token) return;
    const saved = JSON.parse(json) as { release: string; queries: SavedQuery[] };
    if (saved.release === release) hydrate(queryClient, { queries: saved.queries, mutations: [] });
  },

  start({ storageKey }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function save(): void {
      timer = undefined;
      AsyncStorage.setItem(storageKey(KEY), snapshot()).catch((error: unknown) => {
        console.warn('The offline cache was not saved', error);
      });
    }

    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (settled) timer ??= setTimeout(save, SAVE_EVERY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      queryClient.clear();
      void AsyncStorage.removeItem(storageKey(KEY));
    };
  },
};
