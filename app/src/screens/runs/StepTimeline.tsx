import type { RunStep } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { GrantOffer } from '@/screens/permissions/GrantOffer';
import { makeStyles, space } from '@/theme';

function Step({
  agentId,
  step: { tool, input, refusal, missing, createdAt },
  last,
}: {
  agentId: string;
  step: RunStep;
  last: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Icon name={refusal ? 'close-circle' : 'checkmark-circle'} tone={refusal ? 'error' : 'success'} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        {/* A model may ask for a tool that does not exist, which is shown by the name it used. */}
        <Text weight="semibold">{t(`runs.tools.${tool}`, { defaultValue: tool })}</Text>
        {refusal ? (
          <Text variant="small" tone="error">
            {t('runs.refused', { reason: t(`errors.${refusal}`, { defaultValue: refusal }) })}
          </Text>
        ) : null}
        {missing && <GrantOffer agentId={agentId} missing={missing} />}
        <Text variant="small" tone="secondary" selectable>
          {input}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {time(createdAt)}
      </Text>
    </View>
  );
}

export function StepTimeline({ agentId, steps }: { agentId: string; steps: RunStep[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard padded title={t('runs.steps')}>
      {steps.length === 0 && <Text tone="secondary">{t('runs.noSteps')}</Text>}
      {steps.map((step) => (
        <Step key={step.id} agentId={agentId} step={step} last={step === steps.at(-1)} />
      ))}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs },
  line: { flex: 1, width: 2, marginBottom: -space.sm, backgroundColor: colors.border },
  texts: { flex: 1 },
}));
