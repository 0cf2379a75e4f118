import { buildCompanyData, createContext } from '../../../test/builders';
import {
  ACCEPTED,
  buildFirstHire,
  buildProcedure,
  buildLastSeparation,
  buildSecondHire,
  DIRECTORS,
  EMPLOYEES,
  NOBODY,
  saveProcedures,
} from '../../../test/procedureBuilders';
import type { CompanyData } from '../company/companyData';
import { applyCompanyEdit } from '../company/companyEdit';
import { getProfileAt } from '../company/profileHistory';
import type { TaxProfile } from '../company/taxProfile';
import type { IsoDate } from '../dates/isoDate';
import { DIRECTOR_OPTIONS, listFirstHires } from './hires';
import {
  applyPlan,
  hasProfileMismatch,
  planDeletion,
  planSave,
} from './procedurePlan';

function deleteProcedure(data: CompanyData, procedureId: string): CompanyData {
  return applyPlan(
    data,
    planDeletion(data, procedureId),
    ACCEPTED,
    createContext(),
  );
}

function editProfile(
  data: CompanyData,
  profileChanges: Partial<TaxProfile>,
  effectiveFrom: IsoDate | null,
): CompanyData {
  return applyCompanyEdit(
    data,
    { details: {}, profileChanges, effectiveFrom },
    createContext(),
  );
}

test.each([
  {
    name: 'a first hire',
    data: DIRECTORS,
    procedure: buildFirstHire('2027-05-10'),
  },
  {
    name: 'a hire where nobody was paid',
    data: NOBODY,
    procedure: buildFirstHire('2027-05-10'),
  },
  {
    name: 'a last separation',
    data: EMPLOYEES,
    procedure: buildLastSeparation('2027-03-31'),
  },
  {
    name: 'the start of pay',
    data: NOBODY,
    procedure: buildProcedure('payroll_start', '2027-04-01'),
  },
])('deleting $name restores the company', ({ data, procedure }) => {
  expect(
    deleteProcedure(saveProcedures(data, procedure), procedure.id),
  ).toEqual(data);
});

test('saving a procedure again changes nothing', () => {
  const hire = buildFirstHire('2027-05-10');
  const data = saveProcedures(NOBODY, hire);

  expect(saveProcedures(data, hire)).toEqual(data);
});

test('a first hire on 10 May owes no annual labour declaration until the next July', () => {
  const data = buildCompanyData({ today: '2027-05-10' });
  const plan = planSave(data, buildFirstHire('2027-05-10'));

  const { events } = applyPlan(
    data,
    plan,
    ACCEPTED,
    createContext('2027-05-10'),
  );

  expect(
    events.filter(event => event.ruleKey === 'labour_annual_declaration'),
  ).toMatchObject([{ due: '2028-07-10' }]);
});

test('a moved procedure keeps the later changes to other fields', () => {
  const hired = saveProcedures(DIRECTORS, buildFirstHire('2027-03-01'));
  const edited = editProfile(
    hired,
    { consumptionStatus: 'exempt' },
    '2027-04-01',
  );

  const { company } = saveProcedures(edited, buildFirstHire('2027-05-10'));

  expect(
    ['2027-03-31', '2027-04-01', '2027-05-10'].map(date =>
      getProfileAt(company, date),
    ),
  ).toMatchObject([
    { hasEmployees: false, consumptionStatus: 'taxable' },
    { hasEmployees: false, consumptionStatus: 'exempt' },
    { hasEmployees: true, consumptionStatus: 'exempt' },
  ]);
});

test('deleting a hire keeps a payroll change made on another day', () => {
  const edited = editProfile(DIRECTORS, { hasEmployees: true }, '2027-02-01');
  const hired = saveProcedures(edited, buildFirstHire('2027-05-10'));

  expect(deleteProcedure(hired, 'hire').company).toEqual(edited.company);
});

describe.each(['2027-05-10', '2027-07-01'])(
  'deleting the first hire when another follows on %s',
  date => {
    const hired = saveProcedures(
      DIRECTORS,
      buildFirstHire('2027-05-10'),
      buildSecondHire(date),
    );
    const data = deleteProcedure(hired, 'hire');

    test('makes the other the first hire', () => {
      expect(data.procedures).toMatchObject([
        { id: 'second', isFirstEmployee: true },
      ]);
    });

    test('keeps the employees from its date', () => {
      expect(getProfileAt(data.company, date).hasEmployees).toBe(true);
    });
  },
);

describe('a hire at a company that pays nobody', () => {
  const hired = saveProcedures(NOBODY, buildFirstHire('2027-05-10'));

  test('also records the start of pay', () => {
    expect(hired.procedures).toMatchObject([
      { type: 'hire' },
      { type: 'payroll_start', date: '2027-05-10' },
    ]);
  });

  test('turns withholding and resident tax on', () => {
    expect(hired.company).toMatchObject({
      hasWithholding: true,
      hasResidentTax: true,
    });
  });

  test('moves the start of pay with its date', () => {
    const moved = saveProcedures(hired, buildFirstHire('2027-06-01'));

    expect(moved).toEqual(saveProcedures(NOBODY, buildFirstHire('2027-06-01')));
  });

  test('does not bring back a deleted start of pay', () => {
    const data = deleteProcedure(hired, 'hire-payroll');

    expect(
      saveProcedures(data, buildFirstHire('2027-05-10')).procedures,
    ).toHaveLength(1);
  });
});

test.each([
  { updatesProfile: true, expected: false },
  { updatesProfile: false, expected: true },
])(
  'updatesProfile=$updatesProfile gives a profile mismatch: $expected',
  ({ updatesProfile, expected }) => {
    const hire = buildFirstHire('2027-05-10');

    const data = applyPlan(
      DIRECTORS,
      planSave(DIRECTORS, hire),
      { updatesProfile },
      createContext(),
    );

    expect(hasProfileMismatch(data, hire)).toBe(expected);
  },
);

function listFirstHireIds({ procedures }: CompanyData): string[] {
  return listFirstHires(procedures).map(hire => hire.id);
}

describe.each([
  { name: 'the later hire', data: DIRECTORS },
  {
    name: 'the company form',
    data: editProfile(DIRECTORS, { hasEmployees: true }, '2027-05-01'),
  },
])('a first hire before another, with employees set by $name', ({ data }) => {
  const hired = saveProcedures(data, buildFirstHire('2027-05-20'), {
    ...buildFirstHire('2027-05-10'),
    id: 'earlier',
  });

  test('becomes the only first hire', () => {
    expect(listFirstHireIds(hired)).toEqual(['earlier']);
  });

  test('makes the other the first hire again when it is deleted', () => {
    expect(listFirstHireIds(deleteProcedure(hired, 'earlier'))).toEqual([
      'hire',
    ]);
  });
});

test('a first hire after a last separation stays one when an earlier hire is recorded', () => {
  const data = saveProcedures(
    DIRECTORS,
    buildFirstHire('2027-05-20'),
    buildLastSeparation('2027-05-19'),
    { ...buildFirstHire('2027-02-01'), id: 'earlier' },
  );

  expect(listFirstHireIds(data)).toEqual(['hire', 'earlier']);
});

test('an earlier uninsured hire does not remove the employment insurance registration', () => {
  const { events } = saveProcedures(
    DIRECTORS,
    buildFirstHire('2027-05-20'),
    buildProcedure('hire', '2027-05-10', {
      id: 'earlier',
      isFirstEmployee: true,
    }),
  );

  expect(events.map(event => event.ruleKey)).toContain(
    'employment_office_registration',
  );
});

test('a director who joins a company that pays nobody makes it pay directors only', () => {
  const { company } = saveProcedures(
    NOBODY,
    buildProcedure('hire', '2027-05-10', DIRECTOR_OPTIONS),
  );

  expect(company).toMatchObject({ hasPaidDirector: true, hasEmployees: false });
});
