import type { ActivityItem } from '@aiteam/contract/activity';
import { plainText } from '@aiteam/contract/markdown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/components/MemberAvatar';
import { useFormat } from '@/i18n/format';
import { navigate } from '@/navigation/navigate';
import { openMessage } from '@/navigation/openMessage';
import { useEventText } from '../tasks/useEventText';

interface Props<Item = ActivityItem> {
  item: Item;
  onRead: (refId: string) => void;
}

type RowProps = Props & { actorId: string; title: string; subtitle: string; open: () => void };

function Row({ item, onRead, actorId, open, ...texts }: RowProps): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      {...texts}
      testID="activity-row"
      bold={item.unread}
      leading={<MemberAvatar memberId={actorId} size={36} />}
      detail={format.relative(item.createdAt)}
      trailing={<Badge testID="activity-unread" count={item.unread ? item.unreadCount : 0} />}
      onPress={() => {
        if (item.unread) onRead(item.refId);
        open();
      }}
    />
  );
}

function TaskRow(props: Props<Extract<ActivityItem, { kind: 'task' }>>): ReactElement {
  const { task, event, workspaceId } = props.item;
  return (
    <Row
      {...props}
      actorId={event.actorId}
      title={task.title}
      subtitle={useEventText(event)}
      open={() => navigate('Task', { workspaceId, taskId: task.id })}
    />
  );
}

export function ActivityRow({ item, onRead }: Props): ReactElement {
  const { t } = useTranslation();
  if (item.kind === 'task') return <TaskRow item={item} onRead={onRead} />;
  const { message } = item;
  return (
    <Row
      item={item}
      onRead={onRead}
      actorId={message.authorId}
      title={t(item.kind === 'mention' ? 'activity.mention' : 'activity.reply', { name: message.authorName })}
      subtitle={plainText(message.text) || t('chat.files', { count: message.attachments.length })}
      open={() => openMessage(message)}
    />
  );
}
