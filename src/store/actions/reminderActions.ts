import { shallow } from 'zustand/shallow';
import type { ReminderOffset } from '../../domain/events/taxEvent';
import {
  assignOffset,
  getEventOffsets,
} from '../../domain/reminders/reminderTimes';
import { PermissionDeniedError } from '../../services/PermissionDeniedError';
import { withTimeout } from '../../services/withTimeout';
import { assertPro } from '../access';
import type { AppData } from '../appData';
import type { AppStore } from '../appStore';
import {
  DEVICE_TIMEOUT_MS,
  getOutcome,
  PROMPT_TIMEOUT_MS,
  type Outcome,
} from '../reconcilers/reconciler';
import { updateEvent, type EventReference } from './eventActions';
import { assignSettings } from './settingsActions';

/** Prompts a user who has never answered. Rejects with `PermissionDeniedError` after a refusal. */
async function ensurePermission({ services, state }: AppStore): Promise<void> {
  const { reminders, clock } = services;
  let permission = await withTimeout(
    reminders.getPermissionState(),
    DEVICE_TIMEOUT_MS,
    clock,
  );
  if (permission === 'undetermined') {
    permission = await withTimeout(
      reminders.requestPermission(),
      PROMPT_TIMEOUT_MS,
      clock,
    );
  }
  state.setState({ notificationPermission: permission });
  if (permission !== 'granted') {
    throw new PermissionDeniedError('notifications');
  }
}

/** Resolves once the user has answered; the reminders are scheduled afterwards. Never rejects. */
export async function requestNotificationPermission(
  store: AppStore,
): Promise<Outcome> {
  const outcome = await getOutcome(ensurePermission(store));
  store.reconcilers.reminders.reconcile();
  return outcome;
}

/** Saves `value`, waits for the reconciler, and saves `previousValue` again if that fails. */
async function changeReminders<Value>(
  store: AppStore,
  assignValue: (data: AppData, value: Value) => AppData,
  value: Value,
  previousValue: Value,
): Promise<Outcome> {
  await store.commit(data => {
    assertPro(data, 'reminders');
    return assignValue(data, value);
  });
  const outcome = await store.reconcilers.reminders.reconcile();
  if (outcome !== 'succeeded') {
    await store.commit(data => assignValue(data, previousValue));
  }
  return outcome;
}

/** Turning a reminder on needs permission; without it nothing is saved. */
async function toggleReminder(
  store: AppStore,
  assignToggle: (data: AppData, isOn: boolean) => AppData,
  isOn: boolean,
): Promise<Outcome> {
  assertPro(store.state.getState().data, 'reminders');
  const outcome = isOn
    ? await getOutcome(ensurePermission(store))
    : 'succeeded';
  return outcome === 'succeeded'
    ? changeReminders(store, assignToggle, isOn, !isOn)
    : outcome;
}

export function setDefaultReminder(
  store: AppStore,
  offsetDays: ReminderOffset,
  isOn: boolean,
): Promise<Outcome> {
  return toggleReminder(
    store,
    (data, value) =>
      assignSettings(data, {
        reminderOffsets: assignOffset(
          data.settings.reminderOffsets,
          offsetDays,
          value,
        ),
      }),
    isOn,
  );
}

/** An event whose offsets return to the defaults follows the settings again. */
export function setEventReminder(
  store: AppStore,
  event: EventReference,
  offsetDays: ReminderOffset,
  isOn: boolean,
): Promise<Outcome> {
  return toggleReminder(
    store,
    (data, value) =>
      updateEvent(data, event, current => {
        const { settings } = data;
        const offsets = assignOffset(
          getEventOffsets(current, settings),
          offsetDays,
          value,
        );
        const isDefault = shallow(offsets, settings.reminderOffsets);
        return { ...current, reminderOffsets: isDefault ? null : offsets };
      }),
    isOn,
  );
}

export function setNotifyHour(store: AppStore, hour: number): Promise<Outcome> {
  return changeReminders(
    store,
    (data, notifyHour) => assignSettings(data, { notifyHour }),
    hour,
    store.state.getState().data.settings.notifyHour,
  );
}
