import assert from 'node:assert/strict';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

const EXPECTED_FILINGS = [
  'Social insurance leaver report, Tanaka (Fri 5 Feb)',
  'Resident tax leaver report, Tanaka (Wed 10 Feb)',
  'Employment insurance leaver report, Tanaka (Fri 12 Feb)',
  'Leaver’s withholding certificate, Tanaka (Fri 26 Feb)',
];

testPage(
  'a separation is recorded and its filings are ticked',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, 'Procedures', 'tab');
    await clickControl(page, /^Leaver$/);
    await page.getByLabel('Name (optional)').fill('Tanaka');
    await clickControl(page, 'Leaving date');
    await clickControl(page, 'Sun 31 Jan 2027', 'radio');
    await clickControl(page, 'Add 4 deadlines');

    await clickControl(page, 'Leaver · Tanaka');
    for (const filing of EXPECTED_FILINGS) {
      await clickControl(page, filing, 'checkbox');
    }
    await page.getByText('Everything for this procedure is done.').waitFor();
    await clickControl(page, 'Back');

    const card = page.getByRole('button', { name: 'Leaver · Tanaka' });
    assert.match(await card.innerText(), /4\/4 done/);
  },
);
