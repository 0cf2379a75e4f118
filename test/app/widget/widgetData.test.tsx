import { screen } from '@testing-library/react-native';
import { addDays } from '../../../src/domain/dates/isoDate';
import {
  createEventUrl,
  HOME_URL,
  PAYWALL_URL,
} from '../../../src/domain/links/appLinks';
import type { CompanyData } from '../../../src/domain/company/companyData';
import type { RuleKey } from '../../../src/domain/rules/ruleKeys';
import {
  deleteCompany,
  editCompany,
} from '../../../src/store/actions/companyActions';
import { markEventDone } from '../../../src/store/actions/eventActions';
import { setLanguage } from '../../../src/store/actions/settingsActions';
import { DEVICE_TIMEOUT_MS } from '../../../src/store/reconcilers/reconciler';
import { buildCompanyData, getEvent, TODAY } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  buildCompanyWithPrivateText,
  createProServices,
  enterForeground,
  renderProApp,
  setSubscribed,
  startProStore,
  startStore,
  waitForReconcilers,
} from '../../reconcilerSetup';
import {
  advanceClock,
  pressControl,
  runAndFlush,
  type AppOptions,
} from '../../renderApp';

const company = buildCompanyData();
// Due on 2027-01-12.
const payment = getEvent(company, 'withholding_monthly', '2026-12');

async function getSnapshot(options: AppOptions, date = TODAY) {
  const { services } = await startProStore(options);
  return services.widgetStore.getSnapshot(date);
}

function getFirstEvent({ widgetStore }: FakeServices) {
  return widgetStore.getSnapshot(TODAY)?.events[0];
}

test('there is one snapshot for each of 60 days from today', async () => {
  const { services } = await startProStore();

  expect(
    services.widgetStore.getData()?.snapshots.map(({ date }) => date),
  ).toEqual(Array.from({ length: 60 }, (_, index) => addDays(TODAY, index)));
});

test('a snapshot holds the next three events as finished text', async () => {
  const snapshot = await getSnapshot({ language: 'ja' });

  expect(snapshot).toMatchObject({
    state: 'events',
    heading: 'これからの期限',
    sharedCompany: 'Sample KK',
    message: '',
    url: HOME_URL,
  });
  expect(snapshot?.events).toHaveLength(3);
  expect(snapshot?.events[0]).toEqual({
    title: '源泉所得税の納付',
    company: 'Sample KK',
    shortDate: '1/12',
    longDate: '1月12日（火）',
    countdown: 'あと1日',
    countdownPrefix: 'あと',
    countdownNumber: '1',
    countdownSuffix: '日',
    tone: 'soon',
    category: 'withholding',
    url: createEventUrl(payment.id),
  });
});

test.each([
  ['2027-01-11', 'D-', '1', '', 'soon'],
  ['2027-01-12', '', 'Today', '', 'soon'],
  ['2027-01-14', 'Overdue ', '2', ' days', 'overdue'],
])(
  'on %s the countdown is "%s", "%s", "%s" with the tone %s',
  async (date, countdownPrefix, countdownNumber, countdownSuffix, tone) => {
    const snapshot = await getSnapshot({}, date);

    expect(snapshot?.events[0]).toMatchObject({
      countdownPrefix,
      countdownNumber,
      countdownSuffix,
      tone,
    });
  },
);

describe('a deadline that is not statutory', () => {
  /** The snapshot of the day after the only open event, of `ruleKey`, was due. */
  function getSnapshotAfterDue(ruleKey: RuleKey) {
    const event = { ...payment, ruleKey, period: '2026' };
    const data: CompanyData = { ...company, events: [event] };
    return getSnapshot({ companies: [data] }, addDays(event.due, 1));
  }

  test('is labelled and past its target, not overdue, if it is advisory', async () => {
    const snapshot = await getSnapshotAfterDue('social_rate_review');

    expect(snapshot?.events).toMatchObject([
      {
        title: expect.stringMatching(/ \(Target\)$/),
        countdownNumber: 'Past target',
        tone: 'soon',
      },
    ]);
  });

  test('leaves once it has closed if it is optional', async () => {
    const snapshot = await getSnapshotAfterDue('consumption_election');

    expect(snapshot?.events).toEqual([]);
  });
});

test('events of several companies have no shared company', async () => {
  const snapshot = await getSnapshot({
    companies: [company, buildCompanyData({ id: 'company-2', name: 'B KK' })],
  });

  expect(snapshot?.sharedCompany).toBe('');
  expect(snapshot?.events.map(event => event.company)).toContain('B KK');
});

test.each([
  { state: 'locked', options: { isPro: false }, url: PAYWALL_URL },
  { state: 'noCompany', options: { companies: [] }, url: HOME_URL },
  {
    state: 'nothingDue',
    options: { companies: [buildCompanyData({ doneBefore: '2099-01-01' })] },
    url: HOME_URL,
  },
])('the $state state has a message and opens $url', async testCase => {
  expect(await getSnapshot(testCase.options)).toMatchObject({
    state: testCase.state,
    url: testCase.url,
    message: expect.stringMatching(/\w/),
    sharedCompany: '',
    events: [],
  });
});

test("the data holds no memo and no person's name", async () => {
  const { services } = await startProStore({
    companies: [buildCompanyWithPrivateText()],
  });

  expect(services.widgetStore.json).toContain('hire-1');
  expect(services.widgetStore.json).not.toMatch(/secret|佐藤/);
});

describe('the data follows', () => {
  test('a tick', async () => {
    const { services, store } = await startProStore();

    await markEventDone(store, payment);
    await waitForReconcilers(services);

    expect(getFirstEvent(services)?.title).toBe('Resident tax payment');
  });

  test('an edit', async () => {
    const { services, store } = await startProStore();

    await editCompany(store, company.company.id, {
      details: { name: 'Renamed KK' },
      profileChanges: {},
      effectiveFrom: TODAY,
    });
    await waitForReconcilers(services);

    expect(getFirstEvent(services)?.company).toBe('Renamed KK');
  });

  test('a deletion', async () => {
    const { services, store } = await startProStore();

    await deleteCompany(store, company.company.id);
    await waitForReconcilers(services);

    expect(services.widgetStore.getSnapshot(TODAY)?.state).toBe('noCompany');
  });

  test('the language', async () => {
    const { services, store } = await startProStore();

    await setLanguage(store, 'ja');
    await waitForReconcilers(services);

    expect(getFirstEvent(services)?.countdown).toBe('あと1日');
  });

  test('an expired subscription', async () => {
    const { services } = await startProStore();

    await setSubscribed(services, false);

    expect(services.widgetStore.getSnapshot(TODAY)?.state).toBe('locked');
  });
});

test('a document that changed behind the app is repaired on foreground', async () => {
  const { services } = await startProStore();
  const expectedJson = services.widgetStore.json;
  services.widgetStore.json = '{}';

  await enterForeground(services);

  expect(services.widgetStore.json).toBe(expectedJson);
});

test('an old write that completes after its timeout is replaced', async () => {
  const services = await createProServices();
  services.widgetStore.faults.setMode('hang');
  const store = await startStore(services);
  await advanceClock(services, DEVICE_TIMEOUT_MS);
  services.widgetStore.faults.setMode('succeed');
  await markEventDone(store, payment);
  await waitForReconcilers(services);

  await runAndFlush(() => services.widgetStore.faults.completeHungCalls());

  expect(getFirstEvent(services)?.title).toBe('Resident tax payment');
});

test('Settings explains how to add the widget', async () => {
  await renderProApp();
  await pressControl('Settings');

  await pressControl(/^Home screen widget/);

  expect(screen.getByText(/then Add Widget/)).toBeOnTheScreen();
});
