import type { CompanyData } from '../company/companyData';
import { addDays, isInRange, type IsoDate } from '../dates/isoDate';
import { listActionableEvents } from '../events/eventQueries';
import type { TaxEvent } from '../events/taxEvent';

/** Less than the seven years that `CalendarSync.listEntries` covers. An entry that it missed would be written again. */
const SYNC_RANGE_DAYS = 2500;

/** The events that have a calendar entry, soonest first. */
export function listSyncedEvents(
  companies: CompanyData[],
  today: IsoDate,
): TaxEvent[] {
  const range = {
    startDate: addDays(today, -SYNC_RANGE_DAYS),
    endDate: addDays(today, SYNC_RANGE_DAYS),
  };
  return listActionableEvents(companies, today).filter(({ due }) =>
    isInRange(due, range),
  );
}
