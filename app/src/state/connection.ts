import type {
  AckData,
  Ack,
  ClientEvent,
  ClientToServer,
  ServerEvent,
  ServerEventItems,
} from '@aiteam/contract/events';
import { userApi } from '@aiteam/contract/users';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { ApiError } from '@/api/errors';
import { request, TIMEOUT_MS } from '@/api/request';
import { serverAddress } from '@/api/server';
import { onNetworkChange } from '@/platform/network';
import type { AccountService } from './account';

/** `connecting` is the first attempt only. After a failure or a drop it is `offline` until it is back. */
export type ConnectionState = 'closed' | 'connecting' | 'connected' | 'offline';

type Payload<Event extends ClientEvent> = Parameters<ClientToServer[Event]>[0];

const REFUSED_RETRY_MS = 3000;

export const useConnection = create<{ state: ConnectionState }>(() => ({ state: 'closed' }));

export const isConnected = (): boolean => useConnection.getState().state === 'connected';

const listeners = new Map<string, Set<(items: never) => void>>();
let socket: Socket | undefined;

export function onServerEvent<Event extends ServerEvent>(
  event: Event,
  listener: (items: ServerEventItems[Event][]) => void,
): () => void {
  const ofEvent = listeners.get(event) ?? new Set();
  listeners.set(event, ofEvent.add(listener));
  return () => void ofEvent.delete(listener);
}

/** Runs after every connect, the first included. Events were missed until then, so catch up here. */
export function onConnect(listener: () => void): () => void {
  return useConnection.subscribe(({ state }, previous) => {
    if (state === 'connected' && previous.state !== 'connected') listener();
  });
}

/** Sends an event and waits for its answer. Nothing is queued: it throws an `ApiError` when offline. */
export async function emit<Event extends ClientEvent>(
  event: Event,
  payload: Payload<Event>,
): Promise<AckData<Event>> {
  const current = socket;
  if (!current?.connected) throw new ApiError('offline');
  const answer = (await current
    .timeout(TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(() => {
      throw new ApiError(current.connected ? 'timeout' : 'offline');
    })) as Ack<Event>;
  if ('error' in answer) throw new ApiError(answer.error.code, answer.error.details, answer.error.message);
  return answer.data;
}

/** Sends an event whose loss does no harm, such as typing. */
export function emitAndForget<Event extends ClientEvent>(event: Event, payload: Payload<Event>): void {
  if (socket?.connected) socket.emit<string>(event, payload);
}

/** Skips what is left of the back-off. */
function reconnectNow(): void {
  if (useConnection.getState().state === 'offline') socket?.disconnect().connect();
}

export const connection: AccountService = {
  start({ token }) {
    const current = io(serverAddress(), { transports: ['websocket'], auth: { token }, forceNew: true });
    let retry: ReturnType<typeof setTimeout> | undefined;
    socket = current;
    useConnection.setState({ state: 'connecting' });

    function onDown(reason: unknown): void {
      useConnection.setState({ state: 'offline' });
      if (current.active || reason === 'io client disconnect') return;
      // Socket.IO gives up when the server turns it away. If the token is the cause, this call signs out.
      void Promise.allSettled([request(userApi.me)]);
      clearTimeout(retry);
      retry = setTimeout(reconnectNow, REFUSED_RETRY_MS);
    }

    current.on('connect', () => useConnection.setState({ state: 'connected' }));
    current.on('disconnect', onDown);
    current.on('connect_error', onDown);
    current.onAny((event: string, items: unknown) => {
      for (const listener of [...(listeners.get(event) ?? [])]) listener(items as never);
    });

    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') reconnectNow();
    });
    // A dead link goes unnoticed until a heartbeat is missed, so drop it as soon as the network goes.
    const stopWatchingNetwork = onNetworkChange((online) =>
      online ? reconnectNow() : current.disconnect().connect(),
    );

    return () => {
      foreground.remove();
      stopWatchingNetwork();
      clearTimeout(retry);
      current.off().offAny().disconnect();
      socket = undefined;
      useConnection.setState({ state: 'closed' });
    };
  },
};
