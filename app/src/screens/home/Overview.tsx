import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import { openChannel } from '@/screens/channels/actions';
import { ChannelMark } from '@/screens/channels/ChannelMark';
import { openCreateChannel } from '@/screens/channels/CreateChannelSheet';
import { useChannels } from '@/screens/channels/useChannels';
import { useNewDm } from '@/screens/channels/useNewDm';
import { NextSteps } from '@/screens/workspaces/NextSteps';
import { useMe } from '@/state/session';
import { useWorkspaceId } from '@/state/workspace';
import { NotificationOffer } from './NotificationOffer';
import { useUnreadConversations } from './useUnreadConversations';

const MOST_SHOWN = 8;

function Waiting({ channels }: { channels: Channel[] }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const conversations = useUnreadConversations(channels);
  return (
    <SectionCard title={t('home.unread')}>
      {conversations.length === 0 && (
        <ListRow icon="checkmark-done-outline" title={t('home.caughtUp')} subtitle={t('home.caughtUpHint')} />
      )}
      {conversations.slice(0, MOST_SHOWN).map(({ channel, unreadCount }) => (
        <ListRow
          key={channel.id}
          bold
          lines={1}
          leading={<ChannelMark channel={channel} />}
          title={channel.name}
          subtitle={channel.topic}
          trailing={<Badge count={unreadCount} />}
          onPress={() => openChannel(channel)}
        />
      ))}
      {conversations.length > MOST_SHOWN && (
        <ListRow tone="accent" title={t('home.seeAll')} onPress={() => switchTo('Unread', { workspaceId })} />
      )}
    </SectionCard>
  );
}

/** Home beside the sidebar, which already lists the conversations: what is waiting, and what to start. */
export function Overview(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const me = useMe();
  const channels = useChannels();
  const newDm = useNewDm();
  const starts = [
    { name: 'message', icon: 'chatbubble-outline', onPress: newDm },
    { name: 'channel', icon: 'add-circle-outline', onPress: () => openCreateChannel(workspaceId) },
    { name: 'task', icon: 'checkbox-outline', onPress: () => switchTo('Tasks', { workspaceId }) },
    { name: 'agent', icon: 'sparkles-outline', onPress: () => switchTo('Agents', { workspaceId }) },
  ] as const;
  return (
    <>
      <Text variant="heading">{t('home.greeting', { name: me.displayName })}</Text>
      <NextSteps />
      <NotificationOffer />
      <QueryView query={channels}>{(all) => <Waiting channels={all} />}</QueryView>
      <SectionCard title={t('home.start')}>
        {starts.map(({ name, ...row }) => (
          <ListRow
            key={name}
            chevron
            title={t(`home.${name}Start`)}
            subtitle={t(`home.${name}StartHint`)}
            {...row}
          />
        ))}
      </SectionCard>
    </>
  );
}
