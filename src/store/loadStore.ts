import { regenerateEvents } from '../domain/events/regenerateEvents';
import { createHolidayCalendar } from '../domain/holidays/holidayCalendar';
import type { Services } from '../services/Services';
import { withTimeout } from '../services/withTimeout';
import type { AppData } from './appData';
import { createAppStore, type AppStore } from './appStore';
import {
  replaceUnreadableData,
  STORAGE_TIMEOUT_MS,
} from './persistence/dataWriter';
import { readData } from './persistence/readData';

export type LoadFailure =
  | { status: 'readFailed' }
  | { status: 'newerFormat' }
  /** `data` holds only the records that could be read. */
  | { status: 'damaged'; data: AppData };

export type LoadResult = { status: 'ready'; store: AppStore } | LoadFailure;

/** Creates a store only from a complete read, so nothing can overwrite data that was not read. */
export async function loadStore(services: Services): Promise<LoadResult> {
  try {
    const result = await withTimeout(
      readData(services.storage),
      STORAGE_TIMEOUT_MS,
      services.clock,
    );
    switch (result.status) {
      case 'empty':
        return { status: 'ready', store: createAppStore(services, null) };
      case 'complete':
        return {
          status: 'ready',
          store: createAppStore(services, result.data),
        };
      default:
        return result;
    }
  } catch {
    return { status: 'readFailed' };
  }
}

/** Replaces a damaged store with `data`, whose missing fiscal years are generated again. */
export function recoverData(services: Services, data: AppData): Promise<void> {
  const context = {
    now: services.clock.getNow(),
    holidays: createHolidayCalendar(data.device.holidayFile),
  };
  const companies = data.companies.map(companyData =>
    regenerateEvents(companyData, context),
  );
  return withTimeout(
    replaceUnreadableData(services, { ...data, companies }),
    STORAGE_TIMEOUT_MS,
    services.clock,
  );
}
