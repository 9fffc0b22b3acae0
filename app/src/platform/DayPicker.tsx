import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SelectField } from '@/components/form';
import { localeFor } from '@/i18n/deviceLanguage';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useTheme } from '@/theme';

interface Props {
  label: string;
  /** A calendar day, such as `2027-03-01`. */
  day: string;
  onChange: (day: string) => void;
}

export function DayPicker({ label, day, onChange }: Props): ReactElement {
  const { dark, colors } = useTheme();
  const { language } = useTranslation();
  const format = useFormat();
  const picker = {
    mode: 'date',
    value: parseISO(day),
    onValueChange: (_: unknown, date: Date) => onChange(formatISO(date, { representation: 'date' })),
  } as const;

  // Android's calendar exists only as a dialog.
  if (Platform.OS === 'android') {
    const open = () => DateTimePickerAndroid.open(picker);
    return <SelectField label={label} icon="calendar-outline" value={format.date(day)} onPress={open} />;
  }
  return (
    <DateTimePicker
      {...picker}
      aria-label={label}
      locale={localeFor(language)}
      display="inline"
      accentColor={colors.accent}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}
