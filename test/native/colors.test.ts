import { darkColors, lightColors } from '../../src/constants/theme';
import { CATEGORIES } from '../../src/domain/rules/ruleKeys';
import {
  ANDROID_RESOURCES,
  listAttributes,
  readAndroidValues,
  readText,
  readXml,
} from './nativeFiles';

/** Maps the theme's names to the `theme_` colours of an Android values directory. */
function readAndroidThemeColors(directory: string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(readAndroidValues(`${directory}/colors.xml`, 'color'))
      .filter(([name]) => name.startsWith('theme_'))
      .map(([name, color]) => [
        name
          .replace('theme_', '')
          .replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
        color,
      ]),
  );
}

function readSwiftThemeColors(mode: string): Record<string, string> {
  const matches = readText('ios/KijitsuWidget/Theme.swift').matchAll(
    new RegExp(`let (\\w+) = createColor\\(.*${mode}: 0x(\\w+)`, 'g'),
  );
  return Object.fromEntries(
    Array.from(matches, ([, name, rgb]) => [name, `#${rgb}`]),
  );
}

describe.each([
  { mode: 'light', themeColors: lightColors, androidDirectory: 'values' },
  { mode: 'dark', themeColors: darkColors, androidDirectory: 'values-night' },
])('$mode mode', ({ mode, themeColors, androidDirectory }) => {
  test("the iOS widget has the theme's colours", () => {
    const nativeColors = readSwiftThemeColors(mode);
    expect(nativeColors).toHaveProperty('header');
    expect(themeColors).toMatchObject(nativeColors);
  });

  test("the Android resources have the theme's colours", () => {
    const nativeColors = {
      ...readAndroidThemeColors('values'),
      ...readAndroidThemeColors(androidDirectory),
    };
    expect(nativeColors).toHaveProperty('header');
    expect(themeColors).toMatchObject(nativeColors);
  });
});

test("the Android category dot's levels follow the order of the categories", () => {
  const drawable = readXml(
    `${ANDROID_RESOURCES}/drawable/widget_category_dot.xml`,
  );
  expect(listAttributes(drawable, 'solid', 'android:color')).toEqual(
    CATEGORIES.map(category => `@color/theme_${category}`),
  );
});
