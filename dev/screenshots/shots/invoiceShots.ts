import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { Shot } from '../shot';
import { openSettings, scrollToText } from '../steps';

function openSheet({ page, t }: PreviewPage) {
  return clickControl(page, t('invoice.create'));
}

async function openInstalledSheet(app: PreviewPage) {
  await app.page.evaluate(() =>
    window.previewServices.linkOpener.installInvoiceApp(),
  );
  await openSheet(app);
}

async function typeNumber(app: PreviewPage, text: string) {
  const { page, t } = app;
  await openInstalledSheet(app);
  await clickControl(page, t('invoice.fields.registrationNumber'));
  await page.getByRole('textbox').fill(text);
}

async function openStore(app: PreviewPage) {
  const { page, t } = app;
  await clickControl(
    page,
    t('invoice.openStore', { storeName: t('invoice.storeName.ios') }),
  );
}

function failOpening({ page }: PreviewPage) {
  return page.evaluate(() =>
    window.previewServices.linkOpener.faults.setMode('fail', 'openUrl'),
  );
}

export const shots: Shot[] = [
  { name: 'invoice-installed', scenario: 'sample', open: openInstalledSheet },
  {
    name: 'invoice-checking',
    scenario: 'sample',
    open: async app => {
      await app.page.evaluate(() =>
        window.previewServices.linkOpener.faults.setMode('hang'),
      );
      await openSheet(app);
    },
  },
  {
    name: 'invoice-check-failed',
    scenario: 'sample',
    open: async app => {
      await app.page.evaluate(() =>
        window.previewServices.linkOpener.faults.setMode('fail'),
      );
      await openSheet(app);
    },
  },
  {
    name: 'invoice-pass-nothing',
    scenario: 'sample',
    open: async app => {
      await openInstalledSheet(app);
      await clickControl(app.page, app.t('invoice.passCompany'), 'switch');
    },
  },
  { name: 'invoice-exempt', scenario: 'first-year', open: openInstalledSheet },
  {
    name: 'invoice-long-name',
    scenario: 'long-name',
    open: async app => {
      await typeNumber(app, 'T7000012050002');
      await clickControl(app.page, app.t('common.save'));
    },
  },
  {
    name: 'invoice-choose-company',
    scenario: 'five-companies',
    open: async app => {
      await openInstalledSheet(app);
      await clickControl(app.page, app.t('invoice.changeCompany'));
    },
  },
  {
    name: 'invoice-number-error',
    scenario: 'sample',
    open: async app => {
      await typeNumber(app, 'T8000012050002');
      await clickControl(app.page, app.t('common.save'));
    },
  },
  {
    name: 'invoice-number-discard',
    scenario: 'sample',
    open: async app => {
      await typeNumber(app, 'T7000');
      await clickControl(app.page, app.t('common.close'));
    },
  },
  { name: 'invoice-not-installed', scenario: 'sample', open: openSheet },
  {
    name: 'invoice-offline',
    scenario: 'sample',
    open: async app => {
      await app.page.evaluate(() => {
        window.previewServices.connectivity.isOnline = false;
      });
      await openSheet(app);
    },
  },
  {
    name: 'invoice-store-failed',
    scenario: 'sample',
    open: async app => {
      await failOpening(app);
      await openSheet(app);
      await openStore(app);
    },
  },
  {
    name: 'invoice-newly-installed',
    scenario: 'sample',
    open: async app => {
      await openSheet(app);
      await openStore(app);
      await clickControl(app.page, 'Install and switch back');
    },
  },
  {
    name: 'invoice-open-failed',
    scenario: 'sample',
    open: async app => {
      await failOpening(app);
      await openInstalledSheet(app);
      await clickControl(app.page, app.t('invoice.openApp'));
    },
  },
  {
    name: 'invoice-stand-in',
    scenario: 'sample',
    open: async app => {
      await openInstalledSheet(app);
      await clickControl(app.page, app.t('invoice.openApp'));
    },
  },
  {
    name: 'invoice-created',
    scenario: 'sample',
    open: async app => {
      await openInstalledSheet(app);
      await clickControl(app.page, app.t('invoice.openApp'));
      await clickControl(app.page, 'Return: created');
    },
  },
  {
    name: 'invoice-settings-row',
    scenario: 'sample',
    open: async app => {
      await openSettings(app);
      await scrollToText(app, app.t('invoice.appName'));
    },
  },
];
