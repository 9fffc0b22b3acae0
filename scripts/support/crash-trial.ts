import { setTimeout as sleep } from 'node:timers/promises';
import { messageApi, type MessagePage } from '@aiteam/contract/messages';
import type { Api } from './api-client';

const SENDERS = 20;
const RETRY_MS = 50;

export interface CrashTrial {
  /** One person's way to each server process. A failed send is tried again on the next. */
  apis: Api[];
  channelId: string;
  crashes: number;
  /** Kills a process and starts it again. */
  crash(round: number): Promise<void>;
}

export interface CrashOutcome {
  acknowledged: number;
  lost: number;
  duplicated: number;
}

async function readAll(api: Api, id: string): Promise<string[]> {
  const texts: string[] = [];
  for (let after: string | null = '0'; after !== null;) {
    const page: MessagePage = await api(messageApi.list, {
      params: { id },
      query: { after: Number(after), limit: 100 },
    });
    texts.push(...page.items.filter(({ notice }) => !notice).map(({ text }) => text));
    after = page.newerCursor;
  }
  return texts;
}

/** Sends as an outbox does, repeating only what was not acknowledged, while the server is killed again and again. */
export async function runCrashTrial(trial: CrashTrial): Promise<CrashOutcome> {
  const { apis, channelId: id } = trial;
  const acknowledged: string[] = [];
  let isOver = false;

  async function keepSending(sender: number): Promise<void> {
    for (let sent = 0, turn = sender, isPending = false; isPending || !isOver;) {
      const text = `${sender}-${sent}`;
      const api = apis[turn % apis.length] as Api;
      const [{ status }] = await Promise.allSettled([
        api(messageApi.send, { params: { id }, body: { clientId: text, text } }),
      ]);
      isPending = status === 'rejected';
      if (isPending) await sleep(RETRY_MS, turn++);
      else acknowledged.push(`${sender}-${sent++}`);
    }
  }

  const senders = Array.from({ length: SENDERS }, (_, sender) => keepSending(sender));
  for (let round = 0; round < trial.crashes; round++) {
    const busyAt = acknowledged.length + 5 * SENDERS;
    while (acknowledged.length < busyAt) await sleep(10);
    await sleep(Math.random() * RETRY_MS);
    await trial.crash(round);
  }
  isOver = true;
  await Promise.all(senders);

  const stored = await readAll(apis[0] as Api, id);
  const distinct = new Set(stored);
  return {
    acknowledged: acknowledged.length,
    lost: acknowledged.filter((text) => !distinct.has(text)).length,
    duplicated: stored.length - distinct.size,
  };
}
