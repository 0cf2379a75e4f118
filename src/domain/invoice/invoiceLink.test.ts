import fc from 'fast-check';
import { buildCompany } from '../../../test/builders';
import { applyProfileChanges } from '../company/profileHistory';
import { INVOICE_RESULTS, parseAppLink } from '../links/appLinks';
import { MAX_NAME_LENGTH } from '../text';
import {
  createInvoiceUrl,
  createReturnUrl,
  getInvoiceIssuer,
  parseInvoiceUrl,
  type InvoiceIssuer,
} from './invoiceLink';

const RETURN_URL = 'kijitsu://invoice-return';
const ENCODED_RETURN_URL = 'kijitsu%3A%2F%2Finvoice-return';
const ISSUER: InvoiceIssuer = {
  companyName: 'A&B 商事',
  consumptionStatus: 'taxable',
  registrationNumber: 'T7000012050002',
};

describe('createInvoiceUrl', () => {
  test('writes version 1 of the contract', () => {
    expect(createInvoiceUrl(ISSUER)).toBe(
      `kijitsu-invoice://invoices/new?v=1&companyName=A%26B%20%E5%95%86%E4%BA%8B&consumptionStatus=taxable&registrationNumber=T7000012050002&returnUrl=${ENCODED_RETURN_URL}`,
    );
  });

  test('omits a missing registration number', () => {
    expect(
      createInvoiceUrl({ ...ISSUER, registrationNumber: null }),
    ).not.toContain('registrationNumber');
  });

  test('without an issuer, carries only the version and the return link', () => {
    expect(createInvoiceUrl(null)).toBe(
      `kijitsu-invoice://invoices/new?v=1&returnUrl=${ENCODED_RETURN_URL}`,
    );
  });

  test('replaces an unpaired surrogate instead of throwing', () => {
    const url = createInvoiceUrl({ ...ISSUER, companyName: '\uD842田' });

    expect(parseInvoiceUrl(url)?.issuer?.companyName).toBe('\uFFFD田');
  });
});

describe('parseInvoiceUrl', () => {
  test('any company name survives the round trip', () => {
    const nameArbitrary = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: MAX_NAME_LENGTH }),
      fc.string({ unit: fc.constantFrom(...'&=?#+%/ 20v'), minLength: 1 }),
    );
    fc.assert(
      fc.property(nameArbitrary, companyName => {
        const issuer = { ...ISSUER, companyName };

        expect(parseInvoiceUrl(createInvoiceUrl(issuer))).toEqual({
          issuer,
          returnUrl: RETURN_URL,
        });
      }),
      {
        seed: 1,
        numRuns: 500,
        examples: [['髙橋&𠮷田 #1+合同会社?'], ['𠮷'.repeat(MAX_NAME_LENGTH)]],
      },
    );
  });

  test('reads a link without company data', () => {
    expect(parseInvoiceUrl(createInvoiceUrl(null))).toEqual({
      issuer: null,
      returnUrl: RETURN_URL,
    });
  });

  test('ignores an unknown parameter', () => {
    expect(
      parseInvoiceUrl(`${createInvoiceUrl(ISSUER)}&added=1`)?.issuer,
    ).toEqual(ISSUER);
  });

  test.each([
    ['another version', 'v=1', 'v=2'],
    ['another scheme', 'kijitsu-invoice:', 'other:'],
    ['another path', 'invoices/new', 'invoices/1'],
    ['an unknown consumption status', 'taxable', 'simplified'],
    ['no return link', 'returnUrl', 'other'],
  ])('rejects %s', (_description, validPart, invalidPart) => {
    expect(
      parseInvoiceUrl(createInvoiceUrl(ISSUER).replace(validPart, invalidPart)),
    ).toBeNull();
  });
});

test.each(INVOICE_RESULTS)(
  'the app reads the return link of result=%s',
  result => {
    expect(parseAppLink(createReturnUrl(RETURN_URL, result))).toEqual({
      type: 'invoiceReturn',
      result,
    });
  },
);

describe('getInvoiceIssuer, for a company that is exempt from April', () => {
  const company = applyProfileChanges(
    buildCompany({ invoiceRegistrationNumber: 'T7000012050002' }),
    { consumptionStatus: 'exempt' },
    '2027-04-01',
  );

  test('passes the taxable status and the number through March', () => {
    expect(getInvoiceIssuer(company, '2027-03-31')).toEqual({
      companyName: 'Sample KK',
      consumptionStatus: 'taxable',
      registrationNumber: 'T7000012050002',
    });
  });

  test('passes the exempt status and no number from April', () => {
    expect(getInvoiceIssuer(company, '2027-04-01')).toEqual({
      companyName: 'Sample KK',
      consumptionStatus: 'exempt',
      registrationNumber: null,
    });
  });
});
