import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Message } from '@aiteam/contract/messages';
import type { Context } from '../platform/context';
import { isUnreachable } from '../platform/database/connection';
import { postMessages, type Posting } from './post';

const MAX_BATCH = 250;

interface Waiting extends Posting {
  resolve(message: Message): void;
  reject(error: unknown): void;
}

/**
 * Commits the messages that arrive together in one transaction, so that they share a sync to disk and a
 * packet. One batch runs at a time, which keeps each sender's order and makes batches grow with the load.
 */
export class SendQueue {
  private readonly waiting: Waiting[] = [];
  private draining: Promise<void> | undefined;

  constructor(private readonly ctx: Context) {}

  send(posting: Posting): Promise<Message> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ ...posting, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await nextTurn();
      await this.commit(this.waiting.splice(0, MAX_BATCH));
      // Delivery kept the sockets unread. What came meanwhile is read between this turn and the next.
      await nextTurn();
    }
    this.draining = undefined;
  }

  private async commit(batch: Waiting[]): Promise<void> {
    try {
      const outcomes = await postMessages(this.ctx, batch);
      for (const [index, outcome] of outcomes.entries()) {
        if (outcome instanceof Error) batch[index]?.reject(outcome);
        else batch[index]?.resolve(outcome);
      }
    } catch (error) {
      if (batch.length === 1 || isUnreachable(error)) return batch.forEach(({ reject }) => reject(error));
      // One message may have caused the fault, and it must not take the others with it.
      for (const single of batch) await this.commit([single]);
    }
  }
}
