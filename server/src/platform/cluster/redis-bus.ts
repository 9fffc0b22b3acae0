import { createAdapter } from '@socket.io/redis-streams-adapter';
import { createClient } from 'redis';
import type { Context } from '../context';
import type { Bus, BusEvents } from './bus';

/** Also the longest that stopping waits for the reader. */
const READ_WAIT_MS = 1000;

export function redisBus({ log }: Pick<Context, 'log'>, url: string, events: BusEvents): Bus {
  const client = createClient({ url }).on('error', (err: unknown) => {
    log.warn({ err }, 'Redis connection lost');
    events.onLost();
  });
  // It keeps trying, and reports each failure above.
  client.connect().catch(() => undefined);
  const create = createAdapter(client, { blockTimeInMs: READ_WAIT_MS });

  return {
    createAdapter(namespace) {
      const adapter = create(namespace);
      const receive = adapter.onRawMessage.bind(adapter);
      adapter.onRawMessage = (message, offset) => {
        events.onHeard();
        receive(message, offset);
      };
      return adapter;
    },
    mayHavePeers: () => Promise.resolve(true),
    close: async () => (client.isReady ? client.close() : client.destroy()),
  };
}
