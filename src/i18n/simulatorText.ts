import { getPayableTotal } from '../domain/simulator/estimateSummary';
import {
  AMOUNT_FIELDS,
  type AmountField,
  type SimulationRequest,
} from '../domain/simulator/simulationDraft';
import type { TaxEstimate, TaxTerm } from '../domain/simulator/taxEstimate';
import { formatYearName } from './dateText';
import type { Translator } from './i18n';
import { formatYen } from './yenText';

export function formatRunYear(t: Translator, run: SimulationRequest): string {
  return formatYearName(t, {
    startDate: run.fiscalYearStart,
    endDate: run.fiscalYearEnd,
  });
}

/** The amounts that the user entered for `run`. */
export function listEnteredFields(
  run: SimulationRequest,
): readonly AmountField[] {
  return run.consumptionStatus === 'exempt' ? ['taxableIncome'] : AMOUNT_FIELDS;
}

export function formatCapital(t: Translator, run: SimulationRequest): string {
  if (run.capitalBracket === 'over_100m') {
    return t('simulator.capital.over_100m');
  }
  return t(
    run.isCapitalOver10m
      ? 'simulator.capital.over10m'
      : 'simulator.capital.upTo10m',
  );
}

export function formatPayableTotal(
  t: Translator,
  estimate: TaxEstimate,
): string {
  const amount = formatYen(getPayableTotal(estimate));
  return estimate.isLowerBound
    ? t('simulator.result.atLeast', { amount })
    : amount;
}

/** For example "¥8,000,000 × 15%" or "¥936,000 × 22/78". */
export function formatTermFormula({ base, rate }: TaxTerm): string {
  const { numerator, denominator } = rate;
  const rateText =
    denominator === 100 ? `${numerator}%` : `${numerator}/${denominator}`;
  return `${formatYen(base)} × ${rateText}`;
}
