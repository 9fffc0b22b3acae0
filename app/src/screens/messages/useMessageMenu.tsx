import { channelApi } from '@aiteam/contract/channels';
import { messageAbilities, type Message } from '@aiteam/contract/messages';
import { savedApi } from '@aiteam/contract/saved';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { readCache, useApi } from '@/api';
import { copyText } from '@/components/copyText';
import { openSheet } from '@/components/layers';
import { showMenu } from '@/components/menu';
import type { Point } from '@/components/Sheet';
import { useTranslation } from '@/i18n/translation';
import { openThread } from '@/navigation/openMessage';
import { NewTaskSheet } from '@/screens/tasks/NewTaskSheet';
import { useMe } from '@/state/session';
import { useWorkspaceId } from '@/state/workspace';
import { EditMessageSheet } from './EditMessageSheet';
import { pickEmoji } from './emoji/pickEmoji';
import { QuickReactions } from './emoji/QuickReactions';
import { deleteMessage, setPinned, setSaved } from './messageActions';
import { showWhoReacted } from './showWhoReacted';

interface Options {
  inThread?: boolean;
  onReact: (emoji: string) => void;
  onQuote?: (message: Message) => void;
}

export function isArchived({ workspaceId, channelId }: Message): boolean {
  const channels = readCache(channelApi.list, { params: { id: workspaceId } })?.items ?? [];
  return channels.some(({ id, archived }) => id === channelId && archived);
}

/** A list of messages calls this once, so that no row has to watch what only its menu shows. */
export function useMenuFacts(): void {
  useApi(savedApi.ids, { params: { id: useWorkspaceId() }, staleTime: Infinity, select: () => null });
}

/** Returns what opens a message's menu, which lists only what the viewer may do. */
export function useMessageMenu(
  message: Message,
  { inThread, onReact, onQuote }: Options,
): (anchor?: Point) => void {
  const { t } = useTranslation();
  const me = useMe();

  return function openMenu(anchor) {
    const { id, workspaceId } = message;
    const role =
      readCache(workspaceApi.list)?.items.find((each) => each.id === workspaceId)?.role ?? 'member';
    const saved = readCache(savedApi.ids, { params: { id: workspaceId } })?.items.includes(id);
    const can = messageAbilities({ id: me.id, role }, message);
    const writable = !isArchived(message);
    const { text, reactions, pinned } = message;
    showMenu({
      anchor,
      header: (close) =>
        writable && (
          <QuickReactions
            onPick={(emoji) => close(() => onReact(emoji))}
            onMore={() => close(() => pickEmoji(onReact))}
          />
        ),
      items: [
        writable &&
          !inThread && {
            label: t('messages.reply'),
            icon: 'chatbubbles-outline',
            onPress: () => openThread(message),
          },
        writable &&
          onQuote && {
            label: t('messages.quote'),
            icon: 'return-up-back-outline',
            onPress: () => onQuote(message),
          },
        reactions.length > 0 && {
          label: t('messages.whoReacted'),
          icon: 'happy-outline',
          onPress: () => showWhoReacted(reactions),
        },
        {
          label: t(saved ? 'saved.remove' : 'saved.add'),
          icon: saved ? 'bookmark' : 'bookmark-outline',
          onPress: () => setSaved(message, !saved),
        },
        writable && {
          label: t(pinned ? 'messages.unpin' : 'messages.pin'),
          icon: pinned ? 'pin' : 'pin-outline',
          onPress: () => setPinned(message, !pinned),
        },
        writable && {
          label: t('messages.createTask'),
          icon: 'checkbox-outline',
          onPress: () => openSheet((close) => <NewTaskSheet message={message} onClose={close} />),
        },
        text !== '' && { label: t('messages.copy'), icon: 'copy-outline', onPress: () => copyText(text) },
        writable &&
          can.edit && {
            label: t('common.edit'),
            icon: 'create-outline',
            onPress: () => openSheet((close) => <EditMessageSheet message={message} onClose={close} />),
          },
        can.delete && {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => deleteMessage(message),
        },
      ],
    });
  };
}
