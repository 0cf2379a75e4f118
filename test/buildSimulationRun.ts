import { estimateTaxes } from '../src/domain/simulator/estimateTaxes';
import {
  simulationRunSchema,
  type SimulationRun,
} from '../src/domain/simulator/simulationRun';
import type { EstimateInput } from '../src/domain/simulator/taxEstimate';
import { createInstant, TODAY } from './builders';

/** By default a taxable company with capital up to ¥10M and no amounts, in a year from April 2025. */
export function buildEstimateInput(
  fields: Partial<EstimateInput> = {},
): EstimateInput {
  return {
    fiscalYearStart: '2025-04-01',
    taxableIncome: 0,
    sales: 0,
    purchases: 0,
    capitalBracket: 'up_to_100m',
    isCapitalOver10m: false,
    isTaxIncluded: false,
    consumptionStatus: 'taxable',
    ...fields,
  };
}

/** By default a run made on `TODAY` for the current year of `buildCompany()`, with a total of ¥3,895,700. */
export function buildSimulationRun(
  fields: Partial<SimulationRun> = {},
): SimulationRun {
  const run: Omit<SimulationRun, 'results'> = {
    ...buildEstimateInput(),
    id: 'run-1',
    companyId: 'company-1',
    runAt: createInstant(TODAY).toISOString(),
    fiscalYearStart: '2026-04-01',
    fiscalYearEnd: '2027-03-31',
    monthCount: 12,
    wholeMonthCount: 12,
    taxableIncome: 10_000_000,
    sales: 30_000_000,
    purchases: 18_000_000,
    ...fields,
  };
  return simulationRunSchema.parse({ results: estimateTaxes(run), ...run });
}
