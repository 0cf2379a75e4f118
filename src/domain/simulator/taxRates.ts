import type { IsoDate } from '../dates/isoDate';
import type { Rate } from './taxEstimate';
import { createPercentRate } from './yenArithmetic';

interface ByAuthority<Value> {
  prefecture: Value;
  municipality: Value;
}

/** Amounts are yen for a year of 12 months. "Small" means capital up to ¥100M. */
export interface TaxRates {
  corporateRate: Rate;
  reducedRate: Rate;
  reducedRateLimit: number;
  /** Replaces `reducedRate` when the income exceeds `threshold`. */
  highIncome: { threshold: number; reducedRate: Rate } | null;
  isSpecialRateExpired: boolean;
  localCorporateRate: Rate;
  defence: { deduction: number; rate: Rate } | null;
  inhabitantRates: ByAuthority<Rate>;
  perCapitaLevies: Record<
    'upTo10m' | 'upTo100m' | 'over100m',
    ByAuthority<number>
  >;
  /** Each band runs from its `threshold` to that of the next. */
  enterpriseBands: Record<
    'small' | 'large',
    { threshold: number; rate: Rate }[]
  >;
  specialEnterpriseRates: Record<'small' | 'large', Rate>;
  consumption: {
    nationalRate: Rate;
    /** The national tax within an amount that includes tax. */
    includedNationalRate: Rate;
    /** The price without tax within an amount that includes tax. */
    includedBaseRate: Rate;
    /** Of the national tax. */
    localRate: Rate;
  };
}

/** The first day of the earliest fiscal year that `INITIAL_RATES` describes. */
export const EARLIEST_YEAR_START: IsoDate = '2022-04-01';

const INITIAL_RATES: TaxRates = {
  // 法人税法66条, 租税特別措置法42条の3の2
  corporateRate: createPercentRate(23.2),
  reducedRate: createPercentRate(15),
  reducedRateLimit: 8_000_000,
  highIncome: null,
  isSpecialRateExpired: false,
  // 地方法人税法10条
  localCorporateRate: createPercentRate(10.3),
  defence: null,
  // 地方税法51条, 314条の4
  inhabitantRates: {
    prefecture: createPercentRate(1),
    municipality: createPercentRate(6),
  },
  // 地方税法52条, 312条: up to 50 staff, and capital up to ¥1 billion
  perCapitaLevies: {
    upTo10m: { prefecture: 20_000, municipality: 50_000 },
    upTo100m: { prefecture: 50_000, municipality: 130_000 },
    over100m: { prefecture: 130_000, municipality: 160_000 },
  },
  // 地方税法72条の24の7
  enterpriseBands: {
    small: [
      { threshold: 0, rate: createPercentRate(3.5) },
      { threshold: 4_000_000, rate: createPercentRate(5.3) },
      { threshold: 8_000_000, rate: createPercentRate(7) },
    ],
    large: [{ threshold: 0, rate: createPercentRate(1) }],
  },
  // 特別法人事業税法7条
  specialEnterpriseRates: {
    small: createPercentRate(37),
    large: createPercentRate(260),
  },
  // 消費税法29条
  consumption: {
    nationalRate: createPercentRate(7.8),
    includedNationalRate: { numerator: 7.8, denominator: 110 },
    includedBaseRate: { numerator: 100, denominator: 110 },
    localRate: { numerator: 22, denominator: 78 },
  },
};

/** Oldest first. Each applies to the fiscal years that begin on or after `yearsFrom`. */
const REFORMS: { yearsFrom: IsoDate; changes: Partial<TaxRates> }[] = [
  {
    // 租税特別措置法42条の3の2
    yearsFrom: '2025-04-01',
    changes: {
      highIncome: {
        threshold: 1_000_000_000,
        reducedRate: createPercentRate(17),
      },
    },
  },
  {
    // 防衛財源確保法13条, 14条
    yearsFrom: '2026-04-01',
    changes: { defence: { deduction: 5_000_000, rate: createPercentRate(4) } },
  },
  {
    // 法人税法66条2項, once the special rate has expired
    yearsFrom: '2027-04-01',
    changes: {
      reducedRate: createPercentRate(19),
      highIncome: null,
      isSpecialRateExpired: true,
    },
  },
];

export function getTaxRates(fiscalYearStart: IsoDate): TaxRates {
  if (fiscalYearStart < EARLIEST_YEAR_START) {
    throw new RangeError(
      `No rates for fiscalYearStart=${fiscalYearStart}: the earliest is ${EARLIEST_YEAR_START}`,
    );
  }
  return REFORMS.filter(({ yearsFrom }) => yearsFrom <= fiscalYearStart).reduce(
    (rates, { changes }) => ({ ...rates, ...changes }),
    INITIAL_RATES,
  );
}
