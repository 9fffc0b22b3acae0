import {
  measureElement,
  observeElementRect,
  useVirtualizer,
  type Rect,
  type Virtualizer,
} from '@tanstack/react-virtual';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { END_WITHIN_PX, FOLLOW_WITHIN, ROOM_ABOVE_START, type ScrollbackProps } from './scrollbackProps';

const USUAL_ROW_HEIGHT = 56;
const ROWS_OUT_OF_SIGHT = 6;
const ROWS_BEFORE_PAGING = 12;

type List = Virtualizer<HTMLDivElement, HTMLDivElement>;

// A screen under another is not laid out, so the two functions below take a height of 0 for "unchanged".
function measureRow(row: HTMLDivElement, entry: ResizeObserverEntry | undefined, list: List): number {
  const known = () => list.measurementsCache[list.indexFromElement(row)]?.size ?? USUAL_ROW_HEIGHT;
  return measureElement(row, entry, list) || known();
}

/** Keeps the end in view when the keyboard or the composer takes room. */
function watchWindow(list: List, report: (rect: Rect) => void): (() => void) | undefined {
  return observeElementRect(list, (rect) => {
    if (rect.height === 0) return;
    const lost = (list.scrollRect?.height ?? 0) - rect.height;
    const restedAtEnd = lost > 0 && list.isAtEnd(lost + END_WITHIN_PX);
    report(rect);
    if (restedAtEnd && list.options.followOnAppend) list.scrollToEnd();
  });
}

/** On the web, FlashList draws every row twice over for each older page, and so stalls the scroll. */
export function Scrollback({
  ref,
  rows,
  renderRow,
  startIndex,
  reachesLatest,
  onNearEndChange,
  onNearEdge,
  onSightChange,
}: ScrollbackProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  // The page that reaches the latest message is read from its top, like those before it.
  const reachedLatestBefore = useDeferredValue(reachesLatest);
  const list = useVirtualizer({
    count: rows.length,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_ROW_HEIGHT,
    measureElement: measureRow,
    observeElementRect: watchWindow,
    initialOffset: (startIndex ?? rows.length) * USUAL_ROW_HEIGHT,
    // What is in sight is painted first.
    overscan: useDeferredValue(ROWS_OUT_OF_SIGHT, 0),
    anchorTo: 'end',
    followOnAppend: reachesLatest && reachedLatestBefore,
    scrollEndThreshold: innerHeight * FOLLOW_WITHIN,
    scrollPaddingStart: ROOM_ABOVE_START,
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });
  useImperativeHandle(ref, () => list, [list]);

  useLayoutEffect(() => {
    if (startIndex === undefined) list.scrollToEnd();
    else list.scrollToIndex(startIndex, { align: 'start' });
  }, [list, startIndex]);

  const drawn = list.getVirtualItems();
  // Asked anew, since the rows were measured after this render.
  const reportSight = useEffectEvent(() => {
    const range = list.calculateRange();
    if (!range) return;
    onSightChange(rows.slice(range.startIndex, range.endIndex + 1));
    onNearEndChange(list.isAtEnd());
    if (range.startIndex < ROWS_BEFORE_PAGING) onNearEdge('older');
    if (rows.length - range.endIndex <= ROWS_BEFORE_PAGING) onNearEdge('newer');
  });
  useEffect(() => reportSight(), [rows, list.range?.startIndex, list.range?.endIndex]);

  return (
    <div ref={scroller} style={styles.scroller} onScroll={() => onNearEndChange(list.isAtEnd())}>
      <div ref={list.containerRef} style={styles.content}>
        {drawn.map(({ key, index }) => (
          <div key={key} ref={list.measureElement} data-index={index} style={styles.row}>
            {rows[index] && renderRow(rows[index])}
          </div>
        ))}
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    display: 'grid',
    overflow: 'hidden auto',
    overflowAnchor: 'none',
  },
  content: { position: 'relative', marginTop: 'auto' },
  row: { position: 'absolute', width: '100%', display: 'flex', flexDirection: 'column' },
} satisfies Record<string, CSSProperties>;
