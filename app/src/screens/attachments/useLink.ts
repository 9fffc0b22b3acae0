import { attachmentApi, type Attachment } from '@aiteam/contract/attachments';
import { useState } from 'react';
import { serverUrl, useApi } from '@/api';

export type LinkName = 'thumbUrl' | 'previewUrl' | 'url';

/** Links expire, so one that fails is asked for again. */
export function useLink(attachment: Attachment, name: LinkName): { uri: string; onError: () => void } {
  const { id } = attachment;
  const [failedId, setFailedId] = useState<string>();
  const failed = failedId === id;
  const fresh = useApi(attachmentApi.get, { params: { id }, enabled: failed, persist: false, staleTime: 0 });
  const path = ((failed && fresh.data) || attachment)[name] ?? attachment.url;
  return { uri: serverUrl(path), onError: () => setFailedId(id) };
}
