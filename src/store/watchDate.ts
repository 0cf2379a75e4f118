import { getMillisecondsUntilJapanMidnight } from '../domain/dates/japanTime';
import type { Unsubscribe } from '../services/Unsubscribe';
import { deriveState, type AppStore } from './appStore';

/** Refreshes `today`, the fiscal years and the device language now, on foreground and at midnight in Japan. */
export function watchDate(store: AppStore): Unsubscribe {
  const { clock, lifecycle, locale } = store.services;
  let cancelTimer: Unsubscribe | undefined;

  function refreshDate() {
    const now = clock.getNow();
    store.state.setState(state => ({
      ...deriveState(state.data, now, state),
      deviceLanguage: locale.getDeviceLanguage(),
    }));
    if (store.state.getState().data.companies.length > 0) {
      // Generated events can be generated again, so a failed write loses nothing.
      store.commit(data => data).catch(() => {});
    }
    cancelTimer?.();
    cancelTimer = clock.setTimer(
      refreshDate,
      getMillisecondsUntilJapanMidnight(now),
    );
  }

  refreshDate();
  const removeListener = lifecycle.addForegroundListener(refreshDate);
  return () => {
    cancelTimer?.();
    removeListener();
  };
}
