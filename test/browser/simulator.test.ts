import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

async function fillAmounts(page: Page, purchases: string): Promise<void> {
  await clickControl(page, 'Simulator', 'tab');
  await page.getByLabel('Taxable income').fill('10,000,000');
  await page.getByLabel('Taxable sales').fill('30,000,000');
  await page.getByLabel('Taxable purchases').fill(purchases);
}

testPage(
  'submitting focuses the first invalid amount',
  { scenario: 'sample', width: 320, height: 568 },
  async ({ page }) => {
    await fillAmounts(page, '1.5');

    await clickControl(page, 'Estimate my taxes');

    assert.equal(
      await page.locator(':focus').getAttribute('aria-label'),
      'Taxable purchases',
    );
  },
);

testPage(
  'a double click makes one run',
  { scenario: 'pro' },
  async ({ page }) => {
    await fillAmounts(page, '18,000,000');

    await page.getByRole('button', { name: 'Estimate my taxes' }).dblclick();
    await page.getByRole('heading', { name: 'Your estimate' }).waitFor();
    await clickControl(page, 'Back');

    await page.getByRole('heading', { name: 'Earlier estimates' }).waitFor();
    assert.equal(
      await page.getByRole('button', { name: /¥3,895,700/ }).count(),
      1,
    );
  },
);
