import {
  CONNECTOR_NAMESPACE,
  type ConnectorToServer,
  type DismissalReason,
  type ServerToConnector,
} from '@aiteam/contract/connector';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import { afterCommit, type Context } from '../platform/context';

type Events = [ConnectorToServer, ServerToConnector, DefaultEventsMap, { computerId: string }];
type Connectors = Namespace<Events[0], Events[1], Events[2], Events[3]>;
export type ConnectorSocket = Socket<Events[0], Events[1], Events[2], Events[3]>;

/** Socket.IO types every namespace with the events of the main one. */
export const connectorsOf = ({ io }: Context): Connectors =>
  io.of(CONNECTOR_NAMESPACE) as unknown as Connectors;

/** Tells a connector why it must go, and cuts it off whether it listens or not. */
export function dismiss(ctx: Context, socketId: string | null, reason: DismissalReason): void {
  if (!socketId) return;
  afterCommit(ctx, () => {
    connectorsOf(ctx).to(socketId).emit('dismissed', reason);
    connectorsOf(ctx).in(socketId).disconnectSockets();
  });
}
