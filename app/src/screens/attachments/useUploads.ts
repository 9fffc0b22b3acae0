import { attachmentApi } from '@aiteam/contract/attachments';
import { limits } from '@aiteam/contract/limits';
import { differenceInDays } from 'date-fns/differenceInDays';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';
import { hasCode, upload, type UploadFile } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { useConnection } from '@/state/connection';
import { draftFiles, type DraftFile } from '@/state/drafts';
import { useSession } from '@/state/session';

interface Transfer {
  file: UploadFile;
  canceller: AbortController;
  progress: number;
  error?: unknown;
}

/** With neither an attachment nor a transfer, it was interrupted by a restart. */
export type Upload = DraftFile & { transfer?: Transfer };

export interface Uploads {
  items: Upload[];
  attachmentIds: string[];
  /** False while a file is on its way or has failed, when sending would leave it behind. */
  settled: boolean;
  add: (files: UploadFile[]) => void;
  clear: () => void;
}

/** Outside the composer, so that uploads go on while the user looks at another channel. */
const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

/** The server removes an upload that is not sent in time. */
const isOnServer = ({ attachment }: DraftFile): boolean =>
  attachment !== undefined && differenceInDays(Date.now(), attachment.createdAt) < limits.unsentUploadDays;

function uploadsOf(
  draftId: string,
  files = draftFiles.useRecords.getState(),
  transfers = useTransfers.getState(),
): Upload[] {
  return Object.values(files)
    .filter((file) => file.draftId === draftId)
    .sort((a, b) => a.addedAt - b.addedAt)
    .map((file) => ({
      ...file,
      attachment: isOnServer(file) ? file.attachment : undefined,
      transfer: transfers[file.key],
    }));
}

export function startUpload({ transfer, ...record }: Upload): void {
  const file = transfer?.file ?? record.source;
  if (file) send(record, file);
}

function send(record: DraftFile, file: UploadFile): void {
  const { key, channelId } = record;
  const canceller = new AbortController();
  const { signal } = canceller;
  function report(progress: number, error?: unknown): void {
    if (!signal.aborted) useTransfers.setState({ [key]: { file, canceller, progress, error } });
  }

  report(0);
  upload(attachmentApi.upload, { fields: { channelId }, file, signal, onProgress: report }).then(
    (attachment) => {
      if (!signal.aborted) draftFiles.put(key, { ...record, attachment });
      useTransfers.setState({ [key]: undefined });
    },
    (error: unknown) => report(0, error),
  );
}

export function removeUpload({ key, transfer }: Upload): void {
  transfer?.canceller.abort();
  useTransfers.setState({ [key]: undefined });
  draftFiles.remove(key);
}

export function addUploads(channelId: string, draftId: string, files: UploadFile[]): void {
  for (const file of files) {
    const { name, size = 0 } = file;
    const others = uploadsOf(draftId);
    if (others.length >= limits.attachmentsPerMessage) {
      toast.error(i18n.t('attachments.tooMany', { limit: limits.attachmentsPerMessage }));
      return;
    }
    if (size > limits.attachmentBytes) {
      toast.error(
        i18n.t('attachments.tooLarge', { name, limit: formatFor().fileSize(limits.attachmentBytes) }),
      );
      continue;
    }
    const addedAt = Math.max(Date.now(), (others.at(-1)?.addedAt ?? 0) + 1);
    const record = {
      key: randomUUID(),
      draftId,
      channelId,
      name,
      addedAt,
      source: 'uri' in file ? file : undefined,
    };
    draftFiles.put(record.key, record);
    send(record, file);
  }
}

useSession.subscribe(({ session }) => {
  if (session) return;
  for (const transfer of Object.values(useTransfers.getState())) transfer?.canceller.abort();
  useTransfers.setState({}, true);
});

/** The files of the message being written. What a restart or a lost connection stopped goes on by itself. */
export function useUploads(channelId: string, draftId: string): Uploads {
  const items = uploadsOf(draftId, draftFiles.useRecords(), useTransfers());
  const attachmentIds = items.flatMap(({ attachment }) => attachment?.id ?? []);
  const isConnected = useConnection(({ state }) => state === 'connected');
  useEffect(() => {
    for (const item of isConnected ? uploadsOf(draftId) : []) {
      if (item.transfer ? hasCode(item.transfer.error, 'offline') : !item.attachment) startUpload(item);
    }
  }, [draftId, isConnected]);

  return {
    items,
    attachmentIds,
    settled: attachmentIds.length === items.length,
    add: (files) => addUploads(channelId, draftId, files),
    clear: () => items.forEach(removeUpload),
  };
}
