import { workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { useApi } from '@/api';
import type { AccountService } from './account';

const KEY = 'workspace';

/** The workspace that was on screen last. It follows navigation: to switch, navigate. */
export const useCurrentWorkspace = create<{ id: string | null }>(() => ({ id: null }));

/** The workspace in a screen's own URL, which holds even while that screen slides away. */
export const WorkspaceContext = createContext<string | null>(null);

export function useWorkspaceId(): string {
  const ofScreen = useContext(WorkspaceContext);
  const id = useCurrentWorkspace((current) => ofScreen ?? current.id);
  if (!id) throw new Error('useWorkspaceId needs an open workspace');
  return id;
}

/** The open workspace, with your role in it. Undefined until the list has loaded. */
export function useWorkspace(): Workspace | undefined {
  const workspaceId = useWorkspaceId();
  return useApi(workspaceApi.list, { select: ({ items }) => items.find(({ id }) => id === workspaceId) })
    .data;
}

/** Remembers where to open at the next launch. */
export const lastWorkspace: AccountService = {
  async restore({ storageKey }) {
    const stored = await AsyncStorage.getItem(storageKey(KEY));
    useCurrentWorkspace.setState(({ id }) => ({ id: id ?? stored }));
  },
  start({ storageKey }) {
    const unsubscribe = useCurrentWorkspace.subscribe(({ id }) => {
      if (id) void AsyncStorage.setItem(storageKey(KEY), id);
    });
    return () => {
      unsubscribe();
      useCurrentWorkspace.setState({ id: null });
    };
  },
};
