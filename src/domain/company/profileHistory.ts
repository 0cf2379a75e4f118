import { addDays, type DateRange, type IsoDate } from '../dates/isoDate';
import type { Company, PastProfile } from './company';
import { isSameProfile, taxProfileSchema, type TaxProfile } from './taxProfile';

export function getProfileAt(company: Company, date: IsoDate): TaxProfile {
  return (
    company.profileHistory.find(entry => date <= entry.validUntil) ?? company
  );
}

/** Returns every profile that is in force on some day of `range`, oldest first. */
export function listProfilesIn(
  company: Company,
  range: DateRange,
): TaxProfile[] {
  const endedProfiles = company.profileHistory.filter(
    ({ validUntil }) =>
      range.startDate <= validUntil && validUntil < range.endDate,
  );
  return [...endedProfiles, getProfileAt(company, range.endDate)];
}

/** Returns the history with an entry that ends on `validUntil`. The profile on each day is unchanged. */
function splitHistory(company: Company, validUntil: IsoDate): PastProfile[] {
  const profile = taxProfileSchema.parse(getProfileAt(company, validUntil));
  return [
    ...company.profileHistory.filter(entry => entry.validUntil < validUntil),
    { ...profile, validUntil },
    ...company.profileHistory.filter(entry => entry.validUntil > validUntil),
  ];
}

/**
 * Sets the fields in `changes` on every day from `effectiveFrom`, or on every day if it is
 * null. Other fields keep their own history.
 */
export function applyProfileChanges(
  company: Company,
  changes: Partial<TaxProfile>,
  effectiveFrom: IsoDate | null,
): Company {
  const history =
    effectiveFrom === null
      ? company.profileHistory
      : splitHistory(company, addDays(effectiveFrom, -1));
  const changedHistory = history.map(entry =>
    effectiveFrom === null || entry.validUntil >= effectiveFrom
      ? { ...entry, ...changes }
      : entry,
  );
  const latest = { ...company, ...changes };
  const profileHistory = changedHistory.filter(
    (entry, index) =>
      !isSameProfile(entry, changedHistory[index + 1] ?? latest),
  );
  return { ...latest, profileHistory };
}

/** Returns the day on which the latest profile takes effect, or null if it has always applied. */
export function getLatestProfileStart(company: Company): IsoDate | null {
  const lastEntry = company.profileHistory.at(-1);
  return lastEntry ? addDays(lastEntry.validUntil, 1) : null;
}
