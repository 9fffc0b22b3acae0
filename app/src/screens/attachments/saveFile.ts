import type { Attachment } from '@aiteam/contract/attachments';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { serverUrl } from '@/api';

/** Fetches the file, and offers it in the share sheet, from where it can be opened or saved. */
export async function saveFile({
  id,
  url,
  fileName,
  mimeType,
}: Pick<Attachment, 'id' | 'url' | 'fileName' | 'mimeType'>): Promise<void> {
  const folder = new Directory(Paths.cache, 'attachments', id);
  folder.create({ intermediates: true, idempotent: true });
  // Left to the library, brackets in a name stay unescaped, and Android refuses the URI.
  const target = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
  const file = await File.downloadFileAsync(serverUrl(url), target, { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
