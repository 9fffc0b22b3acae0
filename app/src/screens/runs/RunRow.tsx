import type { Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useMember } from '@/state/members';
import { stateLooks } from './stateLooks';

export function RunRow({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const agent = useMember(run.agentId);
  const requester = useMember(run.triggeredBy);
  return (
    <ListRow
      chevron
      leading={<Icon {...stateLooks[run.state]} />}
      title={t(`runs.trigger.${run.trigger}`, { name: requester?.displayName ?? '' })}
      subtitle={t(`runs.receipt.${run.state}`, { name: agent?.displayName ?? '' })}
      detail={relative(run.createdAt)}
      onPress={() => navigate('Run', { workspaceId: run.workspaceId, runId: run.id })}
    />
  );
}
