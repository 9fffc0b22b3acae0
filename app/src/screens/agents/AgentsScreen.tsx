import { agentApi } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MemberRow } from '@/components/MemberRow';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/i18n/format';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';

export default function AgentsScreen({ workspaceId }: RouteParams['Agents']): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormat();
  const agents = useApi(agentApi.list, { params: { id: workspaceId } });
  const add = { label: t('agents.add'), onPress: () => navigate('Templates', { workspaceId }) };
  const isEmpty = agents.data?.items.length === 0;

  return (
    <Screen
      title={t('nav.agents')}
      width="column"
      actions={!isEmpty && <Button variant="plain" icon="add" {...add} />}
    >
      <QueryView
        query={agents}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t('agents.emptyTitle')}
            message={t('agents.emptyMessage')}
            action={add}
          />
        }
      >
        {({ items }) => (
          <List
            data={[...items].sort((a, b) => compareNames(a.name, b.name))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <MemberRow
                chevron
                memberId={item.id}
                tag={item.paused && <Tag tone="warning" icon="pause" label={t('agents.paused')} />}
                onPress={() => navigate('Agent', { workspaceId, agentId: item.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
