import { CATEGORIES } from '../../src/domain/rules/ruleKeys';
import {
  MAX_WIDGET_EVENT_COUNT,
  WIDGET_STATES,
  WIDGET_TONES,
} from '../../src/domain/widget/widgetData';
import {
  ANDROID_RESOURCES,
  KOTLIN_WIDGET,
  listAttributes,
  listCaptures,
  readText,
  readXml,
} from './nativeFiles';

const typeScriptSource = readText('src/domain/widget/widgetData.ts');
const swiftSource = readText('ios/KijitsuWidget/WidgetData.swift');
const kotlinSource = readText(`${KOTLIN_WIDGET}/WidgetData.kt`);

/** Returns the part of `source` between the first `opening` and the next `closing`. */
function extractBlock(
  source: string,
  opening: string,
  closing: string,
): string {
  const openingIndex = source.indexOf(opening);
  if (openingIndex === -1) {
    throw new Error(`The source does not contain: ${opening}`);
  }
  const startIndex = openingIndex + opening.length;
  return source.slice(startIndex, source.indexOf(closing, startIndex));
}

describe.each(['WidgetData', 'WidgetSnapshot', 'WidgetEvent'])(
  'the fields of %s',
  typeName => {
    const expectedFields = listCaptures(
      extractBlock(typeScriptSource, `interface ${typeName} {`, '\n}'),
      /^ {2}(\w+):/gm,
    );

    test('are those that Swift decodes', () => {
      const block = extractBlock(
        swiftSource,
        `struct ${typeName}: Decodable {`,
        '}',
      );
      expect(listCaptures(block, /let (\w+):/g)).toEqual(expectedFields);
    });

    test('are those that Kotlin declares', () => {
      const block = extractBlock(kotlinSource, `data class ${typeName}(`, ')');
      expect(listCaptures(block, /val (\w+):/g)).toEqual(expectedFields);
    });

    test('are each read by Kotlin from the JSON key of the same name', () => {
      const block = extractBlock(kotlinSource, `\n  ${typeName}(`, '\n  )');
      expect(listCaptures(block, /(\w+) = .*json\.get\w+\("\1"\)/g)).toEqual(
        expectedFields,
      );
    });
  },
);

describe.each([
  ['WidgetState', WIDGET_STATES],
  ['WidgetTone', WIDGET_TONES],
  ['WidgetCategory', CATEGORIES],
])('the values of %s', (enumName, expectedValues) => {
  test('are the Swift cases', () => {
    const block = extractBlock(
      swiftSource,
      `enum ${enumName}: String, Decodable {\n  case`,
      '}',
    );
    expect(block.match(/\w+/g)).toEqual(expectedValues);
  });

  test('are the Kotlin entries', () => {
    const block = extractBlock(kotlinSource, `enum class ${enumName} {`, '}');
    expect(block.match(/\w+/g)).toEqual(expectedValues);
  });
});

describe('the medium widget has a row for each event of a snapshot', () => {
  const expectedCounts = [String(MAX_WIDGET_EVENT_COUNT)];

  test('on iOS', () => {
    const source = readText('ios/KijitsuWidget/MediumWidgetView.swift');
    expect(listCaptures(source, /let rowCount = (\d+)/g)).toEqual(
      expectedCounts,
    );
  });

  test('on Android', () => {
    const layout = readXml(`${ANDROID_RESOURCES}/layout/widget_medium.xml`);
    expect(listAttributes(layout, 'LinearLayout', 'android:weightSum')).toEqual(
      expectedCounts,
    );
  });
});
