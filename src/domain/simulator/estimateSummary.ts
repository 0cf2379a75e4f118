import { TAX_GROUPS, type TaxEstimate, type TaxGroup } from './taxEstimate';
import { sumAmounts } from './yenArithmetic';

export interface GroupShare {
  group: TaxGroup;
  amount: number;
  percent: number;
}

export function getGroupTotal(estimate: TaxEstimate, group: TaxGroup): number {
  return estimate[`${group}TaxTotal`];
}

function listPayableGroups(estimate: TaxEstimate) {
  return TAX_GROUPS.map(group => ({
    group,
    amount: getGroupTotal(estimate, group),
  })).filter(({ amount }) => amount > 0);
}

/** A refund is not deducted: it arrives after the other taxes are due. */
export function getPayableTotal(estimate: TaxEstimate): number {
  return sumAmounts(listPayableGroups(estimate));
}

export function getRefund(estimate: TaxEstimate): number {
  return Math.max(-estimate.consumptionTaxTotal, 0);
}

/** The groups with tax to pay. Rounding the running total makes the percentages add up to 100. */
export function listGroupShares(estimate: TaxEstimate): GroupShare[] {
  const groups = listPayableGroups(estimate);
  const getRunningPercent = (groupCount: number) =>
    Math.round(
      (100 * sumAmounts(groups.slice(0, groupCount))) / sumAmounts(groups),
    );
  return groups.map((group, index) => ({
    ...group,
    percent: getRunningPercent(index + 1) - getRunningPercent(index),
  }));
}
