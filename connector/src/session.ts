import {
  CONNECTOR_NAMESPACE,
  Job,
  type ConnectorToServer,
  type DismissalReason,
  type ServerToConnector,
} from '@aiteam/contract/connector';
import { io, type Socket } from 'socket.io-client';
import type { Credential } from './credential';
import type { Folder } from './folder';
import { doJob } from './jobs';
import { printEvent } from './print';

const RETRY_MS = 1000;

type Ending = DismissalReason | 'quit';

/** Serves jobs, and reconnects, until the user quits or the server dismisses this computer. */
export async function serveJobs({ server, token }: Credential, folder: Folder): Promise<Ending> {
  const socket: Socket<ServerToConnector, ConnectorToServer> = io(server + CONNECTOR_NAMESPACE, {
    transports: ['websocket'],
    auth: { token },
  });
  const running = new Map<string, AbortController>();
  let retry: NodeJS.Timeout | undefined;
  let lastStatus = '';

  function showStatus(status: string): void {
    if (status !== lastStatus) printEvent(status);
    lastStatus = status;
  }

  /** Socket.IO retries by itself, except after a refusal. */
  function keepTrying(): void {
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
  }

  function stopJobs(): void {
    for (const controller of running.values()) controller.abort();
  }

  async function work(id: string, signal: AbortSignal): Promise<void> {
    const handed = await socket.emitWithAck('take', id).catch(() => null);
    if (!handed || signal.aborted) return;
    const job = Job.safeParse(handed).data;
    const result = job ? await doJob(folder, job, signal) : { refusal: 'The connector needs updating' };
    if (!signal.aborted) socket.emit('report', { id, result });
  }

  const ending = await new Promise<Ending>((end) => {
    // Commands are not in our process group, so a closed terminal would not reach them.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => end('quit'));
    socket.on('dismissed', end);
    socket.on('connect', () => showStatus(`Connected. Agents can work in ${folder.root}. Ctrl+C stops.`));
    socket.on('connect_error', ({ message: code }) => {
      if (code === 'unauthenticated') return end('unlinked');
      showStatus(
        code === 'computer_unconfirmed'
          ? 'Waiting for you to confirm this computer in the app…'
          : `Cannot reach ${server}. Trying again…`,
      );
      keepTrying();
    });
    socket.on('disconnect', () => {
      // Their runs are told that the computer is unavailable, and could no longer stop them.
      stopJobs();
      showStatus('The connection was lost. Reconnecting…');
      keepTrying();
    });
    socket.on('job', (id) => {
      if (running.has(id)) return;
      const controller = new AbortController();
      running.set(id, controller);
      void work(id, controller.signal).finally(() => running.delete(id));
    });
    socket.on('stop', (id) => running.get(id)?.abort());
  });

  clearTimeout(retry);
  stopJobs();
  socket.off().close();
  return ending;
}
