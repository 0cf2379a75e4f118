import fc from 'fast-check';
import {
  createEventUrl,
  HOME_URL,
  parseAppLink,
  PAYWALL_URL,
} from './appLinks';
import { MAX_URL_LENGTH } from './url';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test('an event link percent-encodes the id', () => {
  expect(createEventUrl('a:b/c')).toBe('kijitsu://events/a%3Ab%2Fc');
});

test('any event id survives the round trip', () => {
  const idArbitrary = fc.oneof(
    fc.string({ minLength: 1 }),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  fc.assert(
    fc.property(idArbitrary, eventId => {
      expect(parseAppLink(createEventUrl(eventId))).toEqual({
        type: 'event',
        eventId,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [HOME_URL, { type: 'home' }],
  [PAYWALL_URL, { type: 'paywall' }],
  ['KIJITSU://home/', { type: 'home' }],
  ['kijitsu://events/a:b?source=widget#top', { type: 'event', eventId: 'a:b' }],
  [
    'kijitsu://invoice-return/?added=1&result=cancelled',
    { type: 'invoiceReturn', result: 'cancelled' },
  ],
])('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});

test.each([
  '',
  'kijitsu://',
  'kijitsu:home',
  'kijitsu://settings',
  'kijitsu://events',
  'kijitsu://events/',
  'kijitsu://events/%E3%81',
  'kijitsu://invoice-return',
  'kijitsu://invoice-return?result=deleted',
  'kijitsu://invoice-return?result=%',
  'kijitsu-invoice://home',
])('rejects %j', url => {
  expect(parseAppLink(url)).toBeNull();
});

test('rejects a link that exceeds the length limit', () => {
  expect(parseAppLink(createEventUrl('a'.repeat(MAX_URL_LENGTH)))).toBeNull();
});

test('never throws', () => {
  const suffixArbitrary = fc.string({
    unit: fc.constantFrom(...'%E38/?#&=\n\uD842'),
  });
  fc.assert(
    fc.property(suffixArbitrary, suffix => {
      expect(() => parseAppLink(`kijitsu://events/${suffix}`)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
