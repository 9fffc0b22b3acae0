import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n';
import { toast } from './toast';

export async function copyText(text: string, confirmation: string = i18n.t('common.copied')): Promise<void> {
  if (await setStringAsync(text)) toast.success(confirmation);
  else toast.error(i18n.t('errors.internal'));
}
