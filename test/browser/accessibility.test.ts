import axe from 'axe-core';
import assert from 'node:assert/strict';
import { listShots } from '../../dev/screenshots/shot';
import { setUpBrowserTests } from './setUpBrowserTests';

const testPage = setUpBrowserTests();

// Alternating variants covers both languages and both colour schemes in one pass over the screens.
const VARIANTS = [
  { language: 'ja', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
] as const;

// axe-core skips what is scrolled out of view, and misreads a row that the viewport cuts.
const VIEWPORT_HEIGHT = 2000;

listShots().forEach((shot, index) => {
  const options = {
    ...shot,
    ...VARIANTS[index % VARIANTS.length],
    height: VIEWPORT_HEIGHT,
  };
  testPage(
    `${shot.name} has no serious accessibility violation`,
    options,
    async previewPage => {
      const { page } = previewPage;
      await shot.open?.(previewPage);
      await page.evaluate(axe.source);

      const { violations } = await page.evaluate<axe.AxeResults>(
        "axe.run({ resultTypes: ['violations'] })",
      );

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      assert.deepEqual(seriousViolations, []);
    },
  );
});
