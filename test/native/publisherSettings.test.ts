import { publisher } from '../../src/constants/publisher';
import {
  ANDROID_MAIN,
  listAttributes,
  listCaptures,
  listElements,
  readPlist,
  readText,
  readXml,
} from './nativeFiles';
import { listBuildSettingValues } from './xcodeProject';

describe('iOS', () => {
  const appInfo = readPlist('ios/Kijitsu/Info.plist');

  test.each([
    ['Kijitsu', publisher.applicationId],
    ['KijitsuWidget', `${publisher.applicationId}.widget`],
  ])('the bundle id of %s is %s', (targetName, expectedId) => {
    expect(
      listBuildSettingValues(targetName, 'PRODUCT_BUNDLE_IDENTIFIER'),
    ).toEqual([expectedId, expectedId]);
  });

  test.each(['Kijitsu', 'KijitsuWidget'])(
    '%s is entitled to the App Group',
    targetName => {
      expect(readPlist(`ios/${targetName}/${targetName}.entitlements`)).toEqual(
        {
          'com.apple.security.application-groups': [publisher.appGroup],
        },
      );
    },
  );

  test('the widget data is stored in the App Group', () => {
    const source = readText('ios/Shared/WidgetDataFile.swift');
    expect(listCaptures(source, /let appGroup = "(.*)"/g)).toEqual([
      publisher.appGroup,
    ]);
  });

  test("registers the app's URL scheme", () => {
    expect(appInfo.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [publisher.urlScheme] },
    ]);
  });

  test("may query the invoicing app's URL scheme", () => {
    expect(appInfo.LSApplicationQueriesSchemes).toEqual([
      publisher.invoiceApp.urlScheme,
    ]);
  });
});

describe('Android', () => {
  const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);

  function listNestedAttributes(
    parentTagName: string,
    tagName: string,
    attributeName: string,
  ): string[] {
    return listElements(manifest, parentTagName).flatMap(parent =>
      listAttributes(parent, tagName, attributeName),
    );
  }

  test('has the application id', () => {
    const buildScript = readText('android/app/build.gradle');
    expect(listCaptures(buildScript, /applicationId "(.*)"/g)).toEqual([
      publisher.applicationId,
    ]);
  });

  test("registers the app's URL scheme", () => {
    expect(listNestedAttributes('activity', 'data', 'android:scheme')).toEqual([
      publisher.urlScheme,
    ]);
  });

  test("may query the invoicing app's URL scheme", () => {
    expect(listNestedAttributes('queries', 'data', 'android:scheme')).toEqual([
      publisher.invoiceApp.urlScheme,
    ]);
  });

  test("may query the invoicing app's package", () => {
    expect(listNestedAttributes('queries', 'package', 'android:name')).toEqual([
      publisher.invoiceApp.androidPackage,
    ]);
  });
});
