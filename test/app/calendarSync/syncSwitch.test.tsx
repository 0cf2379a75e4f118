import { screen } from '@testing-library/react-native';
import { ProRequiredError } from '../../../src/store/access';
import { enableCalendarSync } from '../../../src/store/actions/calendarActions';
import {
  DEVICE_TIMEOUT_MS,
  PROGRESS_INTERVAL_MS,
} from '../../../src/store/reconcilers/reconciler';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  createProServices,
  enterForeground,
  launchAndReconcile,
  startProStore,
  waitForReconcilers,
} from '../../reconcilerSetup';
import {
  advanceClock,
  pressControl,
  runAndFlush,
  type AppOptions,
} from '../../renderApp';

const name = /^Sync to calendar/;
const SYNC_ON = { settings: { calendarSync: true } };

async function openSettings(
  platform: FakeServices['platform'],
  options?: AppOptions,
) {
  const services = await createProServices(options);
  services.platform = platform;
  await launchAndReconcile(services);
  await pressControl('Settings');
  return services;
}

function getSwitch() {
  return screen.getByRole('switch', { name });
}

test('an iPhone writes nothing until the user has confirmed that iCloud may store it', async () => {
  const services = await openSettings('ios');

  await pressControl(name, 'switch');
  expect(screen.getByText(/stored in iCloud/)).toBeOnTheScreen();
  expect(services.calendar.calendars.size).toBe(0);

  await pressControl('Start syncing');
  expect(getSwitch()).toBeChecked();
  expect(services.calendar.getEntries()).not.toEqual([]);
});

test('the first sync shows its progress', async () => {
  const services = await openSettings('android');
  services.calendar.faults.setMode('hang', 'upsertEvent');

  await pressControl(name, 'switch');
  await advanceClock(services, PROGRESS_INTERVAL_MS);
  await runAndFlush(() => services.calendar.faults.completeHungCalls());

  expect(
    screen.getByRole('progressbar', { name: /^Adding deadlines: 1 of \d+$/ }),
  ).toBeOnTheScreen();
});

test.each(['requestPermission', 'ensureAppCalendar', 'upsertEvent'] as const)(
  'the switch reverts and no calendar remains when %s throws',
  async method => {
    const services = await openSettings('android');
    services.calendar.faults.setMode('fail', method);

    await pressControl(name, 'switch');
    await waitForReconcilers(services);

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/couldn't be synced/)).toBeOnTheScreen();
    expect(services.calendar.calendars.size).toBe(0);
  },
);

test('a first sync that times out stays on, and the next sync completes it', async () => {
  const services = await openSettings('android');
  services.calendar.faults.setMode('hang', 'upsertEvent');
  await pressControl(name, 'switch');
  services.calendar.faults.setMode('succeed');

  await advanceClock(services, DEVICE_TIMEOUT_MS);

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/slow to respond/)).toBeOnTheScreen();
  expect(services.calendar.getEntries()).not.toEqual([]);
});

test('turning the sync off removes the calendar', async () => {
  const services = await openSettings('ios', SYNC_ON);

  await pressControl(name, 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(services.calendar.calendars.size).toBe(0);
});

test('the sync can be turned off without permission, and the entries go once it returns', async () => {
  const services = await openSettings('ios', SYNC_ON);
  services.calendar.permissionState = 'denied';

  await pressControl(name, 'switch');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/couldn't be removed yet/)).toBeOnTheScreen();

  services.calendar.permissionState = 'granted';
  await enterForeground(services);
  expect(services.calendar.calendars.size).toBe(0);
});

test('a sync that was restored on a new iPhone asks for confirmation and permission', async () => {
  const services = await createProServices(SYNC_ON);
  services.calendar.permissionState = 'undetermined';
  await launchAndReconcile(services);
  await pressControl('Settings');

  await pressControl('Allow access');
  await pressControl('Start syncing');

  expect(screen.queryByText('Calendar sync is paused')).toBeNull();
  expect(services.calendar.getEntries()).not.toEqual([]);
});

test('a free user gets the Paywall, and the sync starts after the purchase', async () => {
  const services = await openSettings('android', { isPro: false });

  await pressControl(name);
  await pressControl(/¥/);

  expect(getSwitch()).toBeChecked();
  expect(services.calendar.getEntries()).not.toEqual([]);
});

test('enableCalendarSync refuses a free user', async () => {
  const { store } = await startProStore({ isPro: false });

  await expect(enableCalendarSync(store)).rejects.toThrow(ProRequiredError);
});
