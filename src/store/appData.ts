import { z } from 'zod';
import type { CompanyData } from '../domain/company/companyData';
import { isoDateSchema } from '../domain/dates/isoDate';
import { entitlementSchema } from '../domain/entitlement';
import { holidayFileSchema } from '../domain/holidays/holidayFile';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SimulationRun } from '../domain/simulator/simulationRun';

/** What belongs to this installation and therefore stays out of a backup file. */
export const deviceDataSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  /** Whether Home has yet to say that the entitlement expired. */
  hasExpiryNotice: z.boolean(),
  appCalendarId: z.string().nullable(),
  holidayFile: holidayFileSchema.nullable(),
  holidaysCheckedOn: isoDateSchema.nullable(),
  lastBackupOn: isoDateSchema.nullable(),
  /** Survives company deletion and restore, so that neither returns the free simulator run. */
  lastSimulationOn: isoDateSchema.nullable(),
  lastCompanyId: z.string().nullable(),
});

export type DeviceData = z.infer<typeof deviceDataSchema>;

/** Everything that is persisted. */
export interface AppData {
  /** Oldest first. */
  companies: CompanyData[];
  settings: Settings;
  simulationRuns: SimulationRun[];
  device: DeviceData;
}

export const EMPTY_DATA: AppData = {
  companies: [],
  settings: DEFAULT_SETTINGS,
  simulationRuns: [],
  device: {
    entitlement: null,
    hasExpiryNotice: false,
    appCalendarId: null,
    holidayFile: null,
    holidaysCheckedOn: null,
    lastBackupOn: null,
    lastSimulationOn: null,
    lastCompanyId: null,
  },
};

export function findCompanyData(
  data: AppData,
  companyId: string | null,
): CompanyData | undefined {
  return data.companies.find(({ company }) => company.id === companyId);
}
