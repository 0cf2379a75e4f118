import fc from 'fast-check';
import {
  CONSUMPTION_INTERIM_COUNTS,
  CONSUMPTION_STATUSES,
  type TaxProfile,
} from '../src/domain/company/taxProfile';
import { addDays, type IsoDate } from '../src/domain/dates/isoDate';

export function createDateArbitrary(
  firstDate: IsoDate,
  dayCount: number,
): fc.Arbitrary<IsoDate> {
  return fc.nat(dayCount).map(offset => addDays(firstDate, offset));
}

const profileFields = {
  yearEndMonth: fc.integer({ min: 1, max: 12 }),
  consumptionStatus: fc.constantFrom(...CONSUMPTION_STATUSES),
  consumptionInterims: fc.constantFrom(...CONSUMPTION_INTERIM_COUNTS),
  withholdingSpecial: fc.boolean(),
  residentSpecial: fc.boolean(),
  hasEmployees: fc.boolean(),
  hasPaidDirector: fc.boolean(),
  hasCorporateInterim: fc.boolean(),
  hasWithholding: fc.boolean(),
  hasResidentTax: fc.boolean(),
  hasDepreciableAssets: fc.boolean(),
  hasFilingExtension: fc.boolean(),
  hasConsumptionFilingExtension: fc.boolean(),
  hasLabourInstalments: fc.boolean(),
  hasLabourDirectDebit: fc.boolean(),
  overtimeAgreementStartsOn: fc.option(createDateArbitrary('2025-01-01', 1200)),
};

export const profileArbitrary: fc.Arbitrary<TaxProfile> =
  fc.record(profileFields);

export const profileChangesArbitrary: fc.Arbitrary<Partial<TaxProfile>> =
  fc.record(profileFields, { requiredKeys: [] });
