import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { keyboardDismissMode } from '@/platform/keyboard';
import { isStreamingIn } from '@/screens/runs/replyDrafts';
import type { Row } from './rows';
import { END_WITHIN_PX, FOLLOW_WITHIN, ROOM_ABOVE_START, type ScrollbackProps } from './scrollbackProps';

/** A virtual list that starts at its end, follows it, and keeps its place as rows come in above. */
export function Scrollback({
  ref,
  placeId,
  rows,
  renderRow,
  startIndex,
  reachesLatest,
  nearEnd,
  onNearEndChange,
  onNearEdge,
  onSightChange,
}: ScrollbackProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const scrollToEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ scrollToEnd }), []);

  const restsAtEnd = useRef(nearEnd && reachesLatest);
  const lastScroll = useRef({ y: 0, room: 0 });

  /** The list follows new rows by itself, but not a row that grows or a window that shrinks. */
  function keepEndInView(): void {
    if (reachesLatest && (restsAtEnd.current || (nearEnd && isStreamingIn(placeId)))) scrollToEnd();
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
    onNearEndChange(room - y <= layoutMeasurement.height * FOLLOW_WITHIN);
  }

  /** A list that opens at its top has not scrolled, and may still show its end. */
  function onLoad(): void {
    if (!list.current) return;
    const [content, window] = [list.current.getChildContainerDimensions(), list.current.getWindowSize()];
    if (content.height <= window.height * (1 + FOLLOW_WITHIN)) onNearEndChange(true);
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => renderRow(item)}
      initialScrollIndex={startIndex}
      initialScrollIndexParams={startIndex === undefined ? undefined : { viewOffset: -ROOM_ABOVE_START }}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: reachesLatest ? FOLLOW_WITHIN : undefined,
        animateAutoScrollToBottom: false,
      }}
      onStartReached={() => onNearEdge('older')}
      onStartReachedThreshold={1}
      onEndReached={() => onNearEdge('newer')}
      onViewableItemsChanged={({ viewableItems }) => onSightChange(viewableItems.map(({ item }) => item))}
      onLoad={onLoad}
      onLayout={keepEndInView}
      onContentSizeChange={keepEndInView}
      onScroll={onScroll}
      keyboardDismissMode={keyboardDismissMode}
      keyboardShouldPersistTaps="handled"
    />
  );
}
