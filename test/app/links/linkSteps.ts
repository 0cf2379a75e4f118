import { screen } from '@testing-library/react-native';
import { createEventUrl } from '../../../src/domain/links/appLinks';
import { buildCompanyData, getEvent } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  createTestServices,
  launchApp,
  renderApp,
  runAndFlush,
  type AppOptions,
} from '../../renderApp';

const secondCompany = buildCompanyData({ id: 'company-2', name: 'Second GK' });

/** "Sample KK" is selected. */
export const TWO_COMPANIES: AppOptions = {
  isPro: true,
  companies: [buildCompanyData(), secondCompany],
};

/** Links to the corporate tax return of "Second GK". */
export const EVENT_URL = createEventUrl(
  getEvent(secondCompany, 'corporate_final').id,
);

export function sendUrl(services: FakeServices, url: string): Promise<void> {
  return runAndFlush(() => services.incomingLinks.sendUrl(url));
}

export async function startCold(
  url: string,
  options = TWO_COMPANIES,
): Promise<FakeServices> {
  const services = await createTestServices(options);
  services.incomingLinks.initialUrl = url;
  await launchApp(services);
  return services;
}

export async function startWarm(
  url: string,
  options = TWO_COMPANIES,
): Promise<FakeServices> {
  const services = await renderApp(options);
  await sendUrl(services, url);
  return services;
}

export function queryLinkedEvent() {
  return screen.queryByText('Corporation Tax Act, Arts. 74, 75-2');
}

export function expectHome(companyName: string): void {
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(
    screen.getByRole('button', { name: `Switch company: ${companyName}` }),
  ).toBeOnTheScreen();
}
