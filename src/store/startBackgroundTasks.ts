import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from './appStore';
import { startReconcilers } from './reconcilers/startReconcilers';
import { removeLeftoverFiles } from './removeLeftoverFiles';
import { watchDate } from './watchDate';
import { watchEntitlement } from './watchEntitlement';
import { watchHolidayFile } from './watchHolidayFile';

/** Starts everything that keeps the state and the device up to date without a user action. */
export function startBackgroundTasks(store: AppStore): Unsubscribe {
  const stopFunctions = [
    watchDate,
    watchEntitlement,
    watchHolidayFile,
    startReconcilers,
    removeLeftoverFiles,
  ].map(startTask => startTask(store));
  return () => stopFunctions.forEach(stopTask => stopTask());
}
