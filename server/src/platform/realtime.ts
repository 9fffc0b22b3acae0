import { pathTo, type Endpoint, type ParamsOf } from '@aiteam/contract/endpoint';
import type { ServerEvent, ServerEventItems, ServerToClient } from '@aiteam/contract/events';
import { afterCommit, type Context } from './context';

export const rooms = {
  session: (id: string): string => `session:${id}`,
  user: (id: string): string => `user:${id}`,
  workspace: (id: string): string => `workspace:${id}`,
  /** The channel's members. Others who may read an open channel are only in the workspace's room. */
  channel: (id: string): string => `channel:${id}`,
};

export type Audience = string | string[];

/** Sends one packet to the audience, after the commit. */
export function publish<Event extends ServerEvent>(
  ctx: Context,
  audience: Audience,
  event: Event,
  items: ServerEventItems[Event][],
): void {
  // To Socket.IO, an empty list of rooms means everybody.
  if (audience.length === 0 || items.length === 0) return;
  const args = [items] as Parameters<ServerToClient[Event]>;
  afterCommit(ctx, () => ctx.io.to(audience).emit(event, ...args));
}

/**
 * Tells clients to fetch a route again if they show it. It carries no content, and each client's own
 * request applies its own access, so it suits everything that changes rarely.
 */
export function markStale<E extends Endpoint>(
  ctx: Context,
  audience: Audience,
  endpoint: E,
  params: ParamsOf<E>,
): void {
  markPathsStale(ctx, audience, [pathTo(endpoint, params)]);
}

/** The same for several routes, in one packet. */
export function markPathsStale(ctx: Context, audience: Audience, paths: string[]): void {
  publish(ctx, audience, 'stale', paths);
}

export function joinRoom(ctx: Context, userIds: string[], room: string): void {
  if (userIds.length > 0) afterCommit(ctx, () => ctx.io.in(userIds.map(rooms.user)).socketsJoin(room));
}

export function leaveRoom(ctx: Context, userId: string, room: string): void {
  afterCommit(ctx, () => ctx.io.in(rooms.user(userId)).socketsLeave(room));
}
