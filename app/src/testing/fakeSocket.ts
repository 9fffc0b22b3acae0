import type { ClientEvent, ServerEvent, ServerEventItems } from '@aiteam/contract/events';

const answers = new Map();
let client;

/** Takes the place of socket.io-client's `io`. It stays unconnected until a test calls `fakeSocket.connect()`. */
export function io() {
  const handlers = new Map();
  const socket = {
    connected: false,
    active: true,
    fire: (name, ...args) => handlers.get(name)?.(...args),
    on: (name, handler) => handlers.set(name, handler),
    onAny: (handler) => handlers.set('*', handler),
    off: () => (handlers.clear(), socket),
    offAny: () => socket,
    timeout: () => socket,
    connect: () => socket,
    disconnect: () => Object.assign(socket, { connected: false }),
    emit: (event, payload) => fakeSocket.sent.push({ event, payload }),
    async emitWithAck(event, payload) {
      socket.emit(event, payload);
      return answers.get(event)?.(payload) ?? { data: undefined };
    },
  };
  client = socket;
  return socket;
}

/** The server's end of the socket. Wrap calls in `act` when something is rendered. */
export const fakeSocket = {
  sent: [],
  connect() {
    client.connected = true;
    client.fire('connect');
  },
  drop() {
    client.connected = false;
    client.fire('disconnect', 'transport close');
  },
  receive<Event extends ServerEvent>(event: Event, items: ServerEventItems[Event][]) {
    client.fire('*', event, items);
  },
  /** `answer` returns `{data}` or `{error}`, or throws for an acknowledgement that never comes. */
  answer(event: ClientEvent, answer) {
    answers.set(event, answer);
  },
  reset() {
    answers.clear();
    fakeSocket.sent.length = 0;
  },
};
