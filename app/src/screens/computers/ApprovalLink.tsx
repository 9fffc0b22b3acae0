import type { Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { SmallLink } from '@/screens/runs/SmallLink';
import { useApprovals } from './useApprovals';

/** Leads to the request that a run is waiting on, if it is the user's to answer. */
export function ApprovalLink({ run: { id, workspaceId } }: { run: Run }): ReactElement | null {
  const { t } = useTranslation();
  const isWaiting = useApprovals().data?.items.some(({ runId }) => runId === id);
  if (!isWaiting) return null;
  return (
    <SmallLink
      icon="hand-left-outline"
      label={t('approvals.title')}
      onPress={() => navigate('Activity', { workspaceId })}
    />
  );
}
