import { getTermEnd } from '../../dates/isoDate';
import { getMonthEnd } from '../../dates/month';
import { createMonthPeriod } from '../../dates/period';
import type { RuleTable } from '../deadlineRule';
import {
  createFiscalYearRecurrence,
  createIntraYearRecurrence,
} from '../recurrences';

const finalReturn = createFiscalYearRecurrence({
  due: ({ lastMonth, profile }) =>
    getMonthEnd(lastMonth + (profile.hasFilingExtension ? 3 : 2)),
});

// Covers months 1 to 6 and is due at the end of month 8.
const interimReturn = createIntraYearRecurrence(year => {
  const sixthMonth = year.firstMonth + 5;
  const isOwed =
    year.profile.hasCorporateInterim &&
    !year.isFirstYear &&
    sixthMonth < year.lastMonth;
  const period = createMonthPeriod(year.firstMonth, sixthMonth);
  return isOwed ? [{ period, originalDue: getMonthEnd(sixthMonth + 2) }] : [];
});

export const corporateRules = {
  corporate_final: {
    category: 'corporate',
    shift: 'next',
    basis: {
      ja: '法人税法 74条・75条の2',
      en: 'Corporation Tax Act, Arts. 74, 75-2',
    },
    recurrence: finalReturn,
  },
  local_corporate_final: {
    category: 'corporate',
    shift: 'next',
    basis: {
      ja: '地方税法 53条・72条の25・321条の8',
      en: 'Local Tax Act, Arts. 53, 72-25, 321-8',
    },
    recurrence: finalReturn,
  },
  corporate_estimated_payment: {
    category: 'corporate',
    shift: 'next',
    basis: { ja: '法人税法 75条7項', en: 'Corporation Tax Act, Art. 75(7)' },
    recurrence: createFiscalYearRecurrence({
      when: profile => profile.hasFilingExtension,
      due: ({ lastMonth }) => getMonthEnd(lastMonth + 2),
    }),
  },
  corporate_interim: {
    category: 'corporate',
    shift: 'next',
    basis: { ja: '法人税法 71条', en: 'Corporation Tax Act, Art. 71' },
    recurrence: interimReturn,
  },
  local_corporate_interim: {
    category: 'corporate',
    shift: 'next',
    basis: {
      ja: '地方税法 53条・72条の26',
      en: 'Local Tax Act, Arts. 53, 72-26',
    },
    recurrence: interimReturn,
  },
  director_remuneration_review: {
    category: 'corporate',
    kind: 'optional',
    shift: 'none',
    basis: {
      ja: '法人税法施行令 69条1項',
      en: 'Corporation Tax Act Enforcement Order, Art. 69(1)',
    },
    recurrence: createFiscalYearRecurrence({
      when: profile => profile.hasPaidDirector,
      due: ({ startDate }) => getTermEnd(startDate, 3),
    }),
  },
} satisfies RuleTable;
