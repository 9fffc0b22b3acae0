import type { Channel } from '@aiteam/contract/channels';
import { countsAsUnread } from '@aiteam/contract/messages';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { isRefusal } from '@/api';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { CallBanner } from '@/screens/calls/CallBanner';
import { ChannelHeader } from '@/screens/channels/ChannelHeader';
import { useMe } from '@/state/session';
import { catchUp } from '@/state/timelines';
import { Conversation } from './Conversation';
import { UnreadJump } from './UnreadJump';
import { useChannel } from './useChannel';
import { useMarkChannelRead, useMarkMentionsRead, useReading } from './useMarkRead';
import { useTimeline } from './useTimeline';

export default function ChannelScreen({ channelId, messageId }: RouteParams['Channel']): ReactElement {
  const { t } = useTranslation();
  const query = useChannel(channelId);
  const channel = isRefusal(query.error) ? undefined : query.data;
  return (
    <Screen
      title={channel?.name ?? t('nav.channel')}
      titleContent={channel && <ChannelHeader channel={channel} />}
    >
      {channel && <CallBanner channel={channel} />}
      <QueryView query={query}>
        {(loaded) => <ChannelMessages key={loaded.id} channel={loaded} messageId={messageId} />}
      </QueryView>
    </Screen>
  );
}

function ChannelMessages({ channel, messageId }: { channel: Channel; messageId?: string }): ReactElement {
  const { id, joined } = channel;
  const myId = useMe().id;
  const source = useMemo(() => ({ kind: 'channel' as const, id }), [id]);
  const open = useTimeline(source, messageId);
  const { timeline } = open;
  const lastSeq = Math.max(channel.lastSeq, timeline?.lastSeq ?? 0);

  // Events reach members only, so joining leaves a gap.
  useEffect(() => {
    if (joined) void catchUp(source);
  }, [joined, source]);

  const { isReading, setFollowing } = useReading(open);
  useMarkChannelRead(channel, lastSeq, isReading);

  // The "New" line stays where it was on opening, although the channel is marked read at once.
  const [unread] = useState(() => ({ after: joined ? channel.lastReadSeq : Infinity, until: Date.now() }));
  useMarkMentionsRead(channel, unread.after, isReading);
  const firstUnread = timeline?.messages.find(
    (message) =>
      message.seq > unread.after &&
      Date.parse(message.createdAt) <= unread.until &&
      countsAsUnread(message, myId),
  );

  return (
    <Conversation
      channel={channel}
      open={open}
      firstUnreadId={firstUnread?.id}
      overlay={firstUnread && <UnreadJump firstUnread={firstUnread} lastReadSeq={unread.after} />}
      onFollowingChange={setFollowing}
    />
  );
}
