import { createAdapter, type PostgresAdapter } from '@socket.io/postgres-adapter';
import type { Context } from '../context';
import { createPool } from '../database/postgres';
import type { Bus, BusEvents } from './bus';

/** The adapter's default: a peer is heard from twice in this time. */
const HEARTBEAT_TIMEOUT_MS = 10_000;

export function postgresBus({ log }: Pick<Context, 'log'>, url: string, events: BusEvents): Bus {
  // One connection listens and one publishes. With more, packets would overtake each other.
  const pool = createPool(url, log, { max: 2, settings: '-c synchronous_commit=off' });
  let adapter: PostgresAdapter;
  let listeningSince = Infinity;

  pool.on('connect', (client) => {
    client.once('notification', () => {
      listeningSince = performance.now();
      // Peers answered the first hello before we could hear them.
      adapter.init();
      events.onHeard();
      client.once('end', () => {
        listeningSince = Infinity;
        // The adapter asks for a new listener without giving this one back.
        client.release(true);
        events.onLost();
      });
    });
  });

  const create = createAdapter(pool, {
    errorHandler: (err) => log.warn({ err }, 'relaying a packet failed'),
  });
  return {
    createAdapter(namespace) {
      const created = create(namespace);
      // The main namespace's adapter is the one that counts peers.
      if (namespace.name === '/') adapter = created;
      return created;
    },
    mayHavePeers: async () =>
      (await adapter.serverCount()) > 1 || performance.now() - listeningSince < HEARTBEAT_TIMEOUT_MS,
    close: () => pool.end(),
  };
}
