import { i18n } from '@/i18n';
import { confirm } from '../confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    action: i18n.t('common.discard'),
    cancel: i18n.t('common.keepEditing'),
    destructive: true,
  });
}
