import { screen } from '@testing-library/react-native';
import { createCompanyThroughOnboarding } from '../flows';
import { pressControl, renderApp } from '../renderApp';

describe.each([
  { today: '2027-01-11', expectedDue: 'Mon 31 May 2027' },
  { today: '2027-04-10', expectedDue: 'Mon 31 May 2027' },
  { today: '2027-06-05', expectedDue: 'Wed 31 May 2028' },
])('acceptance 1: a fresh install on $today', ({ today, expectedDue }) => {
  test(`Home lists the corporate and consumption final returns on ${expectedDue}`, async () => {
    await renderApp({ today });

    await createCompanyThroughOnboarding();

    for (const tax of ['Corporate', 'Consumption']) {
      const name = new RegExp(
        `^Final returns, ${tax}, ${tax} tax .*, ${expectedDue}$`,
      );
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

test('acceptance 1: a final return on Home opens its detail', async () => {
  await renderApp();
  await createCompanyThroughOnboarding();

  await pressControl(/^Final returns, Corporate, Corporate tax/);

  expect(
    screen.getByText('Corporation Tax Act, Arts. 74, 75-2'),
  ).toBeOnTheScreen();
});
