import { z } from 'zod';
import { companySchema } from '../../domain/company/company';
import type { CompanyData } from '../../domain/company/companyData';
import { compareEvents } from '../../domain/events/deadline';
import { groupEvents } from '../../domain/events/eventQueries';
import { taxEventSchema } from '../../domain/events/taxEvent';
import { fiscalYearSchema } from '../../domain/fiscalYears/fiscalYear';
import { procedureSchema } from '../../domain/procedures/procedure';
import { settingsSchema } from '../../domain/settings';
import { simulationRunSchema } from '../../domain/simulator/simulationRun';
import { deviceDataSchema, type AppData } from '../appData';

export const STORAGE_FORMAT_VERSION = 1;

export const ROOT_KEY = 'root';
export const APP_KEY = 'app';
export const COMPANY_KEY_PREFIX = 'company:';
export const YEAR_KEY_PREFIX = 'year:';
/** Copies of a store that could not be read. They are never removed. */
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

export const rootRecordSchema = z.object({
  formatVersion: z.int().positive(),
  /** The live keys, with companies oldest first and each company's years oldest first. */
  keys: z.array(z.string()),
});

export const appRecordSchema = z.object({
  settings: settingsSchema,
  simulationRuns: z.array(simulationRunSchema),
  device: deviceDataSchema,
});

export const companyRecordSchema = z.object({
  company: companySchema,
  procedures: z.array(procedureSchema),
  /** Events whose `fiscalYearId` is null. */
  unassignedEvents: z.array(taxEventSchema),
  removedEvents: z.array(taxEventSchema),
});

export const yearRecordSchema = z.object({
  fiscalYear: fiscalYearSchema,
  events: z.array(taxEventSchema),
});

export type CompanyRecord = z.infer<typeof companyRecordSchema>;
export type YearRecord = z.infer<typeof yearRecordSchema>;

export type StoredRecord = Record<string, unknown>;

function splitCompanyData(data: CompanyData): [string, StoredRecord][] {
  const { company, procedures, removedEvents } = data;
  const eventsByYearId = groupEvents(data.events, event => event.fiscalYearId);
  const companyRecord: CompanyRecord = {
    company,
    procedures,
    unassignedEvents: eventsByYearId.get(null) ?? [],
    removedEvents,
  };
  return [
    [COMPANY_KEY_PREFIX + company.id, companyRecord],
    ...data.fiscalYears.map((fiscalYear): [string, YearRecord] => [
      YEAR_KEY_PREFIX + fiscalYear.id,
      { fiscalYear, events: eventsByYearId.get(fiscalYear.id) ?? [] },
    ]),
  ];
}

// An unchanged company keeps its identity, so a write splits only the company that changed.
const recordsByCompany = new WeakMap<CompanyData, [string, StoredRecord][]>();

function getCompanyRecords(data: CompanyData): [string, StoredRecord][] {
  const records = recordsByCompany.get(data) ?? splitCompanyData(data);
  recordsByCompany.set(data, records);
  return records;
}

/** Returns the record of each storage key, the root included. */
export function splitIntoRecords(data: AppData): Map<string, StoredRecord> {
  const { companies, ...appRecord } = data;
  const records = new Map([
    [APP_KEY, appRecord],
    ...companies.flatMap(getCompanyRecords),
  ]);
  const keys = [...records.keys()];
  return records.set(ROOT_KEY, { formatVersion: STORAGE_FORMAT_VERSION, keys });
}

export function joinCompanyRecords(
  { company, procedures, unassignedEvents, removedEvents }: CompanyRecord,
  yearRecords: YearRecord[],
): CompanyData {
  const ownYears = yearRecords.filter(
    ({ fiscalYear }) => fiscalYear.companyId === company.id,
  );
  return {
    company,
    procedures,
    fiscalYears: ownYears.map(record => record.fiscalYear),
    events: ownYears
      .flatMap(record => record.events)
      .concat(unassignedEvents)
      .sort(compareEvents),
    removedEvents,
  };
}
