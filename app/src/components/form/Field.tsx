import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="small" role={error ? 'alert' : undefined} tone={error ? 'error' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type SelectProps = FieldProps &
  Pick<ListRowProps, 'icon' | 'leading' | 'disabled' | 'onPress'> & { value: string };

/** Shows a choice, and opens a picker for it. */
export function SelectField({ label, hint, error, value, ...row }: SelectProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <ListRow
        {...row}
        aria-label={`${label}: ${value}`}
        title={value}
        trailing={<Icon name="chevron-down" size={16} />}
        style={styles.select}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  select: {
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));
