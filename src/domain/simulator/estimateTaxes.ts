import { estimateConsumptionTaxes } from './consumptionTaxes';
import { estimateIncomeTaxes } from './incomeTaxes';
import {
  estimateInputSchema,
  listGroupLines,
  type EstimateInput,
  type TaxEstimate,
} from './taxEstimate';
import { getTaxRates } from './taxRates';
import { sumAmounts } from './yenArithmetic';

/** Estimates one fiscal year's taxes at the standard rates. Throws if `input` fails `estimateInputSchema`. */
export function estimateTaxes(input: EstimateInput): TaxEstimate {
  estimateInputSchema.parse(input);
  const rates = getTaxRates(input.fiscalYearStart);
  const lines = [
    ...estimateIncomeTaxes(input, rates),
    ...estimateConsumptionTaxes(input, rates),
  ];
  const isLargeCompany = input.capitalBracket === 'over_100m';
  return {
    lines,
    corporateTaxTotal: sumAmounts(listGroupLines(lines, 'corporate')),
    localTaxTotal: sumAmounts(listGroupLines(lines, 'local')),
    consumptionTaxTotal: sumAmounts(listGroupLines(lines, 'consumption')),
    isLowerBound: isLargeCompany,
    isSpecialRateExpired: rates.isSpecialRateExpired && !isLargeCompany,
  };
}
