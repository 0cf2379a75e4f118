import type { Rate, TaxTerm } from './taxEstimate';

const RATE_SCALE = 100;

export function createPercentRate(numerator: number): Rate {
  return { numerator, denominator: 100 };
}

/** Returns `amount` × `rate` truncated to ¥1. The product can exceed 2^53, so it is a BigInt. */
export function applyRate(amount: number, rate: Rate): number {
  const numerator = BigInt(Math.round(rate.numerator * RATE_SCALE));
  const denominator = BigInt(rate.denominator * RATE_SCALE);
  return Number((BigInt(amount) * numerator) / denominator);
}

/** The rounding of a tax base (国税通則法118条). A negative `amount` gives 0. */
export function floorBase(amount: number): number {
  return amount > 0 ? amount - (amount % 1000) : 0;
}

/** The rounding of a tax (国税通則法119条). A negative `amount` gives 0. */
export function floorTax(amount: number): number {
  return amount > 0 ? amount - (amount % 100) : 0;
}

export function sumAmounts(items: { amount: number }[]): number {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

/** A term whose amount is truncated to ¥1. */
export function createTerm(
  kind: TaxTerm['kind'],
  base: number,
  rate: Rate,
): TaxTerm {
  return { kind, base, rate, amount: applyRate(base, rate) };
}

/** A term whose amount is floored to ¥100 by itself. */
export function createFlooredTerm(
  kind: TaxTerm['kind'],
  base: number,
  rate: Rate,
): TaxTerm {
  return { kind, base, rate, amount: floorTax(applyRate(base, rate)) };
}
