import { channelApi } from '@aiteam/contract/channels';
import type { Member } from '@aiteam/contract/members';
import type { Presence } from '@aiteam/contract/presence';
import { matchesQuery } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionCard } from '@/components/SectionCard';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { openInviteSheet } from '@/screens/invites/InviteSheet';
import { PresenceFilter } from '@/screens/presence/PresenceFilter';
import { useMembers } from '@/state/members';
import { usePresenceIsLive } from '@/state/presence';
import { space } from '@/theme';
import { JoinRequestQueue } from './JoinRequestQueue';
import { MemberList } from './MemberList';

export default function MembersScreen({ workspaceId }: RouteParams['Members']): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const [search, setSearch] = useState('');
  const [chosenState, setChosenState] = useState<Presence>();
  const live = usePresenceIsLive();
  const state = live ? chosenState : undefined;
  const openDm = useAction(channelApi.openDm, {
    onSuccess: ({ id }) => navigate('Channel', { workspaceId, channelId: id }),
  });

  function open({ memberId, memberType }: Member): void {
    if (memberType === 'agent') navigate('Agent', { workspaceId, agentId: memberId });
    else openDm.mutate({ params: { id: workspaceId }, body: { memberId } });
  }

  const isWanted = ({ displayName, roleTitle, presence }: Member): boolean =>
    (!state || presence === state) && (!search || matchesQuery(`${displayName} ${roleTitle ?? ''}`, search));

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
      </SectionCard>
      <JoinRequestQueue />
    </View>
  );

  return (
    <Screen title={t('nav.members')} width="column">
      <View style={styles.search}>
        <SearchField label={t('members.search')} onChangeText={setSearch} />
      </View>
      {live && members.data && (
        <PresenceFilter members={members.data} value={state} onChange={setChosenState} />
      )}
      <QueryView query={members}>
        {(all) => (
          <MemberList
            members={all.filter(isWanted)}
            header={search || state ? undefined : cards}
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
