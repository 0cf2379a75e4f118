import { createCalendarSync } from '../../../src/services/device/createCalendarSync';
import { editCompany } from '../../../src/store/actions/companyActions';
import {
  markEventDone,
  reopenEvent,
} from '../../../src/store/actions/eventActions';
import { createAppStore } from '../../../src/store/appStore';
import { DEVICE_TIMEOUT_MS } from '../../../src/store/reconcilers/reconciler';
import {
  buildCompanyData,
  getEvent,
  TODAY,
  withEventFields,
} from '../../builders';
import { FakeCalendarLibrary } from '../../fakes/libraries/FakeCalendarLibrary';
import {
  buildCompanyWithPrivateText,
  createProServices,
  enterForeground,
  listEventEntries,
  setSubscribed,
  setUpJapanTimeZone,
  startProStore,
  startStore,
  waitForReconcilers,
} from '../../reconcilerSetup';
import { advanceClock, readSavedData, runAndFlush } from '../../renderApp';

setUpJapanTimeZone();

const company = buildCompanyData();
const finalReturn = getEvent(company, 'corporate_final', '2026-04..2027-03');
const openEventCount = company.events.filter(({ due }) => due >= TODAY).length;
const SYNC_ON = { settings: { calendarSync: true } };

test('an entry has the title, period and company of its event, on the due date', async () => {
  const { services } = await startProStore(SYNC_ON);

  expect(listEventEntries(services, finalReturn)).toMatchObject([
    {
      title: 'Corporate tax return · FY Mar 2027 · Sample KK',
      date: '2027-05-31',
    },
  ]);
});

test('every open event of every company has an entry, and no backfilled one', async () => {
  const { services } = await startProStore({
    ...SYNC_ON,
    companies: [company, buildCompanyData({ id: 'company-2' })],
  });

  expect(services.calendar.getEntries()).toHaveLength(2 * openEventCount);
});

test("an entry holds no memo and no person's name", async () => {
  const { services } = await startProStore({
    ...SYNC_ON,
    companies: [buildCompanyWithPrivateText()],
  });

  const entries = JSON.stringify(services.calendar.getEntries());
  expect(entries).toContain('hire-1');
  expect(entries).not.toMatch(/secret|佐藤/);
});

test('an event beyond the range that the calendar lists gets no entry', async () => {
  const { services } = await startProStore({
    ...SYNC_ON,
    companies: [
      withEventFields(company, finalReturn.id, { due: '2035-05-31' }),
    ],
  });

  expect(listEventEntries(services, finalReturn)).toEqual([]);
});

test('marking an event done removes its entry, and reopening writes only that one again', async () => {
  const { services, store } = await startProStore(SYNC_ON);

  await markEventDone(store, finalReturn);
  await waitForReconcilers(services);
  expect(listEventEntries(services, finalReturn)).toEqual([]);

  await reopenEvent(store, finalReturn);
  await waitForReconcilers(services);
  expect(listEventEntries(services, finalReturn)).toHaveLength(1);
  expect(services.calendar.upsertCount).toBe(openEventCount + 1);
});

test('a rename updates the existing entry', async () => {
  const { services, store } = await startProStore(SYNC_ON);
  const [entry] = listEventEntries(services, finalReturn);

  await editCompany(store, company.company.id, {
    details: { name: 'Renamed KK' },
    profileChanges: {},
    effectiveFrom: TODAY,
  });
  await waitForReconcilers(services);

  expect(listEventEntries(services, finalReturn)).toEqual([
    { ...entry, title: expect.stringContaining('Renamed KK') },
  ]);
});

test('an entry that the user deleted returns at the next sync', async () => {
  const { services } = await startProStore(SYNC_ON);
  listEventEntries(services, finalReturn).forEach(({ calendarEventId }) =>
    services.calendar.deleteEntry(calendarEventId),
  );

  await enterForeground(services);

  expect(listEventEntries(services, finalReturn)).toHaveLength(1);
});

test('a calendar that the user deleted is created again at the next sync', async () => {
  const { services } = await startProStore(SYNC_ON);
  services.calendar.deleteCalendar();

  await enterForeground(services);

  const { appCalendarId } = (await readSavedData(services)).device;
  expect([...services.calendar.calendars.keys()]).toEqual([appCalendarId]);
  expect(services.calendar.getEntries()).toHaveLength(openEventCount);
});

test('an expired subscription removes the entries, and renewal restores them', async () => {
  const { services } = await startProStore(SYNC_ON);

  await setSubscribed(services, false);
  expect(services.calendar.calendars.size).toBe(0);

  await setSubscribed(services, true);
  expect(services.calendar.getEntries()).toHaveLength(openEventCount);
});

describe('a write that succeeds after its timeout', () => {
  async function timeOutFirstWrite() {
    const services = await createProServices(SYNC_ON);
    services.calendar.faults.setMode('hang', 'upsertEvent');
    await startStore(services);
    await advanceClock(services, DEVICE_TIMEOUT_MS);
    services.calendar.faults.setMode('succeed');
    return services;
  }

  test('is not repeated by the retry', async () => {
    const services = await timeOutFirstWrite();

    await runAndFlush(() => services.calendar.faults.completeHungCalls());
    await enterForeground(services);

    expect(services.calendar.upsertCount).toBe(openEventCount);
  });

  test('leaves no duplicate if the retry came first', async () => {
    const services = await timeOutFirstWrite();

    await enterForeground(services);
    await runAndFlush(() => services.calendar.faults.completeHungCalls());

    expect(services.calendar.getEntries()).toHaveLength(openEventCount);
  });
});

describe.each(['ios', 'android'] as const)('the %s adapter', platform => {
  test('holds the entry for 2027-05-31 on the 31st in Asia/Tokyo, and a second sync writes nothing', async () => {
    const services = await createProServices(SYNC_ON);
    const calendar = createCalendarSync({
      library: new FakeCalendarLibrary(platform),
      platform,
      clock: services.clock,
    });
    const store = createAppStore(
      { ...services, calendar },
      await readSavedData(services),
    );
    await calendar.requestPermission();
    await store.reconcilers.calendar.reconcile();
    const upsertEvent = jest.spyOn(calendar, 'upsertEvent');

    await store.reconcilers.calendar.reconcile();

    const { appCalendarId } = store.state.getState().data.device;
    expect(await calendar.listEntries(appCalendarId ?? '')).toContainEqual(
      expect.objectContaining({
        title: 'Corporate tax return · FY Mar 2027 · Sample KK',
        date: '2027-05-31',
      }),
    );
    expect(upsertEvent).not.toHaveBeenCalled();
  });
});
