import {
  buildAppStoreProduct,
  buildPlayOffer,
  buildPlayProduct,
  PRODUCT_ID,
} from '../../../test/fakes/libraries/buildStoreProducts';
import { parseSubscription } from './parseSubscription';

function parsePlayPeriod(billingPeriod: string) {
  const offer = buildPlayOffer('token', [
    { formattedPrice: '¥300', billingPeriod },
  ]);
  return parseSubscription(buildPlayProduct([offer])).product.period;
}

test.each([
  ['the App Store', buildAppStoreProduct()],
  ['Google Play, which lists a trial first', buildPlayProduct()],
])('reads the regular price and period from %s', (_store, item) => {
  expect(parseSubscription(item).product).toEqual({
    productId: PRODUCT_ID,
    localizedPrice: '¥2,400',
    period: { unit: 'year', count: 1 },
  });
});

test.each([
  ['P4W', { unit: 'week', count: 4 }],
  ['P6M', { unit: 'month', count: 6 }],
])('parses the billing period %s', (billingPeriod, expected) => {
  expect(parsePlayPeriod(billingPeriod)).toEqual(expected);
});

test('rejects an unsupported billing period', () => {
  expect(() => parsePlayPeriod('P1Y6M')).toThrow('billingPeriod=P1Y6M');
});

test('rejects a Google Play product without a base plan', () => {
  expect(() => parseSubscription(buildPlayProduct([]))).toThrow(
    'no active base plan',
  );
});

test('rejects an App Store product without a period', () => {
  const item = buildAppStoreProduct({ subscriptionPeriodUnitIOS: 'empty' });
  expect(() => parseSubscription(item)).toThrow('no subscription period');
});
