import { getPeriodKind, getPeriodRange } from '../domain/dates/period';
import type { Deadline } from '../domain/events/deadline';
import { FINAL_RULE_KEYS } from '../domain/events/eventQueries';
import type { Timing } from '../domain/events/eventTiming';
import { getClosureReason } from '../domain/holidays/businessDays';
import type { HolidayCalendar } from '../domain/holidays/holidayCalendar';
import type { Procedure } from '../domain/procedures/procedure';
import type { RuleKey } from '../domain/rules/ruleKeys';
import { formatDate, formatYearName } from './dateText';
import { getLanguage, type Translator } from './i18n';

/** Holds no person's name, so it may leave the app's screens. */
export function getEventTitle(
  t: Translator,
  event: Pick<Deadline, 'ruleKey'>,
  procedure: Procedure | undefined,
): string {
  return procedure?.type === 'custom'
    ? procedure.title
    : t(`rules.${event.ruleKey}.title`);
}

export function getCountdownText(
  t: Translator,
  { state, daysRemaining }: Timing,
): string {
  switch (state) {
    case 'overdue':
      return t('event.countdown.overdue', { count: -daysRemaining });
    case 'soon':
    case 'later':
      return t('event.countdown.remaining', { days: daysRemaining });
    default:
      return t(`event.countdown.${state}`);
  }
}

// These rules report on a calendar year of pay (年分). Other yearly ones name a fiscal or insurance year (年度).
const PAY_YEAR_RULES: RuleKey[] = [
  'year_end_adjustment',
  'statutory_reports',
  'salary_payment_report',
];

const FISCAL_YEAR_RULES: RuleKey[] = [
  ...FINAL_RULE_KEYS,
  'director_remuneration_review',
  'consumption_election',
];

/** What the event reports on or pays for, for example "12月分" or "2027年3月期". */
export function getPeriodText(
  t: Translator,
  { period, ruleKey }: Pick<Deadline, 'period' | 'ruleKey'>,
): string {
  const range = getPeriodRange(period);
  if (FISCAL_YEAR_RULES.includes(ruleKey)) {
    return formatYearName(t, range);
  }
  const firstMonth = formatDate(t, range.startDate, 'month');
  switch (getPeriodKind(period)) {
    case 'date':
      return t('event.period.date', {
        date: formatDate(t, period, 'monthDay'),
      });
    case 'month':
      return t('event.period.month', { month: firstMonth });
    case 'monthRange':
      return t('event.period.monthRange', {
        firstMonth,
        lastMonth: formatDate(t, range.endDate, 'month'),
      });
    case 'year':
      return PAY_YEAR_RULES.includes(ruleKey)
        ? t('event.period.payYear', { year: period })
        : t('event.period.year', { year: period });
  }
}

/** Why `due` differs from `originalDue`, or null if it does not. */
export function getShiftText(
  t: Translator,
  { originalDue, due }: Pick<Deadline, 'originalDue' | 'due'>,
  holidays: HolidayCalendar,
  length: 'sentence' | 'brief',
): string | null {
  const reason = getClosureReason(originalDue, holidays);
  if (due === originalDue || reason === null) {
    return null;
  }
  return t(`event.shift.${length}.${due > originalDue ? 'next' : 'previous'}`, {
    date: formatDate(
      t,
      originalDue,
      length === 'brief' ? 'compact' : 'monthDay',
    ),
    reason:
      reason.type === 'holiday'
        ? t(`event.closure.holiday.${length}`, {
            name: reason.holiday.name[getLanguage(t)],
          })
        : t(`event.closure.${reason.type}`),
  });
}
