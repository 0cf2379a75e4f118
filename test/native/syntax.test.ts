import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  listNativeFiles,
  readPlist,
  readStrings,
  readText,
  readXml,
} from './nativeFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks an unexpected token as ERROR, and inserts a missing one with no text. */
function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`${node.kind()} on line ${node.range().start.line + 1}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

describe.each([
  {
    language: 'swift',
    pathPattern: /\.swift$/,
    invalidSource: 'struct A { func f( {}',
  },
  {
    language: 'kotlin',
    pathPattern: /\.kt$/,
    invalidSource: 'class A { fun f( {}',
  },
])('$language', ({ language, pathPattern, invalidSource }) => {
  test('the parser reports invalid source', () => {
    expect(listSyntaxErrors(parse(language, invalidSource).root())).not.toEqual(
      [],
    );
  });

  test.each(listNativeFiles(pathPattern))(
    '%s has no syntax error',
    filePath => {
      expect(
        listSyntaxErrors(parse(language, readText(filePath)).root()),
      ).toEqual([]);
    },
  );
});

test.each([
  ...listNativeFiles(/\.(xml|storyboard|plist|entitlements|xcprivacy)$/),
  'ios/Kijitsu.xcodeproj/xcshareddata/xcschemes/Kijitsu.xcscheme',
])('%s is well-formed XML', filePath => {
  expect(() => readXml(filePath)).not.toThrow();
});

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list with entries',
  filePath => {
    expect(readPlist(filePath)).not.toEqual({});
  },
);

test.each(listNativeFiles(/\.strings$/))('%s is a strings file', filePath => {
  expect(() => readStrings(filePath)).not.toThrow();
});
