import { setTimeout as sleep } from 'node:timers/promises';
import type { Namespace } from 'socket.io';
import { MessageType, type Adapter, type ClusterMessage } from 'socket.io-adapter';
import { SECOND } from '../clock';
import { inBackground, type Context } from '../context';
import { AppError, SetupError } from '../errors';
import type { Bus, BusEvents } from './bus';

const PROBE_EVERY_MS = 200;
const FIRST_LINK_MS = 15 * SECOND;

/** This process's tie to the others that share its database. */
export interface Link {
  /** While it is down, no socket is served: it would miss events, its own removal from a room included. */
  requireLink: () => void;
  close(): Promise<void>;
}

type Host = Pick<Context, 'config' | 'log' | 'io'>;

async function openBus(host: Host, databaseUrl: string, events: BusEvents): Promise<Bus> {
  const { REDIS_URL } = host.config;
  return REDIS_URL
    ? (await import('./redis-bus')).redisBus(host, REDIS_URL, events)
    : (await import('./postgres-bus')).postgresBus(host, databaseUrl, events);
}

const isPlainBroadcast = (message: ClusterMessage): boolean =>
  message.type === MessageType.BROADCAST && message.data.requestId === undefined;

/** Both adapters hold back local sockets until the bus has answered. Ours never wait for it. */
function deliverLocallyFirst(
  host: Host,
  bus: Bus,
  namespace: Namespace,
  unsent: Set<Promise<void>>,
): Adapter {
  const adapter = bus.createAdapter(namespace);
  const relay = adapter['doPublish'].bind(adapter);
  async function relayToPeers(message: ClusterMessage): Promise<void> {
    if ((await bus.mayHavePeers()) || !isPlainBroadcast(message)) await relay(message);
  }
  adapter['doPublish'] = (message) => {
    const sending = relayToPeers(message).finally(() => unsent.delete(sending));
    unsent.add(sending);
    inBackground(host, 'relaying a packet', sending);
    return Promise.resolve('');
  };
  return adapter;
}

export async function linkProcesses(host: Host): Promise<Link> {
  const { config, io } = host;
  if (!config.DATABASE_URL) return { requireLink: () => undefined, close: () => Promise.resolve() };

  let isUp = false;
  const bus = await openBus(host, config.DATABASE_URL, {
    onHeard: () => void (isUp = true),
    onLost() {
      isUp = false;
      // Closing the transport, unlike `disconnect`, makes clients reconnect and catch up.
      for (const namespace of io._nsps.values())
        for (const socket of namespace.sockets.values()) socket.conn.close();
    },
  });
  const unsent = new Set<Promise<void>>();
  // Socket.IO calls this with `new`, which an arrow function refuses.
  io.adapter(function (namespace: Namespace) {
    return deliverLocallyFirst(host, bus, namespace, unsent);
  });
  // Hearing our own packet proves that the bus works both ways.
  const probing = setInterval(() => isUp || io.to('nobody').emit('stale', []), PROBE_EVERY_MS);

  function requireLink(): void {
    if (!isUp)
      throw new AppError('unavailable', 'The server cannot reach its other processes. Try again shortly');
  }

  async function close(): Promise<void> {
    clearInterval(probing);
    for (const namespace of io._nsps.values()) await namespace.adapter.close();
    if (isUp) await Promise.race([Promise.allSettled(unsent), sleep(SECOND, undefined, { ref: false })]);
    await bus.close();
  }

  const deadline = performance.now() + FIRST_LINK_MS;
  while (!isUp && performance.now() < deadline) await sleep(10);
  if (isUp) return { requireLink, close };
  await close();
  throw new SetupError(
    config.REDIS_URL
      ? 'Cannot reach the Redis server in REDIS_URL.'
      : 'The database in DATABASE_URL passes on no notifications. Connect to it directly, not through a pooler.',
  );
}
