import type { Unsubscribe } from '../services/Unsubscribe';
import { removeTemporaryFiles } from './actions/shareTemporaryFile';
import type { AppStore } from './appStore';
import { startReconcilers } from './reconcilers/startReconcilers';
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
  ].map(startTask => startTask(store));
  // An earlier launch may have left exports and backups in the cache.
  removeTemporaryFiles(store.services);
  return () => stopFunctions.forEach(stopTask => stopTask());
}
