import { TRANSACTION_TIMEOUT_MS } from '../../../src/store/actions/billingActions';
import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { PurchaseOutcome } from '../../fakes/FakeBilling';
import type { Shot } from '../shot';
import { openSettings, scrollToText } from '../steps';

async function openCompanies(app: PreviewPage) {
  await openSettings(app);
  await clickControl(app.page, app.t('common.companySwitcher.manage'));
}

async function openPaywall(app: PreviewPage) {
  await openSettings(app);
  await clickControl(app.page, app.t('pro.settings.upgrade'));
}

async function openPaywallWithPriceFault(
  app: PreviewPage,
  mode: 'fail' | 'hang',
) {
  await app.page.evaluate(
    value => window.previewServices.billing.faults.setMode(value, 'getProduct'),
    mode,
  );
  await openPaywall(app);
}

async function startPurchase(app: PreviewPage, outcome: PurchaseOutcome) {
  await app.page.evaluate(value => {
    window.previewServices.billing.purchaseOutcome = value;
  }, outcome);
  await openPaywall(app);
  await clickControl(app.page, '¥2,400');
}

async function openPurchaseRows(app: PreviewPage) {
  await openSettings(app);
  await scrollToText(app, app.t('settings.sections.purchases'));
}

export const shots: Shot[] = [
  {
    name: 'pro-paywall',
    scenario: 'sample',
    open: async app => {
      await openCompanies(app);
      await clickControl(app.page, app.t('companies.add'));
    },
  },
  {
    name: 'pro-paywall-loading',
    scenario: 'sample',
    open: app => openPaywallWithPriceFault(app, 'hang'),
  },
  {
    name: 'pro-paywall-unavailable',
    scenario: 'sample',
    open: app => openPaywallWithPriceFault(app, 'fail'),
  },
  ...(['hang', 'pending', 'fail'] as const).map((outcome): Shot => ({
    name: `pro-paywall-${outcome}`,
    scenario: 'sample',
    open: app => startPurchase(app, outcome),
  })),
  {
    name: 'pro-paywall-timeout',
    scenario: 'sample',
    open: async app => {
      await startPurchase(app, 'hang');
      await app.page.evaluate(
        durationMs => window.previewServices.clock.advanceBy(durationMs),
        TRANSACTION_TIMEOUT_MS,
      );
    },
  },
  {
    name: 'pro-paywall-nothing-to-restore',
    scenario: 'sample',
    open: async app => {
      await openPaywall(app);
      await clickControl(app.page, app.t('pro.restore'));
    },
  },
  ...(['terms', 'privacy'] as const).map((page): Shot => ({
    name: `pro-${page}`,
    scenario: 'sample',
    open: async app => {
      await openSettings(app);
      await clickControl(app.page, app.t(`settings.${page}`));
    },
  })),
  { name: 'pro-settings-free', scenario: 'sample', open: openPurchaseRows },
  { name: 'pro-settings-active', scenario: 'pro', open: openPurchaseRows },
  { name: 'pro-expiry-notice', scenario: 'expired' },
  { name: 'pro-companies-free', scenario: 'sample', open: openCompanies },
  {
    name: 'pro-companies-five',
    scenario: 'five-companies',
    open: openCompanies,
  },
  { name: 'pro-companies-expired', scenario: 'expired', open: openCompanies },
  {
    name: 'pro-companies-long-name',
    scenario: 'long-name',
    open: openCompanies,
  },
  {
    name: 'pro-companies-delete',
    scenario: 'long-name',
    open: async app => {
      await openCompanies(app);
      await clickControl(
        app.page,
        app.t('companies.deleteLabel', { name: '' }).trim(),
      );
    },
  },
];
