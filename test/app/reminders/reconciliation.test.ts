import { millisecondsInDay } from 'date-fns/constants';
import { editCompany } from '../../../src/store/actions/companyActions';
import {
  markEventDone,
  saveMemo,
} from '../../../src/store/actions/eventActions';
import { setLanguage } from '../../../src/store/actions/settingsActions';
import { DEVICE_TIMEOUT_MS } from '../../../src/store/reconcilers/reconciler';
import { findEvent } from '../../../src/store/selectors';
import {
  buildCompanyData,
  createInstant,
  getEvent,
  TODAY,
} from '../../builders';
import {
  createProServices,
  enterForeground,
  listEventEntries,
  listPendingOffsets,
  setSubscribed,
  setUpJapanTimeZone,
  startProStore,
  startStore,
  waitForReconcilers,
} from '../../reconcilerSetup';
import { advanceClock, runAndFlush } from '../../renderApp';
import { buildFileWithHolidays } from '../holidays/holidayFiles';

setUpJapanTimeZone();

const company = buildCompanyData();
const report = getEvent(company, 'statutory_reports', '2026');

test('ten renames cause no growth in pending notifications', async () => {
  const { services, store } = await startProStore();

  for (let renameIndex = 1; renameIndex <= 10; renameIndex++) {
    await editCompany(store, company.company.id, {
      details: { name: `Name ${renameIndex}` },
      profileChanges: {},
      effectiveFrom: TODAY,
    });
    await waitForReconcilers(services);
  }

  const pending = services.reminders.getPendingNotifications();
  expect(pending).toHaveLength(50);
  expect(services.reminders.droppedIds).toEqual([]);
  expect(pending[0]?.title).toContain('Name 10');
});

test('marking an event done replaces only the notifications that held it', async () => {
  const { services, store } = await startProStore();
  services.reminders.scheduledIds = [];

  await markEventDone(store, report);
  await waitForReconcilers(services);

  expect(services.reminders.cancelledIds).toHaveLength(4);
  expect(services.reminders.scheduledIds).toHaveLength(4);
});

test('a relaunch with nothing changed schedules and cancels nothing', async () => {
  const { services } = await startProStore();
  services.reminders.scheduledIds = [];

  await startStore(services);

  expect(services.reminders.scheduledIds).toEqual([]);
  expect(services.reminders.cancelledIds).toEqual([]);
});

test('the window refills on foreground', async () => {
  const { services } = await startProStore();
  services.clock.setNow(createInstant('2027-03-01'));
  expect(services.reminders.getPendingNotifications().length).toBeLessThan(40);

  await enterForeground(services);

  expect(services.reminders.getPendingNotifications()).toHaveLength(50);
});

test('the notifications follow the language', async () => {
  const { services, store } = await startProStore();

  await setLanguage(store, 'ja');
  await waitForReconcilers(services);

  const [notification] = services.reminders.getPendingNotifications();
  expect(notification?.title).toMatch(/件の期限/);
});

test('an expired subscription cancels every reminder, and renewal restores them', async () => {
  const { services } = await startProStore();
  const notifications = services.reminders.getPendingNotifications();

  await setSubscribed(services, false);
  expect(services.reminders.getPendingNotifications()).toEqual([]);

  await setSubscribed(services, true);
  expect(services.reminders.getPendingNotifications()).toEqual(notifications);
});

test('a refreshed table that makes 2027-05-31 a holiday moves the due date, reminders and entry, and keeps the memo', async () => {
  const { services, store } = await startProStore({
    settings: { calendarSync: true, reminderOffsets: [1] },
  });
  const finalReturn = getEvent(company, 'corporate_final', '2026-04..2027-03');
  await saveMemo(store, finalReturn, 'Ask the accountant');
  services.holidaySource.fileContent = JSON.stringify(
    buildFileWithHolidays(['2027-05-31'], '2027-01-12'),
  );

  services.clock.setNow(createInstant('2027-01-12'));
  await enterForeground(services);

  const notification = services.reminders
    .getPendingNotifications()
    .find(({ reminders }) =>
      reminders.some(({ eventId }) => eventId === finalReturn.id),
    );
  expect(notification?.fireAt).toEqual(createInstant('2027-05-31', '09:00'));
  expect(listEventEntries(services, finalReturn)).toMatchObject([
    { date: '2027-06-01' },
  ]);
  expect(findEvent(store.state.getState().data, finalReturn.id)).toMatchObject({
    due: '2027-06-01',
    memo: 'Ask the accountant',
  });
});

describe('scheduling of runs', () => {
  test('no device call is made until the change has been published', async () => {
    const { services, store } = await startProStore();

    await markEventDone(store, report);
    await runAndFlush();

    expect(services.reminders.cancelledIds).toEqual([]);
  });

  test('entering the background starts a scheduled run at once', async () => {
    const { services, store } = await startProStore();
    await markEventDone(store, report);

    await runAndFlush(() => services.lifecycle.enterBackground());

    expect(listPendingOffsets(services, report)).toEqual([]);
  });

  test('a memo starts no run', async () => {
    const { services, store } = await startProStore();
    services.reminders.faults.setMode('hang');

    await saveMemo(store, report, 'Receipt 12');
    await waitForReconcilers(services);

    expect(services.reminders.faults.hungCallCount).toBe(0);
  });

  test('a failed run is retried at midnight', async () => {
    const services = await createProServices();
    services.reminders.faults.setMode('fail');
    await startStore(services);
    services.reminders.faults.setMode('succeed');

    await advanceClock(services, millisecondsInDay);

    expect(services.reminders.getPendingNotifications()).toHaveLength(50);
  });

  test('a hung scheduler blocks neither a tick, the calendar nor the widget', async () => {
    const { services, store } = await startProStore({
      settings: { calendarSync: true },
    });
    const payment = getEvent(company, 'withholding_monthly', '2026-12');
    services.reminders.faults.setMode('hang');

    await markEventDone(store, payment);
    await waitForReconcilers(services);

    expect(listEventEntries(services, payment)).toEqual([]);
    expect(services.widgetStore.writeCount).toBe(2);
  });

  test('a notification that is scheduled after its timeout is cancelled if it is out of date', async () => {
    const services = await createProServices({
      settings: { reminderOffsets: [14] },
    });
    services.reminders.faults.setMode('hang', 'scheduleReminder');
    const store = await startStore(services);
    await advanceClock(services, DEVICE_TIMEOUT_MS);
    services.reminders.faults.setMode('succeed');
    await markEventDone(store, report);
    await waitForReconcilers(services);

    await runAndFlush(() => services.reminders.faults.completeHungCalls());

    expect(listPendingOffsets(services, report)).toEqual([]);
  });
});
