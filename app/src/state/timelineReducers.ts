import type { ServerEventItems } from '@aiteam/contract/events';
import type { Message, MessagePage } from '@aiteam/contract/messages';

/** An unbroken stretch of a channel's messages, or of one thread's replies. */
export interface Timeline {
  channelId: string;
  /** The message that a thread hangs from. Null for a channel. */
  root: Message | null;
  /** Oldest first. */
  messages: Message[];
  olderCursor: string | null;
  /** Null when the stretch reaches the newest message. */
  newerCursor: string | null;
  /** It holds every change of the channel up to this one. */
  revision: number;
  /** The latest change heard of. Past `revision`, something in between was missed. */
  heardRevision: number;
  /** The number of the newest message heard of, thread replies included. */
  lastSeq: number;
}

export type Change = Message | ServerEventItems['reaction'];

export const hasGap = (timeline: Timeline): boolean => timeline.heardRevision > timeline.revision;

export function fromPage(channelId: string, root: Message | null, page: MessagePage): Timeline {
  return {
    channelId,
    root,
    messages: [...page.items].reverse(),
    olderCursor: page.nextCursor,
    newerCursor: page.newerCursor,
    revision: page.revision,
    heardRevision: page.revision,
    lastSeq: page.items[0]?.seq ?? 0,
  };
}

export function withPage(timeline: Timeline, side: 'older' | 'newer', page: MessagePage): Timeline {
  const held = new Set(timeline.messages.map(({ id }) => id));
  const added = page.items.filter(({ id }) => !held.has(id));
  return {
    ...timeline,
    ...(side === 'older' ? { olderCursor: page.nextCursor } : { newerCursor: page.newerCursor }),
    messages: [...timeline.messages, ...added].sort((a, b) => a.seq - b.seq),
    // Changes to these messages that arrived while the page was on its way were dropped: fetch them again.
    revision: Math.min(timeline.revision, page.revision),
    heardRevision: Math.max(timeline.heardRevision, page.revision),
  };
}

function belongs({ root, olderCursor, newerCursor }: Timeline, { parentId, seq }: Message): boolean {
  const isInStretch = seq >= Number(olderCursor ?? 0) && seq <= Number(newerCursor ?? Infinity);
  return parentId === (root?.id ?? null) && isInStretch;
}

const isShown = (message: Message): boolean => !message.deleted || message.replyCount > 0;

const revised = (message: Message, change: Change): Message =>
  change.revision < message.revision ? message : { ...message, ...change };

function messagesWith(timeline: Timeline, change: Change): Message[] {
  const { messages } = timeline;
  if (messages.some(({ id }) => id === change.id)) {
    return messages.map((held) => (held.id === change.id ? revised(held, change) : held)).filter(isShown);
  }
  const isNew = 'seq' in change && belongs(timeline, change) && isShown(change);
  return isNew ? [...messages, change].sort((a, b) => a.seq - b.seq) : messages;
}

function withChange(timeline: Timeline, change: Change): Timeline {
  const { channelId, root, revision, heardRevision, lastSeq } = timeline;
  if (change.channelId !== channelId || change.revision <= revision) return timeline;
  // A reaction is only part of a message: applied past a gap, it would hide an edit that was missed.
  if (!('seq' in change) && change.revision > revision + 1)
    return { ...timeline, heardRevision: Math.max(heardRevision, change.revision) };
  return {
    ...timeline,
    root: root?.id === change.id ? revised(root, change) : root,
    messages: messagesWith(timeline, change),
    revision: change.revision === revision + 1 ? change.revision : revision,
    heardRevision: Math.max(heardRevision, change.revision),
    lastSeq: 'seq' in change ? Math.max(lastSeq, change.seq) : lastSeq,
  };
}

/** Applies events, which may repeat, skip or come out of order. */
export const withChanges = (timeline: Timeline, changes: Change[]): Timeline =>
  changes.reduce(withChange, timeline);

/** Applies the answer to "what changed since my revision". */
export function caughtUp(timeline: Timeline, changes: { items: Message[]; revision: number }): Timeline {
  const changed = withChanges(timeline, changes.items);
  return { ...changed, revision: Math.max(changed.revision, changes.revision) };
}

/** Only the newest messages, with the rest left to be paged in again. */
export function trimmed(timeline: Timeline, count: number): Timeline {
  if (timeline.messages.length <= count) return timeline;
  const messages = timeline.messages.slice(-count);
  return { ...timeline, messages, olderCursor: String(messages[0]?.seq) };
}
