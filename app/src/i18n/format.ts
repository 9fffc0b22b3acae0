import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { hourCycleFor, localeFor } from './deviceLanguage';
import { i18n } from './index';
import { useTranslation } from './translation';

/** A timestamp, or a calendar day such as `2027-03-01`, which is the same day in every time zone. */
type Moment = string | Date;

export interface Format {
  /** 14:05 */
  time: (moment: Moment) => string;
  /** Today, Yesterday, Tomorrow, or the date */
  day: (moment: Moment, now?: Date) => string;
  /** 1 Mar, with the year when it is another one */
  date: (moment: Moment, now?: Date) => string;
  dateTime: (moment: Moment) => string;
  /** 5 min ago, and the date after a week */
  relative: (moment: Moment, now?: Date) => string;
  number: (value: number) => string;
  fileSize: (bytes: number) => string;
  list: (items: string[]) => string;
  compareNames: (a: string, b: string) => number;
}

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const toDate = (moment: Moment): Date => (typeof moment === 'string' ? parseISO(moment) : moment);

// Relative times and lists are translated texts, because Hermes has no Intl classes for them.
function createFormat(language: string): Format {
  const t = i18n.getFixedT(language);
  const locale = localeFor(language);
  const clock = { hour: 'numeric', minute: '2-digit', hourCycle: hourCycleFor(language) } as const;
  const monthDay = { month: 'short', day: 'numeric' } as const;
  const times = new Intl.DateTimeFormat(locale, clock);
  const datesThisYear = new Intl.DateTimeFormat(locale, monthDay);
  const dates = new Intl.DateTimeFormat(locale, { ...monthDay, year: 'numeric' });
  const dateTimes = new Intl.DateTimeFormat(locale, { ...monthDay, year: 'numeric', ...clock });
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const names = new Intl.Collator(locale, { numeric: true, sensitivity: 'base' });

  function date(moment: Moment, now = new Date()): string {
    const then = toDate(moment);
    return (then.getFullYear() === now.getFullYear() ? datesThisYear : dates).format(then);
  }

  return {
    date,
    time: (moment) => times.format(toDate(moment)),
    dateTime: (moment) => dateTimes.format(toDate(moment)),
    day(moment, now = new Date()) {
      const near = NEAR_DAYS[differenceInCalendarDays(toDate(moment), now) + 1];
      return near ? t(`common.${near}`) : date(moment, now);
    },
    relative(moment, now = new Date()) {
      const minutes = Math.floor((now.getTime() - toDate(moment).getTime()) / 60_000);
      const hours = Math.floor(minutes / 60);
      const days = Math.floor(hours / 24);
      if (minutes < 1) return t('common.justNow');
      if (hours < 1) return t('common.minutesAgo', { count: minutes });
      if (days < 1) return t('common.hoursAgo', { count: hours });
      return days < 7 ? t('common.daysAgo', { count: days }) : date(moment, now);
    },
    number: (value) => numbers.format(value),
    fileSize(bytes) {
      const power = Math.max(
        0,
        SIZE_UNITS.findLastIndex((_, index) => bytes >= 1024 ** index),
      );
      return t(`common.${SIZE_UNITS[power] ?? 'bytes'}`, { size: numbers.format(bytes / 1024 ** power) });
    },
    list: ([first = '', ...rest]) =>
      rest.reduce(
        (list, item, index) =>
          t(index === rest.length - 1 ? 'common.listEnd' : 'common.listMiddle', { list, item }),
        first,
      ),
    compareNames: (a, b) => names.compare(a, b),
  };
}

const formats = new Map<string, Format>();

export function formatFor(language: string = i18n.language): Format {
  const format = formats.get(language) ?? createFormat(language);
  formats.set(language, format);
  return format;
}

export const useFormat = (): Format => formatFor(useTranslation().language);
