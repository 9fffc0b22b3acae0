import { channelApi } from '@aiteam/contract/channels';
import { countsAsUnread, type Message } from '@aiteam/contract/messages';
import { shorten } from '@aiteam/contract/text';
import { readCache, refresh } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { openMessage } from '@/navigation/openMessage';
import { systemNotices } from '@/platform/notifications';
import { onServerEvent } from '@/state/connection';
import { isViewed } from '@/state/unread';

const EXCERPT_LENGTH = 100;

async function isUnmutedDm(channelId: string): Promise<boolean> {
  const find = () => readCache(channelApi.unread)?.items.find((seat) => seat.channelId === channelId);
  // The first message of a DM can come before the news that the DM exists.
  if (!find()) await refresh(channelApi.unread);
  const seat = find();
  return seat?.kind === 'dm' && !seat.muted;
}

async function alertOf(message: Message, userId: string): Promise<void> {
  const { channelId, authorName, mentions, text, attachments } = message;
  if (!countsAsUnread(message, userId)) return;
  const mentioned = mentions.includes(userId);
  if (!mentioned && !(await isUnmutedDm(channelId))) return;

  // This file loads at launch, and the Markdown parser is large.
  const { plainText } = await import('@aiteam/contract/markdown');
  const title = i18n.t(mentioned ? 'home.mentionAlert' : 'home.dmAlert', { name: authorName });
  const body =
    shorten(plainText(text), EXCERPT_LENGTH) || i18n.t('chat.files', { count: attachments.length });
  const onPress = () => openMessage(message);
  systemNotices.show({ tag: channelId, title, body, onPress });
  if (!isViewed(message))
    toast.info(title, { description: body, action: { label: i18n.t('home.open'), onPress } });
}

/** Tells of each mention, and each message in a DM, that the user is not looking at. Returns what stops it. */
export function startMessageAlerts(userId: string): () => void {
  return onServerEvent('message.new', (messages) => {
    for (const message of messages) void alertOf(message, userId);
  });
}
