import {
  getPayrollDraftChanges,
  NEW_COMPANY_DRAFT,
  parseCompanyDraft,
  type CompanyDraft,
} from './companyDraft';

const VALID_DRAFT: CompanyDraft = {
  ...NEW_COMPANY_DRAFT,
  name: 'Sample KK',
  yearEndMonth: 3,
};

function parseDraft(
  fields: Partial<CompanyDraft>,
  initialDraft = NEW_COMPANY_DRAFT,
) {
  return parseCompanyDraft(
    { ...VALID_DRAFT, ...fields },
    initialDraft,
    '2027-01-11',
  );
}

test('a name and a year-end month are enough', () => {
  expect(parseDraft({}).input).toMatchObject({
    name: 'Sample KK',
    yearEndMonth: 3,
    hasPaidDirector: true,
  });
});

test('full-width spaces around a name are trimmed', () => {
  expect(parseDraft({ name: '\u3000髙橋&𠮷田合同会社 ' }).input?.name).toBe(
    '髙橋&𠮷田合同会社',
  );
});

test('a name of 40 surrogate pairs fits', () => {
  expect(parseDraft({ name: '𠮷'.repeat(40) }).errors.name).toBeNull();
});

test.each<[Partial<CompanyDraft>, object]>([
  [{ name: '\u3000' }, { name: 'required' }],
  [{ name: 'a'.repeat(41) }, { name: 'tooLong' }],
  [{ yearEndMonth: null }, { yearEndMonth: 'required' }],
  [{ incorporatedOn: '2028-02-01' }, { incorporatedOn: 'tooLate' }],
  [
    { overtimeAgreementStartsOn: '2032-01-12' },
    { overtimeAgreementStartsOn: 'tooFar' },
  ],
  [
    { registrationNumberText: 'T8000012050002' },
    { registrationNumberText: 'checkDigit' },
  ],
])('%j is refused with %j', (fields, expectedErrors) => {
  expect(parseDraft(fields)).toMatchObject({
    input: null,
    errors: expectedErrors,
  });
});

test('a stored agreement date stays valid when it is over five years old', () => {
  const fields = { overtimeAgreementStartsOn: '2020-04-01' };
  expect(parseDraft(fields, { ...VALID_DRAFT, ...fields }).input).toMatchObject(
    fields,
  );
});

describe('who is paid', () => {
  const nobodyDraft = {
    ...VALID_DRAFT,
    ...getPayrollDraftChanges(VALID_DRAFT, 'nobody'),
  };

  test('"nobody" turns resident tax off and leaves two questions unanswered', () => {
    expect(nobodyDraft).toMatchObject({
      hasResidentTax: false,
      hasWithholding: null,
      hasDepreciableAssets: null,
    });
  });

  test('leaving "nobody" turns withholding and resident tax on again', () => {
    expect(getPayrollDraftChanges(nobodyDraft, 'directors')).toMatchObject({
      hasWithholding: true,
      hasResidentTax: true,
    });
  });
});
