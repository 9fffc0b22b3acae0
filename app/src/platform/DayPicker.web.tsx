import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from 'date-fns';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { localeFor } from '@/i18n/deviceLanguage';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, size } from '@/theme';
import type { DayPicker as NativeDayPicker } from './DayPicker';

const MONDAY = 1;
const dayOf = (date: Date): string => formatISO(date, { representation: 'date' });

/** Not every browser knows when a locale's week starts. */
function firstWeekday(locale: string): Day {
  const info: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(locale);
  return ((info.getWeekInfo?.().firstDay ?? MONDAY) % 7) as Day;
}

/** A month of days. The browser's own date field would be in the browser's language, not the chosen one. */
export function DayPicker({ label, day, onChange }: ComponentProps<typeof NativeDayPicker>): ReactElement {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(day)));
  const locale = localeFor(language);
  const week = { weekStartsOn: firstWeekday(locale) };
  const weeks = Array.from({ length: getWeeksInMonth(month, week) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => addDays(startOfWeek(month, week), 7 * row + column)),
  );

  function renderDay(date: Date): ReactElement {
    const value = dayOf(date);
    if (date.getMonth() !== month.getMonth()) return <View key={value} style={styles.cell} />;
    const isChosen = value === day;
    const isToday = value === dayOf(new Date());
    return (
      <Pressable
        key={value}
        role="radio"
        aria-checked={isChosen}
        aria-label={date.toLocaleDateString(locale, { dateStyle: 'full' })}
        feedback={isChosen ? 'fade' : 'shade'}
        onPress={() => onChange(value)}
        style={[styles.cell, isToday && styles.today, isChosen && styles.chosen]}
      >
        <Text variant="message" tone={isChosen ? 'onAccent' : 'text'}>
          {date.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('tasks.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="label" center style={styles.wide}>
          {month.toLocaleDateString(locale, { year: 'numeric', month: 'long' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('tasks.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden testID="weekdays" style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text key={date.getDay()} variant="caption" tone="secondary" center style={styles.wide}>
            {date.toLocaleDateString(locale, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.weeks}>
        {weeks.map((dates, row) => (
          <View key={row} style={styles.row}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 1 },
  // Room for the longest month, so that the arrows stay under the finger.
  weeks: { minHeight: 6 * size.touch },
  cell: {
    flex: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
}));
