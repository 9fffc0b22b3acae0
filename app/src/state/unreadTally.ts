import type { Unread } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';

/** What the socket has said about one channel. It is kept apart from the snapshot, so either may come first. */
export interface Tally {
  correction?: Unread;
  /** The numbers of the newest messages that count as unread. */
  arrivals: number[];
}

export const emptyTally: Tally = { arrivals: [] };

/** Both positions only move forward, and between moves the count only falls: by a deletion, or a thread being read. */
function later(a: Unread, b: Unread | undefined): Unread {
  if (!b) return a;
  const lead = b.lastSeq - a.lastSeq || b.lastReadSeq - a.lastReadSeq || a.unreadCount - b.unreadCount;
  return lead > 0 ? b : a;
}

export function withArrival(tally: Tally, seq: number): Tally {
  if (tally.arrivals.includes(seq)) return tally;
  return { ...tally, arrivals: [...tally.arrivals, seq].slice(-limits.unreadCount) };
}

export function withCorrection(tally: Tally, unread: Unread): Tally {
  return { ...tally, correction: later(unread, tally.correction) };
}

/** The server's latest count, plus the messages that came after it. */
export function countOn(snapshot: Unread, { correction, arrivals }: Tally = emptyTally): Unread {
  const known = later(snapshot, correction);
  const newer = arrivals.filter((seq) => seq > known.lastSeq);
  return {
    ...known,
    lastSeq: Math.max(known.lastSeq, ...newer),
    unreadCount: Math.min(known.unreadCount + newer.length, limits.unreadCount),
  };
}
