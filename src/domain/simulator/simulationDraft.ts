import type { CompanyData } from '../company/companyData';
import { getProfileAt } from '../company/profileHistory';
import type { IsoDate } from '../dates/isoDate';
import type { FiscalYear } from '../fiscalYears/fiscalYear';
import { parseYenAmount } from './parseYenAmount';
import type { SimulationRun } from './simulationRun';
import {
  countYearMonths,
  getDefaultSimulationYear,
  listSimulationYears,
} from './simulationYears';
import type { CapitalBracket } from './taxEstimate';

export const AMOUNT_FIELDS = ['taxableIncome', 'sales', 'purchases'] as const;

export type AmountField = (typeof AMOUNT_FIELDS)[number];

/** The form's values. The amounts are the text as typed. */
export interface SimulationDraft extends Record<AmountField, string> {
  /** Null, or a date on which no year of the company ends, selects the default year. */
  fiscalYearEnd: IsoDate | null;
  capitalBracket: CapitalBracket;
  isCapitalOver10m: boolean;
  isTaxIncluded: boolean;
}

export const EMPTY_DRAFT: SimulationDraft = {
  fiscalYearEnd: null,
  taxableIncome: '',
  sales: '',
  purchases: '',
  capitalBracket: 'up_to_100m',
  isCapitalOver10m: false,
  isTaxIncluded: false,
};

export type SimulationRequest = Omit<SimulationRun, 'id' | 'runAt' | 'results'>;

export function createDraftFromRun(run: SimulationRun): SimulationDraft {
  const isExempt = run.consumptionStatus === 'exempt';
  return {
    fiscalYearEnd: run.fiscalYearEnd,
    taxableIncome: String(run.taxableIncome),
    sales: isExempt ? '' : String(run.sales),
    purchases: isExempt ? '' : String(run.purchases),
    capitalBracket: run.capitalBracket,
    isCapitalOver10m: run.isCapitalOver10m,
    isTaxIncluded: run.isTaxIncluded,
  };
}

export function getDraftYear(
  draft: SimulationDraft,
  data: CompanyData,
  today: IsoDate,
): FiscalYear {
  return (
    listSimulationYears(data).find(
      ({ endDate }) => endDate === draft.fiscalYearEnd,
    ) ?? getDefaultSimulationYear(data, today)
  );
}

/** The status on the last day of `year` decides, as it does for the final return. */
export function isExemptInYear(data: CompanyData, year: FiscalYear): boolean {
  return (
    getProfileAt(data.company, year.endDate).consumptionStatus === 'exempt'
  );
}

export function findFirstInvalidField(
  draft: SimulationDraft,
): AmountField | undefined {
  return AMOUNT_FIELDS.find(
    field => parseYenAmount(draft[field]).error !== null,
  );
}

/** Null if an amount is invalid. The sales and purchases of an exempt company are not read. */
export function createSimulationRequest(
  draft: SimulationDraft,
  data: CompanyData,
  year: FiscalYear,
): SimulationRequest | null {
  const isExempt = isExemptInYear(data, year);
  const taxableIncome = parseYenAmount(draft.taxableIncome).amount;
  const sales = isExempt ? 0 : parseYenAmount(draft.sales).amount;
  const purchases = isExempt ? 0 : parseYenAmount(draft.purchases).amount;
  if (taxableIncome === null || sales === null || purchases === null) {
    return null;
  }
  return {
    companyId: data.company.id,
    fiscalYearStart: year.startDate,
    fiscalYearEnd: year.endDate,
    ...countYearMonths(year),
    taxableIncome,
    sales,
    purchases,
    capitalBracket: draft.capitalBracket,
    isCapitalOver10m: draft.isCapitalOver10m,
    isTaxIncluded: draft.isTaxIncluded,
    consumptionStatus: isExempt ? 'exempt' : 'taxable',
  };
}
