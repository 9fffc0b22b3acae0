import type { TrialStep } from '@aiteam/contract/trials';
import { TaskStatus } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { MessageText } from '@/screens/messages/MessageText';
import { space } from '@/theme';
import { GrantOffer } from './GrantOffer';

const Words = z.string().optional().catch(undefined);

/** The parts of a step's input that mean something to a person. A model may have sent anything. */
const Readable = z
  .object({
    name: Words,
    title: Words,
    query: Words,
    path: Words,
    command: Words,
    emoji: Words,
    text: Words,
    status: Words,
  })
  .catch({});

export function TrialStepRow({ agentId, step }: { agentId: string; step: TrialStep }): ReactElement {
  const { t } = useTranslation();
  const { tool, refs, refusal, missing } = step;
  const { text, status, ...subjects } = Readable.parse(JSON.parse(step.input));
  const column = TaskStatus.safeParse(status).data;
  const details = [
    ...refs.map(({ kind, label }) => (kind === 'channel' && label ? `#${label}` : label)),
    ...Object.values(subjects),
    column && t(`tasks.status.${column}`),
  ].filter(Boolean);
  return (
    <View testID="trial-step" style={styles.step}>
      <Icon name={refusal ? 'close-circle' : 'checkmark-circle'} tone={refusal ? 'error' : 'success'} />
      <View style={styles.texts}>
        <Text variant="message">
          {t([`trials.tools.${tool}`, `runs.tools.${tool}`], { defaultValue: tool })}
        </Text>
        {details.length > 0 && (
          <Text variant="small" tone="secondary">
            {[...new Set(details)].join(' · ')}
          </Text>
        )}
        {text ? <MessageText text={text} /> : null}
        {missing && <GrantOffer agentId={agentId} missing={missing} />}
        {refusal && !missing ? (
          <Text variant="small" tone="error">
            {t('runs.refused', { reason: t(`errors.${refusal}`, { defaultValue: refusal }) })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  texts: { flex: 1, gap: space.xs },
});
