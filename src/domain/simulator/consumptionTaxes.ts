import type { EstimateInput, TaxLine } from './taxEstimate';
import type { TaxRates } from './taxRates';
import { applyRate, createTerm, floorBase, floorTax } from './yenArithmetic';

/** The national and local consumption tax under the standard method. Empty for an exempt company. */
export function estimateConsumptionTaxes(
  { sales, purchases, isTaxIncluded, consumptionStatus }: EstimateInput,
  { consumption: rates }: TaxRates,
): TaxLine[] {
  if (consumptionStatus === 'exempt') {
    return [];
  }
  const outputTax = createTerm(
    'sales',
    floorBase(isTaxIncluded ? applyRate(sales, rates.includedBaseRate) : sales),
    rates.nationalRate,
  );
  const inputTax = createTerm(
    'purchases',
    purchases,
    isTaxIncluded ? rates.includedNationalRate : rates.nationalRate,
  );
  // Flooring the sales alone can make the input tax the larger, which is not a refund.
  const isRefund = purchases > sales;
  const roundTax = (amount: number) => (isRefund ? amount : floorTax(amount));
  const nationalTax = roundTax(outputTax.amount - inputTax.amount);
  const localTax = roundTax(applyRate(nationalTax, rates.localRate));
  return [
    {
      tax: 'nationalConsumption',
      amount: nationalTax,
      terms: [outputTax, { ...inputTax, amount: 0 - inputTax.amount }],
    },
    {
      tax: 'localConsumption',
      amount: localTax,
      terms: [
        {
          kind: 'nationalConsumptionTax',
          base: nationalTax,
          rate: rates.localRate,
          amount: localTax,
        },
      ],
    },
  ];
}
