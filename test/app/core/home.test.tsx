import { screen } from '@testing-library/react-native';
import { TOGGLE_SETTLE_MS } from '../../../src/store/actions/eventActions';
import { buildCompanyData, getEvent, TODAY } from '../../builders';
import {
  advanceClock,
  pressControl,
  readSavedData,
  renderApp,
  renderHome,
  restartApp,
} from '../../renderApp';

const DECEMBER_WITHHOLDING = /Withholding tax payment, Dec/;

test('Home lists eight open deadlines', async () => {
  await renderHome();

  expect(screen.getAllByRole('checkbox')).toHaveLength(8);
});

test('the header names the next due date and how many deadlines share it', async () => {
  await renderHome();

  expect(screen.getByText('Next deadline · 2 items')).toBeOnTheScreen();
  expect(screen.getByText('12 January (Tue)')).toBeOnTheScreen();
});

test('an overdue deadline shows how many days late it is', async () => {
  await renderApp({
    companies: [buildCompanyData({ setupDate: '2027-01-01' })],
  });

  expect(screen.getByText('Overdue 7 days')).toBeOnTheScreen();
});

test('the header counts the overdue deadlines', async () => {
  await renderApp({
    companies: [buildCompanyData({ setupDate: '2027-01-01' })],
  });

  expect(screen.getByText('Plus 1 overdue')).toBeOnTheScreen();
});

test('Japanese countdowns read あと1日', async () => {
  await renderApp({ language: 'ja', companies: [buildCompanyData()] });

  expect(
    screen.getByRole('button', {
      name: /^源泉所得税の納付, 1\/12（火）, 源泉所得税, 12月分, あと1日$/,
    }),
  ).toBeOnTheScreen();
});

test('under a filing extension the card shows the payment before the return', async () => {
  await renderApp({
    companies: [buildCompanyData({ hasFilingExtension: true })],
  });

  expect(
    screen.getByRole('button', {
      name: /Estimated corporate tax payment, Mon 31 May 2027/,
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: /Corporate tax return, Wed 30 Jun 2027/,
    }),
  ).toBeOnTheScreen();
});

test('with everything done, Home says so', async () => {
  await renderApp({
    companies: [buildCompanyData({ doneBefore: '2030-01-01' })],
  });

  expect(screen.getByText('Everything is done')).toBeOnTheScreen();
});

describe('ticking', () => {
  test('a ticked row leaves Home after it has settled', async () => {
    const services = await renderHome();

    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');
    expect(
      screen.getByRole('checkbox', { name: DECEMBER_WITHHOLDING }),
    ).toBeChecked();

    await advanceClock(services, TOGGLE_SETTLE_MS);
    expect(
      screen.queryByRole('checkbox', { name: DECEMBER_WITHHOLDING }),
    ).toBeNull();
  });

  test('a double tap counts once', async () => {
    await renderHome();

    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');
    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');

    expect(screen.getByText('1/50')).toBeOnTheScreen();
  });

  test('Undo reopens the deadline', async () => {
    await renderHome();
    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');

    await pressControl('Undo');

    expect(screen.getByText('0/50')).toBeOnTheScreen();
  });

  test('a tick survives a restart', async () => {
    const services = await renderHome();
    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');

    await restartApp(services);

    expect(screen.getByText('1/50')).toBeOnTheScreen();
  });

  test("a tick is one write of its own year's record", async () => {
    const services = await renderHome();
    services.storage.writes = [];

    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');

    expect(services.storage.writes).toEqual([['year:company-1:2026-04-01']]);
  });

  test('a failed write shows an error and leaves the deadline open', async () => {
    const services = await renderHome();
    services.storage.faults.setMode('fail');

    await pressControl(DECEMBER_WITHHOLDING, 'checkbox');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: DECEMBER_WITHHOLDING }),
    ).not.toBeChecked();
  });
});

describe('backfilled deadlines', () => {
  const CARD = /^36 deadlines passed before you started/;

  test('are counted on one card and are not overdue', async () => {
    await renderHome();

    expect(screen.getByRole('button', { name: CARD })).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue/)).toBeNull();
  });

  test('can be ticked all at once', async () => {
    await renderHome();
    await pressControl(CARD);

    await pressControl('Mark all 36 as done');
    await pressControl('Back to Home');

    expect(screen.queryByText(/passed before you started/)).toBeNull();
    expect(screen.getByText('33/50')).toBeOnTheScreen();
  });

  test('ticking all can be undone', async () => {
    await renderHome();
    await pressControl(CARD);
    await pressControl('Mark all 36 as done');

    await pressControl('Undo');

    expect(
      screen.getByRole('button', { name: 'Mark all 36 as done' }),
    ).toBeOnTheScreen();
  });

  test('one can be kept as really overdue', async () => {
    await renderHome();
    await pressControl(CARD);

    await pressControl('Not done, Social insurance premium, Nov');
    await pressControl('Back');

    expect(
      screen.getByRole('button', {
        name: /^Social insurance premium, Mon 4 Jan, Social, Nov, Overdue 7 days/,
      }),
    ).toBeOnTheScreen();
  });
});

describe('the yearly consumption tax question', () => {
  const CARD = /^A new fiscal year has begun/;

  function renderInNewYear() {
    const today = '2027-04-05';
    return renderApp({
      today,
      companies: [
        buildCompanyData({
          today,
          setupDate: TODAY,
          consumptionConfirmedOn: TODAY,
        }),
      ],
    });
  }

  test('is not asked in the setup year', async () => {
    await renderHome();

    expect(screen.queryByRole('button', { name: CARD })).toBeNull();
  });

  test('is asked once', async () => {
    const services = await renderInNewYear();
    await pressControl(CARD);

    await pressControl('Confirm');
    await restartApp(services);

    expect(screen.queryByRole('button', { name: CARD })).toBeNull();
  });

  test("becoming exempt on 5 April keeps last year's return and drops this year's", async () => {
    const services = await renderInNewYear();
    await pressControl(CARD);

    await pressControl('Exempt', 'radio');
    await pressControl('Confirm');

    expect(
      screen.getByRole('button', {
        name: /Consumption tax return, Mon 31 May 2027/,
      }),
    ).toBeOnTheScreen();
    const { companies } = await readSavedData(services);
    expect(() =>
      companies.map(data =>
        getEvent(data, 'consumption_final', '2027-04..2028-03'),
      ),
    ).toThrow('No event');
  });
});
