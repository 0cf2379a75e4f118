import { screen } from '@testing-library/react-native';
import { createCompanyThroughOnboarding } from '../flows';
import { pressControl, renderApp } from '../renderApp';

test('acceptance 2: the half-year scheme gives one withholding payment in July and no monthly ones', async () => {
  await renderApp({ today: '2027-04-10' });
  await createCompanyThroughOnboarding(() =>
    pressControl('Half-year withholding scheme', 'switch'),
  );

  await pressControl('Schedule', 'tab');
  await pressControl('Withholding', 'radio');

  expect(screen.getByRole('heading', { name: 'July 2027' })).toBeOnTheScreen();
  // 10 July 2027 is a Saturday.
  expect(
    screen.getByRole('button', {
      name: /^Half-year withholding tax, Mon 12 Jul, Withholding, Jan–Jun/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
  expect(screen.queryByText('Withholding tax payment')).toBeNull();
});
