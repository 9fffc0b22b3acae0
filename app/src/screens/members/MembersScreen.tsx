import { channelApi } from '@aiteam/contract/channels';
import { Presence } from '@aiteam/contract/presence';
import { matchesQuery } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { ComputersLink } from '@/screens/computers/ComputersLink';
import { openInviteSheet } from '@/screens/invites/InviteSheet';
import { PresenceFilter, usePresenceFilter } from '@/screens/presence/PresenceFilter';
import { useMembers, type MemberProfile } from '@/state/members';
import { useWorkspace } from '@/state/workspace';
import { space } from '@/theme';
import { JoinRequestQueue } from './JoinRequestQueue';
import { MemberList } from './MemberList';

export default function MembersScreen({ workspaceId }: RouteParams['Members']): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const isAdmin = useWorkspace()?.can.manage;
  const [search, setSearch] = useState('');
  const filter = usePresenceFilter();
  const openDm = useAction(channelApi.openDm, {
    onSuccess: ({ id }) => navigate('Channel', { workspaceId, channelId: id }),
  });

  function open({ memberId, memberType }: MemberProfile): void {
    if (memberType === 'agent') navigate('Agent', { workspaceId, agentId: memberId });
    else openDm.mutate({ params: { id: workspaceId }, body: { memberId } });
  }

  const isWanted = ({ displayName, roleTitle, memberId }: MemberProfile): boolean =>
    filter.passes(memberId) && (!search || matchesQuery(`${displayName} ${roleTitle ?? ''}`, search));

  const cards = (
    <View style={styles.cards}>
      <SectionCard>
        <ListRow
          bold
          chevron
          icon="person-add-outline"
          tone="accent"
          title={t('invites.invitePeople')}
          subtitle={t('invites.inviteHint')}
          onPress={openInviteSheet}
        />
        {isAdmin && (
          <ListRow
            chevron
            icon="mail-open-outline"
            title={t('invites.open')}
            onPress={() => navigate('ActiveInvites', { workspaceId })}
          />
        )}
        <ComputersLink />
      </SectionCard>
      <JoinRequestQueue />
    </View>
  );

  return (
    <Screen title={t('nav.members')} width="column">
      <View style={styles.search}>
        <SearchField label={t('members.search')} onChangeText={setSearch} />
      </View>
      <PresenceFilter filter={filter} members={members.data ?? []} states={Presence.options} />
      <QueryView query={members}>
        {(all) => (
          <MemberList
            manageable
            members={all.filter(isWanted)}
            header={search || filter.chosen ? undefined : cards}
            onPress={open}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: space.sm },
  cards: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.lg },
});
