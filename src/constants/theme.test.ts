import { CATEGORIES } from '../domain/rules/ruleKeys';
import { darkColors, lightColors, type ColorName } from './theme';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const CONTENT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'danger',
  'warning',
  'success',
];

const TEXT_COLORS_BY_BACKGROUND: Partial<Record<ColorName, ColorName[]>> = {
  surface: [...CONTENT_COLORS, ...CATEGORIES, 'saturday'],
  background: CONTENT_COLORS,
  tint: CONTENT_COLORS,
  header: ['onHeader', 'onHeaderSecondary', 'accent'],
  primary: ['onPrimary'],
  success: ['onPrimary'],
  danger: ['onPrimary'],
  accent: ['onAccent'],
  dangerBackground: ['danger', 'text'],
  warningBackground: ['warning', 'text'],
  successBackground: ['success', 'text'],
  toast: ['onToast', 'accent', 'toastSuccess', 'toastDanger'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
  ([background, textColors]) =>
    textColors.map(text => ({ text, background: background as ColorName })),
);

describe.each([
  { scheme: 'light', colors: lightColors },
  { scheme: 'dark', colors: darkColors },
])('$scheme colours', ({ colors }) => {
  test.each(TEXT_PAIRS)(
    '$text on $background has a contrast of 4.5',
    ({ text, background }) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a switch that is off has a contrast of 3 against its surface', () => {
    expect(
      getContrast(colors.switchTrack, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
