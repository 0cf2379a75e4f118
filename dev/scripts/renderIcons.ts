/** Renders the SVG sources in assets/ to every PNG of the two native projects. */
import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { fontFamilies } from '../../src/constants/theme';
import { launchChromium } from './launchChromium';

const ICON = 'assets/icon/icon.svg';
const MONOCHROME_ICON = 'assets/icon/icon-monochrome.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kijitsu/Images.xcassets';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ICON_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];
const LAUNCH_ICON_SIZE = 160;
const PREVIEW_SCALE = 3;

const NO_BACKGROUND = '#background { display: none }';
/** An adaptive icon is 108 dp wide, of which every launcher mask keeps the central 66 dp. */
const ADAPTIVE_LAYER = `${NO_BACKGROUND} svg { scale: ${66 / 108} }`;

interface ImageSpec {
  sourcePath: string;
  outputPath: string;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  css?: string;
  /** Omits the alpha channel, which the App Store rejects in an app icon. */
  isOpaque?: boolean;
}

function listIosImages(): ImageSpec[] {
  const appIcons = IOS_ICON_SIZES.map(width => ({
    sourcePath: ICON,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon-${width}.png`,
    width,
    isOpaque: true,
  }));
  const launchIcons = [2, 3].map(scale => ({
    sourcePath: ICON,
    outputPath: `${IOS_ASSETS}/LaunchIcon.imageset/launch-icon@${scale}x.png`,
    width: LAUNCH_ICON_SIZE * scale,
    css: NO_BACKGROUND,
  }));
  return [...appIcons, ...launchIcons];
}

function listAndroidIcons(): ImageSpec[] {
  const icons = [
    [
      'mipmap',
      'ic_launcher',
      ICON,
      48,
      'svg { border-radius: 22%; scale: 0.92 }',
    ],
    [
      'mipmap',
      'ic_launcher_round',
      ICON,
      48,
      'svg { border-radius: 50%; scale: 0.92 }',
    ],
    ['mipmap', 'ic_launcher_foreground', ICON, 108, ADAPTIVE_LAYER],
    ['mipmap', 'ic_launcher_monochrome', MONOCHROME_ICON, 108, ADAPTIVE_LAYER],
    ['drawable', 'ic_notification', MONOCHROME_ICON, 24, 'svg { scale: 1.4 }'],
    ['drawable', 'launch_icon', ICON, LAUNCH_ICON_SIZE, NO_BACKGROUND],
  ] as const;
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    icons.map(([resourceType, name, sourcePath, sizeInDp, css]) => ({
      sourcePath,
      outputPath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
      width: sizeInDp * scale,
      css,
    })),
  );
}

function listAndroidWidgetPreviews(): ImageSpec[] {
  const directories = { en: 'drawable-nodpi', ja: 'drawable-ja-nodpi' };
  const widths = { small: 158, medium: 338 };
  const css =
    createFontFace(fontFamilies.regular, 400) +
    createFontFace(fontFamilies.bold, 700);
  return Object.entries(directories).flatMap(([language, directory]) =>
    Object.entries(widths).map(([size, width]) => ({
      sourcePath: `assets/widget-preview/${size}.${language}.svg`,
      outputPath: `${ANDROID_RESOURCES}/${directory}/widget_preview_${size}.png`,
      width: width * PREVIEW_SCALE,
      height: 158 * PREVIEW_SCALE,
      css,
    })),
  );
}

function createFontFace(fileName: string, weight: number): string {
  const font = readFileSync(`assets/fonts/${fileName}.ttf`, 'base64');
  return `@font-face { font-family: 'Noto Sans JP'; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
}

async function renderImage(page: Page, image: ImageSpec): Promise<void> {
  const { sourcePath, outputPath, width, height = width, css = '' } = image;
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>
     ${readFileSync(sourcePath, 'utf8')}`,
  );
  // A screenshot waits for the page's fonts, and creates the output directory.
  await page.screenshot({
    path: outputPath,
    omitBackground: !image.isOpaque,
  });
}

async function renderIcons(): Promise<void> {
  const images = [
    ...listIosImages(),
    ...listAndroidIcons(),
    ...listAndroidWidgetPreviews(),
  ];
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of images) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${images.length} PNG files.`);
}

renderIcons();
