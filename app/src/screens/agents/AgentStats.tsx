import { agentApi } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Skeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { useTranslation } from '@/i18n/translation';

const FIGURES = ['runs', 'credits', 'tasks'] as const;

export function AgentStats({ agentId }: { agentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentApi.stats, { params: { id: agentId } });
  return (
    <QueryView query={query} skeleton={<Skeleton rows={1} />}>
      {(stats) => (
        <SectionCard padded title={t('agents.stats.period', { count: stats.days })}>
          <StatTiles
            stats={FIGURES.map((name) => ({ label: t(`agents.stats.${name}`), value: stats[name] }))}
          />
        </SectionCard>
      )}
    </QueryView>
  );
}
