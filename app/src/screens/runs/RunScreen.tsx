import { runApi, type Run, type RunDetail } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { StatTiles } from '@/components/StatTiles';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { GrantOffer } from '@/screens/permissions/GrantOffer';
import { useMember } from '@/state/members';
import { ConnectModelLink } from './ConnectModel';
import { Receipt } from './Receipt';
import { StepTimeline } from './StepTimeline';

function openTrigger({ workspaceId, taskId, channelId, messageId, parentId }: Run): void {
  if (taskId) navigate('Task', { workspaceId, taskId });
  else if (messageId && parentId)
    navigate('Thread', { workspaceId, messageId: parentId, replyId: messageId });
  else if (messageId && channelId) navigate('Channel', { workspaceId, channelId, messageId });
}

function RunSections({ run }: { run: RunDetail }): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, startedAt, endedAt } = run;
  const duration =
    startedAt && endedAt
      ? [{ label: t('runs.seconds'), value: (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 }]
      : [];
  return (
    <>
      <SectionCard padded>
        <Receipt run={run} onRetried={({ id }) => navigate('Run', { workspaceId, runId: id })} />
        {run.withoutModel && run.startedAt !== null && (
          <>
            <Notice text={t('runs.withoutModel')} />
            <ConnectModelLink />
          </>
        )}
        {run.state === 'no_access' && run.steps.length === 0 && run.channelId && (
          <GrantOffer agentId={run.agentId} missing={{ permission: 'post', channelId: run.channelId }} />
        )}
        <StatTiles
          stats={[
            { label: t('runs.tokens'), value: run.tokens },
            { label: t('runs.credits'), value: run.credits },
            ...duration,
          ]}
        />
        {(run.taskId ?? run.messageId) !== null && (
          <Button
            variant="secondary"
            label={t(run.taskId ? 'runs.openTask' : 'runs.openMessage')}
            onPress={() => openTrigger(run)}
          />
        )}
      </SectionCard>
      <StepTimeline run={run} />
    </>
  );
}

export default function RunScreen({ runId }: RouteParams['Run']): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const query = useApi(runApi.get, { params: { id: runId } });
  const run = query.data;
  const name = useMember(run?.triggeredBy)?.displayName ?? '';
  return (
    <Screen
      scroll
      title={run ? t(`runs.trigger.${run.trigger}`, { name }) : t('runs.recent')}
      subtitle={run && dateTime(run.createdAt)}
    >
      <QueryView query={query}>{(loaded) => <RunSections run={loaded} />}</QueryView>
    </Screen>
  );
}
