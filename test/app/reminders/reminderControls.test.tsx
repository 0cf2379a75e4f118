import { screen } from '@testing-library/react-native';
import { ProRequiredError } from '../../../src/store/access';
import {
  setDefaultReminder,
  setNotifyHour,
} from '../../../src/store/actions/reminderActions';
import { DEVICE_TIMEOUT_MS } from '../../../src/store/reconcilers/reconciler';
import { findEvent } from '../../../src/store/selectors';
import { buildCompanyData, getEvent } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  createProServices,
  enterForeground,
  launchAndReconcile,
  listPendingOffsets,
  openEventDetail,
  renderProApp,
  setUpJapanTimeZone,
  startProStore,
} from '../../reconcilerSetup';
import { advanceClock, pressControl, readSavedData } from '../../renderApp';

setUpJapanTimeZone();

const company = buildCompanyData();
const report = getEvent(company, 'statutory_reports', '2026');

function getChip(name: string) {
  return screen.getByRole('checkbox', { name });
}

async function readSavedOffsets(services: FakeServices) {
  return findEvent(await readSavedData(services), report.id)?.reminderOffsets;
}

describe('Event detail', () => {
  async function openWithRemindersOff() {
    const services = await renderProApp({ settings: { reminderOffsets: [] } });
    await openEventDetail(services, report);
    return services;
  }

  test('turning an offset off affects only that event', async () => {
    const services = await renderProApp();
    await openEventDetail(services, report);

    await pressControl('D-7', 'checkbox');

    const otherEvent = getEvent(company, 'salary_payment_report', '2026');
    expect(listPendingOffsets(services, report)).toEqual([14, 3, 1]);
    expect(listPendingOffsets(services, otherEvent)).toEqual([14, 7, 3, 1]);
  });

  test('turning a reminder on asks for permission the first time', async () => {
    const services = await openWithRemindersOff();
    services.reminders.permissionState = 'undetermined';

    await pressControl('D-7', 'checkbox');

    expect(services.reminders.permissionRequestCount).toBe(1);
    expect(listPendingOffsets(services, report)).toEqual([7]);
  });

  test('without permission nothing is saved, and the link to the system settings appears', async () => {
    const services = await openWithRemindersOff();
    services.reminders.permissionState = 'denied';

    await pressControl('D-7', 'checkbox');
    await pressControl("Open the phone's settings");

    expect(getChip('D-7')).not.toBeChecked();
    expect(await readSavedOffsets(services)).toBeNull();
    expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  test.each(['requestPermission', 'scheduleReminder'] as const)(
    'the toggle reverts when %s throws',
    async method => {
      const services = await openWithRemindersOff();
      services.reminders.permissionState = 'undetermined';
      services.reminders.faults.setMode('fail', method);

      await pressControl('D-7', 'checkbox');

      expect(getChip('D-7')).not.toBeChecked();
      expect(await readSavedOffsets(services)).toBeNull();
      expect(screen.getByText(/couldn't be changed/)).toBeOnTheScreen();
    },
  );

  test('the toggle waits for a hung scheduler, and reverts at the timeout', async () => {
    const services = await openWithRemindersOff();
    services.reminders.faults.setMode('hang', 'scheduleReminder');

    await pressControl('D-7', 'checkbox');
    expect(getChip('D-7')).toBeChecked();

    await advanceClock(services, DEVICE_TIMEOUT_MS);
    expect(getChip('D-7')).not.toBeChecked();
  });

  test('an event whose reminder times have all passed says so', async () => {
    const services = await renderProApp();

    await openEventDetail(
      services,
      getEvent(company, 'withholding_monthly', '2026-12'),
    );

    expect(getChip('D-1')).toBeDisabled();
    expect(screen.getByText(/time has passed/)).toBeOnTheScreen();
  });

  test("a free user's toggle opens the Paywall, and a purchase starts the reminders", async () => {
    const services = await renderProApp({ isPro: false });
    await openEventDetail(services, report);

    await pressControl('D-7', 'checkbox');
    await pressControl(/¥/);

    expect(listPendingOffsets(services, report)).toEqual([14, 7, 3, 1]);
  });
});

describe('Settings', () => {
  test('a default offset applies to every event', async () => {
    const services = await renderProApp();
    await pressControl('Settings');

    await pressControl('D-14', 'checkbox');

    expect(listPendingOffsets(services, report)).toEqual([7, 3, 1]);
  });

  test.each(['ios', 'android'] as const)(
    'the chosen hour moves every notification on %s',
    async platform => {
      const services = await createProServices();
      services.platform = platform;
      await launchAndReconcile(services);
      await pressControl('Settings');

      await pressControl(/^Reminder time/);
      await pressControl('18:00', 'radio');
      if (platform === 'ios') {
        await pressControl('Save');
      }

      const hours = services.reminders
        .getPendingNotifications()
        .map(({ fireAt }) => fireAt.getHours());
      expect(new Set(hours)).toEqual(new Set([18]));
      expect(screen.queryByRole('radio')).toBeNull();
    },
  );

  test('"Notifications are off" is rechecked on foreground', async () => {
    const services = await createProServices();
    services.reminders.permissionState = 'denied';
    await launchAndReconcile(services);
    await pressControl('Settings');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    services.reminders.permissionState = 'granted';
    await enterForeground(services);

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(listPendingOffsets(services, report)).toEqual([14, 7, 3, 1]);
  });

  test('a Pro user who was never asked is offered the prompt, not shown it at launch', async () => {
    const services = await createProServices();
    services.reminders.permissionState = 'undetermined';
    await launchAndReconcile(services);
    await pressControl('Settings');
    expect(services.reminders.permissionRequestCount).toBe(0);

    await pressControl('Allow notifications');

    expect(listPendingOffsets(services, report)).toEqual([14, 7, 3, 1]);
  });

  test('a failed run is shown and can be retried', async () => {
    const services = await createProServices();
    services.reminders.faults.setMode('fail', 'scheduleReminder');
    await launchAndReconcile(services);
    await pressControl('Settings');
    services.reminders.faults.setMode('succeed');

    await pressControl('Try again');

    expect(screen.queryByText("Reminders aren't up to date")).toBeNull();
    expect(listPendingOffsets(services, report)).toEqual([14, 7, 3, 1]);
  });
});

test('the reminder actions refuse a free user', async () => {
  const { store } = await startProStore({ isPro: false });

  await expect(setDefaultReminder(store, 7, false)).rejects.toThrow(
    ProRequiredError,
  );
  await expect(setNotifyHour(store, 8)).rejects.toThrow(ProRequiredError);
});
