import { screen } from '@testing-library/react-native';
import type { IsoDate } from '../../../src/domain/dates/isoDate';
import { buildCompanyData, TODAY } from '../../builders';
import { pressControl, renderApp } from '../../renderApp';

async function openTab(tab: string, today: IsoDate = TODAY) {
  await renderApp({ today, companies: [buildCompanyData({ today })] });
  await pressControl(tab, 'tab');
}

describe('Schedule', () => {
  test('opens on last month, with the settled months one tap away', async () => {
    await openTab('Schedule');
    expect(screen.queryByRole('heading', { name: 'April 2026' })).toBeNull();

    await pressControl(/^Show earlier months/);

    expect(
      screen.getByRole('heading', { name: 'April 2026' }),
    ).toBeOnTheScreen();
  });

  test("lists last year's open return above the months, outside the counts", async () => {
    await openTab('Schedule', '2027-04-10');

    await pressControl('Consumption', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Open from earlier years' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {
        name: /^Consumption tax return, Mon 31 May, Consumption, FY Mar 2027/,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
  });

  test('an empty filter can be cleared', async () => {
    await openTab('Schedule');
    await pressControl('Labour', 'radio');
    expect(screen.getByText('Nothing due here')).toBeOnTheScreen();

    await pressControl('Clear the filters');

    expect(screen.getByRole('radio', { name: 'All 50' })).toBeChecked();
  });

  test('a year that has ended is free until its last due date has passed', async () => {
    await openTab('Schedule', '2027-05-31');

    await pressControl(/^Switch fiscal year/);
    await pressControl(/^FY Mar 2027/, 'radio');

    expect(
      screen.getByRole('button', { name: /^Switch fiscal year: FY Mar 2027,/ }),
    ).toBeOnTheScreen();
  });
});

describe('Calendar', () => {
  test("opens on the next due date and lists that day's deadlines", async () => {
    await openTab('Calendar');

    expect(
      screen.getByRole('radio', { name: 'Tue 12 Jan 2027, 2 items' }),
    ).toBeChecked();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('a selected holiday shows its name', async () => {
    await openTab('Calendar');

    await pressControl(/^Mon 11 Jan 2027/, 'radio');

    expect(screen.getByText('Coming of Age Day')).toBeOnTheScreen();
  });

  test("shows another year's deadline on its due date", async () => {
    await openTab('Calendar', '2027-05-20');

    expect(
      screen.getByRole('button', {
        name: /^Corporate tax return, Mon 31 May, Corporate, FY Mar 2027/,
      }),
    ).toBeOnTheScreen();
  });

  test("ends at the month of the year's last deadline", async () => {
    await openTab('Calendar');

    for (let step = 0; step < 4; step++) {
      await pressControl('Next month');
    }

    expect(
      screen.getByRole('heading', { name: /^May 2027/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test("starts at the year's first month", async () => {
    await openTab('Calendar', '2027-04-10');

    expect(
      screen.getByRole('button', { name: 'Previous month' }),
    ).toBeDisabled();
  });
});
