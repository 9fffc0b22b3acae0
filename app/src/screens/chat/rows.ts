import type { Message } from '@aiteam/contract/messages';
import { isSameDay } from 'date-fns/isSameDay';
import type { Unsent } from '@/state/outbox';
import type { Timeline } from '@/state/timelineReducers';

const GROUP_MS = 5 * 60_000;

export type Row = {
  /** The same before and after a message is delivered, so that its row stays in place. */
  key: string;
  authorId: string;
  createdAt: string;
  grouped: boolean;
  divider?: 'day' | 'replies';
  isFirstUnread?: boolean;
} & ({ message: Message; unsent?: undefined } | { unsent: Unsent; message?: undefined });

function rowOfMessage(message: Message): Row {
  const { authorId, clientId, createdAt } = message;
  return { key: `${authorId}:${clientId}`, authorId, createdAt, grouped: false, message };
}

function rowOfUnsent(unsent: Unsent, authorId: string): Row {
  const createdAt = new Date(unsent.queuedAt).toISOString();
  return { key: `${authorId}:${unsent.draft.clientId}`, authorId, createdAt, grouped: false, unsent };
}

const standsAlone = ({ message }: Row): boolean => Boolean(message?.notice ?? message?.deleted);

function continues(previous: Row, row: Row): boolean {
  const isSoonAfter = Date.parse(row.createdAt) - Date.parse(previous.createdAt) < GROUP_MS;
  return previous.authorId === row.authorId && isSoonAfter && !standsAlone(previous) && !standsAlone(row);
}

/** A timeline and the reader's unsent messages, with their author groups and dividers. */
export function rowsOf(
  timeline: Pick<Timeline, 'root' | 'messages' | 'olderCursor' | 'newerCursor'>,
  { unsent, myId, firstUnreadId }: { unsent: Unsent[]; myId: string; firstUnreadId?: string },
): Row[] {
  const root = timeline.olderCursor ? null : timeline.root;
  const delivered = [...(root ? [root] : []), ...timeline.messages].map(rowOfMessage);
  const keys = new Set(delivered.map(({ key }) => key));
  const pending = timeline.newerCursor ? [] : unsent.map((item) => rowOfUnsent(item, myId));

  return [...delivered, ...pending.filter(({ key }) => !keys.has(key))].map((row, index, rows) => {
    const previous = rows[index - 1];
    const isFirstUnread = firstUnreadId !== undefined && row.message?.id === firstUnreadId;
    if (previous?.message === root) return { ...row, divider: 'replies' };
    if (!previous || !isSameDay(previous.createdAt, row.createdAt))
      return { ...row, isFirstUnread, divider: 'day' };
    return { ...row, isFirstUnread, grouped: !isFirstUnread && continues(previous, row) };
  });
}
