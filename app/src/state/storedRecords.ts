import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { AccountService } from './account';

interface StoredRecords<Value> extends Required<Pick<AccountService, 'start' | 'restore'>> {
  useRecords: UseBoundStore<StoreApi<Record<string, Value>>>;
  put: (id: string, value: Value) => void;
  remove: (id: string) => void;
}

const warn = (error: unknown): void => console.warn('A record was not stored', error);

/** A store that is kept on the device, each record under its own key so that two browser tabs keep both of theirs. */
export function storedRecords<Value>(name: string): StoredRecords<Value> {
  const useRecords = create<Record<string, Value>>(() => ({}));
  let prefix: string | undefined;

  return {
    useRecords,
    put(id, value) {
      if (!prefix) return;
      useRecords.setState({ [id]: value });
      AsyncStorage.setItem(prefix + id, JSON.stringify(value)).catch(warn);
    },
    remove(id) {
      if (!prefix) return;
      const others = Object.entries(useRecords.getState()).filter(([key]) => key !== id);
      useRecords.setState(Object.fromEntries(others), true);
      AsyncStorage.removeItem(prefix + id).catch(warn);
    },
    start({ storageKey }) {
      prefix = storageKey(`${name}:`);
      return () => {
        prefix = undefined;
        useRecords.setState({}, true);
      };
    },
    async restore({ storageKey }) {
      const own = storageKey(`${name}:`);
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(own));
      const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      if (prefix !== own) return;
      const records = stored.flatMap(([key, json]) =>
        json ? [[key.slice(own.length), JSON.parse(json) as Value] as const] : [],
      );
      useRecords.setState((newer) => ({ ...Object.fromEntries(records), ...newer }), true);
    },
  };
}
