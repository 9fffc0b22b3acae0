import { agentFileApi, type AgentFile } from '@aiteam/contract/agent-files';
import { create } from 'zustand';
import { upload, type UploadFile } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useSession } from '@/state/session';
import { storeFile } from './actions';

export interface Destination {
  agentId: string;
  /** The file that it becomes a new version of. */
  fileId?: string;
}

export interface QueuedUpload extends Destination {
  key: number;
  file: UploadFile;
  canceller: AbortController;
  state: 'waiting' | 'sending' | 'failed';
  progress: number;
  error?: unknown;
}

/** The server reads two at a time, and a browser needs its other connections for the rest of the app. */
const AT_ONCE = 2;

/** Outside the screens, so that uploads go on while the user looks elsewhere. */
export const useUploadQueue = create<{ all: QueuedUpload[] }>(() => ({ all: [] }));
let lastKey = 0;

function update(key: number, change: Partial<QueuedUpload>): void {
  useUploadQueue.setState(({ all }) => ({
    all: all.map((item) => (item.key === key ? { ...item, ...change } : item)),
  }));
}

export function dropUpload({ key, canceller }: QueuedUpload): void {
  canceller.abort();
  useUploadQueue.setState(({ all }) => ({ all: all.filter((item) => item.key !== key) }));
}

function announce({ fileName: name, version }: AgentFile): void {
  if (version > 1) toast.success(i18n.t('agentFiles.savedAsVersion', { name, version }));
}

async function send(item: QueuedUpload): Promise<void> {
  const { key, agentId, fileId, file, canceller } = item;
  update(key, { state: 'sending' });
  try {
    const transfer = {
      file,
      signal: canceller.signal,
      onProgress: (progress: number) => update(key, { progress }),
    };
    const route = fileId ? agentFileApi.replace : agentFileApi.upload;
    announce(storeFile(await upload(route, { params: { id: fileId ?? agentId }, ...transfer })));
    dropUpload(item);
  } catch (error) {
    update(key, { state: 'failed', error });
  } finally {
    sendNext();
  }
}

function sendNext(): void {
  const { all } = useUploadQueue.getState();
  const free = AT_ONCE - all.filter(({ state }) => state === 'sending').length;
  for (const item of all.filter(({ state }) => state === 'waiting').slice(0, Math.max(free, 0)))
    void send(item);
}

export function retryUpload({ key }: QueuedUpload): void {
  update(key, { state: 'waiting', progress: 0, error: undefined });
  sendNext();
}

export function queueUploads(destination: Destination, files: UploadFile[]): void {
  const added = files.map((file): QueuedUpload => ({
    ...destination,
    key: ++lastKey,
    file,
    canceller: new AbortController(),
    state: 'waiting',
    progress: 0,
  }));
  useUploadQueue.setState(({ all }) => ({ all: [...all, ...added] }));
  sendNext();
}

useSession.subscribe(({ session }) => {
  if (!session) useUploadQueue.getState().all.forEach(dropUpload);
});
