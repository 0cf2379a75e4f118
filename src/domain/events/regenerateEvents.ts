import { getSetupDate, type Company } from '../company/company';
import type { CompanyData } from '../company/companyData';
import type { IsoDate } from '../dates/isoDate';
import { getJapanDate } from '../dates/japanTime';
import type { FiscalYear } from '../fiscalYears/fiscalYear';
import { listExistingYearRanges } from '../fiscalYears/yearRanges';
import {
  getHolidaysVersion,
  type HolidayCalendar,
} from '../holidays/holidayCalendar';
import { RULES_VERSION } from '../rules/rules';
import { compareEvents, findOwningYear, type Deadline } from './deadline';
import { generateDeadlines } from './generateDeadlines';
import type { TaxEvent } from './taxEvent';

export interface GenerationContext {
  now: Date;
  holidays: HolidayCalendar;
}

function isYearUpToDate(year: FiscalYear, holidays: HolidayCalendar): boolean {
  return (
    year.rulesVersion === RULES_VERSION &&
    year.holidaysVersion === getHolidaysVersion(holidays)
  );
}

function regenerateYears(
  { company, fiscalYears }: CompanyData,
  { now, holidays }: GenerationContext,
): FiscalYear[] {
  return listExistingYearRanges(company, getJapanDate(now)).map(
    ({ startDate, endDate }) =>
      fiscalYears.find(
        year =>
          year.startDate === startDate &&
          year.endDate === endDate &&
          isYearUpToDate(year, holidays),
      ) ?? {
        id: `${company.id}:${startDate}`,
        companyId: company.id,
        startDate,
        endDate,
        generatedAt: now.toISOString(),
        rulesVersion: RULES_VERSION,
        holidaysVersion: getHolidaysVersion(holidays),
      },
  );
}

/** Returns `event` itself if `fields` change nothing, so that it is neither saved nor rendered again. */
function assignFields(event: TaxEvent, fields: Partial<TaxEvent>): TaxEvent {
  const names = Object.keys(fields) as (keyof TaxEvent)[];
  return names.every(name => event[name] === fields[name])
    ? event
    : { ...event, ...fields };
}

function mergeDeadline(
  deadline: Deadline,
  existing: TaxEvent | undefined,
  context: { companyId: string; setupDate: IsoDate; years: FiscalYear[] },
): TaxEvent {
  // A done event is a record of the date that it was filed against. Only an edit of its procedure moves it.
  const keepsDates =
    existing?.status === 'done' &&
    (deadline.procedureId === null ||
      (existing.originalDue === deadline.originalDue &&
        existing.period === deadline.period));
  const dated = keepsDates
    ? { ...deadline, originalDue: existing.originalDue, due: existing.due }
    : deadline;
  const fiscalYearId = findOwningYear(dated, context.years)?.id ?? null;
  const isBeforeSetup =
    deadline.procedureId === null && dated.due < context.setupDate;
  if (existing) {
    const isBackfilled = existing.isBackfilled && isBeforeSetup;
    return assignFields(existing, { fiscalYearId, isBackfilled, ...dated });
  }
  return {
    companyId: context.companyId,
    fiscalYearId,
    isBackfilled: isBeforeSetup,
    status: 'open',
    doneAt: null,
    memo: '',
    completedSteps: [],
    reminderOffsets: null,
    ...dated,
  };
}

export function hasUserInput(event: TaxEvent): boolean {
  return (
    event.status === 'done' ||
    event.memo !== '' ||
    event.completedSteps.length > 0 ||
    event.reminderOffsets !== null
  );
}

/** Returns a done recurring event in its new year if its rule still applies in that year, otherwise null. */
function retainDoneEvent(
  event: TaxEvent,
  generatedEvents: TaxEvent[],
  years: FiscalYear[],
): TaxEvent | null {
  const fiscalYearId = findOwningYear(event, years)?.id;
  const isRetained =
    event.status === 'done' &&
    event.procedureId === null &&
    generatedEvents.some(
      other =>
        other.ruleKey === event.ruleKey &&
        other.procedureId === null &&
        other.fiscalYearId === fiscalYearId,
    );
  return isRetained ? assignFields(event, { fiscalYearId }) : null;
}

/**
 * Brings the fiscal years and events in line with the company, its procedures, the rules and the
 * holidays. User input stays with the event's id. Unchanged records keep their identity.
 */
export function regenerateEvents(
  data: CompanyData,
  context: GenerationContext,
): CompanyData {
  const { company, procedures } = data;
  const years = regenerateYears(data, context);
  const unmatchedById = new Map(
    [...data.removedEvents, ...data.events].map(event => [event.id, event]),
  );
  const mergeContext = {
    companyId: company.id,
    setupDate: getSetupDate(company),
    years,
  };
  const deadlines = generateDeadlines(
    company,
    procedures,
    years,
    context.holidays,
  );
  const generatedEvents = deadlines.map(deadline => {
    const existing = unmatchedById.get(deadline.id);
    unmatchedById.delete(deadline.id);
    return mergeDeadline(deadline, existing, mergeContext);
  });

  const procedureIds = new Set(procedures.map(procedure => procedure.id));
  const retainedEvents: TaxEvent[] = [];
  const removedEvents: TaxEvent[] = [];
  for (const event of unmatchedById.values()) {
    const retainedEvent = retainDoneEvent(event, generatedEvents, years);
    const isProcedureDeleted =
      event.procedureId !== null && !procedureIds.has(event.procedureId);
    if (retainedEvent) {
      retainedEvents.push(retainedEvent);
    } else if (hasUserInput(event) && !isProcedureDeleted) {
      removedEvents.push(event);
    }
  }

  const events = [...generatedEvents, ...retainedEvents].sort(compareEvents);
  return { company, procedures, fiscalYears: years, events, removedEvents };
}

export function createCompanyData(
  company: Company,
  context: GenerationContext,
): CompanyData {
  return regenerateEvents(
    { company, procedures: [], fiscalYears: [], events: [], removedEvents: [] },
    context,
  );
}

/** Regenerates only after a rollover or under a new rule or holiday table. Otherwise returns `data` itself. */
export function refreshEvents(
  data: CompanyData,
  context: GenerationContext,
): CompanyData {
  const today = getJapanDate(context.now);
  const hasNextYear = data.fiscalYears.some(year => year.startDate > today);
  const isUpToDate =
    hasNextYear &&
    data.fiscalYears.every(year => isYearUpToDate(year, context.holidays));
  return isUpToDate ? data : regenerateEvents(data, context);
}
