import { channelApi, type Unread } from '@aiteam/contract/channels';
import { countsAsUnread, type Message } from '@aiteam/contract/messages';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useApi } from '@/api';
import type { AccountService } from './account';
import { onServerEvent } from './connection';
import { countOn, emptyTally, withArrival, withCorrection, type Tally } from './unreadTally';

export type ChannelUnread = Unread & { muted: boolean };

interface LiveUnread {
  tallies: Record<string, Tally>;
  /** The channel and the thread that the user is looking at, which raise no toast. The channel shows no count. */
  viewed: { channel?: string; thread?: string };
}

const useLiveUnread = create<LiveUnread>(() => ({ tallies: {}, viewed: {} }));

export function setViewed(kind: keyof LiveUnread['viewed'], id: string | undefined): void {
  useLiveUnread.setState(({ viewed }) => ({ viewed: { ...viewed, [kind]: id } }));
}

export function isViewed({ channelId, parentId }: Message): boolean {
  const { channel, thread } = useLiveUnread.getState().viewed;
  return parentId ? parentId === thread : channelId === channel;
}

function record<Item extends { channelId: string }>(
  items: Item[],
  apply: (tally: Tally, item: Item) => Tally,
): void {
  if (items.length === 0) return;
  const tallies = { ...useLiveUnread.getState().tallies };
  for (const item of items) tallies[item.channelId] = apply(tallies[item.channelId] ?? emptyTally, item);
  useLiveUnread.setState({ tallies });
}

export const correctUnread = (counts: Unread[]): void => record(counts, withCorrection);

export const unreadCounts: AccountService = {
  start({ userId }) {
    const stops = [
      onServerEvent('unread', correctUnread),
      onServerEvent('message.new', (messages) =>
        record(
          messages.filter((message) => countsAsUnread(message, userId)),
          (tally, { seq }) => withArrival(tally, seq),
        ),
      ),
      () => useLiveUnread.setState(useLiveUnread.getInitialState()),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

/** Each of your channels that has something unread, in every workspace, by its id. */
export function useChannelUnread(): ReadonlyMap<string, ChannelUnread> {
  const { data } = useApi(channelApi.unread);
  const tallies = useLiveUnread((live) => live.tallies);
  const viewedId = useLiveUnread(({ viewed }) => viewed.channel);
  return useMemo(
    () =>
      new Map(
        (data?.items ?? [])
          .map((snapshot) => ({ ...countOn(snapshot, tallies[snapshot.channelId]), muted: snapshot.muted }))
          .filter(({ channelId, unreadCount }) => unreadCount > 0 && channelId !== viewedId)
          .map((unread) => [unread.channelId, unread]),
      ),
    [data, tallies, viewedId],
  );
}

/** The unread count of each of your workspaces, by its id. Muted channels add nothing. */
export function useWorkspaceUnread(): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { workspaceId, unreadCount, muted } of useChannelUnread().values()) {
    if (!muted) totals[workspaceId] = (totals[workspaceId] ?? 0) + unreadCount;
  }
  return totals;
}
