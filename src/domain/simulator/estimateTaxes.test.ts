import { buildEstimateInput } from '../../../test/buildSimulationRun';
import { estimateTaxes } from './estimateTaxes';
import type { EstimateInput, TaxKey } from './taxEstimate';

type Fields = Partial<EstimateInput>;

function buildEstimate(fields: Fields) {
  return estimateTaxes(buildEstimateInput(fields));
}

function findLine(tax: TaxKey, fields: Fields) {
  return buildEstimate(fields).lines.find(line => line.tax === tax);
}

function getAmount(tax: TaxKey, fields: Fields): number | undefined {
  return findLine(tax, fields)?.amount;
}

function listTermAmounts(tax: TaxKey, fields: Fields) {
  return findLine(tax, fields)?.terms.map(term => term.amount);
}

describe('worked examples', () => {
  test.each([
    { taxableIncome: 6_000_000, expectedTotal: 1_462_700 },
    { taxableIncome: 10_000_000, expectedTotal: 2_695_700 },
    { taxableIncome: 0, expectedTotal: 70_000 },
  ])(
    'income $taxableIncome gives $expectedTotal in all',
    ({ taxableIncome, expectedTotal }) => {
      const { corporateTaxTotal, localTaxTotal } = buildEstimate({
        taxableIncome,
      });

      expect(corporateTaxTotal + localTaxTotal).toBe(expectedTotal);
    },
  );

  test.each<[number, TaxKey, number]>([
    [6_000_000, 'corporate', 900_000],
    [6_000_000, 'localCorporate', 92_700],
    [6_000_000, 'inhabitant', 9_000 + 54_000 + 70_000],
    [6_000_000, 'enterprise', 246_000],
    [6_000_000, 'specialEnterprise', 91_000],
    [10_000_000, 'corporate', 1_664_000],
    [10_000_000, 'localCorporate', 171_300],
    [10_000_000, 'inhabitant', 186_400],
    [10_000_000, 'enterprise', 492_000],
    [10_000_000, 'specialEnterprise', 182_000],
  ])('income %d gives %s tax of %d', (taxableIncome, tax, expected) => {
    expect(getAmount(tax, { taxableIncome })).toBe(expected);
  });

  test.each([
    [16_500_000, 3_300_000, 936_000, 264_000],
    [2_200_000, 8_800_000, -468_000, -132_000],
  ])(
    'sales %d and purchases %d with tax give %d and %d',
    (sales, purchases, expectedNational, expectedLocal) => {
      const fields = { sales, purchases, isTaxIncluded: true };

      expect(getAmount('nationalConsumption', fields)).toBe(expectedNational);
      expect(getAmount('localConsumption', fields)).toBe(expectedLocal);
    },
  );

  test('a year from April 2026 with amounts without tax gives three totals', () => {
    expect(
      buildEstimate({
        fiscalYearStart: '2026-04-01',
        taxableIncome: 10_000_000,
        sales: 30_000_000,
        purchases: 18_000_000,
      }),
    ).toMatchObject({
      corporateTaxTotal: 1_835_300,
      localTaxTotal: 860_400,
      consumptionTaxTotal: 1_200_000,
    });
  });

  test('the largest amounts are exact', () => {
    expect(
      buildEstimate({
        fiscalYearStart: '2026-04-01',
        taxableIncome: 1e12,
        sales: 1e12,
        purchases: 1,
        isTaxIncluded: true,
      }),
    ).toMatchObject({
      corporateTaxTotal: 231_999_504_000 + 23_895_948_900 + 9_279_780_100,
      localTaxTotal:
        2_319_995_000 +
        13_919_970_200 +
        70_000 +
        69_999_792_000 +
        25_899_923_000,
      consumptionTaxTotal: 70_909_090_900 + 19_999_999_900,
    });
  });
});

describe('corporate tax', () => {
  test.each([
    [999, 0],
    [1_000, 100],
    [7_999_999, 1_199_800],
    [8_000_000, 1_200_000],
    [8_000_999, 1_200_000],
    [8_001_000, 1_200_200],
  ])('income %d gives %d', (taxableIncome, expected) => {
    expect(getAmount('corporate', { taxableIncome })).toBe(expected);
  });

  test.each([
    ['2025-03-31', 2_000_000_000, 15],
    ['2025-04-01', 1_000_000_000, 15],
    ['2025-04-01', 1_000_000_001, 17],
    ['2027-03-31', 1_000_000, 15],
    ['2027-03-31', 2_000_000_000, 17],
    ['2027-04-01', 1_000_000, 19],
    ['2027-04-01', 2_000_000_000, 19],
  ])(
    'a year from %s with income %d has a reduced rate of %d%%',
    (fiscalYearStart, taxableIncome, expected) => {
      const line = findLine('corporate', { fiscalYearStart, taxableIncome });

      expect(line?.terms[0]?.rate.numerator).toBe(expected);
    },
  );

  test.each<[Fields, boolean]>([
    [{ fiscalYearStart: '2027-03-31' }, false],
    [{ fiscalYearStart: '2027-04-01' }, true],
    [{ fiscalYearStart: '2027-04-01', capitalBracket: 'over_100m' }, false],
  ])('%j gives isSpecialRateExpired=%s', (fields, expected) => {
    expect(buildEstimate(fields).isSpecialRateExpired).toBe(expected);
  });

  test('is floored to ¥1,000 as the base of other taxes', () => {
    // The corporate tax is 185,100.
    const line = findLine('localCorporate', { taxableIncome: 1_234_000 });

    expect(line?.terms[0]?.base).toBe(185_000);
  });
});

describe('defence tax', () => {
  test.each([
    ['2026-03-31', 50_000_000, undefined],
    ['2026-04-01', 50_000_000, 237_700],
    ['2026-04-01', 24_383_000, undefined],
    ['2026-04-01', 24_384_000, 0],
    ['2026-04-01', 24_393_000, 100],
  ])(
    'a year from %s with income %d gives %s',
    (fiscalYearStart, taxableIncome, expected) => {
      expect(getAmount('defence', { fiscalYearStart, taxableIncome })).toBe(
        expected,
      );
    },
  );
});

describe('local taxes', () => {
  test.each<[Fields, number]>([
    [{ isCapitalOver10m: false }, 70_000],
    [{ isCapitalOver10m: true }, 180_000],
    [{ capitalBracket: 'over_100m', isCapitalOver10m: false }, 290_000],
  ])('the per-capita levy for %j is %d', (fields, expected) => {
    expect(buildEstimate(fields).localTaxTotal).toBe(expected);
  });

  test('the prefecture and the municipality are floored separately', () => {
    // 1% and 6% of 189,000 are 1,890 and 11,340.
    expect(listTermAmounts('inhabitant', { taxableIncome: 1_260_000 })).toEqual(
      [1_800, 11_300, 20_000, 50_000],
    );
  });

  test.each([
    [3_999_999, [139_900]],
    [4_000_999, [140_000]],
    [4_002_000, [140_000, 100]],
    [8_000_000, [140_000, 212_000]],
    [8_002_000, [140_000, 212_000, 100]],
  ])('income %d gives enterprise tax bands of %j', (income, expected) => {
    expect(listTermAmounts('enterprise', { taxableIncome: income })).toEqual(
      expected,
    );
  });

  test('the special enterprise tax is on the enterprise tax as assessed', () => {
    // 37% of 139,900.
    expect(getAmount('specialEnterprise', { taxableIncome: 3_999_000 })).toBe(
      51_700,
    );
  });
});

describe('capital over ¥100M', () => {
  const fields: Fields = {
    capitalBracket: 'over_100m',
    taxableIncome: 10_000_000,
  };

  test.each<[TaxKey, number]>([
    ['corporate', 2_320_000],
    ['enterprise', 100_000],
    ['specialEnterprise', 260_000],
  ])('gives %s tax of %d', (tax, expected) => {
    expect(getAmount(tax, fields)).toBe(expected);
  });

  test('makes the estimate a lower bound', () => {
    expect(buildEstimate(fields).isLowerBound).toBe(true);
  });
});

describe('consumption tax', () => {
  test.each([
    ['both parts are floored to ¥100', 1_234_567, 234_567, 77_900 + 21_900],
    ['equal amounts give no refund', 1_000_999, 1_000_999, 0],
    ['flooring the sales gives no refund', 1_000_999, 1_000_900, 0],
    ['a refund is floored to ¥1', 1_000_000, 1_012_345, -(962 + 271)],
    ['a refund below ¥1 is zero', 1_000_000, 1_000_001, 0],
  ])('%s', (_title, sales, purchases, expected) => {
    expect(buildEstimate({ sales, purchases }).consumptionTaxTotal).toBe(
      expected,
    );
  });

  test.each([
    [10_000_000, 0],
    [0, 10_000_000],
  ])('an exempt company has none on %d and %d', (sales, purchases) => {
    const result = buildEstimate({
      sales,
      purchases,
      consumptionStatus: 'exempt',
    });

    expect(result.consumptionTaxTotal).toBe(0);
  });
});

describe('a short year', () => {
  const halfYear = { monthCount: 6, taxableIncome: 6_000_000 };

  test('prorates the reduced-rate band', () => {
    expect(listTermAmounts('corporate', halfYear)).toEqual([600_000, 464_000]);
  });

  test.each([
    [5_000_000, 3_334_000],
    [5_000_500, 3_333_000],
  ])(
    'rounds a band of 3,333,333 by the fraction of income %d, to %d',
    (taxableIncome, expectedBase) => {
      const line = findLine('corporate', { monthCount: 5, taxableIncome });

      expect(line?.terms[0]?.base).toBe(expectedBase);
    },
  );

  test('prorates the enterprise tax bands', () => {
    expect(listTermAmounts('enterprise', halfYear)).toEqual([
      70_000, 106_000, 140_000,
    ]);
  });

  test('prorates the defence deduction', () => {
    // 4% of 4,312,000 less 2,500,000.
    expect(
      getAmount('defence', {
        fiscalYearStart: '2026-10-01',
        monthCount: 6,
        taxableIncome: 20_000_000,
      }),
    ).toBe(72_400);
  });

  test.each<[Fields, number]>([
    [{ monthCount: 5 }, 8_300 + 20_800],
    [{ monthCount: 5, wholeMonthCount: 4 }, 6_600 + 16_600],
  ])('prorates the per-capita levy for %j to %d', (fields, expected) => {
    expect(buildEstimate(fields).localTaxTotal).toBe(expected);
  });
});

test.each<[Fields, string]>([
  [{ taxableIncome: -1 }, 'taxableIncome'],
  [{ sales: 0.5 }, 'sales'],
  [{ purchases: 1e12 + 1 }, 'purchases'],
  [{ monthCount: 13 }, 'monthCount'],
  [{ fiscalYearStart: '2022-03-31' }, 'fiscalYearStart'],
])('%j is refused with an error that names %s', (fields, expectedName) => {
  expect(() => buildEstimate(fields)).toThrow(expectedName);
});
