import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { clickControl } from './preview';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await clickControl(page, buttonName);
  return readFileSync(await (await download).path());
}

async function pickFile(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickControl(page, 'Restore from a backup');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer };
  await (await chooser).setFiles(file);
}

async function openExportSheet(page: Page): Promise<void> {
  await clickControl(page, 'Schedule', 'tab');
  await clickControl(page, 'Export');
}

testPage(
  'a downloaded backup restores after the data is gone',
  { scenario: 'sample' },
  async ({ page }) => {
    await clickControl(page, 'Settings');
    const backup = await downloadFile(page, 'Save a backup');
    await page.goto(page.url().replace('scenario=sample', 'scenario=fresh'));

    await pickFile(page, backup);
    await clickControl(page, /^Restore$/);

    await page.getByText('35/55').waitFor();
  },
);

testPage('a UTF-16 file is refused', {}, async ({ page }) => {
  await pickFile(page, Buffer.from('\uFEFF{}', 'utf16le'));

  await page.getByText("This file couldn't be read").waitFor();
});

testPage(
  'the CSV downloads with a UTF-8 BOM',
  { scenario: 'pro' },
  async ({ page }) => {
    await openExportSheet(page);
    await clickControl(page, 'CSV', 'radio');

    const csv = await downloadFile(page, 'Export as CSV');

    assert.equal(csv.subarray(0, 9).toString(), '\uFEFFTitle,');
  },
);

testPage(
  "the PDF's HTML opens in a new tab",
  { scenario: 'pro' },
  async ({ page }) => {
    await openExportSheet(page);
    const newTab = page.context().waitForEvent('page');

    await clickControl(page, 'Export as PDF');

    const heading = (await newTab).getByRole('heading', { level: 1 });
    assert.equal(await heading.textContent(), 'サンプル株式会社');
  },
);
