import type { Channel } from '@aiteam/contract/channels';
import { memo, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { NavRow } from '@/components/NavRow';
import { AgentTag } from '@/components/Tag';
import { useTranslation } from '@/i18n/translation';
import { openChannel } from '@/screens/channels/actions';
import { ChannelMark, usePeerId } from '@/screens/channels/ChannelMark';
import { useMember } from '@/state/members';
import { useMe } from '@/state/session';

interface Props {
  channel: Channel;
  unreadCount: number;
  selected?: boolean;
}

export const ConversationRow = memo(function ConversationRow({
  channel,
  unreadCount,
  selected,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const peer = useMember(usePeerId(channel));
  const name = peer?.displayName ?? channel.name;
  const label = peer?.memberId === me.id ? t('members.you', { name }) : name;
  const count = channel.muted ? 0 : unreadCount;
  const tone = selected ? 'onAccent' : 'secondary';
  return (
    <NavRow
      testID={`conversation-${channel.id}`}
      label={label}
      aria-label={count > 0 ? t('nav.withBadge', { name: label, count }) : label}
      leading={<ChannelMark channel={channel} tone={tone} />}
      trailing={
        <>
          {peer?.memberType === 'agent' && !selected && <AgentTag />}
          {channel.muted && <Icon name="notifications-off-outline" size={16} tone={tone} />}
        </>
      }
      selected={selected}
      bold={count > 0}
      quiet={channel.muted}
      badge={count}
      onPress={() => openChannel(channel)}
    />
  );
});
