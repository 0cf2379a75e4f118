import { isActionable } from '../../src/domain/events/eventTiming';
import { generateDeadlines } from '../../src/domain/events/generateDeadlines';
import { isPro } from '../../src/store/access';
import { planCalendarEntries } from '../../src/store/reconcilers/calendarReconciler';
import { planNotifications } from '../../src/store/reconcilers/reminderReconciler';
import { planWidgetData } from '../../src/store/reconcilers/widgetReconciler';
import type { ModelRun } from './ModelRun';
import { readUserInputs } from './userInputs';

export const PRIVATE_TEXT = '非公開';

export function expectRecordsIntact(run: ModelRun): void {
  const eventIds = run.data.companies.flatMap(({ events, removedEvents }) =>
    [...events, ...removedEvents].map(({ id }) => id),
  );
  expect(readUserInputs(run.data)).toEqual(run.acknowledgedInputs);
  expect(new Set(eventIds).size).toBe(eventIds.length);
}

function expectNoDeadlineMissing(run: ModelRun): void {
  const { holidays } = run.store.state.getState();
  for (const { company, procedures, fiscalYears, events } of run.data
    .companies) {
    const eventIds = new Set(events.map(({ id }) => id));
    const deadlines = generateDeadlines(
      company,
      procedures,
      fiscalYears,
      holidays,
    );
    expect(deadlines.filter(({ id }) => !eventIds.has(id))).toEqual([]);
  }
}

/** Holds once the services have recovered. */
export function expectDeviceInSync(run: ModelRun): void {
  const { reminders, calendar, widgetStore, billing, clock } = run.services;
  const state = run.store.state.getState();
  const notifications = reminders.getPendingNotifications();
  const entries = calendar
    .getEntries()
    .map(({ url, title, date }) => `${url} ${title} ${date}`);
  const actionableIds = new Set(
    run.data.companies.flatMap(({ events }) =>
      events
        .filter(event => isActionable(event, state.today))
        .map(({ id }) => id),
    ),
  );

  expect(isPro(run.data)).toBe(billing.isSubscribed);
  expect(notifications.map(({ notificationId }) => notificationId)).toEqual(
    planNotifications(state, clock.getNow()).map(
      ({ notificationId }) => notificationId,
    ),
  );
  expect(
    notifications
      .flatMap(notification => notification.reminders)
      .filter(({ eventId }) => !actionableIds.has(eventId)),
  ).toEqual([]);
  expect(entries.sort()).toEqual(
    planCalendarEntries(state)
      .map(({ url, title, date }) => `${url} ${title} ${date}`)
      .sort(),
  );
  expect(widgetStore.json).toBe(JSON.stringify(planWidgetData(state)));
  expect(
    JSON.stringify([notifications, entries, widgetStore.json]),
  ).not.toContain(PRIVATE_TEXT);
  expectNoDeadlineMissing(run);
}
