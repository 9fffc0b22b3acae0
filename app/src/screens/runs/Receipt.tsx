import { runApi, type Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { stateLooks } from './stateLooks';

/** How a run stands, with Stop or Retry for those who may. */
export function Receipt({ run, onRetried }: { run: Run; onRetried?: (next: Run) => void }): ReactElement {
  const { t } = useTranslation();
  const name = useMember(run.agentId)?.displayName ?? t('common.agentTag');
  const stop = useAction(runApi.stop);
  const retry = useAction(runApi.retry, { onSuccess: onRetried });
  const target = { params: { id: run.id } };
  return (
    <View testID="receipt" style={styles.receipt}>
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
          label={t(run.state === 'chain_ended' ? 'runs.continue' : 'common.retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate(target)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 2 },
  texts: { flexShrink: 1 },
});
