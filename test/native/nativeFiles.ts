import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  DOMParser,
  onWarningStopParsing,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { parse as parsePlist, type PlistObject } from 'plist';

// Paths are relative to the project root, which is Jest's working directory.
export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_MAIN}/res`;
export const KOTLIN_WIDGET = `${ANDROID_MAIN}/java/jp/kijitsu/app/widget`;

/** Excludes what CocoaPods and Gradle generate. */
const SOURCE_DIRECTORIES = [
  ANDROID_MAIN,
  'ios/Kijitsu',
  'ios/KijitsuWidget',
  'ios/Shared',
];

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Lists the native source files whose path matches `pathPattern`. */
export function listNativeFiles(pathPattern: RegExp): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name =>
      path.join(directory, name),
    ),
  )
    .filter(filePath => pathPattern.test(filePath))
    .sort();
}

/** Returns the first group of each match of `pattern`, which needs the `g` flag. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}

/** Throws on malformed XML. */
export function readXml(filePath: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );
}

export function listElements(
  parent: Document | Element,
  tagName: string,
): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributes(
  parent: Document | Element,
  tagName: string,
  attributeName: string,
): string[] {
  return listElements(parent, tagName).flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}

/** Maps each name to its text, for the elements called `tagName` in an Android values file. */
export function readAndroidValues(
  relativePath: string,
  tagName: string,
): Record<string, string> {
  const elements = listElements(
    readXml(`${ANDROID_RESOURCES}/${relativePath}`),
    tagName,
  );
  return Object.fromEntries(
    elements.map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]),
  );
}

export function readPlist(filePath: string): PlistObject {
  return parsePlist(readText(filePath)) as PlistObject;
}

/** Parses an iOS `.strings` file with one entry a line. Throws on any other line. */
export function readStrings(filePath: string): Record<string, string> {
  const lines = readText(filePath).trim().split('\n');
  return Object.fromEntries(
    lines.map(line => {
      const entry = /^"(\w+)" = "([^"]+)";$/.exec(line);
      if (entry === null) {
        throw new Error(`${filePath} has a malformed line: ${line}`);
      }
      return [entry[1], entry[2]];
    }),
  );
}
