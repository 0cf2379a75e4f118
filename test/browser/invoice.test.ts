import assert from 'node:assert/strict';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

testPage(
  'goes from an event through the store to the invoicing app, and comes back',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, /^Final returns, Consumption, Consumption tax/);
    await clickControl(page, 'Create an invoice');
    await clickControl(page, 'View on the App Store');
    await clickControl(page, 'Install and switch back');
    await clickControl(page, 'Registration no.');
    await page
      .getByLabel('Invoice registration number')
      .fill('ｔ７０００-０１２０-５０００２');
    await clickControl(page, 'Save');
    await clickControl(page, 'Continue to the app');

    const invoiceApp = page.getByRole('dialog', {
      name: 'Stand-in invoicing app',
    });
    await invoiceApp.waitFor();
    assert.deepEqual(await invoiceApp.getByRole('definition').allInnerTexts(), [
      'サンプル株式会社',
      'taxable',
      'T7000012050002',
      'kijitsu://invoice-return',
    ]);

    await clickControl(page, 'Return: created');

    await page.getByText('Invoice created').waitFor();
    assert.equal(await page.getByRole('dialog').count(), 0);
    assert.ok(await page.getByRole('button', { name: 'Back' }).isVisible());
  },
);

testPage(
  "the panel's event link closes an open sheet and shows the event",
  { scenario: 'five-companies', width: 1000 },
  async ({ page }) => {
    await clickControl(page, 'Create an invoice');

    await page
      .getByRole('group', { name: 'Send a link' })
      .getByRole('button', { name: 'event' })
      .click();
    await page.getByRole('button', { name: 'Back' }).click();

    await page
      .getByRole('button', { name: 'Switch company: 株式会社つばさ設計' })
      .waitFor();
    assert.equal(await page.getByRole('dialog').count(), 0);
  },
);
