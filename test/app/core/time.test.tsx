import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { buildCompanyData } from '../../builders';
import {
  advanceClock,
  createTestServices,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  resumeOn,
} from '../../renderApp';
import { restoreTimeZone, setTimeZone } from '../../setTimeZone';

const DECEMBER_WITHHOLDING =
  /^Withholding tax payment, Tue 12 Jan, Withholding, Dec/;

function getCountdown(): string {
  return screen
    .getByRole('button', { name: DECEMBER_WITHHOLDING })
    .props.accessibilityLabel.split(', ')
    .at(-1);
}

test('an app left open past midnight in Japan counts down', async () => {
  const services = await renderApp({ companies: [buildCompanyData()] });

  await advanceClock(services, 14 * millisecondsInHour);
  expect(getCountdown()).toBe('D-1');

  await advanceClock(services, millisecondsInHour);
  expect(getCountdown()).toBe('Today');
});

test('returning to the foreground refreshes the date', async () => {
  const services = await renderApp({ companies: [buildCompanyData()] });

  await resumeOn(services, '2027-01-14');

  expect(getCountdown()).toBe('Overdue 2 days');
});

describe('with the phone in America/Los_Angeles', () => {
  beforeEach(() => setTimeZone('America/Los_Angeles'));
  afterEach(restoreTimeZone);

  test('the generated events equal those of Tokyo', () => {
    const losAngelesData = buildCompanyData({ hasEmployees: true });
    setTimeZone('Asia/Tokyo');

    expect(losAngelesData).toEqual(buildCompanyData({ hasEmployees: true }));
  });

  test('days remaining count from the date in Japan', async () => {
    const services = await renderApp({ companies: [buildCompanyData()] });

    expect(services.clock.getNow().getDate()).toBe(10);
    expect(getCountdown()).toBe('D-1');
  });
});

describe('reopened after 14 months', () => {
  async function reopenLater() {
    const services = await createTestServices({
      today: '2028-03-11',
      companies: [buildCompanyData()],
    });
    await launchApp(services);
    return services;
  }

  test('the current year and the next exist', async () => {
    await reopenLater();

    await pressControl(/^Switch fiscal year: FY Mar 2028,/);

    expect(
      screen.getByRole('radio', { name: /^FY Mar 2029/ }),
    ).toBeOnTheScreen();
  });

  test('what was missed meanwhile is overdue', async () => {
    await reopenLater();

    expect(
      screen.getByRole('button', {
        name: /^Withholding tax payment, Tue 12 Jan 2027, Withholding, Dec, Overdue 424 days/,
      }),
    ).toBeOnTheScreen();
  });

  test('a missed return of a locked past year opens without the Paywall', async () => {
    await reopenLater();

    await pressControl(
      /^Final returns, Corporate, Corporate tax return, Mon 31 May 2027/,
    );

    expect(
      screen.getByRole('button', { name: 'Mark as done' }),
    ).toBeOnTheScreen();
  });

  test('the new years appear even if they cannot be saved', async () => {
    const services = await renderApp({ companies: [buildCompanyData()] });
    services.storage.faults.setMode('fail', 'setMany');
    await resumeOn(services, '2029-05-01');

    await restartApp(services);

    expect(
      screen.getByRole('button', { name: /^Switch fiscal year: FY Mar 2030,/ }),
    ).toBeOnTheScreen();
  });
});
