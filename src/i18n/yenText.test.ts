import fc from 'fast-check';
import { parseYenAmount } from '../domain/simulator/parseYenAmount';
import { MAX_YEN_AMOUNT } from '../domain/simulator/taxEstimate';
import { formatJapaneseUnits, formatYen } from './yenText';

test.each([
  [0, '0'],
  [9_999, '9,999'],
  [10_000, '1万'],
  [12_000_000, '1,200万'],
  [100_000_500, '1億500'],
  [123_456_789, '1億2,345万6,789'],
  [MAX_YEN_AMOUNT, '1兆'],
])('%d is %s in Japanese units', (amount, expected) => {
  expect(formatJapaneseUnits(amount)).toBe(expected);
});

test('the sign of a refund precedes the yen sign', () => {
  expect(formatYen(-468_000)).toBe('−¥468,000');
});

test.each([formatYen, formatJapaneseUnits])(
  'the text of %p parses back to its amount',
  formatAmount => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_YEN_AMOUNT }), amount => {
        expect(parseYenAmount(formatAmount(amount)).amount).toBe(amount);
      }),
      { seed: 1 },
    );
  },
);
