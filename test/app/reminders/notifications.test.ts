import { addDays } from '../../../src/domain/dates/isoDate';
import { getJapanDate } from '../../../src/domain/dates/japanTime';
import { REMINDER_OFFSETS } from '../../../src/domain/events/taxEvent';
import { createEventUrl, HOME_URL } from '../../../src/domain/links/appLinks';
import { markEventDone } from '../../../src/store/actions/eventActions';
import {
  buildCompanyData,
  createInstant,
  getEvent,
  TODAY,
  withEventFields,
} from '../../builders';
import {
  buildCompanyWithPrivateText,
  listPendingOffsets,
  setUpJapanTimeZone,
  startProStore,
  waitForReconcilers,
} from '../../reconcilerSetup';
import type { AppOptions } from '../../renderApp';
import { setTimeZone } from '../../setTimeZone';

setUpJapanTimeZone();

const company = buildCompanyData();
// Due on 2027-02-01.
const report = getEvent(company, 'statutory_reports', '2026');

async function listNotifications(options: AppOptions) {
  const { services } = await startProStore(options);
  return services.reminders.getPendingNotifications();
}

/** The only reminder is the 3-day one of `report`. */
const SINGLE_REMINDER: AppOptions = {
  companies: [withEventFields(company, report.id, { reminderOffsets: [3] })],
  settings: { reminderOffsets: [] },
};

describe('a single reminder', () => {
  test.each([
    {
      language: 'en',
      title: 'Statutory payment reports · 2026 pay',
      body: 'Due Mon 1 Feb (D-3)\nSample KK',
    },
    {
      language: 'ja',
      title: '法定調書の提出・2026年分',
      body: '2/1（月）まで・あと3日\nSample KK',
    },
  ] as const)(
    'names the deadline, its date and the company in $language',
    async ({ language, title, body }) => {
      expect(
        await listNotifications({ ...SINGLE_REMINDER, language }),
      ).toMatchObject([{ title, body }]);
    },
  );

  test('opens its event', async () => {
    expect(await listNotifications(SINGLE_REMINDER)).toMatchObject([
      { url: createEventUrl(report.id) },
    ]);
  });

  test.each([
    ['Asia/Tokyo', '2027-01-29T09:00:00+09:00'],
    ['America/Los_Angeles', '2027-01-29T09:00:00-08:00'],
  ])("fires at the phone's own 9:00 in %s", async (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(await listNotifications(SINGLE_REMINDER)).toMatchObject([
      { fireAt: new Date(expected) },
    ]);
  });

  test('counts the days from the date in Japan', async () => {
    setTimeZone('America/Los_Angeles');

    const [notification] = await listNotifications(SINGLE_REMINDER);

    expect(notification?.body).toContain('(D-2)');
  });
});

describe('reminders that fire together', () => {
  const companies = ['A', 'B', 'C'].map(name => {
    const data = buildCompanyData({ id: name, name: `${name} KK` });
    const { id } = getEvent(data, 'statutory_reports', '2026');
    return withEventFields(data, id, { reminderOffsets: [3] });
  });
  const options = { companies, settings: { reminderOffsets: [] } };

  test('share one notification that names the companies and opens Home', async () => {
    expect(await listNotifications(options)).toMatchObject([
      {
        title: '3 deadlines: A KK, B KK, C KK',
        body: 'Due Mon 1 Feb (D-3)\nStatutory payment reports · A KK, B KK, C KK',
        url: HOME_URL,
      },
    ]);
  });

  test('keep the other two when one of three is marked done', async () => {
    const { services, store } = await startProStore(options);
    const reports = companies.map(data =>
      getEvent(data, 'statutory_reports', '2026'),
    );

    for (const doneEvent of reports.slice(0, 1)) {
      await markEventDone(store, doneEvent);
    }
    await waitForReconcilers(services);

    expect(services.reminders.getPendingNotifications()).toMatchObject([
      {
        title: '2 deadlines: B KK, C KK',
        reminders: reports.slice(1).map(({ id }) => ({ eventId: id })),
      },
    ]);
  });
});

test("a notification holds no memo and no person's name", async () => {
  const notifications = await listNotifications({
    companies: [buildCompanyWithPrivateText()],
  });

  expect(JSON.stringify(notifications)).toContain('hire-1');
  expect(JSON.stringify(notifications)).not.toMatch(/secret|佐藤/);
});

test('a backfilled event gets no reminder', async () => {
  const { services } = await startProStore({
    companies: [withEventFields(company, report.id, { isBackfilled: true })],
  });

  expect(listPendingOffsets(services, report)).toEqual([]);
});

test.each(['2027-01-31', '2027-02-01', '2027-02-02'])(
  'on %s at 9:41, an event due on 2027-02-01 has no reminder left and later ones keep theirs',
  async today => {
    const { services } = await startProStore({ today, companies: [company] });

    expect(listPendingOffsets(services, report)).toEqual([]);
    expect(services.reminders.getPendingNotifications()).toHaveLength(50);
  },
);

test('the last of 50 notifications asks the user to open the app', async () => {
  const notifications = await listNotifications({ today: TODAY });

  expect(notifications.findIndex(({ title }) => /^Open/.test(title))).toBe(49);
  expect(notifications).toHaveLength(50);
});

describe.each([
  [3, 6, 9, 11, 12],
  [1, 2, 4, 5, 7],
  [8, 10, 12, 2, 3],
])('five companies with year-ends %i, %i, %i, %i and %i', (...months) => {
  const startDates = Array.from(
    { length: 12 },
    (_, index) => `2027-${String(index + 1).padStart(2, '0')}-01`,
  );

  test.each(startDates)(
    'get every reminder for 90 days from %s without the app being opened',
    async today => {
      const companies = months.map((yearEndMonth, index) =>
        buildCompanyData({
          today,
          id: `company-${index}`,
          yearEndMonth,
          hasEmployees: true,
          consumptionInterims: ([0, 1, 3, 11, 1] as const)[index],
          withholdingSpecial: index === 0,
          hasLabourInstalments: index === 1,
        }),
      );
      const { services } = await startProStore({ today, companies });
      const lastDate = addDays(today, 90);

      services.clock.setNow(createInstant(lastDate));

      const fired = services.reminders
        .getFiredNotifications()
        .flatMap(({ fireAt, reminders }) =>
          reminders.map(({ eventId }) => `${getJapanDate(fireAt)} ${eventId}`),
        );
      const expected = companies
        .flatMap(({ events }) => events.filter(({ due }) => due > today))
        .flatMap(({ id, due }) =>
          REMINDER_OFFSETS.map(offsetDays => addDays(due, -offsetDays))
            .filter(date => date > today && date <= lastDate)
            .map(date => `${date} ${id}`),
        );
      expect(fired.sort()).toEqual(expected.sort());
      expect(services.reminders.droppedIds).toEqual([]);
    },
  );
});
