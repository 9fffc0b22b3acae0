import { presenceApi, type AgentWork } from '@aiteam/contract/presence';
import { useEffect, useState, type ReactElement } from 'react';
import { useApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { openMessage } from '@/navigation/openMessage';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { usePresence } from '@/state/presence';
import { useWorkspaceId } from '@/state/workspace';

const MOST_SHOWN = 5;

/** Counts on from the server's figure, so that a device whose clock is wrong still shows the right one. */
function useSecondsSince(moment: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((now - moment) / 1000));
}

interface Props {
  agentId: string;
  /** Closes what shows this, and then runs `open`. */
  onLeave?: (open: () => void) => void;
}

interface RowProps extends Pick<Props, 'onLeave'> {
  work: AgentWork['current'][number];
  fetchedAt: number;
}

function WorkRow({ work, fetchedAt, onLeave = (open) => open() }: RowProps): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const { taskId, taskTitle, channelId, messageId, parentId } = work;
  const channel = useChannelLabel(channelId ?? undefined);
  const elapsed = work.seconds + useSecondsSince(fetchedAt);

  function open(): void {
    if (taskId) navigate('Task', { workspaceId, taskId });
    else if (channelId && messageId) openMessage({ id: messageId, workspaceId, channelId, parentId });
  }

  return (
    <ListRow
      chevron
      icon={taskId ? 'checkbox-outline' : 'chatbubble-outline'}
      title={t(taskId ? 'presence.workingOnTask' : 'presence.workingOnMessage')}
      subtitle={taskTitle ?? channel}
      detail={t('presence.elapsed', { minutes: Math.floor(elapsed / 60), seconds: elapsed % 60 })}
      onPress={() => onLeave(open)}
    />
  );
}

/** What a busy agent is on. The server tells only of places that the viewer can see. */
export function AgentActivity({ agentId, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isBusy = usePresence(agentId)?.presence === 'busy';
  const { data, dataUpdatedAt, isFetchedAfterMount } = useApi(presenceApi.work, {
    params: { id: agentId },
    enabled: isBusy,
    staleTime: 0,
    persist: false,
  });
  if (!isBusy || !isFetchedAfterMount || !data?.current.length) return null;
  return (
    <SectionCard footer={data.waiting > 0 ? t('presence.waiting', { count: data.waiting }) : undefined}>
      {data.current.slice(0, MOST_SHOWN).map((work) => (
        <WorkRow key={work.runId} work={work} fetchedAt={dataUpdatedAt} onLeave={onLeave} />
      ))}
    </SectionCard>
  );
}
