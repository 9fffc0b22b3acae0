import { runApi, type Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useFormat } from '@/i18n/format';
import { navigate } from '@/navigation/navigate';

function openPlaceOf({ workspaceId, taskId, channelId }: Run): void {
  if (taskId) navigate('Task', { workspaceId, taskId });
  else if (channelId) navigate('Channel', { workspaceId, channelId });
}

interface Props {
  agentId: string;
  /** Closes what shows this, and then runs `open`. */
  onLeave: (open: () => void) => void;
}

/** What a busy agent is on. The server lists only runs in places that the viewer can see. */
export function AgentActivity({ agentId, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const runs = useApi(runApi.list, { params: { id: agentId } }).data?.items ?? [];
  const current = runs.find(({ state }) => state === 'working');
  if (!current) return null;
  const waiting = runs.filter(({ state }) => state === 'queued').length;
  return (
    <SectionCard>
      <ListRow
        chevron
        title={t(current.taskId ? 'presence.workingOnTask' : 'presence.workingOnMessage')}
        subtitle={t('presence.started', { when: format.time(current.startedAt ?? current.createdAt) })}
        detail={waiting > 0 ? t('presence.waiting', { count: waiting }) : undefined}
        onPress={() => onLeave(() => openPlaceOf(current))}
      />
    </SectionCard>
  );
}
