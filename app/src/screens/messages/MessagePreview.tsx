import type { Message } from '@aiteam/contract/messages';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { openMessage } from '@/navigation/openMessage';
import { makeStyles, space } from '@/theme';
import { MessageLayout } from './MessageLayout';
import { MessageText } from './MessageText';
import { useChannelLabel } from './useChannelLabel';

interface Props {
  message: Message;
  /** For a list that spans channels. */
  showChannel?: boolean;
  /** Drawn in place of the message's text. */
  body?: ReactNode;
  footer?: ReactNode;
  /** A button beside it. */
  action?: ReactNode;
  onOpen?: (message: Message) => void;
}

function Summary({
  message: { text, mentionLabels, deleted, attachments },
}: {
  message: Message;
}): ReactElement {
  const { t } = useTranslation();
  if (text) return <MessageText text={text} mentionLabels={mentionLabels} />;
  return (
    <Text variant="message" tone="secondary">
      {deleted ? t('messages.deleted') : (attachments[0]?.fileName ?? t('messages.attachment'))}
    </Text>
  );
}

/** A message in a list other than its conversation. Pressing it goes there. */
export function MessagePreview({
  message,
  showChannel,
  body,
  footer,
  action,
  onOpen = openMessage,
}: Props): ReactElement {
  const styles = useStyles();
  const channel = useChannelLabel(message.channelId);
  const { authorId, authorName, createdAt } = message;
  return (
    <View testID="message-preview" style={styles.row}>
      <Pressable style={styles.target} onPress={() => onOpen(message)}>
        {showChannel && channel ? (
          <Text variant="caption" weight="semibold" tone="secondary" numberOfLines={1} style={styles.channel}>
            {channel}
          </Text>
        ) : null}
        <MessageLayout dated authorId={authorId} authorName={authorName} createdAt={createdAt}>
          <View style={styles.body}>{body ?? <Summary message={message} />}</View>
          {footer}
        </MessageLayout>
      </Pressable>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors, text }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  target: { flex: 1, paddingVertical: space.xs },
  channel: { paddingHorizontal: space.lg, paddingTop: space.xs },
  body: { maxHeight: 6 * (text.message.lineHeight ?? 0), overflow: 'hidden', pointerEvents: 'none' },
}));
