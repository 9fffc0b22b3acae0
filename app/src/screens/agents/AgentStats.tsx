import { agentApi } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { space } from '@/theme';

const FIGURES = ['runs', 'credits', 'tasks'] as const;

export function AgentStats({ agentId }: { agentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentApi.stats, { params: { id: agentId } });
  return (
    <QueryView query={query} skeleton={<Skeleton rows={1} />}>
      {(stats) => (
        <View style={{ gap: space.xs }}>
          <Text variant="small" tone="secondary">
            {t('agents.stats.period', { count: stats.days })}
          </Text>
          <StatTiles
            stats={FIGURES.map((name) => ({ label: t(`agents.stats.${name}`), value: stats[name] }))}
          />
        </View>
      )}
    </QueryView>
  );
}
