import { addDays, type IsoDate } from '../../src/domain/dates/isoDate';
import { getJapanDate } from '../../src/domain/dates/japanTime';
import { YEAR_KEY_PREFIX } from '../../src/store/persistence/records';
import {
  buildAppData,
  buildCompanyData,
  seedServices,
  type AppDataOptions,
} from '../../test/builders';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { buildClientCompanies, buildSampleCompany } from './sampleCompanies';

const FORTY_CHARACTER_NAME =
  '髙橋&𠮷田インターナショナル・コンサルティング・アンド・パートナーズ関東合同会社';

function buildFiveCompanies(today: IsoDate): AppDataOptions {
  return {
    isPro: true,
    companies: [
      buildSampleCompany(today),
      ...buildClientCompanies(today, 4, 2),
    ],
  };
}

const SCENARIOS = {
  fresh: () => ({}),
  'just-installed': today => ({
    companies: [buildCompanyData({ today, name: 'サンプル合同会社' })],
  }),
  sample: today => ({ companies: [buildSampleCompany(today)] }),
  pro: today => ({ isPro: true, companies: [buildSampleCompany(today)] }),
  'first-year': today => ({
    companies: [
      buildCompanyData({
        today,
        name: 'はじめ株式会社',
        consumptionStatus: 'exempt',
        incorporatedOn: addDays(today, -56),
      }),
    ],
  }),
  'nobody-paid': today => ({
    companies: [
      buildCompanyData({
        today,
        name: '合同会社しずか',
        doneBefore: today,
        hasPaidDirector: false,
        hasWithholding: false,
        hasResidentTax: false,
      }),
    ],
  }),
  'new-year': today => ({
    companies: [
      buildCompanyData({
        today,
        name: 'サンプル株式会社',
        yearEndMonth: 12,
        hasFilingExtension: true,
        setupDate: addDays(today, -400),
        consumptionConfirmedOn: addDays(today, -400),
        doneBefore: today,
      }),
    ],
  }),
  'five-companies': buildFiveCompanies,
  expired: buildFiveCompanies,
  'long-name': today => ({
    isPro: true,
    companies: [
      buildSampleCompany(today, FORTY_CHARACTER_NAME),
      ...buildClientCompanies(today, 1, 2),
    ],
  }),
  damaged: today => ({ companies: [buildSampleCompany(today)] }),
  'one-year': today => ({
    isPro: true,
    companies: buildClientCompanies(today, 1, 1),
  }),
  'ten-years': today => ({
    isPro: true,
    companies: buildClientCompanies(today, 5, 10),
  }),
  'hundred-years': today => ({
    isPro: true,
    companies: buildClientCompanies(today, 5, 100),
  }),
} satisfies Record<string, (today: IsoDate) => AppDataOptions>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export async function seedScenario(
  name: ScenarioName,
  services: FakeServices,
): Promise<void> {
  if (name === 'fresh') {
    return;
  }
  const today = getJapanDate(services.clock.getNow());
  await seedServices(services, buildAppData(SCENARIOS[name](today)));
  if (name === 'expired') {
    services.billing.isSubscribed = false;
  }
  if (name === 'damaged') {
    const keys = await services.storage.getAllKeys();
    const yearKey = keys.find(key => key.startsWith(YEAR_KEY_PREFIX)) ?? '';
    await services.storage.setMany({ [yearKey]: '{"fiscalYear":' });
  }
}
