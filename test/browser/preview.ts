import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { launchChromium } from '../../dev/scripts/launchChromium';
import type { IsoDate } from '../../src/domain/dates/isoDate';
import {
  DOUBLE_TAP_INTERVAL_MS,
  isDoubleTap,
  type Tap,
} from '../../src/domain/doubleTap';
import type { Language } from '../../src/domain/language';
import { getTranslator, type Translator } from '../../src/i18n/i18n';
import { TODAY } from '../builders';

export interface PageOptions {
  scenario?: ScenarioName;
  today?: IsoDate;
  language?: Language;
  platform?: 'ios' | 'android';
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  timeZone?: string;
  reducedMotion?: 'reduce' | 'no-preference';
}

export interface PreviewPage {
  page: Page;
  t: Translator;
  /** Console errors, uncaught exceptions and requests to another origin. */
  problems: string[];
}

export interface Preview {
  /** Opens the app in a browser context of its own, so with no stored data. */
  openPage(options?: PageOptions): Promise<PreviewPage>;
  close(): Promise<void>;
}

function collectProblems(page: Page, origin: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'error') {
      problems.push(message.text());
    }
  });
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      problems.push(`Request to another origin: url=${url}`);
    }
  });
  return problems;
}

/** Builds the preview and serves it on a free loopback port. A development build reports React's warnings. */
export async function startPreview(
  mode: 'development' | 'production' = 'development',
): Promise<Preview> {
  process.env.NODE_ENV = mode;
  const vite = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'kijitsu-preview-'));
  const config = {
    configFile: 'vite.config.mjs',
    mode,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  } as const;
  await vite.build(config);
  const server = await vite.preview({ ...config, preview: { port: 0 } });
  const { origin } = new URL(server.resolvedUrls?.local[0] ?? '');
  const browser = await launchChromium();

  return {
    async openPage({
      scenario = 'fresh',
      today = TODAY,
      language = 'en',
      platform = 'ios',
      colorScheme = 'light',
      width = 390,
      height = 844,
      deviceScaleFactor = 1,
      timeZone = 'Asia/Tokyo',
      reducedMotion = 'reduce',
    } = {}) {
      const page = await browser.newPage({
        viewport: { width, height },
        deviceScaleFactor,
        colorScheme,
        timezoneId: timeZone,
        reducedMotion,
        hasTouch: true,
      });
      page.setDefaultTimeout(15_000);
      const problems = collectProblems(page, origin);
      await page.goto(
        `${origin}/?${new URLSearchParams({ scenario, today, language, platform })}`,
      );
      await page.getByRole('heading').first().waitFor();
      return { page, t: getTranslator(language), problems };
    },
    async close() {
      await browser.close();
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}

type Role = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';

const lastTaps = new WeakMap<Page, Tap>();

/** Waits, if a click on `control` would now count as the second tap of a double tap. */
async function waitForSeparateTap(page: Page, control: Locator): Promise<Tap> {
  await control.hover();
  const box = await control.boundingBox();
  const tap = {
    x: box ? box.x + box.width / 2 : 0,
    y: box ? box.y + box.height / 2 : 0,
    timeMs: Date.now(),
  };
  const lastTap = lastTaps.get(page);
  if (lastTap && isDoubleTap(lastTap, tap)) {
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
  return tap;
}

/** Clicks the first control whose accessible name contains `name`, in the open sheet if there is one. */
export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  const sheet = page.getByRole('dialog');
  const scope = (await sheet.count()) > 0 ? sheet.last() : page;
  const control = scope.getByRole(role, { name }).first();
  const tap = await waitForSeparateTap(page, control);
  await control.click();
  lastTaps.set(page, { ...tap, timeMs: Date.now() });
}
