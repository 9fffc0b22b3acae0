import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import { create } from 'zustand';
import { hasCode, isRefusal, request } from '@/api';
import type { AccountService } from './account';
import { onConnect, onServerEvent } from './connection';
import {
  caughtUp,
  fromPage,
  hasGap,
  trimmed,
  withChanges,
  withPage,
  type Change,
  type Timeline,
} from './timelineReducers';

/** A channel, or a thread by the id of its root. */
export interface TimelineSource {
  kind: 'channel' | 'thread';
  id: string;
}

export interface TimelineEntry {
  timeline?: Timeline;
  /** Why the last fetch failed. */
  error?: unknown;
  /** Goes up each time the stretch is replaced by another. */
  loads?: number;
}

/** How many conversations stay in memory once they are closed. */
const MOST_KEPT = 20;

/** By the id of their source, the one opened last at the end. */
export const useTimelines = create<Record<string, TimelineEntry>>(() => ({}));

/** What a screen shows now. Only these are caught up at once; the rest are when they next open. */
const watched = new Set<TimelineSource>();
const queues = new Map<string, Promise<void>>();
const awaitingCatchUp = new Set<string>();
let signIns = 0;

const timelineOf = (id: string): Timeline | undefined => useTimelines.getState()[id]?.timeline;

type Update = (entry: TimelineEntry) => TimelineEntry;

const changing =
  (change: (timeline: Timeline) => Timeline): Update =>
  (entry) => ({ ...entry, error: undefined, timeline: entry.timeline && change(entry.timeline) });

const failedWith =
  (error: unknown): Update =>
  (entry) =>
    isRefusal(error) ? { error } : { ...entry, error };

/** Runs one fetch at a time for each timeline, so that each starts from what the last one left. */
function enqueue(source: TimelineSource, fetchUpdate: () => Promise<Update | undefined>): Promise<void> {
  const { id } = source;
  const signIn = signIns;
  const done = (queues.get(id) ?? Promise.resolve()).then(async () => {
    const update = signIn === signIns ? await fetchUpdate().catch(failedWith) : undefined;
    if (!update || signIn !== signIns) return;
    const entry = update(useTimelines.getState()[id] ?? {});
    useTimelines.setState({ [id]: entry });
    if (!entry.error && entry.timeline && hasGap(entry.timeline)) void catchUp(source);
  });
  queues.set(id, done);
  return done;
}

const pagesOf = ({ kind }: TimelineSource) => (kind === 'thread' ? messageApi.replies : messageApi.list);

async function fetchStretch(source: TimelineSource, around?: string): Promise<Update> {
  const params = { id: source.id };
  const page = await request(pagesOf(source), { params, query: { around } });
  // After the page, so that the root is no older than the page's revision.
  const root = source.kind === 'thread' ? await request(messageApi.get, { params }) : null;
  const timeline = fromPage(root?.channelId ?? source.id, root, page);
  // Events that came while it was on its way had nothing to be applied to.
  void catchUp(source);
  return ({ loads = 0 }) => ({ timeline, loads: loads + 1 });
}

/** Fetches what a timeline has missed, or its newest page if it has nothing yet. */
export function catchUp(source: TimelineSource): Promise<void> {
  if (awaitingCatchUp.has(source.id)) return queues.get(source.id) ?? Promise.resolve();
  awaitingCatchUp.add(source.id);
  return enqueue(source, async () => {
    awaitingCatchUp.delete(source.id);
    const timeline = timelineOf(source.id);
    if (!timeline) return fetchStretch(source);
    const changes = await request(messageApi.changes, {
      params: { id: timeline.channelId },
      query: { since: timeline.revision },
    });
    return changes.tooMany ? fetchStretch(source) : changing((current) => caughtUp(current, changes));
  });
}

/** Makes sure that the stretch holds this message, if it still exists. */
export function loadAround(source: TimelineSource, messageId: string): Promise<void> {
  return enqueue(source, async () => {
    if (timelineOf(source.id)?.messages.some(({ id }) => id === messageId)) return undefined;
    return fetchStretch(source, messageId).catch((error: unknown) => {
      if (hasCode(error, 'not_found')) return undefined;
      throw error;
    });
  });
}

export function loadLatest(source: TimelineSource): Promise<void> {
  return enqueue(source, async () => (timelineOf(source.id)?.newerCursor ? fetchStretch(source) : undefined));
}

export function loadMore(source: TimelineSource, side: 'older' | 'newer'): Promise<void> {
  const cursorNow = () => timelineOf(source.id)?.[`${side}Cursor`];
  const cursor = cursorNow();
  return enqueue(source, async () => {
    if (!cursor || cursor !== cursorNow()) return undefined;
    const query = side === 'older' ? { cursor } : { after: cursor };
    const page = await request(pagesOf(source), { params: { id: source.id }, query });
    return changing((timeline) => withPage(timeline, side, page));
  });
}

/** Keeps a timeline up to date until the function that it returns is called. */
export function watchTimeline(source: TimelineSource): () => void {
  watched.add(source);
  useTimelines.setState(({ [source.id]: opened = {}, ...others }) => {
    const kept = Object.entries(others).filter(
      ([id], index, all) => index >= all.length - MOST_KEPT || isWatched(id),
    );
    return { ...Object.fromEntries(kept), [source.id]: opened };
  }, true);
  void catchUp(source);

  return () => {
    watched.delete(source);
    if (isWatched(source.id)) return;
    void enqueue(source, () =>
      Promise.resolve<Update>((entry) => {
        const { timeline } = entry;
        if (isWatched(source.id)) return entry;
        return timeline && !timeline.newerCursor ? { timeline: trimmed(timeline, limits.pageSize) } : {};
      }),
    );
  };
}

const isWatched = (id: string): boolean => [...watched].some((source) => source.id === id);

/** Applies messages from the socket, or from the answer to a write. */
export function applyChanges(changes: Change[]): void {
  for (const [id, entry] of Object.entries(useTimelines.getState())) {
    const timeline = entry.timeline && withChanges(entry.timeline, changes);
    if (timeline !== entry.timeline) useTimelines.setState({ [id]: { ...entry, timeline } });
  }
  for (const source of watched) {
    const timeline = timelineOf(source.id);
    if (timeline && hasGap(timeline)) void catchUp(source);
  }
}

export const timelineSync: AccountService = {
  start() {
    const stops = [
      onServerEvent('message.new', applyChanges),
      onServerEvent('message.updated', applyChanges),
      onServerEvent('reaction', applyChanges),
      onConnect(() => watched.forEach((source) => void catchUp(source))),
    ];
    return () => {
      stops.forEach((stop) => stop());
      signIns++;
      queues.clear();
      awaitingCatchUp.clear();
      useTimelines.setState({}, true);
    };
  },
};
