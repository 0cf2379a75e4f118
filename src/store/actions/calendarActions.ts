import { withTimeout } from '../../services/withTimeout';
import { assertPro } from '../access';
import type { AppStore } from '../appStore';
import {
  getOutcome,
  PROMPT_TIMEOUT_MS,
  type Outcome,
} from '../reconcilers/reconciler';
import { assignSettings } from './settingsActions';

function saveCalendarSync(store: AppStore, calendarSync: boolean) {
  return store.commit(data => assignSettings(data, { calendarSync }));
}

/**
 * Asks for permission and waits for the first sync. A refusal or a failure leaves the sync off.
 * A sync that times out stays on, since the next one completes it.
 */
export async function enableCalendarSync(store: AppStore): Promise<Outcome> {
  const { calendar, clock } = store.services;
  assertPro(store.state.getState().data, 'calendarSync');
  const permissionOutcome = await getOutcome(
    withTimeout(calendar.requestPermission(), PROMPT_TIMEOUT_MS, clock),
  );
  if (permissionOutcome !== 'succeeded') {
    return permissionOutcome === 'timedOut' ? 'failed' : permissionOutcome;
  }
  await saveCalendarSync(store, true);
  const outcome = await store.reconcilers.calendar.reconcile();
  if (outcome === 'permissionDenied' || outcome === 'failed') {
    await saveCalendarSync(store, false);
  }
  return outcome;
}

/** The sync stays off whatever the outcome. A later run removes the entries that remain. */
export async function disableCalendarSync(store: AppStore): Promise<Outcome> {
  await saveCalendarSync(store, false);
  return store.reconcilers.calendar.reconcile();
}
