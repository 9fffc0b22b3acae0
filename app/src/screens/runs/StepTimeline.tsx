import type { RunDetail, RunStep } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { GrantOffer } from '@/screens/permissions/GrantOffer';
import { makeStyles, space, type Tone } from '@/theme';
import { readStepInput } from './stepInput';
import { StepRefs } from './StepRefs';

function lookOf({ refusal, unfinished }: RunStep): { name: IconName; tone: Tone } {
  if (refusal) return { name: 'close-circle', tone: 'error' };
  return unfinished
    ? { name: 'ellipsis-horizontal-circle', tone: 'secondary' }
    : { name: 'checkmark-circle', tone: 'success' };
}

function Step({ step, run }: { step: RunStep; run: RunDetail }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormat();
  const styles = useStyles();
  const { tool, refusal, missing, refs, unfinished } = step;
  const { words, status } = readStepInput(step.input);
  return (
    <View testID="step" style={styles.step}>
      <View style={styles.rail}>
        <Icon {...lookOf(step)} />
        {step !== run.steps.at(-1) && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        {/* A newer server may have a tool that this app has no words for. */}
        <Text weight="semibold" style={refusal !== null && styles.refused}>
          {t(`runs.tools.${tool}`, { defaultValue: tool })}
        </Text>
        {refusal ? (
          <Text variant="small" tone="error">
            {t('runs.refused', { reason: t(`errors.${refusal}`, { defaultValue: refusal }) })}
          </Text>
        ) : null}
        {missing && <GrantOffer agentId={run.agentId} missing={missing} />}
        {unfinished && (
          <Text variant="small" tone="warning">
            {t(run.state === 'working' ? 'runs.stepWaiting' : 'runs.stepUnfinished')}
          </Text>
        )}
        {(words ?? status) !== undefined && (
          <Text variant="small" tone="secondary" selectable>
            {status ? t(`tasks.status.${status}`) : words}
          </Text>
        )}
        <StepRefs refs={refs} run={run} />
      </View>
      <Text variant="caption" tone="secondary">
        {time(step.createdAt)}
      </Text>
    </View>
  );
}

export function StepTimeline({ run }: { run: RunDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard padded title={t('runs.steps')}>
      {run.steps.length === 0 && <Text tone="secondary">{t('runs.noSteps')}</Text>}
      {run.steps.map((step) => (
        <Step key={step.id} step={step} run={run} />
      ))}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs },
  line: { flex: 1, width: 2, marginBottom: -space.sm, backgroundColor: colors.border },
  texts: { flex: 1 },
  refused: { textDecorationLine: 'line-through' },
}));
