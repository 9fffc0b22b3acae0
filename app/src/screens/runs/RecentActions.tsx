import type { Agent } from '@aiteam/contract/agents';
import { runApi } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { RunRow } from './RunRow';

const SHOWN = 5;

export function RecentActions({ agent: { id, workspaceId } }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={usePagedApi(runApi.list, { params: { id } })}>
      {(runs) => (
        <SectionCard title={t('runs.recent')}>
          {runs.length === 0 && <ListRow tone="secondary" title={t('runs.none')} />}
          {runs.slice(0, SHOWN).map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
          {runs.length > SHOWN && (
            <ListRow
              chevron
              tone="accent"
              title={t('runs.showAll')}
              onPress={() => navigate('Runs', { workspaceId, agentId: id })}
            />
          )}
        </SectionCard>
      )}
    </QueryView>
  );
}
