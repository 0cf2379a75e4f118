import { screen } from '@testing-library/react-native';
import { formatIsoDate } from '../../../src/domain/dates/isoDate';
import {
  createHolidaySource,
  HOLIDAY_DOWNLOAD_TIMEOUT_MS,
  MAX_HOLIDAY_FILE_BYTES,
} from '../../../src/services/createHolidaySource';
import { createAppStore } from '../../../src/store/appStore';
import { refreshHolidayFile } from '../../../src/store/actions/holidayActions';
import { buildCompanyData, getEvent, withEventFields } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  listEventEntries,
  renderProApp,
  waitForReconcilers,
} from '../../reconcilerSetup';
import {
  advanceClock,
  createTestServices,
  launchApp,
  readSavedData,
  restartApp,
  resumeOn,
  runAndFlush,
} from '../../renderApp';
import { buildFileWithHolidays, PUBLISHED_ON } from './holidayFiles';

const NEXT_DAY = '2027-02-02';
const FILE_WITH_31_MAY = buildFileWithHolidays(['2027-05-31']);
const VALID_JSON = JSON.stringify(FILE_WITH_31_MAY);

const companyData = buildCompanyData({ today: PUBLISHED_ON });
const finalReturn = getEvent(
  companyData,
  'corporate_final',
  '2026-04..2027-03',
);

async function createServices(fileContent: string | null) {
  const services = await createTestServices({
    today: PUBLISHED_ON,
    companies: [withEventFields(companyData, finalReturn.id, { memo: 'Bank' })],
  });
  services.holidaySource.fileContent = fileContent;
  return services;
}

async function launchWithFile(fileContent: string | null) {
  const services = await createServices(fileContent);
  await launchApp(services);
  return services;
}

/** Routes the fake's download through the real source, which receives `response`. */
function serveResponse(services: FakeServices, response: Promise<Response>) {
  services.holidaySource.downloadHolidayFile = createHolidaySource({
    url: '/holidays.json',
    fetch: () => response,
    clock: services.clock,
  }).downloadHolidayFile;
}

function expectFinalReturnOn(dateText: string) {
  const name = new RegExp(
    `^Final returns, Corporate, Corporate tax .*, ${dateText} 2027$`,
  );
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

/** Launches with Pro, reminders and calendar sync, before any file is published. */
function launchSyncedApp() {
  return renderProApp({
    today: PUBLISHED_ON,
    settings: { calendarSync: true },
  });
}

async function publishFileOnNextDay(services: FakeServices) {
  services.holidaySource.fileContent = VALID_JSON;
  await resumeOn(services, NEXT_DAY);
  await waitForReconcilers(services);
}

function listReminderDates({ reminders }: FakeServices) {
  return reminders
    .getPendingNotifications()
    .filter(notification =>
      notification.reminders.some(({ eventId }) => eventId === finalReturn.id),
    )
    .map(({ fireAt }) => formatIsoDate(fireAt));
}

function listEntryDates(services: FakeServices) {
  return listEventEntries(services, finalReturn).map(({ date }) => date);
}

describe('a refreshed table that makes 2027-05-31 a holiday', () => {
  test('moves the due date and keeps the memo', async () => {
    const services = await launchWithFile(VALID_JSON);

    const { companies } = await readSavedData(services);
    expectFinalReturnOn('Tue 1 Jun');
    expect(companies[0]?.events).toContainEqual(
      expect.objectContaining({
        id: finalReturn.id,
        originalDue: '2027-05-31',
        due: '2027-06-01',
        memo: 'Bank',
      }),
    );
  });

  test('moves the reminders', async () => {
    const services = await launchSyncedApp();
    expect(listReminderDates(services).at(-1)).toBe('2027-05-30');

    await publishFileOnNextDay(services);

    expect(listReminderDates(services)).toEqual([
      '2027-05-02',
      '2027-05-18',
      '2027-05-25',
      '2027-05-29',
      '2027-05-31',
    ]);
  });

  test('moves the calendar entry', async () => {
    const services = await launchSyncedApp();
    expect(listEntryDates(services)).toEqual(['2027-05-31']);

    await publishFileOnNextDay(services);

    expect(listEntryDates(services)).toEqual(['2027-06-01']);
  });

  test('still applies after an offline restart', async () => {
    const services = await launchWithFile(VALID_JSON);
    services.connectivity.isOnline = false;

    await restartApp(services);

    expectFinalReturnOn('Tue 1 Jun');
  });

  test('is corrected by a newer file', async () => {
    const services = await launchWithFile(VALID_JSON);
    services.holidaySource.fileContent = JSON.stringify(
      buildFileWithHolidays([], NEXT_DAY),
    );

    await resumeOn(services, NEXT_DAY);

    expectFinalReturnOn('Mon 31 May');
  });

  test('is not replaced by an older file', async () => {
    const services = await launchWithFile(VALID_JSON);
    services.holidaySource.fileContent = JSON.stringify(
      buildFileWithHolidays([], '2027-01-31'),
    );

    await resumeOn(services, NEXT_DAY);

    expectFinalReturnOn('Tue 1 Jun');
  });
});

describe('the request', () => {
  test('is not repeated on the same day, even after a failure', async () => {
    const services = await launchWithFile(null);

    await resumeOn(services, PUBLISHED_ON);
    await restartApp(services);

    expect(services.holidaySource.requestCount).toBe(1);
  });

  test('is made once for two overlapping checks', async () => {
    const services = await createServices(VALID_JSON);
    const store = createAppStore(services, await readSavedData(services));

    await Promise.all([refreshHolidayFile(store), refreshHolidayFile(store)]);

    expect(services.holidaySource.requestCount).toBe(1);
  });

  test('waits until the phone is online', async () => {
    const services = await createServices(VALID_JSON);
    services.connectivity.isOnline = false;
    await launchApp(services);
    expect(services.holidaySource.requestCount).toBe(0);

    services.connectivity.isOnline = true;
    await resumeOn(services, PUBLISHED_ON);

    expect(services.holidaySource.requestCount).toBe(1);
  });

  test('is skipped while the publisher has no URL', async () => {
    const services = await createServices(VALID_JSON);
    const data = await readSavedData(services);
    const store = createAppStore({ ...services, holidaySource: null }, data);

    await refreshHolidayFile(store);

    expect((await readSavedData(services)).device).toEqual(data.device);
  });
});

describe('the bundled table stays, without an error, after a file that', () => {
  function expectBundledTable() {
    expectFinalReturnOn('Mon 31 May');
    expect(screen.queryByText(/couldn't/)).toBeNull();
  }

  test.each([
    ['is not JSON', '<html>Sign in to Wi-Fi</html>'],
    [
      'is older than the bundled table',
      JSON.stringify({ ...FILE_WITH_31_MAY, publishedOn: '2026-12-01' }),
    ],
    [
      'has a year without holidays',
      JSON.stringify({ ...FILE_WITH_31_MAY, endDate: '2028-12-31' }),
    ],
  ])('%s', async (_, fileContent) => {
    await launchWithFile(fileContent);

    expectBundledTable();
  });

  test('is oversized', async () => {
    const services = await createServices(null);
    const body = VALID_JSON.padEnd(MAX_HOLIDAY_FILE_BYTES + 1);
    const headers = { 'Content-Length': String(body.length) };
    serveResponse(services, Promise.resolve(new Response(body, { headers })));

    await launchApp(services);

    expectBundledTable();
  });

  test('arrives after the timeout', async () => {
    const services = await createServices(null);
    let resolveResponse: (response: Response) => void = () => {};
    const response = new Promise<Response>(resolve => {
      resolveResponse = resolve;
    });
    serveResponse(services, response);
    await launchApp(services);

    await advanceClock(services, HOLIDAY_DOWNLOAD_TIMEOUT_MS);
    await runAndFlush(() => resolveResponse(new Response(VALID_JSON)));

    expectBundledTable();
  });
});
