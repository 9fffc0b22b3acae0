import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import type { AccountService } from './account';
import { useSession } from './session';

const SAVE_EVERY_MS = 1000;
/** Android cannot read back a stored value over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 650_000;
/** Another release may expect other shapes. */
const release = Constants.expoConfig?.version ?? '';

interface Source<Item> {
  /** What is worth keeping now, the most wanted first. */
  items: () => Item[];
  restore: (items: Item[]) => void;
  /** Calls the listener when the items have changed, until the function that it returns is called. */
  watch: (listener: () => void) => () => void;
}

function asManyAsFit(items: unknown[]): string {
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const item of items) {
    const json = JSON.stringify(item);
    if (json.length > room) continue;
    kept.push(json);
    room -= json.length;
  }
  return `{"release":${JSON.stringify(release)},"items":[${kept.join()}]}`;
}

/** Keeps a copy of what the server can send again, so that the app opens without a connection. */
export function deviceCache<Item>(name: string, source: Source<Item>): AccountService {
  return {
    async restore({ storageKey, token }) {
      const json = await AsyncStorage.getItem(storageKey(name));
      if (!json || useSession.getState().session?.token !== token) return;
      const saved = JSON.parse(json) as { release: string; items?: Item[] };
      if (saved.release === release && saved.items) source.restore(saved.items);
    },

    start({ storageKey }) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function save(): void {
        timer = undefined;
        AsyncStorage.setItem(storageKey(name), asManyAsFit(source.items())).catch((error: unknown) => {
          console.warn(`The ${name} were not saved on the device`, error);
        });
      }

      const stopWatching = source.watch(() => {
        timer ??= setTimeout(save, SAVE_EVERY_MS);
      });
      return () => {
        stopWatching();
        clearTimeout(timer);
        void AsyncStorage.removeItem(storageKey(name));
      };
    },
  };
}
