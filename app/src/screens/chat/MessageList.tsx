import type { Message } from '@aiteam/contract/messages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/translation';
import { keyboardDismissMode } from '@/platform/keyboard';
import { ListCell } from '@/platform/ListCell';
import { useMenuFacts } from '@/screens/messages/useMessageMenu';
import { isStreamingIn } from '@/screens/runs/replyDrafts';
import { StreamedReplies } from '@/screens/runs/StreamedReplies';
import { loadMore, type TimelineSource } from '@/state/timelines';
import { space } from '@/theme';
import { useInSight } from './inSight';
import type { Row } from './rows';
import { TimelineRow } from './TimelineRow';

/** How far from the end, in screens, the list still follows new messages. */
const FOLLOW_WITHIN = 0.25;
/** Scroll offsets are rounded. */
const END_WITHIN_PX = 2;
const ROOM_ABOVE_TARGET = 96;

interface Props {
  source: TimelineSource;
  rows: Row[];
  /** False while there are newer messages to page in. */
  reachesLatest: boolean;
  /** The message to open at. */
  highlightId?: string;
  onQuote?: (message: Message) => void;
  onJumpToLatest: () => void;
  onFollowingChange?: (following: boolean) => void;
}

export function MessageList({
  source,
  rows,
  reachesLatest,
  highlightId,
  onQuote,
  onJumpToLatest,
  onFollowingChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  useMenuFacts();
  const list = useRef<FlashListRef<Row>>(null);
  const [startIndex] = useState(() => {
    const index = rows.findIndex(({ message }) => message && message.id === highlightId);
    return index < 0 ? undefined : index;
  });
  const [nearEnd, setNearEnd] = useState(startIndex === undefined);
  const following = nearEnd && reachesLatest;
  useEffect(() => onFollowingChange?.(following), [following, onFollowingChange]);

  useEffect(() => () => useInSight.setState({ [source.id]: undefined }), [source.id]);

  const last = rows.at(-1);
  const justSent = last?.unsent && last.key;
  useEffect(() => {
    if (justSent) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [justSent]);

  const restsAtEnd = useRef(following);
  const lastScroll = useRef({ y: 0, room: 0 });

  /** The list follows new rows by itself, but not a row that grows or a window that shrinks. */
  function keepEndInView(): void {
    if (reachesLatest && (restsAtEnd.current || (nearEnd && isStreamingIn(source.id))))
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { y } = contentOffset;
    const room = contentSize.height - layoutMeasurement.height;
    // Rows that are measured late move the end away too, but only the reader moves up by more than the list shrank.
    const rise = lastScroll.current.y - y - Math.max(0, lastScroll.current.room - room);
    if (room - y <= END_WITHIN_PX) restsAtEnd.current = reachesLatest;
    else if (rise > 0) restsAtEnd.current = false;
    lastScroll.current = { y, room };
    setNearEnd(room - y <= layoutMeasurement.height * FOLLOW_WITHIN);
  }

  /** A list that opens at its top has not scrolled, and may still show its end. */
  function onLoad(): void {
    if (!list.current) return;
    const [content, window] = [list.current.getChildContainerDimensions(), list.current.getWindowSize()];
    if (content.height <= window.height * (1 + FOLLOW_WITHIN)) setNearEnd(true);
  }

  return (
    <View style={styles.fill} testID={`${source.kind}-messages`} onLayout={keepEndInView}>
      <FlashList
        ref={list}
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { key, ...row } }) => (
          <>
            <TimelineRow
              {...row}
              highlighted={highlightId !== undefined && row.message?.id === highlightId}
              inThread={source.kind === 'thread'}
              onQuote={onQuote}
            />
            {reachesLatest && key === last?.key && <StreamedReplies placeId={source.id} />}
          </>
        )}
        initialScrollIndex={startIndex}
        initialScrollIndexParams={startIndex === undefined ? undefined : { viewOffset: -ROOM_ABOVE_TARGET }}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: reachesLatest ? FOLLOW_WITHIN : undefined,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={() => void loadMore(source, 'older')}
        onStartReachedThreshold={1}
        onEndReached={() => void loadMore(source, 'newer')}
        onViewableItemsChanged={({ viewableItems }) =>
          useInSight.setState({ [source.id]: viewableItems.flatMap(({ item }) => item.message ?? []) })
        }
        onLoad={onLoad}
        onContentSizeChange={keepEndInView}
        onScroll={onScroll}
        keyboardDismissMode={keyboardDismissMode}
        keyboardShouldPersistTaps="handled"
      />
      {!following && (
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          onPress={onJumpToLatest}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
