import type { List } from '@aiteam/contract/fields';
import type { Member } from '@aiteam/contract/members';
import type { Presence, PresenceState } from '@aiteam/contract/presence';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { AccountService } from './account';
import { emitAndForget, onConnect, onServerEvent, useConnection } from './connection';
import { applyPresence, findMember, useDirectory } from './members';

const useLastConnect = create(() => ({ at: 0 }));

/** Undefined from a drop until the directory has been fetched again, as what it holds may be out of date. */
function useLiveDirectory<Data>(select: (list: List<Member>) => Data): Data | undefined {
  const connected = useConnection(({ state }) => state === 'connected');
  const connectedAt = useLastConnect(({ at }) => at);
  const { data, dataUpdatedAt } = useDirectory(select);
  return connected && dataUpdatedAt >= connectedAt ? data : undefined;
}

/** One member's state, if it is known to be true now. Re-renders only when that member changes. */
export function usePresence(memberId: string | undefined): PresenceState | undefined {
  return useLiveDirectory((list) => {
    const member = memberId ? findMember(list, memberId) : undefined;
    return member?.leftAt ? undefined : member;
  });
}

const statesIn = ({ items }: List<Member>): Record<string, Presence> =>
  Object.fromEntries(items.map(({ memberId, presence }) => [memberId, presence]));

/** Everyone's state by their id, for what groups or counts by it. */
export const usePresences = (): Record<string, Presence> | undefined => useLiveDirectory(statesIn);

// iOS is `inactive` under the app switcher or a system prompt, with the person still there.
function reportForeground(): void {
  emitAndForget('presence.foreground', { foreground: AppState.currentState !== 'background' });
}

export const presenceSync: AccountService = {
  start() {
    const appState = AppState.addEventListener('change', reportForeground);
    const stops = [
      onConnect(() => useLastConnect.setState({ at: Date.now() })),
      onConnect(reportForeground),
      onServerEvent('presence', applyPresence),
      () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
