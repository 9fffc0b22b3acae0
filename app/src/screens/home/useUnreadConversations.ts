import type { Channel } from '@aiteam/contract/channels';
import { useChannelUnread, type ChannelUnread } from '@/state/unread';

export interface UnreadConversation extends ChannelUnread {
  channel: Channel;
}

/** Those of these conversations that have something unread and are not muted, DMs first. */
export function useUnreadConversations(channels: Channel[] = []): UnreadConversation[] {
  const counts = useChannelUnread();
  return channels
    .flatMap((channel) => {
      const unread = counts.get(channel.id);
      return unread && !unread.muted ? { ...unread, channel } : [];
    })
    .sort((a, b) => Number(b.channel.kind === 'dm') - Number(a.channel.kind === 'dm'));
}
