import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { refresh, useAction, useApi } from '@/api';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/ListRow';
import { showMenu } from '@/components/menu';
import { memberOptions, pickOptions } from '@/components/pickers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { MemberList } from '@/screens/members/MemberList';
import { useMembers, type MemberProfile } from '@/state/members';
import { useMe } from '@/state/session';
import { openDm, storeChannel } from './actions';

function Roster({ channel, directory }: { channel: Channel; directory: MemberProfile[] }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { id, workspaceId, can } = channel;
  const add = useAction(channelApi.addMembers, { onSuccess: storeChannel });
  const remove = useAction(channelApi.removeMember, { onSuccess: () => refresh(channelApi.get, { id }) });
  const seated = new Set(channel.memberIds);
  const candidates = directory.filter(
    ({ memberId, memberType }) => memberType === 'person' && !seated.has(memberId),
  );

  async function addPeople(): Promise<void> {
    const memberIds = await pickOptions({
      title: t('channels.addPeople'),
      options: memberOptions(candidates),
      confirmLabel: t('common.add'),
    });
    if (memberIds?.length) add.mutate({ params: { id }, body: { memberIds } });
  }

  async function removeMember({ memberId, displayName }: MemberProfile): Promise<void> {
    const title = t('channels.removeTitle', { name: displayName, channel: channel.name });
    if (await confirm({ title, action: t('common.remove'), destructive: true }))
      remove.mutate({ params: { id, memberId } });
  }

  function showActions(member: MemberProfile): void {
    const { memberId, memberType, displayName } = member;
    showMenu({
      title: displayName,
      items: [
        {
          label: t('channels.message'),
          icon: 'chatbubble-outline',
          onPress: () => openDm(workspaceId, memberId),
        },
        memberType === 'agent' && {
          label: t('channels.openAgent'),
          icon: 'sparkles-outline',
          onPress: () => navigate('Agent', { workspaceId, agentId: memberId }),
        },
        can.removeMembers &&
          memberType === 'person' &&
          memberId !== me.id && {
            label: t('channels.remove'),
            icon: 'person-remove-outline',
            destructive: true,
            onPress: () => removeMember(member),
          },
      ],
    });
  }

  return (
    <MemberList
      members={directory.filter(({ memberId }) => seated.has(memberId))}
      onPress={showActions}
      header={
        can.addMembers && candidates.length > 0 ? (
          <ListRow
            icon="person-add-outline"
            tone="accent"
            title={t('channels.addPeople')}
            onPress={() => void addPeople()}
          />
        ) : undefined
      }
    />
  );
}

export default function ChannelMembersScreen({ channelId }: RouteParams['ChannelMembers']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(channelApi.get, { params: { id: channelId } });
  const members = useMembers();
  return (
    <Screen title={t('nav.members')} subtitle={useChannelLabel(channelId)} width="column">
      <QueryView query={query}>
        {(channel) => (
          <QueryView query={members}>
            {(directory) => <Roster channel={channel} directory={directory} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
