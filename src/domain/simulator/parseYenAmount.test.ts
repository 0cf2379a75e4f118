import { parseYenAmount, type YenAmountError } from './parseYenAmount';

test.each([
  ['0', 0],
  ['007', 7],
  ['1200000', 1_200_000],
  ['1,200,000', 1_200_000],
  ['１，２００，０００円', 1_200_000],
  ['1、200、000', 1_200_000],
  ['¥1,200,000', 1_200_000],
  ['￥１２０００００', 1_200_000],
  ['\\1,200,000', 1_200_000],
  [' 1 200\u3000000 円\n', 1_200_000],
  ['120万', 1_200_000],
  ['１億２，０００万円', 120_000_000],
  ['999,999,999,999', 999_999_999_999],
  ['1,000,000,000,000', 1e12],
  ['1兆円', 1e12],
])('%j is %d', (input, amount) => {
  expect(parseYenAmount(input)).toEqual({ amount, error: null });
});

test.each<[string, YenAmountError]>([
  ['', 'empty'],
  [' \u3000', 'empty'],
  ['¥', 'empty'],
  ['-1', 'negative'],
  ['－５００', 'negative'],
  ['ー500', 'negative'],
  ['▲500,000', 'negative'],
  ['-¥500', 'negative'],
  ['¥-500', 'negative'],
  ['1.5', 'decimal'],
  ['1,000.00', 'decimal'],
  ['１．５万', 'decimal'],
  ['.5', 'decimal'],
  ['1e3', 'notNumber'],
  ['0x10', 'notNumber'],
  ['10²', 'notNumber'],
  ['1+1', 'notNumber'],
  ['1円2', 'notNumber'],
  ['万', 'notNumber'],
  ['1万1億', 'notNumber'],
  ['Infinity', 'notNumber'],
  ['1,000,000,000,001', 'tooLarge'],
  ['1兆1', 'tooLarge'],
])('%j is refused as %s', (input, error) => {
  expect(parseYenAmount(input)).toEqual({ amount: null, error });
});

test('digits beyond the range of a number are too large', () => {
  expect(parseYenAmount('9'.repeat(400)).error).toBe('tooLarge');
});
