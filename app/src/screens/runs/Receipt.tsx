import { runApi, type Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { ApprovalLink } from '@/screens/computers/ApprovalLink';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { stateLooks } from './stateLooks';

interface Props {
  run: Run;
  opensLog?: boolean;
  onRetried?: (next: Run) => void;
}

function retryLabel({ state }: Run): 'runs.continue' | 'runs.runAgain' | 'common.retry' {
  if (state === 'chain_ended') return 'runs.continue';
  return state === 'answered' || state === 'passed' ? 'runs.runAgain' : 'common.retry';
}

/** How a run stands, with Stop or Retry for those who may. */
export function Receipt({ run, opensLog, onRetried }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useMember(run.agentId)?.displayName ?? t('common.agentTag');
  const stop = useAction(runApi.stop);
  const retry = useAction(runApi.retry, { onSuccess: onRetried });
  const target = { params: { id: run.id } };
  const standing = (
    <>
      <Icon {...stateLooks[run.state]} size={16} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="small" tone="secondary">
          {t(`runs.receipt.${run.state}`, { name })}
        </Text>
        {run.failure && (
          <Text variant="small" tone="error">
            {t(`runs.failure.${run.failure}`)}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View>
      <View testID="receipt" style={styles.receipt}>
        {opensLog && run.startedAt ? (
          <Pressable
            role="link"
            accessibilityHint={t('runs.showSteps')}
            feedback="fade"
            hitSlop={space.md}
            onPress={() => navigate('Run', { workspaceId: run.workspaceId, runId: run.id })}
            style={styles.standing}
          >
            {standing}
          </Pressable>
        ) : (
          <View style={styles.standing}>{standing}</View>
        )}
        {run.can.stop && (
          <Button
            variant="plain"
            label={t('runs.stop')}
            busy={stop.isPending}
            onPress={() => stop.mutate(target)}
          />
        )}
        {run.can.retry && (
          <Button
            variant="plain"
            label={t(retryLabel(run))}
            busy={retry.isPending}
            onPress={() => retry.mutate(target)}
          />
        )}
      </View>
      {run.state === 'working' && <ApprovalLink run={run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 2 },
  standing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  texts: { flexShrink: 1 },
});
