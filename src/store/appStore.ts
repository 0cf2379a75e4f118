import { createStore, type StoreApi } from 'zustand/vanilla';
import type { IsoDate } from '../domain/dates/isoDate';
import { getJapanDate } from '../domain/dates/japanTime';
import {
  refreshEvents,
  type GenerationContext,
} from '../domain/events/regenerateEvents';
import {
  createHolidayCalendar,
  type HolidayCalendar,
} from '../domain/holidays/holidayCalendar';
import type { Language } from '../domain/language';
import type { PermissionState } from '../services/ReminderScheduler';
import type { Services } from '../services/Services';
import { EMPTY_DATA, type AppData } from './appData';
import { createDataWriter } from './persistence/dataWriter';
import {
  createReconcilers,
  type Reconcilers,
} from './reconcilers/createReconcilers';

export interface AppState {
  data: AppData;
  /** The date in Japan. */
  today: IsoDate;
  holidays: HolidayCalendar;
  deviceLanguage: Language;
  /** Read the selection through the selectors, which resolve a null or stale id. */
  selectedCompanyId: string | null;
  selectedYearId: string | null;
  isAllCompaniesSelected: boolean;
  /** Events whose status changed a moment ago. Lists keep their rows in place meanwhile. */
  recentlyToggledIds: string[];
  /** Null until the device has answered. */
  notificationPermission: PermissionState | null;
}

export type DataUpdate = (data: AppData, context: GenerationContext) => AppData;

export interface StoreCore {
  services: Services;
  state: StoreApi<AppState>;
  /**
   * Applies `update` to the latest data, saves the result and only then publishes it. Commits
   * run one at a time. Rejects, with nothing changed, if `update` throws or the write fails.
   */
  commit(update: DataUpdate): Promise<void>;
}

export interface AppStore extends StoreCore {
  reconcilers: Reconcilers;
}

/** Derives the date and the holiday table, and brings the events of `data` up to date with both. */
export function deriveState(
  data: AppData,
  now: Date,
  previous?: AppState,
): Pick<AppState, 'data' | 'today' | 'holidays'> {
  const { holidayFile } = data.device;
  const holidays =
    previous && previous.data.device.holidayFile === holidayFile
      ? previous.holidays
      : createHolidayCalendar(holidayFile);
  const companies = data.companies.map(companyData =>
    refreshEvents(companyData, { now, holidays }),
  );
  const isUnchanged = companies.every(
    (companyData, index) => companyData === data.companies[index],
  );
  return {
    data: isUnchanged ? data : { ...data, companies },
    today: getJapanDate(now),
    holidays,
  };
}

/** `savedData` is what the storage holds, or null on a fresh install. */
export function createAppStore(
  services: Services,
  savedData: AppData | null,
): AppStore {
  const { clock, locale } = services;
  const writeData = createDataWriter(services, savedData);
  const state = createStore<AppState>(() => ({
    ...deriveState(savedData ?? EMPTY_DATA, clock.getNow()),
    deviceLanguage: locale.getDeviceLanguage(),
    selectedCompanyId: savedData?.device.lastCompanyId ?? null,
    selectedYearId: null,
    isAllCompaniesSelected: false,
    recentlyToggledIds: [],
    notificationPermission: null,
  }));

  async function applyUpdate(update: DataUpdate): Promise<void> {
    const current = state.getState();
    const now = clock.getNow();
    const data = update(current.data, { now, holidays: current.holidays });
    const next = deriveState(data, now, current);
    await writeData(next.data);
    state.setState(
      deriveState(next.data, clock.getNow(), { ...current, ...next }),
    );
  }

  let queue: Promise<unknown> = Promise.resolve();
  function commit(update: DataUpdate): Promise<void> {
    const result = queue.then(() => applyUpdate(update));
    queue = result.catch(() => {});
    return result;
  }

  const core = { services, state, commit };
  return { ...core, reconcilers: createReconcilers(core) };
}
