import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import {
  countDays,
  parseIsoDate,
  type DateRange,
  type IsoDate,
} from '../domain/dates/isoDate';
import { createMonth, getMonthStart } from '../domain/dates/month';
import type { en } from './en';
import { getLanguage, type Translator } from './i18n';

const DATE_LOCALES = { ja, en: enGB };

export type DateStyle = keyof typeof en.formats.date;

export function formatDate(
  t: Translator,
  date: IsoDate,
  style: DateStyle,
): string {
  return format(parseIsoDate(date), t(`formats.date.${style}`), {
    locale: DATE_LOCALES[getLanguage(t)],
  });
}

export function formatDateRange(t: Translator, range: DateRange): string {
  const start = formatDate(t, range.startDate, 'numeric');
  return `${start} – ${formatDate(t, range.endDate, 'numeric')}`;
}

/** For example "2027年3月期". */
export function formatYearName(t: Translator, year: DateRange): string {
  return formatDate(t, year.endDate, 'fiscalYear');
}

/** `monthNumber` is 1 for January. */
export function formatMonthName(t: Translator, monthNumber: number): string {
  return formatDate(t, getMonthStart(createMonth(2000, monthNumber)), 'month');
}

// A date within this many days of today is unambiguous without its year.
const NEARBY_DAY_COUNT = 270;

/** Formats `date` with its weekday, and with its year too if it is far from `today`. */
export function formatDueDate(
  t: Translator,
  date: IsoDate,
  today: IsoDate,
  width: 'short' | 'medium',
): string {
  const isNearby = Math.abs(countDays(today, date)) <= NEARBY_DAY_COUNT;
  return formatDate(t, date, isNearby ? width : `${width}WithYear`);
}
