import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { systemNotices } from '@/platform/notifications';

/** A browser asks for permission only in answer to a press. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [canAsk, setCanAsk] = useState(systemNotices.canAsk);
  if (!canAsk) return null;
  const ask = () => void systemNotices.ask().then(() => setCanAsk(systemNotices.canAsk()));
  return <Notice text={t('home.notifyOffer')} action={{ label: t('home.notifyAccept'), onPress: ask }} />;
}
