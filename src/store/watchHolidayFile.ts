import type { Unsubscribe } from '../services/Unsubscribe';
import { refreshHolidayFile } from './actions/holidayActions';
import type { AppStore } from './appStore';

/** Looks for a newer holiday table now and on foreground. */
export function watchHolidayFile(store: AppStore): Unsubscribe {
  function checkHolidayFile() {
    // The table in use stays valid, so a failure is not reported.
    refreshHolidayFile(store).catch(() => {});
  }

  checkHolidayFile();
  return store.services.lifecycle.addForegroundListener(checkHolidayFile);
}
