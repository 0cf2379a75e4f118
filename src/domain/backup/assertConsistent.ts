import type { CompanyData } from '../company/companyData';
import { isInRange, isoDateSchema } from '../dates/isoDate';
import { getPeriodRange } from '../dates/period';
import type { TaxEvent } from '../events/taxEvent';
import type { Backup } from './backup';
import { BackupError } from './BackupError';

/** Keeps date arithmetic within four-digit years, and bounds the number of fiscal years to generate. */
const SUPPORTED_DATES = { startDate: '1800-01-01', endDate: '2199-12-31' };

/** Year and event ids are these ids joined with colons, so one with a colon could collide. */
const ID_PATTERN = /^[\w-]{1,64}$/;

function assertValid(isValid: boolean, detail: string): void {
  if (!isValid) {
    throw new BackupError('invalidRecords', detail);
  }
}

function assertUnique(values: (string | number)[], field: string): void {
  assertValid(new Set(values).size === values.length, `${field} repeats`);
}

/** Each of `values` is a date, an ISO instant or null. */
function assertSupportedDates(values: (string | null)[]): void {
  for (const value of values.filter(candidate => candidate !== null)) {
    const date = value.slice(0, 'YYYY-MM-DD'.length);
    assertValid(
      isInRange(date, SUPPORTED_DATES) && isoDateSchema.safeParse(date).success,
      `date=${value} is not supported`,
    );
  }
}

function assertEventValid(
  event: TaxEvent,
  companyId: string,
  procedureIds: Set<string>,
): void {
  const { id, procedureId } = event;
  assertValid(
    event.companyId === companyId &&
      id.startsWith(`${procedureId ?? companyId}:`),
    `eventId=${id} does not belong to companyId=${companyId}`,
  );
  assertValid(
    procedureId === null || procedureIds.has(procedureId),
    `eventId=${id} refers to a missing procedureId=${procedureId}`,
  );
  assertValid(
    (event.status === 'done') === (event.doneAt !== null),
    `eventId=${id} has status=${event.status} and doneAt=${event.doneAt}`,
  );
  assertUnique(event.completedSteps, 'completedSteps');
  assertUnique(event.reminderOffsets ?? [], 'reminderOffsets');
  const { startDate, endDate } = getPeriodRange(event.period);
  const { originalDue, due, doneAt } = event;
  assertSupportedDates([startDate, endDate, originalDue, due, doneAt]);
}

function assertCompanyValid(data: CompanyData): void {
  const { company, procedures, fiscalYears, events, removedEvents } = data;
  assertSupportedDates([
    company.createdAt,
    company.incorporatedOn,
    company.consumptionConfirmedOn,
    company.overtimeAgreementStartsOn,
    ...company.profileHistory.flatMap(profile => [
      profile.validUntil,
      profile.overtimeAgreementStartsOn,
    ]),
    ...procedures.flatMap(procedure =>
      'endDate' in procedure
        ? [procedure.date, procedure.endDate]
        : [procedure.date],
    ),
  ]);

  for (const { id, companyId, startDate } of fiscalYears) {
    assertValid(
      companyId === company.id && id === `${company.id}:${startDate}`,
      `fiscalYearId=${id} does not belong to companyId=${company.id}`,
    );
  }
  const yearIds = fiscalYears.map(year => year.id);
  assertUnique(yearIds, 'fiscalYearId');

  // A removed event is not checked: the edit that removed it may have replaced its year too.
  const knownYearIds = new Set([...yearIds, null]);
  for (const { id, fiscalYearId } of events) {
    assertValid(
      knownYearIds.has(fiscalYearId),
      `eventId=${id} refers to a missing fiscalYearId=${fiscalYearId}`,
    );
  }

  const allEvents = [...events, ...removedEvents];
  const procedureIds = new Set(procedures.map(procedure => procedure.id));
  assertUnique(
    allEvents.map(event => event.id),
    'eventId',
  );
  for (const event of allEvents) {
    assertEventValid(event, company.id, procedureIds);
  }
}

/** Checks what the record schemas cannot: references, uniqueness and the range of dates. Throws `BackupError`. */
export function assertConsistent(backup: Backup): void {
  const { companies, settings, simulationRuns } = backup;
  const ownerIds = companies.flatMap(({ company, procedures }) => [
    company.id,
    ...procedures.map(procedure => procedure.id),
  ]);
  for (const id of ownerIds) {
    assertValid(ID_PATTERN.test(id), `id=${id} does not match ${ID_PATTERN}`);
  }
  assertUnique(ownerIds, 'A company or procedure id');
  companies.forEach(assertCompanyValid);

  assertUnique(settings.reminderOffsets, 'settings.reminderOffsets');
  assertUnique(
    simulationRuns.map(run => run.id),
    'A simulation run id',
  );
  assertSupportedDates([
    backup.createdAt,
    ...simulationRuns.flatMap(run => [
      run.runAt,
      run.fiscalYearStart,
      run.fiscalYearEnd,
    ]),
  ]);
}
