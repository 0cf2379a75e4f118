import { getSetupDate } from '../company/company';
import type { CompanyData } from '../company/companyData';
import type { IsoDate } from '../dates/isoDate';
import { getNearestYear, type FiscalYear } from '../fiscalYears/fiscalYear';
import type { Procedure } from '../procedures/procedure';
import type { RuleKey } from '../rules/ruleKeys';
import { compareEvents } from './deadline';
import { isActionable } from './eventTiming';
import type { TaxEvent } from './taxEvent';

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export function getProgress(events: TaxEvent[]): Progress {
  const doneCount = events.filter(event => event.status === 'done').length;
  return { doneCount, totalCount: events.length };
}

export function listYearEvents(
  data: CompanyData,
  year: FiscalYear,
): TaxEvent[] {
  return data.events.filter(event => event.fiscalYearId === year.id);
}

/** The actionable events of all `companies` and all years, and any in `pinnedIds`, soonest first. */
export function listActionableEvents(
  companies: CompanyData[],
  today: IsoDate,
  pinnedIds: string[] = [],
): TaxEvent[] {
  const isListed = (event: TaxEvent) =>
    isActionable(event, today) ||
    (pinnedIds.includes(event.id) && !event.isBackfilled);
  return companies
    .flatMap(({ events }) => events.filter(isListed))
    .sort(compareEvents);
}

/** The actionable events that the years before `year` own. */
export function listEarlierYearEvents(
  data: CompanyData,
  year: FiscalYear,
  today: IsoDate,
  pinnedIds: string[],
): TaxEvent[] {
  const earlierYearIds = data.fiscalYears
    .filter(({ endDate }) => endDate < year.startDate)
    .map(({ id }): string | null => id);
  return listActionableEvents([data], today, pinnedIds).filter(event =>
    earlierYearIds.includes(event.fiscalYearId),
  );
}

/** The backfilled events that were due since the setup year began: the open ones and any in `pinnedIds`. */
export function listBackfilledEvents(
  data: CompanyData,
  pinnedIds: string[] = [],
): TaxEvent[] {
  const setupYear = getNearestYear(
    data.fiscalYears,
    getSetupDate(data.company),
  );
  return data.events.filter(
    event =>
      event.isBackfilled &&
      (event.status === 'open' || pinnedIds.includes(event.id)) &&
      event.due >= setupYear.startDate,
  );
}

/** The final returns, and the payments that precede them under a filing extension. */
export const FINAL_RULE_KEYS = [
  'corporate_final',
  'local_corporate_final',
  'consumption_final',
  'corporate_estimated_payment',
  'consumption_estimated_payment',
] as const satisfies RuleKey[];

export type FinalEvent = TaxEvent & {
  ruleKey: (typeof FINAL_RULE_KEYS)[number];
};

function isFinalEvent(event: TaxEvent): event is FinalEvent {
  return FINAL_RULE_KEYS.some(ruleKey => ruleKey === event.ruleKey);
}

/** The actionable final events of the earliest fiscal year that has any. */
export function listNextFinalEvents(
  data: CompanyData,
  today: IsoDate,
): FinalEvent[] {
  const finalEvents = data.events
    .filter(event => isActionable(event, today))
    .filter(isFinalEvent);
  return finalEvents.filter(
    event => event.fiscalYearId === finalEvents[0]?.fiscalYearId,
  );
}

/** A year is past once it has ended and its last due date has passed. */
export function isPastYear(
  data: CompanyData,
  year: FiscalYear,
  today: IsoDate,
): boolean {
  return (
    year.endDate < today &&
    listYearEvents(data, year).every(event => event.due < today)
  );
}

export function findProcedure(
  data: CompanyData,
  event: Pick<TaxEvent, 'procedureId'>,
): Procedure | undefined {
  return event.procedureId === null
    ? undefined
    : data.procedures.find(({ id }) => id === event.procedureId);
}

/** Groups `events` by key, in the order of each key's first event. */
export function groupEvents<Event extends TaxEvent, Key>(
  events: Event[],
  getKey: (event: Event) => Key,
): Map<Key, Event[]> {
  const groups = new Map<Key, Event[]>();
  for (const event of events) {
    const key = getKey(event);
    const group = groups.get(key) ?? [];
    group.push(event);
    groups.set(key, group);
  }
  return groups;
}

export function findFinalReturn(
  data: CompanyData,
  year: FiscalYear,
): TaxEvent | undefined {
  return data.events.find(
    event =>
      event.fiscalYearId === year.id && event.ruleKey === 'corporate_final',
  );
}
