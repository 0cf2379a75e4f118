import { z } from 'zod';
import { CONSUMPTION_STATUSES } from '../company/taxProfile';
import { isoDateSchema } from '../dates/isoDate';

export const MAX_YEN_AMOUNT = 1_000_000_000_000;
export const MONTHS_PER_YEAR = 12;
export const CAPITAL_BRACKETS = ['up_to_100m', 'over_100m'] as const;

export type CapitalBracket = (typeof CAPITAL_BRACKETS)[number];

const yenAmountSchema = z.int().min(0).max(MAX_YEN_AMOUNT);
const monthCountSchema = z.int().min(1).max(MONTHS_PER_YEAR);

export const estimateInputSchema = z.object({
  fiscalYearStart: isoDateSchema,
  taxableIncome: yenAmountSchema,
  sales: yenAmountSchema,
  purchases: yenAmountSchema,
  capitalBracket: z.enum(CAPITAL_BRACKETS),
  /** Ignored when `capitalBracket` is `over_100m`. */
  isCapitalOver10m: z.boolean(),
  /** Whether `sales` and `purchases` include consumption tax. */
  isTaxIncluded: z.boolean(),
  consumptionStatus: z.enum(CONSUMPTION_STATUSES),
  /** The length of the year with a part month rounded up. Defaults to 12. */
  monthCount: monthCountSchema.optional(),
  /** The length with a part month rounded down, for the per-capita levy. Defaults to `monthCount`. */
  wholeMonthCount: monthCountSchema.optional(),
});

export type EstimateInput = z.infer<typeof estimateInputSchema>;

/** A fraction as the statute writes it: 23.2/100, 7.8/110 or 22/78. `numerator` has at most two decimals. */
const rateSchema = z.object({
  numerator: z.number().nonnegative(),
  denominator: z.int().positive(),
});

export type Rate = z.infer<typeof rateSchema>;

/** One multiplication in the calculation of a tax. */
const taxTermSchema = z.object({
  kind: z.enum([
    'income',
    'reducedRateIncome',
    'corporateTax',
    'corporateTaxAfterDeduction',
    'prefectureLevy',
    'municipalityLevy',
    'prefecturePerCapita',
    'municipalityPerCapita',
    'enterpriseTax',
    'sales',
    'purchases',
    'nationalConsumptionTax',
  ]),
  base: z.int(),
  rate: rateSchema,
  amount: z.int(),
});

export type TaxTerm = z.infer<typeof taxTermSchema>;

const taxLineSchema = z.object({
  tax: z.enum([
    'corporate',
    'localCorporate',
    'defence',
    'inhabitant',
    'enterprise',
    'specialEnterprise',
    'nationalConsumption',
    'localConsumption',
  ]),
  /** Negative for a refund. */
  amount: z.int(),
  terms: z.array(taxTermSchema),
});

export type TaxLine = z.infer<typeof taxLineSchema>;

export type TaxKey = TaxLine['tax'];

export const TAX_GROUPS = ['corporate', 'local', 'consumption'] as const;

export type TaxGroup = (typeof TAX_GROUPS)[number];

const GROUP_BY_TAX: Record<TaxKey, TaxGroup> = {
  corporate: 'corporate',
  localCorporate: 'corporate',
  defence: 'corporate',
  inhabitant: 'local',
  enterprise: 'local',
  specialEnterprise: 'local',
  nationalConsumption: 'consumption',
  localConsumption: 'consumption',
};

export function listGroupLines(lines: TaxLine[], group: TaxGroup): TaxLine[] {
  return lines.filter(line => GROUP_BY_TAX[line.tax] === group);
}

export const taxEstimateSchema = z.object({
  lines: z.array(taxLineSchema),
  /** The national taxes on income. */
  corporateTaxTotal: z.int().nonnegative(),
  localTaxTotal: z.int().nonnegative(),
  /** Negative for a refund. */
  consumptionTaxTotal: z.int(),
  /** The added-value and capital levies apply but are not included. */
  isLowerBound: z.boolean(),
  /** The reduced rate is the permanent one, because no extension of the special rate is known. */
  isSpecialRateExpired: z.boolean(),
});

export type TaxEstimate = z.infer<typeof taxEstimateSchema>;
