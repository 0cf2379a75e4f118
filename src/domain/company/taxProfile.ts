import { z } from 'zod';
import { isoDateSchema } from '../dates/isoDate';

export const CONSUMPTION_STATUSES = ['exempt', 'taxable'] as const;
export const CONSUMPTION_INTERIM_COUNTS = [0, 1, 3, 11] as const;

/** The company fields that rules read. */
export const taxProfileSchema = z.object({
  yearEndMonth: z.int().min(1).max(12),
  consumptionStatus: z.enum(CONSUMPTION_STATUSES),
  consumptionInterims: z.literal(CONSUMPTION_INTERIM_COUNTS),
  withholdingSpecial: z.boolean(),
  residentSpecial: z.boolean(),
  hasEmployees: z.boolean(),
  hasPaidDirector: z.boolean(),
  hasCorporateInterim: z.boolean(),
  hasWithholding: z.boolean(),
  hasResidentTax: z.boolean(),
  hasDepreciableAssets: z.boolean(),
  hasFilingExtension: z.boolean(),
  hasConsumptionFilingExtension: z.boolean(),
  hasLabourInstalments: z.boolean(),
  hasLabourDirectDebit: z.boolean(),
  overtimeAgreementStartsOn: isoDateSchema.nullable(),
});

export type TaxProfile = z.infer<typeof taxProfileSchema>;

export type ConsumptionStatus = TaxProfile['consumptionStatus'];

const TAX_PROFILE_FIELDS = taxProfileSchema.keyof().options;

export const DEFAULT_PROFILE: Omit<TaxProfile, 'yearEndMonth'> = {
  consumptionStatus: 'exempt',
  consumptionInterims: 0,
  withholdingSpecial: false,
  residentSpecial: false,
  hasEmployees: false,
  hasPaidDirector: false,
  hasCorporateInterim: true,
  hasWithholding: true,
  hasResidentTax: true,
  hasDepreciableAssets: true,
  hasFilingExtension: false,
  hasConsumptionFilingExtension: false,
  hasLabourInstalments: false,
  hasLabourDirectDebit: false,
  overtimeAgreementStartsOn: null,
};

/** Returns the fields of `next` whose value differs from `previous`. */
export function getProfileChanges(
  previous: TaxProfile,
  next: TaxProfile,
): Partial<TaxProfile> {
  const changedFields = TAX_PROFILE_FIELDS.filter(
    field => previous[field] !== next[field],
  );
  return Object.fromEntries(changedFields.map(field => [field, next[field]]));
}

export function isSameProfile(first: TaxProfile, second: TaxProfile): boolean {
  return TAX_PROFILE_FIELDS.every(field => first[field] === second[field]);
}

export function isTaxable(profile: TaxProfile): boolean {
  return profile.consumptionStatus === 'taxable';
}
