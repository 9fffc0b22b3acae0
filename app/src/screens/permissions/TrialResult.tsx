import { isLiveRun } from '@aiteam/contract/runs';
import { trialApi, TrialStep, type Trial } from '@aiteam/contract/trials';
import type { ReactElement } from 'react';
import { useAction, useApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { StatTiles } from '@/components/StatTiles';
import { useTranslation } from '@/i18n/translation';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useMember } from '@/state/members';
import { GrantOffer } from './GrantOffer';
import { TrialStepRow } from './TrialStepRow';

function Outcome({ trial: { id, agentId, state, failure } }: { trial: Trial }): ReactElement {
  const { t } = useTranslation();
  const name = useMember(agentId)?.displayName ?? t('common.agentTag');
  const stop = useAction(trialApi.stop);
  if (isLiveRun(state)) {
    const action = {
      label: t('runs.stop'),
      busy: stop.isPending,
      onPress: () => stop.mutate({ params: { id } }),
    };
    return <Notice text={t('runs.receipt.working', { name })} action={action} />;
  }
  if (failure) return <Notice tone="error" text={t(`runs.failure.${failure}`)} />;
  if (state === 'answered' || state === 'passed') return <Notice tone="success" text={t('trials.done')} />;
  return <Notice tone="warning" text={t(`runs.receipt.${state}`, { name })} />;
}

function Steps({ trial, kind }: { trial: Trial; kind: TrialStep['kind'] }): ReactElement | null {
  const { t } = useTranslation();
  const channel = useChannelLabel(trial.request.channelId ?? undefined);
  const steps = trial.steps.filter((step) => step.kind === kind && step.tool !== 'stay_silent');
  if (kind !== 'read' && steps.length === 0 && isLiveRun(trial.state)) return null;
  return (
    <SectionCard title={t(`trials.kind.${kind}`)}>
      {kind === 'read' && (
        <ListRow
          icon="chatbubbles-outline"
          title={t('trials.latestMessages')}
          subtitle={channel ?? t('trials.dm')}
        />
      )}
      {steps.map((step) => (
        <TrialStepRow key={step.id} agentId={trial.agentId} step={step} />
      ))}
      {kind !== 'read' && steps.length === 0 && <ListRow tone="secondary" title={t('trials.nothing')} />}
    </SectionCard>
  );
}

function Findings({ trial }: { trial: Trial }): ReactElement {
  const { t } = useTranslation();
  const { agentId, state, steps, tokens, credits, request } = trial;
  const hasBegun = steps.length > 0 || tokens > 0;
  return (
    <>
      <SectionCard padded>
        <Outcome trial={trial} />
        {state === 'no_access' && steps.length === 0 && request.channelId && (
          <GrantOffer agentId={agentId} missing={{ permission: 'post', channelId: request.channelId }} />
        )}
        {trial.withoutModel && hasBegun && <Notice text={t('runs.withoutModel')} />}
        <StatTiles
          stats={[
            { label: t('runs.credits'), value: credits },
            { label: t('runs.tokens'), value: tokens },
          ]}
        />
      </SectionCard>
      {hasBegun && TrialStep.shape.kind.options.map((kind) => <Steps key={kind} trial={trial} kind={kind} />)}
    </>
  );
}

export function TrialResult({ id }: { id: string }): ReactElement {
  const query = useApi(trialApi.get, { params: { id }, persist: false });
  return <QueryView query={query}>{(trial) => <Findings trial={trial} />}</QueryView>;
}
