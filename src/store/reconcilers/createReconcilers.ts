import type { StoreCore } from '../appStore';
import { createCalendarReconciler } from './calendarReconciler';
import type { Reconciler } from './reconciler';
import { createReminderReconciler } from './reminderReconciler';
import { createWidgetReconciler } from './widgetReconciler';

export type ReconcilerName = 'reminders' | 'calendar' | 'widget';

export type Reconcilers = Record<ReconcilerName, Reconciler>;

/** The reconcilers run only on request. `startReconcilers` makes them follow the state. */
export function createReconcilers(store: StoreCore): Reconcilers {
  return {
    reminders: createReminderReconciler(store),
    calendar: createCalendarReconciler(store),
    widget: createWidgetReconciler(store),
  };
}
