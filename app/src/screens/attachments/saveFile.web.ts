import type { Attachment } from '@aiteam/contract/attachments';
import { serverUrl } from '@/api';

export function saveFile({ url, fileName }: Pick<Attachment, 'url' | 'fileName'>): Promise<void> {
  const href = `${serverUrl(url)}&download=true`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}
