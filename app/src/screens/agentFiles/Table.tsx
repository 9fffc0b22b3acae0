import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { columnWidths } from '@/components/columnWidths';
import { Text } from '@/components/Text';
import { makeStyles, space } from '@/theme';

const WIDTHS = { letter: 8, most: 260 };

/** Rows of cells that scroll sideways. Each column is as wide as its longest cell needs, within reason. */
export function Table({ rows, hasHeader }: { rows: string[][]; hasHeader: boolean }): ReactElement {
  const styles = useStyles();
  const widths = columnWidths(rows, WIDTHS);
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table" style={styles.table}>
        {rows.map((row, line) => {
          const isHeader = hasHeader && line === 0;
          return (
            <View key={line} role="row" style={[styles.row, isHeader && styles.header]}>
              {widths.map((width, column) => (
                <Text
                  key={column}
                  role="cell"
                  selectable
                  variant="small"
                  weight={isHeader ? 'semibold' : undefined}
                  style={[styles.cell, { width }]}
                >
                  {row[column]}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.inset },
  cell: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
