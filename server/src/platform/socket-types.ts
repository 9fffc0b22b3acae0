import type { ClientToServer, ServerToClient } from '@aiteam/contract/events';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Person } from './actor';

export interface SignedIn extends Person {
  sessionId: string;
}

interface SocketData {
  actor: SignedIn;
}

export type Io = Server<ClientToServer, ServerToClient, DefaultEventsMap, SocketData>;
export type AppSocket = Socket<ClientToServer, ServerToClient, DefaultEventsMap, SocketData>;
