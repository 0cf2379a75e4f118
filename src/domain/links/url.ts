export interface ParsedUrl {
  /** Lower case, without the colon. */
  scheme: string;
  /** The host and path, decoded, without a trailing slash: `invoices/new`. */
  path: string;
  getParameter(name: string): string | null;
}

export const MAX_URL_LENGTH = 2048;

// React Native's `URL` reads the host and path of http and https URLs only.
const URL_PATTERN =
  /^([a-z][a-z\d+.-]*):\/\/([^?#]*?)\/?(?:\?([^#]*))?(?:#|$)/i;

// With the `u` flag this range matches unpaired surrogates only.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Percent-encodes `text` as UTF-8. An unpaired surrogate, which has no encoding, becomes U+FFFD. */
export function encodeUrlComponent(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATES, '\uFFFD'));
}

/**
 * Omits null parameters. `URLSearchParams` would write a space as `+`, which iOS's
 * `URLComponents` does not decode.
 */
export function createUrl(
  baseUrl: string,
  parameters: Record<string, string | null>,
): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === null ? [] : `${name}=${encodeUrlComponent(value)}`,
  );
  return `${baseUrl}?${pairs.join('&')}`;
}

function hasValidEncoding(url: string): boolean {
  try {
    decodeURIComponent(url);
    return true;
  } catch {
    return false;
  }
}

/** Returns null if `url` is malformed or longer than `MAX_URL_LENGTH`. A repeated parameter reads as its first value. */
export function parseUrl(url: string): ParsedUrl | null {
  const match = url.length <= MAX_URL_LENGTH && URL_PATTERN.exec(url);
  if (!match || !hasValidEncoding(url)) {
    return null;
  }
  const [, scheme = '', path = '', query = ''] = match;
  const parameters = new URLSearchParams(query);
  return {
    scheme: scheme.toLowerCase(),
    path: decodeURIComponent(path),
    getParameter: name => parameters.get(name),
  };
}
