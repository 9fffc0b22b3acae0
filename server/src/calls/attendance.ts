import { eq, lt } from 'drizzle-orm';
import { SECOND, timestamp } from '../platform/clock';
import { inBackground, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import type { Stop } from '../platform/module';
import { repeat } from '../platform/schedule';
import type { AppSocket } from '../platform/socket-types';
import { dropPeers } from './state';
import { callPeers } from './tables';

const RENEW_MS = 5 * SECOND;
const LEASE_MS = 30 * SECOND;

/** Keeps people in calls only while their socket lives: this process's at once, and a dead process's by lease. */
export class Attendance {
  private readonly socketIds = new Set<string>();
  private readonly departures = new Set<Promise<void>>();

  constructor(private readonly ctx: Context) {}

  /** For a socket that has joined a call, and may have closed while it did. */
  follow(socket: AppSocket): void {
    if (!socket.connected) return this.depart(socket.id);
    if (this.socketIds.has(socket.id)) return;
    this.socketIds.add(socket.id);
    socket.once('disconnect', () => this.depart(socket.id));
  }

  start(): Stop {
    const stopRenewing = repeat(this.ctx, 'renewing calls', RENEW_MS, () => this.renewAndSweep());
    return async () => {
      await stopRenewing();
      await Promise.allSettled(this.departures);
    };
  }

  private depart(socketId: string): void {
    this.socketIds.delete(socketId);
    const departure = dropPeers(this.ctx, eq(callPeers.socketId, socketId)).finally(() =>
      this.departures.delete(departure),
    );
    this.departures.add(departure);
    inBackground(this.ctx, 'leaving a call', departure);
  }

  private async renewAndSweep(): Promise<void> {
    const { ctx, socketIds } = this;
    const lapsedBefore = timestamp(ctx.clock, -LEASE_MS);
    if (socketIds.size > 0) {
      await ctx.db
        .update(callPeers)
        .set({ seenAt: timestamp(ctx.clock) })
        .where(isAnyOf(callPeers.socketId, [...socketIds]));
    }
    await dropPeers(ctx, lt(callPeers.seenAt, lapsedBefore));
  }
}
