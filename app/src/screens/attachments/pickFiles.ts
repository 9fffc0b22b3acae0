import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { UploadFile } from '@/api';
import { confirm } from '@/components/confirm';
import { i18n } from '@/i18n';

/** Android refuses to send a part that has no type. */
const UNKNOWN_TYPE = 'application/octet-stream';

const mediaFiles = ({ assets }: ImagePickerResult): UploadFile[] =>
  (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    type: mimeType ?? UNKNOWN_TYPE,
    size: fileSize,
  }));

export async function takePhoto(): Promise<UploadFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return mediaFiles(await launchCameraAsync({ mediaTypes: ['images'] }));

  const wantsSettings = await confirm({
    title: i18n.t('attachments.cameraDenied'),
    message: i18n.t('attachments.cameraDeniedHint'),
    action: i18n.t('attachments.openSettings'),
  });
  if (wantsSettings) await Linking.openSettings();
  return [];
}

/** The system's picker hands over only what the user chose, so it needs no permission. */
export async function pickMedia(): Promise<UploadFile[]> {
  return mediaFiles(
    await launchImageLibraryAsync({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }),
  );
}

export async function pickDocuments({ multiple = true } = {}): Promise<UploadFile[]> {
  const { assets } = await getDocumentAsync({ multiple });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    type: mimeType ?? UNKNOWN_TYPE,
    size,
  }));
}

export async function pickPicture(): Promise<UploadFile[]> {
  return mediaFiles(
    await launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] }),
  );
}
