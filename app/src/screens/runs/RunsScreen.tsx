import { runApi } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useMember } from '@/state/members';
import { RunRow } from './RunRow';

export default function RunsScreen({ agentId }: RouteParams['Runs']): ReactElement {
  const { t } = useTranslation();
  const runs = usePagedApi(runApi.list, { params: { id: agentId } });
  return (
    <Screen title={t('runs.recent')} subtitle={useMember(agentId)?.displayName} width="column">
      <PagedList
        query={runs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RunRow run={item} />}
        empty={<EmptyState icon="time-outline" title={t('runs.noneTitle')} message={t('runs.none')} />}
      />
    </Screen>
  );
}
