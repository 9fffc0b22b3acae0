import type { Namespace } from 'socket.io';
import type { ClusterAdapter } from 'socket.io-adapter';

/** What carries socket packets between server processes. */
export interface Bus {
  createAdapter(namespace: Namespace): ClusterAdapter;
  /** False only while it is known that no other process is listening. */
  mayHavePeers(): Promise<boolean>;
  close(): Promise<void>;
}

export interface BusEvents {
  /** Something arrived, so this process is listening. */
  onHeard(): void;
  onLost(): void;
}
