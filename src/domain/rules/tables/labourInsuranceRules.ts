import type { Company } from '../../company/company';
import { getProfileAt } from '../../company/profileHistory';
import type { TaxProfile } from '../../company/taxProfile';
import {
  addDays,
  getTermEnd,
  getYear,
  type IsoDate,
} from '../../dates/isoDate';
import { formatIsoMonth, getMonth } from '../../dates/month';
import type { GenerationScope, Occurrence, RuleTable } from '../deadlineRule';
import {
  createCalendarYearRecurrence,
  isConditionMetOn,
  listCalendarYears,
} from '../recurrences';

const hasEmployees = (profile: TaxProfile) => profile.hasEmployees;

const hasInstalments = (profile: TaxProfile) =>
  profile.hasEmployees && profile.hasLabourInstalments;

/** Direct debit gives the later date only if it is in force on both. */
function getInstalmentDue(
  company: Company,
  regularDue: IsoDate,
  debitDue: IsoDate,
): IsoDate {
  const isDebited = [regularDue, debitDue].every(
    date => getProfileAt(company, date).hasLabourDirectDebit,
  );
  return isDebited ? debitDue : regularDue;
}

/** Lists the day before each term of a 36協定 that starts in `year`, in date order. */
function listAgreementDues(company: Company, year: number): IsoDate[] {
  const startDates = new Set(
    [...company.profileHistory, company].map(
      profile => profile.overtimeAgreementStartsOn,
    ),
  );
  return [...startDates]
    .flatMap(startsOn => {
      if (startsOn === null || year < getYear(startsOn)) {
        return [];
      }
      const originalDue = getTermEnd(startsOn, 12 * (year - getYear(startsOn)));
      const isInForce = (profile: TaxProfile) =>
        profile.hasEmployees && profile.overtimeAgreementStartsOn === startsOn;
      // The term's first day counts too: a setting that takes effect on that day still needs its filing.
      const isOwed = [originalDue, addDays(originalDue, 1)].some(date =>
        isConditionMetOn(company, isInForce, date),
      );
      return isOwed ? [originalDue] : [];
    })
    .sort();
}

/** After a change of start date a year can hold a second term; its period is its month, so its id differs. */
function listAgreementTerms(scope: GenerationScope): Occurrence[] {
  return listCalendarYears(scope).flatMap(year =>
    listAgreementDues(scope.company, year).map((originalDue, index) => ({
      period:
        index === 0
          ? String(year)
          : formatIsoMonth(getMonth(addDays(originalDue, 1))),
      originalDue,
    })),
  );
}

const employedInMarch = { when: hasEmployees, monthAndDay: '03-31' };

const instalmentBasis = {
  ja: '労働保険徴収法 18条、同施行規則 27条',
  en: 'Labour Insurance Premium Collection Act, Art. 18; its Ordinance, Art. 27',
};

export const labourInsuranceRules = {
  labour_annual_declaration: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法 15条・19条',
      en: 'Labour Insurance Premium Collection Act, Arts. 15, 19',
    },
    opensOn: '06-01',
    recurrence: createCalendarYearRecurrence({
      when: hasEmployees,
      earlier: employedInMarch,
      due: year => `${year}-07-10`,
    }),
  },
  labour_direct_debit: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法 21条の2',
      en: 'Labour Insurance Premium Collection Act, Art. 21-2',
    },
    recurrence: createCalendarYearRecurrence({
      when: profile => profile.hasEmployees && profile.hasLabourDirectDebit,
      earlier: employedInMarch,
      due: year => `${year}-09-06`,
    }),
  },
  labour_instalment_2: {
    category: 'labour',
    shift: 'next',
    basis: instalmentBasis,
    recurrence: createCalendarYearRecurrence({
      when: hasInstalments,
      earlier: { when: hasEmployees, monthAndDay: '05-31' },
      due: (year, company) =>
        getInstalmentDue(company, `${year}-10-31`, `${year}-11-14`),
    }),
  },
  labour_instalment_3: {
    category: 'labour',
    shift: 'next',
    basis: instalmentBasis,
    recurrence: createCalendarYearRecurrence({
      when: hasInstalments,
      earlier: { when: hasEmployees, monthAndDay: '09-30' },
      due: (year, company) =>
        getInstalmentDue(company, `${year + 1}-01-31`, `${year + 1}-02-14`),
    }),
  },
  overtime_agreement: {
    category: 'labour',
    shift: 'previous',
    basis: { ja: '労働基準法 36条', en: 'Labour Standards Act, Art. 36' },
    recurrence: listAgreementTerms,
  },
} satisfies RuleTable;
