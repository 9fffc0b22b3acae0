import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useAction, useApi } from '@/api';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useMe } from '@/state/session';
import { storeChannel } from './actions';
import { openEditChannel } from './EditChannelSheet';

function About({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard footer={t(channel.isPrivate ? 'channels.privateHint' : 'channels.openHint')}>
      {(['name', 'topic'] as const).map((property) => (
        <ListRow
          key={property}
          title={t(`channels.${property}`)}
          subtitle={channel[property] || t('channels.noTopic')}
          lines={6}
          chevron={channel.can.rename}
          onPress={channel.can.rename ? () => openEditChannel(channel, property) : undefined}
        />
      ))}
    </SectionCard>
  );
}

function Muting({ channel: { id, muted } }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const mute = useAction(channelApi.mute, { onSuccess: storeChannel });
  return (
    <SectionCard>
      <SwitchRow
        title={t('channels.mute')}
        subtitle={t('channels.muteHint')}
        value={mute.isPending ? mute.variables.body.muted : muted}
        onChange={(value) => mute.mutate({ params: { id }, body: { muted: value } })}
      />
    </SectionCard>
  );
}

function Exits({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { id, workspaceId, name, isPrivate, archived, can } = channel;
  const update = useAction(channelApi.update, { onSuccess: storeChannel });
  const remove = useAction(channelApi.removeMember, { onSuccess: () => switchTo('Home', { workspaceId }) });

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: t('channels.leaveTitle', { name }),
      message: t(isPrivate ? 'channels.leavePrivateMessage' : 'channels.leaveMessage'),
      action: t('channels.leaveAction'),
      destructive: true,
    });
    if (agreed) remove.mutate({ params: { id, memberId: me.id } });
  }

  async function toggleArchived(): Promise<void> {
    const question = {
      title: t('channels.archiveTitle', { name }),
      message: t('channels.archiveMessage'),
      action: t('channels.archiveAction'),
      destructive: true,
    };
    if (archived || (await confirm(question)))
      update.mutate({ params: { id }, body: { archived: !archived } });
  }

  return (
    <SectionCard>
      {can.leave && (
        <ListRow icon="exit-outline" tone="error" title={t('channels.leave')} onPress={() => void leave()} />
      )}
      {can.archive && (
        <ListRow
          icon="archive-outline"
          tone={archived ? 'accent' : 'error'}
          title={t(archived ? 'channels.restore' : 'channels.archive')}
          onPress={() => void toggleArchived()}
        />
      )}
    </SectionCard>
  );
}

export default function ChannelSettingsScreen({ channelId }: RouteParams['ChannelSettings']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(channelApi.get, { params: { id: channelId } });
  return (
    <Screen scroll title={t('nav.settings')} subtitle={useChannelLabel(channelId)}>
      <QueryView query={query}>
        {(channel) => (
          <>
            {channel.kind === 'channel' && <About channel={channel} />}
            {channel.joined && <Muting channel={channel} />}
            {(channel.can.leave || channel.can.archive) && <Exits channel={channel} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
