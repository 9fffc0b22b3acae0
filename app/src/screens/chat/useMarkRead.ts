import { activityApi } from '@aiteam/contract/activity';
import { channelApi, type Channel } from '@aiteam/contract/channels';
import { threadApi } from '@aiteam/contract/threads';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { patchCache, request } from '@/api';
import { useScreenFrame } from '@/components/screenFrame';
import { emit, useConnection } from '@/state/connection';
import { useMe } from '@/state/session';
import { setViewed } from '@/state/unread';
import { useInSight } from './inSight';
import type { OpenTimeline } from './useTimeline';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const useIsForeground = (): boolean =>
  useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');

interface Reading {
  /** Whether the newest message is in front of the user, and the server can be told. */
  isReading: boolean;
  setFollowing: (following: boolean) => void;
}

/** A mark that is lost with the connection is sent again, as reading starts afresh on connect. */
export function useReading({ source, timeline, isSeeking }: OpenTimeline): Reading {
  const [following, setFollowing] = useState(true);
  const isConnected = useConnection(({ state }) => state === 'connected');
  const isForeground = useIsForeground();
  const isViewed = useScreenFrame().visible && isForeground && following && timeline !== undefined;
  useEffect(() => {
    if (!isViewed) return undefined;
    setViewed(source.kind, source.id);
    return () => setViewed(source.kind, undefined);
  }, [source, isViewed]);
  return { setFollowing, isReading: isViewed && isConnected && !isSeeking && !timeline.newerCursor };
}

async function markRead(channelId: string, seq: number): Promise<void> {
  const { lastReadSeq, unreadCount } = await emit('read', { channelId, seq });
  patchCache(channelApi.get, { id: channelId }, (channel) => ({ ...channel, lastReadSeq, unreadCount }));
}

export function useMarkChannelRead(
  { id, joined, lastReadSeq }: Channel,
  seq: number,
  isReading: boolean,
): void {
  const isDue = isReading && joined && seq > lastReadSeq;
  useEffect(() => {
    if (isDue) void Promise.allSettled([markRead(id, seq)]);
  }, [id, seq, isDue]);
}

export function useMarkThreadRead(id: string, seq: number | undefined, isReading: boolean): void {
  useEffect(() => {
    if (isReading && seq)
      void Promise.allSettled([request(threadApi.markRead, { params: { id }, body: { seq } })]);
  }, [id, seq, isReading]);
}

/** A new mention that was seen in its channel needs no second look in Activity. */
export function useMarkMentionsRead(
  { id, workspaceId }: Channel,
  newAfter: number,
  isReading: boolean,
): void {
  const myId = useMe().id;
  const refIds = useInSight(
    useShallow((lists) =>
      (lists[id] ?? [])
        .filter(({ seq, mentions }) => seq > newAfter && mentions.includes(myId))
        .map((message) => message.id),
    ),
  );
  useEffect(() => {
    if (isReading && refIds.length > 0)
      void Promise.allSettled([
        request(activityApi.markRead, { params: { id: workspaceId }, body: { refIds } }),
      ]);
  }, [workspaceId, refIds, isReading]);
}
