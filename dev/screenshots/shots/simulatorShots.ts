import { AMOUNT_FIELDS } from '../../../src/domain/simulator/simulationDraft';
import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { Shot } from '../shot';
import { openTab, scrollToText } from '../steps';

const SAMPLE_AMOUNTS = ['10,000,000', '30000000', '18000000'];

/** `amounts` are the income, the sales and the purchases. */
async function fillForm(app: PreviewPage, amounts = SAMPLE_AMOUNTS) {
  await openTab(app, 'Simulator');
  for (const [index, field] of AMOUNT_FIELDS.entries()) {
    const amount = amounts[index];
    if (amount !== undefined) {
      const name = app.t(`simulator.amounts.${field}.label`);
      await app.page.getByRole('textbox', { name }).fill(amount);
    }
  }
}

function submitForm({ page, t }: PreviewPage) {
  return clickControl(page, t('simulator.form.submit'));
}

async function waitForResult({ page, t }: PreviewPage) {
  const name = t('simulator.result.title');
  await page.getByRole('heading', { name }).waitFor();
}

async function runEstimate(app: PreviewPage, amounts?: string[]) {
  await fillForm(app, amounts);
  await submitForm(app);
  await waitForResult(app);
}

async function runFreeEstimate(app: PreviewPage, amounts?: string[]) {
  await fillForm(app, amounts);
  await submitForm(app);
  await clickControl(app.page, app.t('simulator.allowance.confirm'));
  await waitForResult(app);
}

async function runFourEstimates(app: PreviewPage) {
  for (const income of ['0', '4500000', '6234567', '12000000']) {
    await runEstimate(app, [income, ...SAMPLE_AMOUNTS.slice(1)]);
    await clickControl(app.page, app.t('common.back'));
  }
}

function openYearPicker({ page, t }: PreviewPage) {
  return clickControl(page, t('common.yearPicker.label', { name: '' }).trim());
}

export const shots: Shot[] = [
  {
    name: 'simulator',
    scenario: 'sample',
    open: app => openTab(app, 'Simulator'),
  },
  {
    name: 'simulator-filled',
    scenario: 'long-name',
    open: app => fillForm(app, ['１，２００，０００円', '123456789012', '0']),
  },
  {
    name: 'simulator-errors',
    scenario: 'sample',
    open: async app => {
      await fillForm(app, ['-500000', '1e3']);
      await submitForm(app);
    },
  },
  {
    name: 'simulator-exempt',
    scenario: 'first-year',
    open: app => fillForm(app, ['4000000']),
  },
  {
    name: 'simulator-years',
    scenario: 'sample',
    open: async app => {
      await openTab(app, 'Simulator');
      await openYearPicker(app);
    },
  },
  {
    name: 'simulator-confirm',
    scenario: 'sample',
    open: async app => {
      await fillForm(app);
      await submitForm(app);
    },
  },
  {
    name: 'simulator-used',
    scenario: 'sample',
    open: async app => {
      await runFreeEstimate(app);
      await clickControl(app.page, app.t('common.back'));
    },
  },
  {
    name: 'simulator-recent',
    scenario: 'pro',
    open: async app => {
      await runFourEstimates(app);
      await scrollToText(app, app.t('simulator.history.title'));
    },
  },
  {
    name: 'simulator-history',
    scenario: 'pro',
    open: async app => {
      await runFourEstimates(app);
      await clickControl(app.page, app.t('simulator.history.title'));
    },
  },
  {
    name: 'simulator-history-empty',
    scenario: 'pro',
    open: async app => {
      await openTab(app, 'Simulator');
      await clickControl(app.page, app.t('simulator.history.title'));
    },
  },
  { name: 'simulator-result', scenario: 'pro', open: app => runEstimate(app) },
  {
    name: 'simulator-result-expanded',
    scenario: 'pro',
    open: async app => {
      await runEstimate(app);
      await clickControl(app.page, app.t('simulator.taxes.corporate'));
      await clickControl(app.page, app.t('simulator.taxes.inhabitant'));
    },
  },
  {
    name: 'simulator-result-refund',
    scenario: 'pro',
    today: '2027-06-10',
    open: app => runEstimate(app, ['6000000', '2000000', '8000000']),
  },
  {
    name: 'simulator-result-large',
    scenario: 'long-name',
    open: async app => {
      await fillForm(app, ['1000000000000', '1000000000000', '123456789']);
      await clickControl(
        app.page,
        app.t('simulator.capital.over_100m'),
        'radio',
      );
      await submitForm(app);
      await waitForResult(app);
    },
  },
  {
    name: 'simulator-result-short-year',
    scenario: 'first-year',
    open: app => runFreeEstimate(app, ['4000000']),
  },
  {
    name: 'simulator-result-conditions',
    scenario: 'long-name',
    open: async app => {
      await runEstimate(app);
      await scrollToText(app, app.t('simulator.result.conditions'));
    },
  },
  {
    name: 'simulator-result-delete',
    scenario: 'sample',
    open: async app => {
      await runFreeEstimate(app);
      await clickControl(app.page, app.t('simulator.result.delete'));
    },
  },
];
