import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/translation';
import { useConnection } from '@/state/connection';
import { Text } from './Text';

/** The line under a title. It says so while the app is offline, and is otherwise its children. */
export function OfflineLine({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const offline = useConnection(({ state }) => state === 'offline');
  if (!offline) return children;
  return (
    <Text variant="caption" tone="warning" numberOfLines={1}>
      {t('nav.offline')}
    </Text>
  );
}
