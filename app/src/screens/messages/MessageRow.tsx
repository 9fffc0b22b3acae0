import type { Message } from '@aiteam/contract/messages';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { openThread } from '@/navigation/openMessage';
import { TaskChip } from '@/screens/tasks/TaskChip';
import { makeStyles, radius, size, space, tint } from '@/theme';
import { MenuTarget } from './MenuTarget';
import { MessageBody } from './MessageBody';
import { MessageLayout } from './MessageLayout';
import { MessageShortcuts } from './MessageShortcuts';
import { NoticeLine } from './NoticeLine';
import { ReactionChips } from './ReactionChips';
import { ReplyCount } from './ReplyCount';
import { useMessageMenu } from './useMessageMenu';
import { useReactions } from './useReactions';

interface Props {
  message: Message;
  grouped?: boolean;
  highlighted?: boolean;
  /** Left out where there is no composer to quote into. */
  onQuote?: (message: Message) => void;
  inThread?: boolean;
  footer?: ReactNode;
}

export const MessageRow = memo(function MessageRow({
  message,
  grouped,
  highlighted,
  onQuote,
  inThread,
  footer,
}: Props): ReactElement {
  const styles = useStyles();
  const { reactions, toggle } = useReactions(message);
  const openMenu = useMessageMenu(message, { inThread, onReact: toggle, onQuote });
  const { authorId, authorName, createdAt, notice } = message;
  if (notice) return <NoticeLine message={message} notice={notice} />;
  const content = (
    <MessageLayout authorId={authorId} authorName={authorName} createdAt={createdAt} grouped={grouped}>
      <MessageBody message={message} />
      {message.taskIds.map((taskId) => (
        <TaskChip key={taskId} taskId={taskId} />
      ))}
      {reactions.length > 0 && <ReactionChips reactions={reactions} onToggle={toggle} />}
      {message.replyCount > 0 && !inThread && (
        <Pressable style={styles.replies} onPress={() => openThread(message)}>
          <ReplyCount message={message} />
        </Pressable>
      )}
      {footer}
    </MessageLayout>
  );
  return (
    <View testID={highlighted ? 'message-highlighted' : 'message'} style={highlighted && styles.highlighted}>
      {message.deleted ? (
        content
      ) : (
        <MenuTarget
          onMenu={openMenu}
          shortcuts={<MessageShortcuts message={message} inThread={inThread} onReact={toggle} />}
        >
          {content}
        </MenuTarget>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  highlighted: { backgroundColor: tint(colors.warning) },
  replies: {
    minHeight: size.touch,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    margin: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
}));
