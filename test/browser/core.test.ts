import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

/** Sets each event's timestamp, so that the swipe's velocity does not depend on the machine's load. */
async function swipeLeft(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const types = [
    'mousePressed',
    'mouseMoved',
    'mouseMoved',
    'mouseMoved',
    'mouseReleased',
  ] as const;
  for (const [index, type] of types.entries()) {
    const timestamp = startSeconds + index * 0.02;
    await session.send('Input.dispatchMouseEvent', {
      type,
      x: 330 - index * 60,
      y: 300,
      button: 'left',
      buttons: 1,
      timestamp,
    });
  }
}

testPage(
  'a new company and its tick survive a reload',
  {},
  async ({ page }) => {
    await page.getByLabel('Company name').fill('Sample KK');
    await clickControl(page, 'Mar', 'radio');
    await clickControl(page, 'Create my deadlines');
    await clickControl(page, 'Withholding tax payment, Dec', 'checkbox');
    await page.getByText('Marked as done').waitFor();

    await page.reload();

    await page.getByText('1/50').waitFor();
  },
);

testPage(
  'in Los Angeles, the calendar shows the dates and countdown of Tokyo',
  { scenario: 'sample', timeZone: 'America/Los_Angeles' },
  async ({ page }) => {
    await clickControl(page, 'Calendar', 'tab');

    await page
      .getByRole('radio', { name: 'Tue 12 Jan 2027, 3 items', checked: true })
      .waitFor();
    await page
      .getByRole('button', {
        name: 'Withholding tax payment, Tue 12 Jan, Withholding, Dec, D-1',
      })
      .waitFor();
    const firstDay = await page
      .getByRole('radio')
      .first()
      .getAttribute('aria-label');
    assert.match(firstDay ?? '', /^Fri 1 Jan 2027/);
  },
);

testPage(
  'a swipe moves the calendar to the next month',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, 'Calendar', 'tab');

    await swipeLeft(page);

    await page.getByRole('heading', { name: 'February 2027' }).waitFor();
  },
);

testPage(
  'dragging a sheet down closes it',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, 'Switch fiscal year');
    await page.getByRole('heading', { name: 'Choose a fiscal year' }).hover();

    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 5 });
    await page.mouse.up();

    await page.getByRole('dialog').waitFor({ state: 'detached' });
  },
);

testPage(
  'the focused memo stays visible when a keyboard shrinks the screen',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, 'Statutory payment reports');
    const memo = page.getByRole('textbox', { name: 'Memo' });
    await memo.evaluate(element => element.scrollIntoView({ block: 'end' }));
    await memo.click();

    await page.setViewportSize({ width: 390, height: 480 });

    await page.waitForFunction(
      'document.activeElement.getBoundingClientRect().bottom < 400',
    );
  },
);

testPage(
  'on a wide window, the dev panel changes the date',
  { scenario: 'sample', width: 1280, height: 900 },
  async ({ page }) => {
    await page.getByRole('textbox', { name: 'Today' }).fill('2027-01-12');

    await page
      .getByRole('button', {
        name: 'Withholding tax payment, Tue 12 Jan, Withholding, Dec, Today',
      })
      .waitFor();
  },
);
