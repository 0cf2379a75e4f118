import { isTaxable, type TaxProfile } from '../../company/taxProfile';
import { addDays, type IsoDate } from '../../dates/isoDate';
import { getMonthEnd } from '../../dates/month';
import { createMonthPeriod } from '../../dates/period';
import type { Occurrence, RuleTable } from '../deadlineRule';
import {
  createFiscalYearRecurrence,
  createIntraYearRecurrence,
  type RuleYear,
} from '../recurrences';

/** The consumption tax extension requires the corporate one (消費税法45条の2). */
function hasExtension(profile: TaxProfile): boolean {
  return profile.hasFilingExtension && profile.hasConsumptionFilingExtension;
}

const MONTHS_PER_INTERIM = { 1: 6, 3: 3, 11: 1 };

/**
 * Each interim is due two months after its period. Monthly interims are not due before the
 * end of month 4, or of month 5 with the extension, so the first ones share a date.
 */
function listInterims(year: RuleYear): Occurrence[] {
  const { profile, firstMonth, lastMonth } = year;
  const interimCount = profile.consumptionInterims;
  if (!isTaxable(profile) || interimCount === 0 || year.isFirstYear) {
    return [];
  }
  const monthCount = MONTHS_PER_INTERIM[interimCount];
  const earliestDueMonth = firstMonth + (hasExtension(profile) ? 4 : 3);
  const interims: Occurrence[] = [];
  for (
    let start = firstMonth;
    start + monthCount <= lastMonth;
    start += monthCount
  ) {
    const end = start + monthCount - 1;
    interims.push({
      period: createMonthPeriod(start, end),
      originalDue: getMonthEnd(Math.max(end + 2, earliestDueMonth)),
    });
  }
  return interims;
}

/** Cancelling an invoice registration is due 15 days before the year after `yearEnd` begins. */
export function getInvoiceCancellationDue(yearEnd: IsoDate): IsoDate {
  return addDays(yearEnd, 1 - 15);
}

export const consumptionRules = {
  consumption_final: {
    category: 'consumption',
    shift: 'next',
    basis: {
      ja: '消費税法 45条・45条の2',
      en: 'Consumption Tax Act, Arts. 45, 45-2',
    },
    recurrence: createFiscalYearRecurrence({
      when: isTaxable,
      due: ({ lastMonth, profile }) =>
        getMonthEnd(lastMonth + (hasExtension(profile) ? 3 : 2)),
    }),
  },
  consumption_estimated_payment: {
    category: 'consumption',
    shift: 'next',
    basis: {
      ja: '消費税法 45条の2第4項',
      en: 'Consumption Tax Act, Art. 45-2(4)',
    },
    recurrence: createFiscalYearRecurrence({
      when: profile => isTaxable(profile) && hasExtension(profile),
      due: ({ lastMonth }) => getMonthEnd(lastMonth + 2),
    }),
  },
  consumption_interim: {
    category: 'consumption',
    shift: 'next',
    basis: { ja: '消費税法 42条', en: 'Consumption Tax Act, Art. 42' },
    recurrence: createIntraYearRecurrence(listInterims),
  },
  consumption_election: {
    category: 'consumption',
    kind: 'optional',
    shift: 'none',
    basis: {
      ja: '消費税法 9条・37条、国税庁タックスアンサー No.6629',
      en: 'Consumption Tax Act, Arts. 9, 37; NTA Tax Answer No. 6629',
    },
    recurrence: createFiscalYearRecurrence({
      when: isTaxable,
      due: year => year.endDate,
    }),
  },
} satisfies RuleTable;
