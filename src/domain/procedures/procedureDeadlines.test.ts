import { buildCompanyData } from '../../../test/builders';
import {
  buildFirstHire,
  buildProcedure,
  INSURED,
} from '../../../test/procedureBuilders';
import { listYearEvents } from '../events/eventQueries';
import { generateProcedureDeadlines } from '../events/generateDeadlines';
import { bundledHolidayCalendar } from '../holidays/holidayCalendar';
import { RULE_KEYS, type RuleKey } from '../rules/ruleKeys';
import { RULES } from '../rules/rules';
import type { Procedure } from './procedure';

interface DeadlineCase {
  name: string;
  procedure: Procedure;
  /** Each row is the rule, the original due date and, if it shifts, the due date. */
  expected: [RuleKey, string, string?][];
}

const CASES: DeadlineCase[] = [
  {
    name: 'a separation on 31 March',
    procedure: buildProcedure('separation', '2027-03-31', INSURED),
    expected: [
      ['social_loss_report', '2027-04-05'],
      ['employment_loss_report', '2027-04-11', '2027-04-12'],
      ['withholding_certificate', '2027-04-30'],
    ],
  },
  {
    name: 'a separation on 31 January',
    procedure: buildProcedure('separation', '2027-01-31', {
      ...INSURED,
      hasResidentTax: true,
    }),
    expected: [
      ['social_loss_report', '2027-02-05'],
      ['resident_change_report', '2027-02-10'],
      ['employment_loss_report', '2027-02-11', '2027-02-12'],
      ['withholding_certificate', '2027-02-28', '2027-02-26'],
    ],
  },
  {
    name: 'the separation of the last employee',
    procedure: buildProcedure('separation', '2027-03-31', {
      hasEmploymentInsurance: true,
      isLastEmployee: true,
    }),
    expected: [
      ['employment_loss_report', '2027-04-11', '2027-04-12'],
      ['employment_office_closure', '2027-04-10', '2027-04-12'],
      ['withholding_certificate', '2027-04-30'],
      ['labour_final_premium', '2027-05-20'],
    ],
  },
  {
    name: 'a first hire',
    procedure: buildFirstHire('2027-01-08'),
    expected: [
      ['social_enrolment', '2027-01-12'],
      ['labour_registration', '2027-01-18'],
      ['employment_office_registration', '2027-01-18'],
      ['employment_enrolment', '2027-02-10'],
      ['labour_initial_premium', '2027-02-27', '2027-03-01'],
    ],
  },
  {
    name: 'a hire with dependants',
    procedure: buildProcedure('hire', '2027-04-01', {
      hasSocialInsurance: true,
      hasDependants: true,
    }),
    expected: [
      ['social_enrolment', '2027-04-05'],
      ['dependant_report', '2027-04-05'],
    ],
  },
  {
    name: 'an uninsured hire with dependants',
    procedure: buildProcedure('hire', '2027-04-01', { hasDependants: true }),
    expected: [],
  },
  {
    name: 'the start of pay',
    procedure: buildProcedure('payroll_start', '2027-04-01'),
    expected: [
      ['social_office_registration', '2027-04-05'],
      ['payroll_office_notice', '2027-04-30'],
    ],
  },
  {
    name: 'a bonus before the New Year closure',
    procedure: buildProcedure('bonus', '2026-12-25', { isPaid: true }),
    expected: [['bonus_report', '2026-12-30', '2027-01-04']],
  },
  {
    name: 'an unpaid bonus',
    procedure: buildProcedure('bonus', '2027-07-09'),
    expected: [['no_bonus_report', '2027-07-14']],
  },
  {
    name: 'a pay change',
    procedure: buildProcedure('remuneration_change', '2027-04-25'),
    expected: [['remuneration_change_report', '2027-07-01']],
  },
  {
    name: 'a dependant change',
    procedure: buildProcedure('dependant_change', '2027-02-07'),
    expected: [['dependant_report', '2027-02-11', '2027-02-12']],
  },
  {
    name: 'maternity leave that ends on a Sunday',
    procedure: buildProcedure('maternity_leave', '2027-03-22', {
      endDate: '2027-06-27',
    }),
    expected: [['maternity_exemption_request', '2027-06-27', '2027-06-25']],
  },
  {
    name: 'childcare leave from 1 July',
    procedure: buildProcedure('childcare_leave', '2027-07-01', {
      endDate: '2028-03-31',
      hasEmploymentInsurance: true,
    }),
    expected: [
      ['childcare_benefit_claim', '2027-10-31', '2027-11-01'],
      ['childcare_exemption_request', '2028-03-31'],
    ],
  },
  {
    name: 'childcare leave from 10 July',
    procedure: buildProcedure('childcare_leave', '2027-07-10', {
      endDate: '2028-03-31',
      hasEmploymentInsurance: true,
    }),
    expected: [
      ['childcare_benefit_claim', '2027-11-30'],
      ['childcare_exemption_request', '2028-03-31'],
    ],
  },
  {
    name: 'a 40th birthday on 1 October',
    procedure: buildProcedure('age_threshold', '2027-10-01', { age: 40 }),
    expected: [['care_premium_start', '2027-09-30']],
  },
  {
    name: 'a 65th birthday on a Monday',
    procedure: buildProcedure('age_threshold', '2027-03-01', { age: 65 }),
    expected: [['care_premium_end', '2027-02-28']],
  },
  {
    name: 'a 70th birthday',
    procedure: buildProcedure('age_threshold', '2027-03-01', { age: 70 }),
    expected: [['age_70_report', '2027-03-04']],
  },
  {
    name: 'a 75th birthday',
    procedure: buildProcedure('age_threshold', '2027-03-01', { age: 75 }),
    expected: [['age_75_report', '2027-03-05']],
  },
  {
    name: 'an office move',
    procedure: buildProcedure('office_change', '2027-03-01', {
      ...INSURED,
      hasLabourInsurance: true,
    }),
    expected: [
      ['social_office_change', '2027-03-05'],
      ['labour_office_change', '2027-03-11'],
      ['employment_office_change', '2027-03-11'],
    ],
  },
  {
    name: 'a serious injury on a Saturday',
    procedure: buildProcedure('work_injury', '2027-02-06', {
      requiresImmediateReport: true,
    }),
    expected: [['injury_report', '2027-02-06']],
  },
  {
    name: 'a minor injury',
    procedure: buildProcedure('work_injury', '2027-05-06'),
    expected: [['minor_injury_report', '2027-07-31', '2027-08-02']],
  },
  {
    name: 'a custom deadline on a Sunday',
    procedure: buildProcedure('custom', '2027-02-28', {
      title: 'Health check',
      category: 'labour',
    }),
    expected: [['custom_deadline', '2027-02-28']],
  },
];

test.each(CASES)('the deadlines of $name', ({ procedure, expected }) => {
  const deadlines = generateProcedureDeadlines(
    procedure,
    bundledHolidayCalendar,
  );

  expect(
    deadlines.map(({ ruleKey, originalDue, due }) =>
      due === originalDue ? [ruleKey, due] : [ruleKey, originalDue, due],
    ),
  ).toEqual(expected);
});

test('the table covers every rule that a procedure triggers', () => {
  const coveredKeys = CASES.flatMap(({ expected }) =>
    expected.map(([ruleKey]) => ruleKey),
  );

  expect(new Set(coveredKeys)).toEqual(
    new Set(RULE_KEYS.filter(ruleKey => RULES[ruleKey].triggers)),
  );
});

test('filings in two fiscal years each belong to one year', () => {
  const data = buildCompanyData({
    procedures: [buildProcedure('hire', '2027-03-25', INSURED)],
  });

  const ruleKeysByYear = data.fiscalYears.map(year => [
    year.endDate,
    listYearEvents(data, year)
      .filter(event => event.procedureId !== null)
      .map(event => event.ruleKey),
  ]);

  expect(ruleKeysByYear).toEqual([
    ['2026-03-31', []],
    ['2027-03-31', ['social_enrolment']],
    ['2028-03-31', ['employment_enrolment']],
  ]);
});

describe('a company incorporated on 2026-11-16 with a March year-end', () => {
  const { events } = buildCompanyData({
    incorporatedOn: '2026-11-16',
    consumptionInterims: 1,
  });

  test.each([
    ['incorporation_notice', '2027-01-15'],
    ['blue_return_application', '2027-02-15'],
  ])('owes %s on %s', (ruleKey, expectedDue) => {
    expect(events.filter(event => event.ruleKey === ruleKey)).toMatchObject([
      { due: expectedDue },
    ]);
  });

  test('has no interim for its first year', () => {
    const interims = events.filter(
      ({ ruleKey, period }) =>
        ruleKey.endsWith('_interim') && period < '2027-04',
    );

    expect(interims).toEqual([]);
  });

  test('has nothing for earlier months', () => {
    const earlierEvents = events.filter(
      ({ period, originalDue }) =>
        originalDue < '2026-11-16' ||
        (period.includes('-') && period < '2026-11'),
    );

    expect(earlierEvents).toEqual([]);
  });
});
