import { channelApi, type Channel } from '@aiteam/contract/channels';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { patchCache } from '@/api';
import { emit, useConnection } from '@/state/connection';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsForeground = (): boolean =>
  useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');

async function markRead(channelId: string, seq: number): Promise<void> {
  const { lastReadSeq, unreadCount } = await emit('read', { channelId, seq });
  patchCache(channelApi.get, { id: channelId }, (channel) => ({ ...channel, lastReadSeq, unreadCount }));
}

/** Marks the channel read up to `seq` while `isReading`. A mark that is lost is sent again on connect. */
export function useMarkRead({ id, joined, lastReadSeq }: Channel, seq: number, isReading: boolean): void {
  const isConnected = useConnection(({ state }) => state === 'connected');
  const isDue = isReading && joined && isConnected && seq > lastReadSeq;
  useEffect(() => {
    if (isDue) void Promise.allSettled([markRead(id, seq)]);
  }, [id, seq, isDue]);
}
