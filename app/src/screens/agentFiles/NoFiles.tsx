import type { Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/i18n/translation';
import { pickAndUpload } from './menus';
import { useUploadQueue } from './uploadQueue';

export function NoFiles({ agent, compact }: { agent?: Agent; compact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const isReceiving = useUploadQueue(({ all }) => all.some(({ agentId }) => agentId === agent?.id));
  if (isReceiving) return null;
  const invitation = agent?.can.manage && {
    message: t('agentFiles.emptyHint'),
    action: { label: t('agentFiles.upload'), onPress: () => pickAndUpload({ agentId: agent.id }) },
  };
  return (
    <EmptyState compact={compact} icon="folder-open-outline" title={t('attachments.empty')} {...invitation} />
  );
}
