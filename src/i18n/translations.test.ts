import { en } from './en';
import { ja } from './ja';

function flattenTexts(value: unknown, key = ''): [string, string][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, child]) =>
        flattenTexts(child, `${key}.${name}`),
      )
    : [[key, String(value)]];
}

function listVariables(text: string): string[] {
  return [...new Set(text.match(/\{\{\w+/g))].sort();
}

const japaneseTexts = new Map(flattenTexts(ja));
const englishTexts = new Map(flattenTexts(en));

// Japanese has no singular form.
const sharedKeys = [...englishTexts.keys()].filter(
  key => !key.endsWith('_one'),
);

test('both languages have the same keys', () => {
  expect([...japaneseTexts.keys()].sort()).toEqual([...sharedKeys].sort());
});

test('every English plural has its singular form', () => {
  const pluralKeys = sharedKeys.filter(key => key.endsWith('_other'));
  expect(
    pluralKeys.filter(key => !englishTexts.has(key.replace(/_other$/, '_one'))),
  ).toEqual([]);
});

test('both languages use the same variables in each text', () => {
  const getVariables = (texts: Map<string, string>) =>
    Object.fromEntries(
      sharedKeys.map(key => [key, listVariables(texts.get(key) ?? '')]),
    );
  expect(getVariables(japaneseTexts)).toEqual(getVariables(englishTexts));
});
