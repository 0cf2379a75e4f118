import {
  MONTHS_PER_YEAR,
  type EstimateInput,
  type Rate,
  type TaxKey,
  type TaxLine,
  type TaxTerm,
} from './taxEstimate';
import type { TaxRates } from './taxRates';
import {
  applyRate,
  createFlooredTerm,
  createTerm,
  floorBase,
  floorTax,
  sumAmounts,
} from './yenArithmetic';

function createMonthRate(monthCount = MONTHS_PER_YEAR): Rate {
  return { numerator: monthCount, denominator: MONTHS_PER_YEAR };
}

function prorateAmount(annualAmount: number, input: EstimateInput): number {
  return applyRate(annualAmount, createMonthRate(input.monthCount));
}

function getCompanySize(input: EstimateInput): 'small' | 'large' {
  return input.capitalBracket === 'up_to_100m' ? 'small' : 'large';
}

function createLine(tax: TaxKey, terms: TaxTerm[]): TaxLine {
  return { tax, amount: floorTax(sumAmounts(terms)), terms };
}

/** Drops the bands that the income does not reach. The first stays, to show its rate. */
function omitEmptyBands(bands: TaxTerm[]): TaxTerm[] {
  return bands.filter((band, index) => index === 0 || band.base > 0);
}

function getReducedRate(input: EstimateInput, rates: TaxRates): Rate {
  const { highIncome } = rates;
  return highIncome &&
    input.taxableIncome > prorateAmount(highIncome.threshold, input)
    ? highIncome.reducedRate
    : rates.reducedRate;
}

function estimateCorporateTax(input: EstimateInput, rates: TaxRates): TaxLine {
  const income = floorBase(input.taxableIncome);
  if (getCompanySize(input) === 'large') {
    return createLine('corporate', [
      createTerm('income', income, rates.corporateRate),
    ]);
  }
  // Flooring the excess rounds a prorated limit as 措置法通達42の3の2-1 does.
  const excess = floorBase(
    input.taxableIncome - prorateAmount(rates.reducedRateLimit, input),
  );
  const reducedRate = getReducedRate(input, rates);
  return createLine(
    'corporate',
    omitEmptyBands([
      createTerm('reducedRateIncome', income - excess, reducedRate),
      createTerm('income', excess, rates.corporateRate),
    ]),
  );
}

/** Empty unless the corporate tax exceeds the deduction. */
function estimateDefenceTax(
  corporateTax: number,
  input: EstimateInput,
  { defence }: TaxRates,
): TaxLine[] {
  if (!defence) {
    return [];
  }
  const base = floorBase(
    corporateTax - prorateAmount(defence.deduction, input),
  );
  const term = createFlooredTerm(
    'corporateTaxAfterDeduction',
    base,
    defence.rate,
  );
  return base > 0 ? [createLine('defence', [term])] : [];
}

function getPerCapitaLevies(input: EstimateInput, rates: TaxRates) {
  const { upTo10m, upTo100m, over100m } = rates.perCapitaLevies;
  if (getCompanySize(input) === 'large') {
    return over100m;
  }
  return input.isCapitalOver10m ? upTo100m : upTo10m;
}

function estimateInhabitantTax(
  corporateTaxBase: number,
  input: EstimateInput,
  rates: TaxRates,
): TaxLine {
  const { prefecture, municipality } = rates.inhabitantRates;
  const levies = getPerCapitaLevies(input, rates);
  const monthRate = createMonthRate(input.wholeMonthCount ?? input.monthCount);
  return createLine('inhabitant', [
    createFlooredTerm('prefectureLevy', corporateTaxBase, prefecture),
    createFlooredTerm('municipalityLevy', corporateTaxBase, municipality),
    createFlooredTerm('prefecturePerCapita', levies.prefecture, monthRate),
    createFlooredTerm('municipalityPerCapita', levies.municipality, monthRate),
  ]);
}

function estimateEnterpriseTax(input: EstimateInput, rates: TaxRates): TaxLine {
  const bands = rates.enterpriseBands[getCompanySize(input)];
  const terms = bands.map(({ threshold, rate }, index) => {
    const nextBand = bands[index + 1];
    const upperBound = nextBand
      ? Math.min(input.taxableIncome, prorateAmount(nextBand.threshold, input))
      : input.taxableIncome;
    const base = floorBase(upperBound - prorateAmount(threshold, input));
    return createFlooredTerm('income', base, rate);
  });
  return createLine('enterprise', omitEmptyBands(terms));
}

/** The national and local taxes that follow from the taxable income. */
export function estimateIncomeTaxes(
  input: EstimateInput,
  rates: TaxRates,
): TaxLine[] {
  const corporate = estimateCorporateTax(input, rates);
  const corporateTaxBase = floorBase(corporate.amount);
  const enterprise = estimateEnterpriseTax(input, rates);
  const specialRate = rates.specialEnterpriseRates[getCompanySize(input)];
  return [
    corporate,
    createLine('localCorporate', [
      createFlooredTerm(
        'corporateTax',
        corporateTaxBase,
        rates.localCorporateRate,
      ),
    ]),
    ...estimateDefenceTax(corporate.amount, input, rates),
    estimateInhabitantTax(corporateTaxBase, input, rates),
    enterprise,
    createLine('specialEnterprise', [
      createFlooredTerm('enterpriseTax', enterprise.amount, specialRate),
    ]),
  ];
}
