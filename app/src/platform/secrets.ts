import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secretStorage: StateStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};

/** Reports a change that another copy of the app made. A phone runs only one. */
export function onSecretChanged(_key: string, _listener: () => void): void {}
