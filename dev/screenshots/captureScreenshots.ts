import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/domain/language';
import { startPreview, type Preview } from '../../test/browser/preview';
import { listShots, type Shot } from './shot';

const OUTPUT_DIRECTORY = 'output/screenshots';
const SETTLE_MS = 250;

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const VARIANTS = LANGUAGES.flatMap(language =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    SIZES.map(size => ({
      id: `${language}-${colorScheme}-${size.width}`,
      language,
      colorScheme,
      ...size,
    })),
  ),
);

/** Returns the problems that the page reported. */
async function captureShot(
  preview: Preview,
  shot: Shot,
  variant: (typeof VARIANTS)[number],
): Promise<string[]> {
  const previewPage = await preview.openPage({
    ...shot,
    ...variant,
    deviceScaleFactor: 2,
  });
  const { page, problems } = previewPage;
  try {
    await shot.open?.(previewPage);
  } catch (error) {
    problems.push(String(error));
  }
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, variant.id, `${shot.name}.png`),
  });
  await page.close();
  return problems;
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
    },
  });
  const shots = listShots().filter(shot =>
    new RegExp(values.name).test(shot.name),
  );
  const variants = VARIANTS.filter(({ id }) =>
    new RegExp(values.variant).test(id),
  );
  const preview = await startPreview();
  try {
    for (const shot of shots) {
      const problems = await Promise.all(
        variants.map(variant => captureShot(preview, shot, variant)),
      );
      for (const problem of new Set(problems.flat())) {
        console.error(`${shot.name}: ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await preview.close();
  }
  console.log(
    `Wrote ${shots.length * variants.length} screenshots to ${OUTPUT_DIRECTORY}`,
  );
}

captureScreenshots();
