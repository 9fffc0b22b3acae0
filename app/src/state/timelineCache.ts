import { limits } from '@aiteam/contract/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import type { AccountService } from './account';
import { useSession } from './session';
import { trimmed, type Timeline } from './timelineReducers';
import { useTimelines } from './timelines';

const KEY = 'timelines';
const SAVE_EVERY_MS = 1000;
/** Android cannot read back a stored value over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 650_000;
const release = Constants.expoConfig?.version ?? '';

interface Saved {
  release: string;
  timelines: [id: string, timeline: Timeline][];
}

/** The newest page of the conversations that were opened last, as many as fit. */
function snapshot(): Saved {
  const timelines: Saved['timelines'] = [];
  let room = MAX_CHARACTERS;
  for (const [id, { timeline }] of Object.entries(useTimelines.getState()).reverse()) {
    if (!timeline || timeline.newerCursor) continue;
    const recent = trimmed(timeline, limits.pageSize);
    const { length } = JSON.stringify(recent);
    if (length > room) continue;
    timelines.unshift([id, recent]);
    room -= length;
  }
  return { release, timelines };
}

/** Keeps recent messages on the device, so that a conversation opens without a connection. */
export const timelineCache: AccountService = {
  async restore({ storageKey, token }) {
    const json = await AsyncStorage.getItem(storageKey(KEY));
    if (!json || useSession.getState().session?.token !== token) return;
    const saved = JSON.parse(json) as Saved;
    if (saved.release !== release) return;
    const entries = Object.fromEntries(saved.timelines.map(([id, timeline]) => [id, { timeline }]));
    useTimelines.setState((loaded) => ({ ...entries, ...loaded }), true);
  },

  start({ storageKey }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function save(): void {
      timer = undefined;
      AsyncStorage.setItem(storageKey(KEY), JSON.stringify(snapshot())).catch((error: unknown) => {
        console.warn('Recent messages were not saved', error);
      });
    }

    const unsubscribe = useTimelines.subscribe(() => {
      timer ??= setTimeout(save, SAVE_EVERY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      void AsyncStorage.removeItem(storageKey(KEY));
    };
  },
};
