import {
  YEN_PER_CHO,
  YEN_PER_MAN,
  YEN_PER_OKU,
} from '../domain/simulator/parseYenAmount';
import { getLanguage, type Translator } from './i18n';

const YEN_PER_MILLION = 1_000_000;

const JAPANESE_UNITS = [
  { size: YEN_PER_CHO, name: '兆' },
  { size: YEN_PER_OKU, name: '億' },
  { size: YEN_PER_MAN, name: '万' },
  { size: 1, name: '' },
];

/** Japanese and English group digits alike. */
function formatDigits(value: number): string {
  return value.toLocaleString('en-GB');
}

/** For example "¥1,200,000" or "−¥468,000". */
export function formatYen(amount: number): string {
  return `${amount < 0 ? '−' : ''}¥${formatDigits(Math.abs(amount))}`;
}

/** The exact amount in 兆, 億 and 万, for example "1億2,000万500". */
function formatJapaneseUnits(amount: number): string {
  const groups = JAPANESE_UNITS.map(({ size, name }) => {
    const count = Math.floor(amount / size) % YEN_PER_MAN;
    return count > 0 ? formatDigits(count) + name : '';
  });
  return groups.join('') || '0';
}

/** For example "1億2,000万円". */
export function formatJapaneseYen(amount: number): string {
  return `${formatJapaneseUnits(amount)}円`;
}

/** An entered amount as the language writes it: "1,200万円" or "¥12,000,000". */
export function formatAmount(t: Translator, amount: number): string {
  return getLanguage(t) === 'ja'
    ? formatJapaneseYen(amount)
    : formatYen(amount);
}

/** Shortens a round amount to "1,200万" or "¥12M". It never rounds. */
export function formatBriefAmount(t: Translator, amount: number): string {
  if (amount < YEN_PER_MILLION || amount % YEN_PER_MAN !== 0) {
    return formatAmount(t, amount);
  }
  return getLanguage(t) === 'ja'
    ? formatJapaneseUnits(amount)
    : `¥${formatDigits(amount / YEN_PER_MILLION)}M`;
}
