import { attachmentApi } from '@aiteam/contract/attachments';
import { limits } from '@aiteam/contract/limits';
import { create } from 'zustand';
import { upload, type UploadFile } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { useSession } from '@/state/session';

export interface Upload {
  key: number;
  /** The composer that it belongs to. */
  draftKey: string;
  channelId: string;
  file: UploadFile;
  canceller: AbortController;
  progress: number;
  attachmentId?: string;
  error?: unknown;
}

export interface Uploads {
  items: Upload[];
  attachmentIds: string[];
  /** False while a file is on its way or has failed, when sending would leave it behind. */
  settled: boolean;
  add: (files: UploadFile[]) => void;
  clear: () => void;
}

/** Outside the composer, so that uploads go on while the user looks at another channel. */
const useAllUploads = create<{ all: Upload[] }>(() => ({ all: [] }));
let lastKey = 0;

const uploadsOf = (all: Upload[], draftKey: string): Upload[] =>
  all.filter((item) => item.draftKey === draftKey);

function update(key: number, change: Partial<Upload>): void {
  useAllUploads.setState(({ all }) => ({
    all: all.map((item) => (item.key === key ? { ...item, ...change } : item)),
  }));
}

export function startUpload({ key, channelId, file, canceller }: Upload): void {
  update(key, { progress: 0, error: undefined });
  upload(attachmentApi.upload, {
    fields: { channelId },
    file,
    signal: canceller.signal,
    onProgress: (progress) => update(key, { progress }),
  }).then(
    ({ id }) => update(key, { attachmentId: id }),
    (error: unknown) => update(key, { error }),
  );
}

export function removeUpload({ key, canceller }: Upload): void {
  canceller.abort();
  useAllUploads.setState(({ all }) => ({ all: all.filter((item) => item.key !== key) }));
}

function addUpload(draftKey: string, channelId: string, file: UploadFile): void {
  const { all } = useAllUploads.getState();
  if ((file.size ?? 0) > limits.attachmentBytes) {
    const limit = formatFor().fileSize(limits.attachmentBytes);
    toast.error(i18n.t('attachments.tooLarge', { name: file.name, limit }));
  } else if (uploadsOf(all, draftKey).length >= limits.attachmentsPerMessage) {
    toast.error(i18n.t('attachments.tooMany', { limit: limits.attachmentsPerMessage }));
  } else {
    const item = { key: ++lastKey, draftKey, channelId, file, canceller: new AbortController(), progress: 0 };
    useAllUploads.setState({ all: [...all, item] });
    startUpload(item);
  }
}

useSession.subscribe(({ session }) => {
  if (!session) useAllUploads.getState().all.forEach(removeUpload);
});

/** The files of the message being written. A thread's composer passes a `draftKey` of its own. */
export function useUploads(channelId: string, draftKey = channelId): Uploads {
  const items = uploadsOf(useAllUploads().all, draftKey);
  const attachmentIds = items.flatMap(({ attachmentId }) => attachmentId ?? []);
  return {
    items,
    attachmentIds,
    settled: attachmentIds.length === items.length,
    add: (files) => files.forEach((file) => addUpload(draftKey, channelId, file)),
    clear: () => items.forEach(removeUpload),
  };
}
