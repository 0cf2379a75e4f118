import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppStore } from '../appStore';
import type { ReconcilerName } from './createReconcilers';
import {
  listAffectedReconcilers,
  RECONCILER_NAMES,
} from './listAffectedReconcilers';

/** Long enough for the change that caused a run to be painted first. */
export const RECONCILE_DELAY_MS = 100;

/**
 * Runs the reconcilers at launch, on foreground and after each change that affects them, which
 * includes midnight. These are also the retries of a failed run.
 */
export function startReconcilers(store: AppStore): Unsubscribe {
  const { clock, lifecycle } = store.services;
  const scheduledNames = new Set<ReconcilerName>();
  let cancelTimer: Unsubscribe | undefined;

  function startScheduledRuns() {
    cancelTimer?.();
    scheduledNames.forEach(name => store.reconcilers[name].reconcile());
    scheduledNames.clear();
  }

  function scheduleRuns(names: ReconcilerName[]) {
    if (names.length > 0) {
      names.forEach(name => scheduledNames.add(name));
      cancelTimer?.();
      cancelTimer = clock.setTimer(startScheduledRuns, RECONCILE_DELAY_MS);
    }
  }

  scheduleRuns(RECONCILER_NAMES);
  const removeListeners = [
    store.state.subscribe((state, previous) =>
      scheduleRuns(listAffectedReconcilers(state, previous)),
    ),
    lifecycle.addForegroundListener(() => scheduleRuns(RECONCILER_NAMES)),
    // Timers stop in the background, where the user may look at the widget next.
    lifecycle.addBackgroundListener(startScheduledRuns),
  ];
  return () => {
    cancelTimer?.();
    removeListeners.forEach(removeListener => removeListener());
  };
}
