import { publisher } from '../../constants/publisher';
import { encodeUrlComponent, parseUrl } from './url';

const HOME_PATH = 'home';
const PAYWALL_PATH = 'paywall';
const INVOICE_RETURN_PATH = 'invoice-return';
const EVENT_PATH_PREFIX = 'events/';

export const INVOICE_RESULTS = ['created', 'cancelled'] as const;

export type InvoiceResult = (typeof INVOICE_RESULTS)[number];

export type AppLink =
  | { type: 'home' }
  | { type: 'paywall' }
  | { type: 'event'; eventId: string }
  | { type: 'invoiceReturn'; result: InvoiceResult };

function createAppUrl(path: string): string {
  return `${publisher.urlScheme}://${path}`;
}

export const HOME_URL = createAppUrl(HOME_PATH);

/** Opens the Paywall for the widget, or Home if the user has Pro. */
export const PAYWALL_URL = createAppUrl(PAYWALL_PATH);

/** The invoicing app appends the `result` parameter. */
export const INVOICE_RETURN_URL = createAppUrl(INVOICE_RETURN_PATH);

export function createEventUrl(eventId: string): string {
  return createAppUrl(EVENT_PATH_PREFIX + encodeUrlComponent(eventId));
}

/** Returns null for anything but a well-formed link to this app. Never throws. */
export function parseAppLink(url: string): AppLink | null {
  const parsedUrl = parseUrl(url);
  if (parsedUrl?.scheme !== publisher.urlScheme) {
    return null;
  }
  const { path, getParameter } = parsedUrl;
  switch (path) {
    case HOME_PATH:
      return { type: 'home' };
    case PAYWALL_PATH:
      return { type: 'paywall' };
    case INVOICE_RETURN_PATH: {
      const result = INVOICE_RESULTS.find(
        candidate => candidate === getParameter('result'),
      );
      return result ? { type: 'invoiceReturn', result } : null;
    }
    default:
      return path.startsWith(EVENT_PATH_PREFIX)
        ? { type: 'event', eventId: path.slice(EVENT_PATH_PREFIX.length) }
        : null;
  }
}
