import type { ComponentProps, ReactElement } from 'react';
import { radius, size, space, useTheme } from '@/theme';
import type { DayPicker as NativeDayPicker } from './DayPicker';

/** Reports an empty day while the date is half typed. */
export function DayPicker({ label, day, onChange }: ComponentProps<typeof NativeDayPicker>): ReactElement {
  const { dark, colors, text } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={day}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: size.touch,
        paddingInline: space.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.md,
        background: colors.inset,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: text.label.fontFamily,
        fontSize: text.label.fontSize,
      }}
    />
  );
}
