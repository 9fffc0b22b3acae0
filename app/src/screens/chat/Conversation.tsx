import type { Channel } from '@aiteam/contract/channels';
import type { Message } from '@aiteam/contract/messages';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { ErrorRow } from '@/components/ErrorRow';
import { Skeleton } from '@/components/Skeleton';
import { useTranslation } from '@/i18n/translation';
import { FileDropZone } from '@/screens/attachments/FileDropZone';
import { addUploads } from '@/screens/attachments/useUploads';
import { conversationOf, inOrder, useOutbox } from '@/state/outbox';
import { useMe } from '@/state/session';
import { catchUp, loadLatest } from '@/state/timelines';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PostingGate } from './PostingGate';
import { rowsOf } from './rows';
import { TypingLine } from './TypingLine';
import type { OpenTimeline, Target } from './useTimeline';

const NOTHING_LOADED = { root: null, messages: [], olderCursor: null, newerCursor: null };

interface Props {
  channel: Channel;
  open: OpenTimeline;
  firstUnreadId?: string;
  /** Drawn over the messages. */
  overlay?: ReactNode;
  onFollowingChange?: (following: boolean) => void;
}

/** The messages of a channel or a thread, over its composer. */
export function Conversation({
  channel,
  open,
  firstUnreadId,
  overlay,
  onFollowingChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { source, timeline, error, loads, target, isSeeking } = open;
  const parentId = source.kind === 'thread' ? source.id : null;
  const myId = useMe().id;
  const outbox = useOutbox();
  const [quoted, setQuoted] = useState<Message>();
  const [jump, setJump] = useState<{ count: number; from?: Target }>({ count: 0 });
  const highlightId = target === jump.from ? undefined : target?.messageId;

  const rows = useMemo(() => {
    const unsent = inOrder(outbox).filter((item) => conversationOf(item) === source.id);
    return rowsOf(timeline ?? NOTHING_LOADED, { unsent, myId, firstUnreadId });
  }, [timeline, outbox, source.id, myId, firstUnreadId]);

  function jumpToLatest(): void {
    void loadLatest(source).then(() => setJump(({ count }) => ({ count: count + 1, from: target })));
  }

  const isLoading = isSeeking || (!timeline && !error && rows.length === 0);
  const showsError = Boolean(error) && !(timeline && hasCode(error, 'offline'));
  return (
    <FileDropZone
      onFiles={
        channel.can.post && !channel.can.join
          ? (files) => addUploads(channel.id, source.id, files)
          : undefined
      }
    >
      <View style={styles.fill}>
        {showsError && <ErrorRow error={error} onRetry={() => catchUp(source)} />}
        {isLoading && <Skeleton />}
        {!isLoading && timeline && rows.length === 0 && (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.emptyTitle')}
            message={t(channel.kind === 'dm' ? 'chat.emptyDm' : 'chat.emptyMessage')}
          />
        )}
        {!isLoading && rows.length > 0 && (
          <MessageList
            // A list keeps its scroll position, so another stretch or another target gets a new one.
            key={[loads, highlightId, jump.count].join()}
            source={source}
            rows={rows}
            reachesLatest={!timeline?.newerCursor}
            highlightId={highlightId}
            onQuote={channel.can.post ? setQuoted : undefined}
            onJumpToLatest={jumpToLatest}
            onFollowingChange={onFollowingChange}
          />
        )}
        {overlay}
      </View>
      <TypingLine channelId={channel.id} parentId={parentId} />
      <PostingGate channel={channel}>
        <Composer
          channel={channel}
          parentId={parentId}
          quoted={quoted}
          onClearQuote={() => setQuoted(undefined)}
          onSent={timeline?.newerCursor ? jumpToLatest : undefined}
        />
      </PostingGate>
    </FileDropZone>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
