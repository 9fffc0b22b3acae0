import { AppState } from 'react-native';
import type { AccountService } from './account';
import { emitAndForget, onConnect, onServerEvent, useConnection } from './connection';
import { applyPresence } from './members';

/** False while the app is disconnected, when what it knows of anyone's presence may be out of date. */
export const usePresenceIsLive = (): boolean => useConnection(({ state }) => state === 'connected');

// iOS is `inactive` under the app switcher or a system prompt, with the person still there.
function reportForeground(): void {
  emitAndForget('presence.foreground', { foreground: AppState.currentState !== 'background' });
}

export const presenceSync: AccountService = {
  start() {
    const appState = AppState.addEventListener('change', reportForeground);
    const stops = [
      onConnect(reportForeground),
      onServerEvent('presence', applyPresence),
      () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
