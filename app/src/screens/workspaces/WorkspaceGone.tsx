import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';

/** Stands in for a workspace that is not in your list. */
export function WorkspaceGone({ checking }: { checking: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.appName')}>
      {checking ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('workspaces.goneTitle')}
          message={t('workspaces.goneMessage')}
          action={{ label: t('workspaces.all'), onPress: () => switchTo('Workspaces', {}) }}
        />
      )}
    </Screen>
  );
}
