import { screen } from '@testing-library/react-native';
import { TOGGLE_SETTLE_MS } from '../../src/store/actions/eventActions';
import { buildCompanyData } from '../builders';
import { advanceClock, pressControl, renderApp } from '../renderApp';

const TICKED_ROWS = [
  /Resident tax payment, Dec/,
  /Half-year withholding tax, Jul–Dec/,
  /Statutory payment reports/,
  /Salary reports to municipalities/,
];

async function markFourOfFortyDone() {
  const company = buildCompanyData({ withholdingSpecial: true });
  const services = await renderApp({ companies: [company] });
  expect(screen.getByText('0/40')).toBeOnTheScreen();
  for (const name of TICKED_ROWS) {
    await pressControl(name, 'checkbox');
  }
  await advanceClock(services, TOGGLE_SETTLE_MS);
}

test('acceptance 5: four ticks make the progress read 4/40', async () => {
  await markFourOfFortyDone();

  expect(screen.getByText('4/40')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 4,
    max: 40,
  });
});

test('acceptance 5: ticked events leave the open filter', async () => {
  await markFourOfFortyDone();

  await pressControl('Schedule', 'tab');
  await pressControl('Open 36', 'radio');
  await pressControl('Annual', 'radio');

  expect(screen.getByText('Depreciable asset return')).toBeOnTheScreen();
  expect(screen.queryByText('Statutory payment reports')).toBeNull();
  expect(screen.queryByText('Salary reports to municipalities')).toBeNull();
});
