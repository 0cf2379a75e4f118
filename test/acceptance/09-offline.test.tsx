import { screen } from '@testing-library/react-native';
import { createCompanyThroughOnboarding } from '../flows';
import { createTestServices, launchApp } from '../renderApp';

test('acceptance 9: offline, a fresh install generates events with the bundled holidays and no error', async () => {
  const services = await createTestServices();
  services.connectivity.isOnline = false;
  services.billing.faults.setMode('fail');
  await launchApp(services);

  await createCompanyThroughOnboarding();

  // 10 January is a Sunday and the 11th is Coming of Age Day.
  expect(
    screen.getByRole('button', {
      name: /^Withholding tax payment, Tue 12 Jan/,
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/couldn't/)).toBeNull();
});
