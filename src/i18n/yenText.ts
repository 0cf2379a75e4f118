import {
  YEN_PER_CHO,
  YEN_PER_MAN,
  YEN_PER_OKU,
} from '../domain/simulator/parseYenAmount';
import { getLanguage, type Translator } from './i18n';

const JAPANESE_UNITS = [
  { size: YEN_PER_CHO, name: '兆' },
  { size: YEN_PER_OKU, name: '億' },
  { size: YEN_PER_MAN, name: '万' },
  { size: 1, name: '' },
];

/** Japanese and English group digits alike. */
export function formatDigits(value: number): string {
  return value.toLocaleString('en-GB');
}

/** For example "¥1,200,000" or "−¥468,000". */
export function formatYen(amount: number): string {
  return `${amount < 0 ? '−' : ''}¥${formatDigits(Math.abs(amount))}`;
}

/** The exact amount in 兆, 億 and 万, for example "1億2,000万500". */
export function formatJapaneseUnits(amount: number): string {
  const groups = JAPANESE_UNITS.map(({ size, name }) => {
    const count = Math.floor(amount / size) % YEN_PER_MAN;
    return count > 0 ? formatDigits(count) + name : '';
  });
  return groups.join('') || '0';
}

/** "1,200万円" in Japanese. English puts "¥12,000,000" before it. */
export function formatAmountEcho(t: Translator, amount: number): string {
  return t('simulator.form.echo', {
    yen: formatYen(amount),
    units: formatJapaneseUnits(amount),
  });
}

/** The exact amount as briefly as the language writes it. */
export function formatBriefAmount(t: Translator, amount: number): string {
  if (getLanguage(t) === 'en') {
    return formatYen(amount);
  }
  return amount > 0 && amount % YEN_PER_MAN === 0
    ? formatJapaneseUnits(amount)
    : `${formatJapaneseUnits(amount)}円`;
}
