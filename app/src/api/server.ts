import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defaultServer } from '@/platform/defaultServer';
import { useSession } from '@/state/session';

/** The address that the user chose. Only the phone app offers the choice, and only when signed out. */
export const useChosenServer = create<{ address: string | null }>()(
  persist((): { address: string | null } => ({ address: null }), {
    name: 'server',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/**
 * While someone is signed in, it is the server that issued their token, so that no other ever sees it.
 * Empty on a phone that has not been given a server yet.
 */
export const serverAddress = (): string =>
  useSession.getState().session?.server ?? useChosenServer.getState().address ?? defaultServer;

/** The full URL of a path that the server gave, such as a file's. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? serverAddress() + path : path);
