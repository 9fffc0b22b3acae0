import type { Message, MessageDraft } from '@aiteam/contract/messages';
import { randomUUID } from 'expo-crypto';
import { hasCode } from '@/api';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import type { AccountService } from './account';
import { emit, isConnected, onConnect, onServerEvent } from './connection';
import { storedRecords } from './storedRecords';
import { applyChanges, useTimelines } from './timelines';

export interface Unsent {
  draft: MessageDraft;
  /** Also its place in the queue: each is later than the one before, whatever the clock does. */
  queuedAt: number;
  failures: number;
  /** Why the last attempt failed. */
  reason?: string;
}

const MOST_FAILURES = 3;
const RETRY_MS = 1000;

const records = storedRecords<Unsent>('outbox');
/** The conversations with a message on its way or waiting for its next attempt. */
const busy = new Map<string, ReturnType<typeof setTimeout> | undefined>();

/** By `clientId`. */
export const useOutbox = records.useRecords;

export const hasFailed = ({ failures }: Unsent): boolean => failures >= MOST_FAILURES;

/** The id of its channel or of its thread's root. A failed reply must not hold back a channel, where it is not shown. */
export const conversationOf = ({ draft }: Unsent): string => draft.parentId ?? draft.channelId;

export const inOrder = (outbox: Record<string, Unsent>): Unsent[] =>
  Object.values(outbox).sort((a, b) => a.queuedAt - b.queuedAt);

const queued = (): Unsent[] => inOrder(useOutbox.getState());

/** Notes a failed attempt, and returns how long to wait before the next. */
function noteFailure(clientId: string, error: unknown): number {
  if (hasCode(error, 'offline', 'rate_limited')) return Number(error.details.retryAfterMs ?? RETRY_MS);
  const unsent = useOutbox.getState()[clientId];
  if (!unsent) return 0;
  const next = { ...unsent, failures: unsent.failures + 1, reason: errorText(error) };
  records.put(clientId, next);
  return hasFailed(next) ? 0 : RETRY_MS * next.failures;
}

/** Sends a conversation's messages one at a time. One that has failed holds back those after it. */
async function sendNext(id: string): Promise<void> {
  const next = queued().find((unsent) => conversationOf(unsent) === id);
  if (!next || hasFailed(next) || busy.has(id) || !isConnected()) return;
  function proceed(): void {
    busy.delete(id);
    void sendNext(id);
  }

  busy.set(id, undefined);
  try {
    const message = await emit('message.send', next.draft);
    applyChanges([message]);
    records.remove(next.draft.clientId);
    proceed();
  } catch (error) {
    if (busy.has(id)) busy.set(id, setTimeout(proceed, noteFailure(next.draft.clientId, error)));
  }
}

function sendAll(): void {
  for (const id of new Set(queued().map(conversationOf))) void sendNext(id);
}

export function sendMessage(content: Omit<MessageDraft, 'clientId'>): void {
  const draft = { ...content, clientId: randomUUID() };
  const queuedAt = Math.max(Date.now(), (queued().at(-1)?.queuedAt ?? 0) + 1);
  records.put(draft.clientId, { draft, queuedAt, failures: 0 });
  sendAll();
}

export function retryUnsent({ draft, queuedAt }: Unsent): void {
  records.put(draft.clientId, { draft, queuedAt, failures: 0 });
  sendAll();
}

export function discardUnsent({ draft }: Unsent): void {
  records.remove(draft.clientId);
  sendAll();
}

export const outbox: AccountService = {
  async restore(account) {
    await records.restore(account);
    sendAll();
  },

  start(account) {
    /** A message can arrive although its acknowledgement was lost. */
    function dropDelivered(messages: Message[]): void {
      for (const { authorId, clientId } of messages) {
        const unsent = authorId === account.userId && useOutbox.getState()[clientId];
        if (unsent) discardUnsent(unsent);
      }
    }

    const stops = [
      records.start(account),
      onConnect(sendAll),
      onServerEvent('message.new', dropDelivered),
      useTimelines.subscribe((timelines) => {
        for (const unsent of queued().filter(hasFailed))
          dropDelivered(timelines[conversationOf(unsent)]?.timeline?.messages ?? []);
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      busy.forEach((timer) => clearTimeout(timer));
      busy.clear();
    };
  },

  signOutWarning() {
    const count = queued().length;
    return count > 0 ? i18n.t('chat.unsentWarning', { count }) : undefined;
  },
};
