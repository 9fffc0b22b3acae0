import { ScrollView, View, type ViewStyle } from 'react-native';
import type { ASTNode, RenderRules } from 'react-native-markdown-display';
import { columnWidths } from '@/components/columnWidths';

type Styles = Record<string, ViewStyle>;

/** A longer cell wraps. */
const WIDTHS = { letter: 9, most: 128 };

const textOf = ({ content, children }: ASTNode): string =>
  children.length > 0 ? children.map(textOf).join('') : content;

const measured = new WeakMap<ASTNode, number[]>();

function widthsOf(table: ASTNode): number[] {
  const rows = () =>
    table.children.flatMap(({ children }) => children.map((row) => row.children.map(textOf)));
  const widths = measured.get(table) ?? columnWidths(rows(), WIDTHS);
  measured.set(table, widths);
  return widths;
}

const cell: RenderRules['td'] = ({ key, index }, children, [, , table], styles: Styles) => (
  <View key={key} style={[styles.td, { flex: table && widthsOf(table)[index] }]}>
    {children}
  </View>
);

/** Columns share the room by what they hold, and scroll sideways where they would break every word. */
export const tableRules: RenderRules = {
  table: (table, children, _parents, styles: Styles) => (
    <ScrollView
      key={table.key}
      horizontal
      style={{ flexGrow: 0 }}
      contentContainerStyle={{
        minWidth: '100%',
        width: widthsOf(table).reduce((sum, width) => sum + width, 0),
      }}
    >
      <View style={styles.table}>{children}</View>
    </ScrollView>
  ),
  th: cell,
  td: cell,
};
