import type { Task, TaskCounts, TaskFilter, TaskStatus } from '@aiteam/contract/tasks';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, useLayout } from '@/theme';
import { BoardColumn, ColumnTitle } from './BoardColumn';
import { ColumnTabs } from './ColumnTabs';

const NARROWEST_COLUMN = 220;
const GUTTER = space.md / 2;
const MARGIN = space.lg - GUTTER;

interface Props {
  statuses: TaskStatus[];
  filter: TaskFilter;
  counts: TaskCounts | undefined;
}

/** Columns to swipe through on a phone, and side by side on a wide screen. */
export function Board({ statuses, filter, counts }: Props): ReactElement {
  const phone = useLayout() === 'phone';
  const scroller = useRef<ScrollView>(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const [dragged, setDragged] = useState<Task>();
  const column = phone
    ? { width, height, paddingHorizontal: space.lg }
    : {
        width: Math.max(NARROWEST_COLUMN, (width - 2 * MARGIN) / statuses.length),
        paddingHorizontal: GUTTER,
      };

  return (
    <>
      {phone && (
        <ColumnTabs
          statuses={statuses}
          counts={counts}
          page={page}
          onPick={(index) => scroller.current?.scrollTo({ x: index * width })}
        />
      )}
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled={phone}
        showsHorizontalScrollIndicator={!phone}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        // A hidden tab measures nothing, which must not throw away its columns.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
        style={styles.scroller}
        contentContainerStyle={!phone && styles.wide}
      >
        {width > 0 &&
          statuses.map((status) => (
            <View key={status} style={column}>
              {!phone && <ColumnTitle status={status} count={counts?.[status]} />}
              <BoardColumn status={status} filter={filter} dragged={dragged} onDrag={setDragged} />
            </View>
          ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ scroller: { flex: 1 }, wide: { paddingHorizontal: MARGIN } });
