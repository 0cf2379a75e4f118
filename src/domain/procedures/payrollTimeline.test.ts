import {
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
import { getPayrollScope } from '../company/payroll';

/** Each scope with its last day, then the latest scope. */
function listScopes({ company }: CompanyData): string[] {
  return [
    ...company.profileHistory.map(
      entry => `${getPayrollScope(entry)} until ${entry.validUntil}`,
    ),
    getPayrollScope(company),
  ];
}

test.each([
  {
    name: 'a first hire adds employees from its date',
    data: DIRECTORS,
    procedures: [buildFirstHire('2027-05-10')],
    expected: ['directors until 2027-05-09', 'employees'],
  },
  {
    name: 'a hire that is not marked as the first still adds employees',
    data: DIRECTORS,
    procedures: [buildSecondHire('2027-05-10')],
    expected: ['directors until 2027-05-09', 'employees'],
  },
  {
    name: 'the last employee is employed through the separation date',
    data: EMPLOYEES,
    procedures: [buildLastSeparation('2027-03-31')],
    expected: ['employees until 2027-03-31', 'directors'],
  },
  {
    name: 'any other separation changes nothing',
    data: EMPLOYEES,
    procedures: [buildProcedure('separation', '2027-03-31')],
    expected: ['employees'],
  },
  {
    name: 'the start of pay adds a paid director',
    data: NOBODY,
    procedures: [buildProcedure('payroll_start', '2027-04-01')],
    expected: ['nobody until 2027-03-31', 'directors'],
  },
  {
    name: 'the start of pay does not remove employees',
    data: EMPLOYEES,
    procedures: [buildProcedure('payroll_start', '2027-04-01')],
    expected: ['employees'],
  },
  {
    name: 'a first hire moved earlier moves its change',
    data: DIRECTORS,
    procedures: [buildFirstHire('2027-05-10'), buildFirstHire('2027-03-01')],
    expected: ['directors until 2027-02-28', 'employees'],
  },
  {
    name: 'a first hire moved later moves its change',
    data: DIRECTORS,
    procedures: [buildFirstHire('2027-03-01'), buildFirstHire('2027-05-10')],
    expected: ['directors until 2027-05-09', 'employees'],
  },
  {
    name: 'a separation that is no longer the last reverts its change',
    data: EMPLOYEES,
    procedures: [
      buildLastSeparation('2027-03-31'),
      buildProcedure('separation', '2027-03-31'),
    ],
    expected: ['employees'],
  },
  {
    name: 'a moved separation keeps a later first hire',
    data: EMPLOYEES,
    procedures: [
      buildLastSeparation('2027-03-31'),
      buildFirstHire('2027-06-01'),
      buildLastSeparation('2027-02-28'),
    ],
    expected: [
      'employees until 2027-02-28',
      'directors until 2027-05-31',
      'employees',
    ],
  },
  {
    name: 'a last separation lasts only until a hire that is already recorded',
    data: EMPLOYEES,
    procedures: [
      buildSecondHire('2027-06-01'),
      buildLastSeparation('2027-03-31'),
    ],
    expected: [
      'employees until 2027-03-31',
      'directors until 2027-05-31',
      'employees',
    ],
  },
  {
    name: 'a hire on the day after the last separation leaves no gap',
    data: EMPLOYEES,
    procedures: [
      buildSecondHire('2027-04-01'),
      buildLastSeparation('2027-03-31'),
    ],
    expected: ['employees'],
  },
])('$name', ({ data, procedures, expected }) => {
  expect(listScopes(saveProcedures(data, ...procedures))).toEqual(expected);
});
