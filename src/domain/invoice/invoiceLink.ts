import { publisher } from '../../constants/publisher';
import type { Company } from '../company/company';
import { getProfileAt } from '../company/profileHistory';
import {
  CONSUMPTION_STATUSES,
  isTaxable,
  type ConsumptionStatus,
} from '../company/taxProfile';
import type { IsoDate } from '../dates/isoDate';
import { INVOICE_RETURN_URL, type InvoiceResult } from '../links/appLinks';
import { createUrl, parseUrl } from '../links/url';

// The contract is described in docs/invoice-handoff.md.
const CONTRACT_VERSION = '1';
const NEW_INVOICE_PATH = 'invoices/new';

/** Carries no data, so it also serves to ask the system whether the invoicing app is installed. */
export const NEW_INVOICE_URL = `${publisher.invoiceApp.urlScheme}://${NEW_INVOICE_PATH}`;

/** Everything about a company that can be passed to the invoicing app. */
export interface InvoiceIssuer {
  companyName: string;
  consumptionStatus: ConsumptionStatus;
  registrationNumber: string | null;
}

export interface InvoiceRequest {
  /** Null if the user chose to pass nothing. */
  issuer: InvoiceIssuer | null;
  returnUrl: string;
}

/** A company that is exempt on `today` cannot issue qualified invoices, so its number is omitted. */
export function getInvoiceIssuer(
  company: Company,
  today: IsoDate,
): InvoiceIssuer {
  const profile = getProfileAt(company, today);
  return {
    companyName: company.name,
    consumptionStatus: profile.consumptionStatus,
    registrationNumber: isTaxable(profile)
      ? company.invoiceRegistrationNumber
      : null,
  };
}

export function createInvoiceUrl(issuer: InvoiceIssuer | null): string {
  return createUrl(NEW_INVOICE_URL, {
    v: CONTRACT_VERSION,
    companyName: issuer?.companyName ?? null,
    consumptionStatus: issuer?.consumptionStatus ?? null,
    registrationNumber: issuer?.registrationNumber ?? null,
    returnUrl: INVOICE_RETURN_URL,
  });
}

/** The invoicing app's side of the contract. Returns null for a malformed link or another version. */
export function parseInvoiceUrl(url: string): InvoiceRequest | null {
  const parsedUrl = parseUrl(url);
  if (
    parsedUrl?.scheme !== publisher.invoiceApp.urlScheme ||
    parsedUrl.path !== NEW_INVOICE_PATH
  ) {
    return null;
  }
  const { getParameter } = parsedUrl;
  const returnUrl = getParameter('returnUrl');
  if (getParameter('v') !== CONTRACT_VERSION || !returnUrl) {
    return null;
  }
  const companyName = getParameter('companyName');
  if (companyName === null) {
    return { issuer: null, returnUrl };
  }
  const consumptionStatus = CONSUMPTION_STATUSES.find(
    status => status === getParameter('consumptionStatus'),
  );
  if (!consumptionStatus) {
    return null;
  }
  const registrationNumber = getParameter('registrationNumber');
  return {
    issuer: { companyName, consumptionStatus, registrationNumber },
    returnUrl,
  };
}

/** The link with which the invoicing app answers a request. */
export function createReturnUrl(
  returnUrl: string,
  result: InvoiceResult,
): string {
  return createUrl(returnUrl, { result });
}
