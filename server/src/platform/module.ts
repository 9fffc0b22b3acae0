import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@aiteam/contract/endpoint';
import type { AckData, ClientEvent, clientEvents } from '@aiteam/contract/events';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from './context';
import type { Listener } from './hooks';
import type { AppSocket, SignedIn } from './socket-types';

export interface Call<E extends Endpoint> {
  ctx: Context;
  actor: E extends { access: 'public' } ? undefined : SignedIn;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: never): unknown;
}

/** Serves a contract endpoint. The call arrives authenticated, rate-limited and validated. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E>> | ResponseOf<E>,
): Route {
  return { endpoint, handle };
}

/** Serves an endpoint whose answer is `Nothing`. */
export function command<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<unknown>): Route {
  return { endpoint, handle: (call: Call<E>) => handle(call).then(() => ({})) };
}

export interface SocketCall<Event extends ClientEvent> {
  ctx: Context;
  actor: SignedIn;
  socket: AppSocket;
  payload: z.output<(typeof clientEvents)[Event]>;
}

export interface SocketHandler {
  event: ClientEvent;
  handle(call: never): unknown;
}

type Answer<Event extends ClientEvent> = AckData<Event> extends undefined ? unknown : Promise<AckData<Event>>;

/** Serves a socket event, with the same guarantees as a route. What it returns is the acknowledgement. */
export function socketEvent<Event extends ClientEvent>(
  event: Event,
  handle: (call: SocketCall<Event>) => Answer<Event>,
): SocketHandler {
  return { event, handle };
}

/** What one domain adds to the server. */
export interface Module {
  routes?: Route[];
  events?: SocketHandler[];
  listeners?: Listener[];
  /** The rooms that a person's socket joins when it connects. */
  rooms?(ctx: Context, userId: string): Promise<string[]>;
  onConnect?(ctx: Context, socket: AppSocket): void;
  /** Starts background work, and returns what stops it. */
  start?(ctx: Context): Promise<Stop> | Stop;
}

export type Stop = () => Promise<void> | void;
