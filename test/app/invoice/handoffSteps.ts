import { screen } from '@testing-library/react-native';
import { parseInvoiceUrl } from '../../../src/domain/invoice/invoiceLink';
import { buildCompanyData } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  press,
  renderApp,
  runAndFlush,
  type AppOptions,
} from '../../renderApp';

export const VALID_NUMBER = 'T7000012050002';

/** Starts on Home with one taxable company and without the invoicing app. */
export function renderHome(options?: AppOptions): Promise<FakeServices> {
  return renderApp({ companies: [buildCompanyData()], ...options });
}

export function openSheet(): Promise<void> {
  return press('Create an invoice');
}

/** Opens the sheet from Home, with the invoicing app installed. */
export async function renderInstalledSheet(
  options?: AppOptions,
): Promise<FakeServices> {
  const services = await renderHome(options);
  services.linkOpener.installInvoiceApp();
  await openSheet();
  return services;
}

export function querySheet() {
  return screen.queryByRole('heading', { name: 'Use the invoicing app' });
}

/** Confirms the sheet and returns the company data that the invoicing app received. */
export async function confirmHandoff({ linkOpener }: FakeServices) {
  await press('Open the invoicing app');
  return parseInvoiceUrl(linkOpener.openedUrls.at(-1) ?? '')?.issuer;
}

export function returnToApp({ lifecycle }: FakeServices): Promise<void> {
  return runAndFlush(() => {
    lifecycle.enterBackground();
    lifecycle.enterForeground();
  });
}
