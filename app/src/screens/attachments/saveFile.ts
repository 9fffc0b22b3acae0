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
  const file = await File.downloadFileAsync(serverUrl(url), new File(folder, fileName), { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
