import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defaultServer } from '@/platform/defaultServer';

/** The address that the user chose. Only the phone app offers the choice, and only when signed out. */
export const useChosenServer = create<{ address: string | null }>()(
  persist((): { address: string | null } => ({ address: null }), {
    name: 'server',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Empty on a phone that has not been given a server yet. */
export const serverAddress = (): string => useChosenServer.getState().address ?? defaultServer;

/** The full URL of a path that the server gave, such as a file's. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? serverAddress() + path : path);
