import type { CompanyData } from '../company/companyData';
import type { DateRange, IsoDate } from '../dates/isoDate';
import { getMonth, getMonthStart } from '../dates/month';
import { findFinalReturn } from '../events/eventQueries';
import type { TaxEvent } from '../events/taxEvent';
import { getNearestYear, type FiscalYear } from '../fiscalYears/fiscalYear';
import type { SimulationRun } from './simulationRun';
import { EARLIEST_YEAR_START } from './taxRates';

/** The fiscal years whose rates are known, oldest first. */
export function listSimulationYears(data: CompanyData): FiscalYear[] {
  return data.fiscalYears.filter(year => year.startDate >= EARLIEST_YEAR_START);
}

/** The year whose final return is next: still open, and not yet past its due date. */
export function getDefaultSimulationYear(
  data: CompanyData,
  today: IsoDate,
): FiscalYear {
  const year = data.fiscalYears.find(candidate => {
    const finalReturn = findFinalReturn(data, candidate);
    return finalReturn?.status === 'open' && finalReturn.due >= today;
  });
  return year ?? getNearestYear(data.fiscalYears, today);
}

/**
 * A fiscal year ends on a month-end, so only its first month can be partial. That month counts
 * for the rate bands (法人税法66条), but for the per-capita levy only if it is the sole one (地方税法52条).
 */
export function countYearMonths({ startDate, endDate }: DateRange) {
  const firstMonth = getMonth(startDate);
  const monthCount = getMonth(endDate) - firstMonth + 1;
  const hasPartMonth = startDate !== getMonthStart(firstMonth);
  return {
    monthCount,
    wholeMonthCount: hasPartMonth ? Math.max(monthCount - 1, 1) : monthCount,
  };
}

/** The event by which the run's taxes are paid. A filing extension does not extend the payment. */
export function findPaymentEvent(
  data: CompanyData,
  run: SimulationRun,
): TaxEvent | undefined {
  const year = data.fiscalYears.find(
    ({ endDate }) => endDate === run.fiscalYearEnd,
  );
  if (!year) {
    return undefined;
  }
  const estimatedPayment = data.events.find(
    event =>
      event.fiscalYearId === year.id &&
      event.ruleKey === 'corporate_estimated_payment',
  );
  return estimatedPayment ?? findFinalReturn(data, year);
}
