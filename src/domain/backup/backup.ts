import { z } from 'zod';
import { companySchema } from '../company/company';
import type { CompanyData } from '../company/companyData';
import { PRO_COMPANY_LIMIT } from '../entitlement';
import { taxEventSchema } from '../events/taxEvent';
import { fiscalYearSchema } from '../fiscalYears/fiscalYear';
import { procedureSchema } from '../procedures/procedure';
import { settingsSchema } from '../settings';
import { MAX_RUN_COUNT, simulationRunSchema } from '../simulator/simulationRun';

export const BACKUP_FORMAT = 'kijitsu-backup';
export const BACKUP_FORMAT_VERSION = 1;

const companyDataSchema = z.object({
  company: companySchema,
  procedures: z.array(procedureSchema),
  fiscalYears: z.array(fiscalYearSchema).min(1),
  events: z.array(taxEventSchema),
  removedEvents: z.array(taxEventSchema),
}) satisfies z.ZodType<CompanyData>;

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  companies: z.array(companyDataSchema).min(1).max(PRO_COMPANY_LIMIT),
  settings: settingsSchema,
  simulationRuns: z.array(simulationRunSchema).max(MAX_RUN_COUNT),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupRecords = Pick<
  Backup,
  'companies' | 'settings' | 'simulationRuns'
>;

/** Returns the text of a backup file. Any other field of `records` is left out. */
export function serializeBackup(records: BackupRecords, now: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    companies: records.companies,
    settings: records.settings,
    simulationRuns: records.simulationRuns,
  };
  return JSON.stringify(backup);
}
