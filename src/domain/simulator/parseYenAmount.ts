import { MAX_YEN_AMOUNT } from './taxEstimate';

export const YEN_PER_MAN = 10_000;
export const YEN_PER_OKU = 100_000_000;
export const YEN_PER_CHO = 1_000_000_000_000;

export type YenAmountError =
  'empty' | 'negative' | 'decimal' | 'notNumber' | 'tooLarge';

export type ParsedYenAmount =
  { amount: number; error: null } | { amount: null; error: YenAmountError };

const FULL_WIDTH_OFFSET = '０'.charCodeAt(0) - '0'.charCodeAt(0);

// ▲ and △ mark a loss in Japanese accounts, and an IME types ー for the minus key.
const NEGATIVE_PATTERN = /^[-−‐–ー▲△][¥￥\\]?\d/;
const DECIMAL_PATTERN = /^(\d+[.。]\d*|[.。]\d+)[兆億万]?$/;
const AMOUNT_PATTERN = /^(?:(\d+)兆)?(?:(\d+)億)?(?:(\d+)万)?(\d+)?$/;
const GROUP_UNITS = [YEN_PER_CHO, YEN_PER_OKU, YEN_PER_MAN, 1];

/** Converts full-width ASCII only. NFKC would also read `10²` as 102. */
function convertToHalfWidth(text: string): string {
  return text.replace(/[！-～]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

function createFailure(error: YenAmountError): ParsedYenAmount {
  return { amount: null, error };
}

/** Parses whole yen from 0 to `MAX_YEN_AMOUNT` as people type it: `１，２００，０００円`, `¥1 200 000`, `120万`. */
export function parseYenAmount(input: string): ParsedYenAmount {
  const text = convertToHalfWidth(input)
    .replace(/[\s,、]/g, '')
    // The yen key of a Japanese keyboard types a backslash.
    .replace(/^[¥￥\\]|円$/g, '');
  if (text === '') {
    return createFailure('empty');
  }
  if (NEGATIVE_PATTERN.test(text)) {
    return createFailure('negative');
  }
  if (DECIMAL_PATTERN.test(text)) {
    return createFailure('decimal');
  }
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) {
    return createFailure('notNumber');
  }
  const amount = GROUP_UNITS.reduce(
    (sum, unit, index) => sum + Number(match[index + 1] ?? 0) * unit,
    0,
  );
  return amount > MAX_YEN_AMOUNT
    ? createFailure('tooLarge')
    : { amount, error: null };
}
