import type { Server as HttpServer } from 'node:http';
import { clientEvents } from '@aiteam/contract/events';
import { limits } from '@aiteam/contract/limits';
import { Server } from 'socket.io';
import { inBackground, type Context } from './context';
import { parseInput } from './errors';
import { writeBroadcastsDirectly } from './fan-out';
import { toRefusal, type Gate } from './gate';
import type { Module, SocketHandler } from './module';
import { rooms } from './realtime';
import type { AppSocket, Io } from './socket-types';

// WebSocket alone needs no sticky sessions behind a load balancer.
export const createIo = (http: HttpServer): Io =>
  new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4 * limits.jsonBodyBytes,
  });

export function serveSockets(ctx: Context, gate: Gate, modules: Module[]): void {
  writeBroadcastsDirectly(ctx.io);
  const handlers = modules.flatMap((module) => module.events ?? []);

  async function admit(socket: AppSocket): Promise<string[]> {
    ctx.requireLink();
    const actor = await gate.authenticate(socket.handshake.auth.token);
    socket.data.actor = actor;
    const shared = await Promise.all(
      modules.map(async (module) => (await module.rooms?.(ctx, actor.id)) ?? []),
    );
    return [rooms.session(actor.sessionId), rooms.user(actor.id), ...shared.flat()];
  }

  /** Until it is connected, a socket misses changes to its rooms, so they are read a second time. */
  async function applyMissedChanges(socket: AppSocket): Promise<void> {
    const before = new Set(socket.rooms);
    const now = await admit(socket).catch(() => null);
    if (!now) return void socket.conn.close();
    await socket.join(now.filter((room) => !before.has(room)));
    for (const room of [socket.id, ...now]) before.delete(room);
    for (const room of before) await socket.leave(room);
  }

  async function answer(
    socket: AppSocket,
    { event, handle }: SocketHandler,
    input: unknown,
  ): Promise<object> {
    try {
      const { actor } = socket.data;
      await gate.throttle(actor.id);
      const payload = parseInput(clientEvents[event], input);
      return { data: await handle({ ctx, actor, socket, payload } as never) };
    } catch (error) {
      return toRefusal(ctx, error).toEnvelope();
    }
  }

  // Rooms are joined before the client hears "connect", so its catch-up leaves no gap.
  ctx.io.use((socket, next) => {
    admit(socket)
      .then((joined) => socket.join(joined))
      .then(
        () => next(),
        (error: unknown) => {
          const refusal = toRefusal(ctx, error);
          next(Object.assign(new Error(refusal.code), { data: refusal.toEnvelope() }));
        },
      );
  });

  ctx.io.on('connection', (socket) => {
    for (const handler of handlers) {
      socket.on(handler.event, (...args: unknown[]) => {
        const ack = args.findLast((arg) => typeof arg === 'function');
        void answer(socket, handler, args[0]).then((result) => void ack?.(result));
      });
    }
    for (const module of modules) module.onConnect?.(ctx, socket);
    inBackground(ctx, 'checking rooms', applyMissedChanges(socket));
  });
}
