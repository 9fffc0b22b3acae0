import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

interface Props {
  title?: string;
  /** At the right of the title, such as a plain button. */
  action?: ReactNode;
  /** A quiet explanation under the card. */
  footer?: string;
  /** For free content. Without it the children are rows, with a line between each two. */
  padded?: boolean;
  children: ReactNode;
}

export function SectionCard({ title, action, footer, padded, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="label" style={styles.title}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </View>
      ) : null}
      <View style={[styles.card, padded && styles.padded]}>
        {padded
          ? children
          : Children.toArray(children).map((row, index) => (
              <View key={isValidElement(row) ? row.key : index} style={styles.row}>
                {row}
              </View>
            ))}
      </View>
      {footer ? (
        <Text variant="small" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xs },
  title: { flex: 1 },
  action: { flexDirection: 'row', maxWidth: '60%', marginVertical: -space.sm },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  // Pulled up by its own line, so that the first row's is clipped and an empty row takes no room.
  row: { borderTopWidth: 1, borderColor: colors.border, marginTop: -1 },
  footer: { paddingHorizontal: space.xs },
}));
