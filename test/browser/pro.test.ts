import assert from 'node:assert/strict';
import { openSettings } from '../../dev/screenshots/steps';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

testPage(
  'a purchase leads from "Add a company" into the company form',
  { scenario: 'sample' },
  async app => {
    const { page, t } = app;
    await openSettings(app);
    await clickControl(page, t('common.companySwitcher.manage'));
    await clickControl(page, t('companies.add'));

    await clickControl(page, '¥2,400');

    await page.getByRole('heading', { name: t('company.addTitle') }).waitFor();
  },
);

testPage(
  'the real holiday source downloads the file that the preview serves',
  { scenario: 'sample' },
  async ({ page }) => {
    const json = await page.evaluate(() =>
      window.previewServices.holidaySource.downloadHolidayFile(),
    );

    assert.equal(JSON.parse(json).formatVersion, 1);
  },
);
