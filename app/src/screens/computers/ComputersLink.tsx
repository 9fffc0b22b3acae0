import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useWorkspaceId } from '@/state/workspace';

export function ComputersLink(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  return (
    <ListRow
      chevron
      icon="desktop-outline"
      title={t('computers.title')}
      subtitle={t('computers.hint')}
      onPress={() => navigate('Computers', { workspaceId })}
    />
  );
}
