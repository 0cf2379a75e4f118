import {
  createInvoiceUrl,
  NEW_INVOICE_URL,
  type InvoiceIssuer,
} from '../../domain/invoice/invoiceLink';
import { getStoreUrls } from '../../domain/invoice/storeUrls';
import { withTimeout } from '../../services/withTimeout';
import type { AppStore } from '../appStore';
import { editCompany } from './companyActions';
import { assignSettings } from './settingsActions';

export const CHECK_TIMEOUT_MS = 3000;

/** Leaves time to answer the prompt that iOS can show before it opens another app. */
export const OPEN_TIMEOUT_MS = 15_000;

/** `offline` means not installed and offline. `unknown` means that the check failed or timed out. */
export type InvoiceAppStatus =
  'installed' | 'notInstalled' | 'offline' | 'unknown';

/** Never rejects. */
export async function checkInvoiceApp({
  services: { linkOpener, connectivity, clock },
}: AppStore): Promise<InvoiceAppStatus> {
  const isInstalled = await withTimeout(
    linkOpener.canOpenUrl(NEW_INVOICE_URL),
    CHECK_TIMEOUT_MS,
    clock,
  ).catch(() => null);
  if (isInstalled === null) {
    return 'unknown';
  }
  if (isInstalled) {
    return 'installed';
  }
  // An unreadable connection state must not keep the user from the store.
  const isConnected = await withTimeout(
    connectivity.isConnected(),
    CHECK_TIMEOUT_MS,
    clock,
  ).catch(() => true);
  return isConnected ? 'notInstalled' : 'offline';
}

function openUrl({ services }: AppStore, url: string): Promise<void> {
  const { linkOpener, clock } = services;
  return withTimeout(linkOpener.openUrl(url), OPEN_TIMEOUT_MS, clock);
}

/** A null `issuer` passes no company data. */
export function openInvoiceApp(
  store: AppStore,
  issuer: InvoiceIssuer | null,
): Promise<void> {
  return openUrl(store, createInvoiceUrl(issuer));
}

/** Rejects only if neither the store app nor its web page opens. */
export function openInvoiceAppStorePage(store: AppStore): Promise<void> {
  const { storeAppUrl, webUrl } = getStoreUrls(store.services.platform);
  return openUrl(store, storeAppUrl).catch(() => openUrl(store, webUrl));
}

export function setPassesCompany(
  store: AppStore,
  passesCompanyToInvoiceApp: boolean,
): Promise<void> {
  return store.commit(data =>
    assignSettings(data, { passesCompanyToInvoiceApp }),
  );
}

export function setRegistrationNumber(
  store: AppStore,
  companyId: string,
  invoiceRegistrationNumber: string | null,
): Promise<void> {
  return editCompany(store, companyId, {
    details: { invoiceRegistrationNumber },
    profileChanges: {},
    effectiveFrom: null,
  });
}
