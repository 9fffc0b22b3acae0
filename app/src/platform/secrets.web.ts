import type { StateStorage } from 'zustand/middleware';

export const secretStorage: StateStorage = localStorage;

export function onSecretChanged(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
