import { buildCompanyData } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  pressControl,
  renderApp,
  typeText,
  type AppOptions,
} from '../../renderApp';

export const SUBMIT_LABEL = 'Estimate my taxes';
export const CONFIRM_LABEL = 'Use it and estimate';

/** The total for the amounts that `typeSampleAmounts` enters. */
export const SAMPLE_TOTAL = '¥3,895,700';

export async function openSimulator(
  options: AppOptions = {},
): Promise<FakeServices> {
  const services = await renderApp({
    companies: [buildCompanyData({ today: options.today })],
    ...options,
  });
  await pressControl('Simulator', 'tab');
  return services;
}

export async function typeSampleAmounts(): Promise<void> {
  await typeText('Taxable income', '10,000,000');
  await typeText('Taxable sales', '30,000,000');
  await typeText('Taxable purchases', '18,000,000');
}

/** As a free user with the year's run unused. */
export async function spendFreeRun(): Promise<void> {
  await typeSampleAmounts();
  await pressControl(SUBMIT_LABEL);
  await pressControl(CONFIRM_LABEL);
}
