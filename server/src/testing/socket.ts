import type {
  Ack,
  ClientEvent,
  ClientToServer,
  ServerEvent,
  ServerEventItems,
} from '@aiteam/contract/events';
import { io } from 'socket.io-client';

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A real client that keeps everything the server sends it. */
export async function openSocket(url: string, token: string | undefined) {
  const raw = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  const packets: [event: ServerEvent, items: unknown[]][] = [];
  raw.onAny((event, items) => packets.push([event, items]));
  await new Promise<void>((resolve, reject) => raw.once('connect', resolve).once('connect_error', reject));

  const emit = <Event extends ClientEvent>(event: Event, payload: Parameters<ClientToServer[Event]>[0]) =>
    raw.emitWithAck<string>(event, payload) as Promise<Ack<Event>>;

  return {
    raw,
    packets,
    emit,
    /** Every item of one event so far. Wait for more with `expect.poll`. */
    received: <Event extends ServerEvent>(event: Event) =>
      packets.flatMap(([name, items]) => (name === event ? (items as ServerEventItems[Event][]) : [])),
    /** Resolves once all that this server has sent so far has arrived, so that a test can assert an absence. */
    flush: () => raw.emitWithAck('typing', null),
  };
}
