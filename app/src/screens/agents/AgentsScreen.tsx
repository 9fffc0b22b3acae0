import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { MemberList } from '@/screens/members/MemberList';
import { PresenceFilter, usePresenceFilter } from '@/screens/presence/PresenceFilter';
import { useMembers } from '@/state/members';

const STATES = ['active', 'busy', 'offline'] as const;

export default function AgentsScreen({ workspaceId }: RouteParams['Agents']): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useMembers();
  const agents = data?.filter(({ memberType }) => memberType === 'agent');
  const filter = usePresenceFilter();
  const add = { label: t('agents.add'), onPress: () => navigate('Templates', { workspaceId }) };
  const isEmpty = agents?.length === 0;

  return (
    <Screen
      title={t('nav.agents')}
      width="column"
      actions={!isEmpty && <Button variant="plain" icon="add" {...add} />}
    >
      <ListRow
        chevron
        icon="extension-puzzle-outline"
        title={t('skills.library')}
        onPress={() => navigate('Skills', { workspaceId })}
      />
      <QueryView
        query={{ data: agents, error, isFetching, refetch }}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t('agents.emptyTitle')}
            message={t('agents.emptyMessage')}
            action={add}
          />
        }
      >
        {(all) => (
          <>
            <PresenceFilter filter={filter} members={all} states={STATES} />
            <MemberList
              members={all.filter(({ memberId }) => filter.passes(memberId))}
              onPress={({ memberId }) => navigate('Agent', { workspaceId, agentId: memberId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
