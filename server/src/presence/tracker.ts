import { SECOND } from '../platform/clock';
import { inBackground, type Context } from '../platform/context';
import type { Stop } from '../platform/module';
import { repeat } from '../platform/schedule';
import type { AppSocket, SignedIn } from '../platform/socket-types';
import { settle, type Gathered } from './announce';

/** A lone change waits only until a new run has reached its model. In a rush, packets keep their distance. */
const GATHER_MS = 50;
const LEAST_GAP_MS = 100;
const SWEEP_MS = 5 * SECOND;

const nothingYet = (): Gathered => ({ seen: [], changed: [], billed: [], sweep: false });

/** Knows which of this process's sockets are in the foreground, and settles what happens in batches. */
export class PresenceTracker {
  private readonly inForeground = new Map<string, SignedIn>();
  private gathered = nothingYet();
  private next: Promise<void> | undefined;
  private last: Promise<unknown> = Promise.resolve();
  private settledAt = 0;
  private stopped = false;

  constructor(private readonly ctx: Context) {}

  /** Resolves once the report is stored. */
  async report(socket: AppSocket, foreground: boolean): Promise<void> {
    const wasInForeground = this.inForeground.delete(socket.id);
    if (foreground && socket.connected) this.inForeground.set(socket.id, socket.data.actor);
    // A device that connects in the background says nothing of where its owner is.
    if (!foreground && !wasInForeground) return;
    this.gathered.seen.push(socket.data.actor);
    await this.settleSoon();
  }

  noteChange(memberId: string): void {
    this.gathered.changed.push(memberId);
    inBackground(this.ctx, 'announcing presence', this.settleSoon());
  }

  noteCredits(workspaceId: string): void {
    this.gathered.billed.push(workspaceId);
    inBackground(this.ctx, 'announcing presence', this.settleSoon());
  }

  start(): Stop {
    const stopSweeping = repeat(this.ctx, 'sweeping presence', SWEEP_MS, () => {
      this.gathered.sweep = true;
      return this.settleSoon();
    });
    return async () => {
      this.stopped = true;
      await stopSweeping();
      await this.last;
    };
  }

  private async settleSoon(): Promise<void> {
    if (this.stopped) return;
    this.next ??= this.settleAfter(this.last);
    this.last = Promise.allSettled([this.next]).then(() => undefined);
    await this.next;
  }

  private async settleAfter(previous: Promise<unknown>): Promise<void> {
    const { clock } = this.ctx;
    const waitMs = Math.max(GATHER_MS, Math.min(LEAST_GAP_MS, this.settledAt + LEAST_GAP_MS - clock.now()));
    await new Promise<void>((resolve) => clock.after(waitMs, resolve));
    await previous;
    this.settledAt = clock.now();
    const { gathered } = this;
    this.gathered = nothingYet();
    this.next = undefined;
    const seen = gathered.sweep ? [...gathered.seen, ...this.inForeground.values()] : gathered.seen;
    await settle(this.ctx, { ...gathered, seen });
  }
}
