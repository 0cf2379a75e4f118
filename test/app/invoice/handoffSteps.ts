import { screen } from '@testing-library/react-native';
import { parseInvoiceUrl } from '../../../src/domain/invoice/invoiceLink';
import { getStoreUrls } from '../../../src/domain/invoice/storeUrls';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  pressControl,
  renderHome,
  runAndFlush,
  type AppOptions,
} from '../../renderApp';

export const VALID_NUMBER = 'T7000012050002';
export const OPEN_APP = 'Open the invoicing app';
export const OPEN_STORE = 'View on the App Store';
export const { storeAppUrl, webUrl } = getStoreUrls('ios');
export const invoiceUrlMatcher = expect.stringMatching(/^kijitsu-invoice:/);

export function openSheet(): Promise<void> {
  return pressControl('Create an invoice');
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
  await pressControl(OPEN_APP);
  return parseInvoiceUrl(linkOpener.openedUrls.at(-1) ?? '')?.issuer;
}

export function returnToApp({ lifecycle }: FakeServices): Promise<void> {
  return runAndFlush(() => {
    lifecycle.enterBackground();
    lifecycle.enterForeground();
  });
}
