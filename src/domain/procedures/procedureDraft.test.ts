import { buildCompany, TODAY } from '../../../test/builders';
import { buildProcedure, INSURED } from '../../../test/procedureBuilders';
import { applyProfileChanges } from '../company/profileHistory';
import type { ProcedureType } from './procedure';
import {
  createEmptyDraft,
  createProcedureDraft,
  parseProcedureDraft,
  type ProcedureDraft,
} from './procedureDraft';
import type { ProcedureRecords } from './procedurePlan';

/** The company has employees from February through June 2027. */
const RECORDS: ProcedureRecords = {
  company: applyProfileChanges(
    applyProfileChanges(buildCompany(), { hasEmployees: true }, '2027-02-01'),
    { hasEmployees: false },
    '2027-07-01',
  ),
  procedures: [],
};

function parseNewDraft(
  type: ProcedureType,
  fields: Partial<ProcedureDraft>,
  records = RECORDS,
) {
  const initialDraft = createEmptyDraft('new', type);
  return parseProcedureDraft(
    records,
    { ...initialDraft, ...fields },
    initialDraft,
    TODAY,
  );
}

test.each([
  ['hire', '2027-01-20', { ...INSURED, isFirstEmployee: true }],
  ['hire', '2027-02-10', { isFirstEmployee: true }],
  ['hire', '2027-03-10', { isFirstEmployee: false }],
  [
    'separation',
    '2027-01-20',
    { hasEmploymentInsurance: false, isLastEmployee: false },
  ],
  [
    'separation',
    '2027-03-10',
    { ...INSURED, hasResidentTax: true, isLastEmployee: false },
  ],
  ['separation', '2027-06-30', { ...INSURED, isLastEmployee: true }],
  ['separation', '2027-07-15', { ...INSURED, isLastEmployee: true }],
  [
    'office_change',
    '2027-01-20',
    { hasSocialInsurance: true, hasLabourInsurance: false },
  ],
  ['office_change', '2027-03-10', { ...INSURED, hasLabourInsurance: true }],
  ['bonus', '2027-03-10', { isPaid: true }],
  ['work_injury', '2027-03-10', { requiresImmediateReport: true }],
] as const)('a %s on %s defaults to %j', (type, date, expected) => {
  expect(parseNewDraft(type, { date }).procedure).toMatchObject(expected);
});

test('a second hire in the first month is not a first hire', () => {
  const records = {
    ...RECORDS,
    procedures: [buildProcedure('hire', '2027-02-01')],
  };

  const { procedure } = parseNewDraft('hire', { date: '2027-02-01' }, records);

  expect(procedure).toMatchObject({ isFirstEmployee: false });
});

test('an option that the user set ignores the profile', () => {
  const { procedure } = parseNewDraft('hire', {
    date: '2027-03-10',
    isFirstEmployee: true,
  });

  expect(procedure).toMatchObject({ isFirstEmployee: true });
});

test.each([
  ['bonus', {}, { date: 'required' }],
  ['bonus', { date: '2032-01-11' }, { date: null }],
  ['bonus', { date: '2032-01-12' }, { date: 'tooFar' }],
  ['bonus', { date: '2022-01-10' }, { date: 'tooFar' }],
  ['maternity_leave', { date: TODAY }, { endDate: 'required' }],
  ['maternity_leave', { date: TODAY, endDate: TODAY }, { endDate: null }],
  [
    'maternity_leave',
    { date: TODAY, endDate: '2027-01-10' },
    { endDate: 'beforeStart' },
  ],
  [
    'childcare_leave',
    { date: TODAY, endDate: '2032-01-12' },
    { endDate: 'tooFar' },
  ],
  ['custom', { title: '\u3000 ' }, { title: 'required' }],
  ['custom', { title: 'a'.repeat(41) }, { title: 'tooLong' }],
  ['hire', { personName: '𠮷'.repeat(40) }, { personName: null }],
  ['hire', { personName: '𠮷'.repeat(41) }, { personName: 'tooLong' }],
] as const)('a %s with %j has the errors %j', (type, fields, expected) => {
  expect(parseNewDraft(type, fields).errors).toMatchObject(expected);
});

test('a name is trimmed of full-width spaces', () => {
  const { procedure } = parseNewDraft('hire', {
    date: TODAY,
    personName: '\u3000佐藤 ',
  });

  expect(procedure?.personName).toBe('佐藤');
});

test('a saved procedure parses back to itself, however old its dates are', () => {
  const saved = buildProcedure('childcare_leave', '2020-04-01', {
    endDate: '2021-03-31',
  });
  const draft = createProcedureDraft(RECORDS, saved);

  expect(parseProcedureDraft(RECORDS, draft, draft, TODAY).procedure).toEqual(
    saved,
  );
});

test('a saved option that equals its default follows a changed date', () => {
  const saved = buildProcedure('hire', '2027-03-10');
  const draft = createProcedureDraft(RECORDS, saved);

  const { procedure } = parseProcedureDraft(
    RECORDS,
    { ...draft, date: '2027-01-20' },
    draft,
    TODAY,
  );

  expect(procedure).toMatchObject({
    isFirstEmployee: true,
    hasSocialInsurance: false,
  });
});
