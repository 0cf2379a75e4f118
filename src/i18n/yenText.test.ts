import fc from 'fast-check';
import { parseYenAmount } from '../domain/simulator/parseYenAmount';
import { MAX_YEN_AMOUNT } from '../domain/simulator/taxEstimate';
import { getTranslator } from './i18n';
import { formatBriefAmount, formatJapaneseYen, formatYen } from './yenText';

test.each([
  [0, '0円'],
  [9_999, '9,999円'],
  [10_000, '1万円'],
  [12_000_000, '1,200万円'],
  [100_000_500, '1億500円'],
  [123_456_789, '1億2,345万6,789円'],
  [MAX_YEN_AMOUNT, '1兆円'],
])('%d is %s in Japanese units', (amount, expected) => {
  expect(formatJapaneseYen(amount)).toBe(expected);
});

test('the sign of a refund precedes the yen sign', () => {
  expect(formatYen(-468_000)).toBe('−¥468,000');
});

test.each([formatYen, formatJapaneseYen])(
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

test.each([
  ['ja', 12_340_000, '1,234万'],
  ['ja', 12_345_678, '1,234万5,678円'],
  ['en', 12_340_000, '¥12.34M'],
  ['en', 12_345_678, '¥12,345,678'],
  ['en', 0, '¥0'],
] as const)('in %s, %d is briefly %s', (language, amount, expected) => {
  expect(formatBriefAmount(getTranslator(language), amount)).toBe(expected);
});
