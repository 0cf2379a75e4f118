import fc from 'fast-check';
import { buildSimulationRun } from '../../../test/buildSimulationRun';
import { listGroupShares } from './estimateSummary';
import { estimateTaxes } from './estimateTaxes';
import { MAX_RUN_COUNT } from './simulationRun';
import {
  CAPITAL_BRACKETS,
  MAX_YEN_AMOUNT,
  taxEstimateSchema,
  type EstimateInput,
} from './taxEstimate';

const amountArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 30_000_000 }),
  fc.integer({ min: 0, max: MAX_YEN_AMOUNT }),
);

const inputArbitrary: fc.Arbitrary<EstimateInput> = fc.record({
  fiscalYearStart: fc.constantFrom(
    '2024-04-01',
    '2025-04-01',
    '2026-04-01',
    '2027-04-01',
  ),
  taxableIncome: amountArbitrary,
  sales: amountArbitrary,
  purchases: amountArbitrary,
  capitalBracket: fc.constantFrom(...CAPITAL_BRACKETS),
  isCapitalOver10m: fc.boolean(),
  isTaxIncluded: fc.boolean(),
  consumptionStatus: fc.constant('taxable'),
  monthCount: fc.integer({ min: 1, max: 12 }),
});

function assertForEveryInput(assertion: (input: EstimateInput) => void): void {
  fc.assert(fc.property(inputArbitrary, assertion), { seed: 1, numRuns: 300 });
}

test('an estimate is unchanged by storing it', () => {
  assertForEveryInput(input => {
    const estimate = estimateTaxes(input);

    expect(
      taxEstimateSchema.parse(JSON.parse(JSON.stringify(estimate))),
    ).toEqual(estimate);
  });
});

test('every tax to pay is a multiple of ¥100', () => {
  assertForEveryInput(input => {
    const { lines } = estimateTaxes(input);

    expect(lines.filter(line => line.amount % 100 > 0)).toEqual([]);
  });
});

test('more income never lowers a total', () => {
  assertForEveryInput(input => {
    const taxableIncome = Math.max(input.taxableIncome - 1_000, 0);
    const lower = estimateTaxes({ ...input, taxableIncome });
    const higher = estimateTaxes(input);

    expect(higher.corporateTaxTotal).toBeGreaterThanOrEqual(
      lower.corporateTaxTotal,
    );
    expect(higher.localTaxTotal).toBeGreaterThanOrEqual(lower.localTaxTotal);
  });
});

test('consumption tax has the sign of sales less purchases, or is zero', () => {
  assertForEveryInput(input => {
    const { consumptionTaxTotal } = estimateTaxes(input);

    expect([0, Math.sign(input.sales - input.purchases)]).toContain(
      Math.sign(consumptionTaxTotal),
    );
  });
});

test('consumption tax is the standard rate on the margin, but for rounding', () => {
  const maxRoundingError = 330;
  assertForEveryInput(input => {
    const margin = input.sales - input.purchases;
    const expected = margin / (input.isTaxIncluded ? 11 : 10);

    expect(
      Math.abs(estimateTaxes(input).consumptionTaxTotal - expected),
    ).toBeLessThan(maxRoundingError);
  });
});

test('the shares of the proportion bar add up to 100', () => {
  assertForEveryInput(input => {
    const shares = listGroupShares(estimateTaxes(input));

    expect(shares.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
  });
});

test('a full history of the largest runs takes less than 300 KB', () => {
  const run = buildSimulationRun({
    taxableIncome: MAX_YEN_AMOUNT,
    sales: MAX_YEN_AMOUNT / 2,
    purchases: MAX_YEN_AMOUNT,
  });

  expect(JSON.stringify(run).length * MAX_RUN_COUNT).toBeLessThan(300_000);
});
