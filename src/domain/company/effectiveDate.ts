import { addDays, type DateRange, type IsoDate } from '../dates/isoDate';
import { getMonth, getMonthStart, type MonthIndex } from '../dates/month';
import type { TaxProfile } from './taxProfile';

export const EFFECTIVE_OPTIONS = [
  'thisYear',
  'nextYear',
  'month',
  'start',
] as const;

/** The answer to "from when" for a profile change. `month` matters only for the option of that name. */
export interface EffectiveChoice {
  option: (typeof EFFECTIVE_OPTIONS)[number];
  month: MonthIndex;
}

const MONTHLY_FIELDS: (keyof TaxProfile)[] = [
  'withholdingSpecial',
  'residentSpecial',
  'hasEmployees',
  'hasPaidDirector',
  'hasWithholding',
  'hasResidentTax',
];

/** A half-year scheme starts the month after it is applied for. Other payroll changes start this month. */
export function getDefaultChoice(
  changes: Partial<TaxProfile>,
  today: IsoDate,
): EffectiveChoice {
  const startsScheme = changes.withholdingSpecial || changes.residentSpecial;
  return {
    option: MONTHLY_FIELDS.some(field => field in changes)
      ? 'month'
      : 'thisYear',
    month: getMonth(today) + (startsScheme ? 1 : 0),
  };
}

/** Null means from the start. */
export function getEffectiveDate(
  { option, month }: EffectiveChoice,
  currentYear: DateRange,
): IsoDate | null {
  switch (option) {
    case 'thisYear':
      return currentYear.startDate;
    case 'nextYear':
      return addDays(currentYear.endDate, 1);
    case 'month':
      return getMonthStart(month);
    case 'start':
      return null;
  }
}
