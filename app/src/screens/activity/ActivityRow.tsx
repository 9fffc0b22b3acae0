import type { ActivityItem } from '@aiteam/contract/activity';
import { plainText } from '@aiteam/contract/markdown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { MemberAvatar } from '@/components/MemberAvatar';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { openMessage } from '@/navigation/openMessage';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useEventText } from '@/screens/tasks/useEventText';
import { makeStyles, space } from '@/theme';

interface Props<Item = ActivityItem> {
  item: Item;
  onRead: (refId: string) => void;
}

interface RowProps extends Props {
  actorId: string;
  channelId: string | null;
  title: string;
  subtitle: string;
  open: () => void;
}

function Row({ item, onRead, actorId, channelId, title, subtitle, open }: RowProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const channel = useChannelLabel(channelId ?? undefined);
  return (
    <Pressable
      testID="activity-row"
      style={styles.row}
      onPress={() => {
        if (item.unread) onRead(item.refId);
        open();
      }}
    >
      <MemberAvatar memberId={actorId} size={36} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="message"
            weight={item.unread ? 'semibold' : 'regular'}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <Badge testID="activity-unread" count={item.unread ? item.unreadCount : 0} />
        </View>
        <Text tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
        <View style={styles.line}>
          {channel ? (
            <Text
              variant="caption"
              weight="semibold"
              tone="secondary"
              numberOfLines={1}
              style={styles.channel}
            >
              {channel}
            </Text>
          ) : null}
          <Text variant="caption" tone="secondary" style={styles.time}>
            {format.relative(item.createdAt)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

function TaskRow(props: Props<Extract<ActivityItem, { kind: 'task' }>>): ReactElement {
  const { task, event, workspaceId } = props.item;
  return (
    <Row
      {...props}
      actorId={event.actorId}
      channelId={task.channelId}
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
      channelId={message.channelId}
      title={t(item.kind === 'mention' ? 'activity.mention' : 'activity.reply', { name: message.authorName })}
      subtitle={plainText(message.text) || t('chat.files', { count: message.attachments.length })}
      open={() => openMessage(message)}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  title: { flex: 1 },
  channel: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
