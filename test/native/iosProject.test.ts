import { existsSync } from 'node:fs';
import {
  listCaptures,
  listNativeFiles,
  readPlist,
  readStrings,
  readText,
} from './nativeFiles';
import {
  getObject,
  getTarget,
  listBuildPhaseFiles,
  listBuildSettingValues,
  resolvePath,
  XCODE_PROJECT_PATH,
  xcodeObjects,
} from './xcodeProject';

const appInfo = readPlist('ios/Kijitsu/Info.plist');

test('every id in the project file names an object', () => {
  const ids = listCaptures(readText(XCODE_PROJECT_PATH), /\b([0-9A-F]{24})\b/g);
  expect(new Set(ids)).toEqual(new Set(Object.keys(xcodeObjects)));
});

test('every referenced file exists, apart from those that CocoaPods generates', () => {
  const missingPaths = Object.entries(xcodeObjects)
    .filter(
      ([, { isa, sourceTree }]) =>
        isa === 'PBXFileReference' && sourceTree === '<group>',
    )
    .map(([id]) => resolvePath(id))
    .filter(
      filePath => !filePath.startsWith('ios/Pods/') && !existsSync(filePath),
    );
  expect(missingPaths).toEqual([]);
});

describe.each(['Kijitsu', 'KijitsuWidget'])('target %s', targetName => {
  test('compiles its own sources and the shared ones', () => {
    expect(listBuildPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listNativeFiles(
        new RegExp(`^ios/(${targetName}|Shared)/.*\\.(swift|mm)$`),
      ),
    );
  });

  test('bundles all of its resources', () => {
    const resourcePaths = listBuildPhaseFiles(
      targetName,
      'PBXResourcesBuildPhase',
    );
    expect(
      resourcePaths.filter(filePath => filePath.startsWith('ios/')),
    ).toEqual(
      listNativeFiles(
        new RegExp(
          `^ios/${targetName}/.*\\.(strings|xcassets|storyboard|xcprivacy)$`,
        ),
      ),
    );
  });

  test.each([
    ['INFOPLIST_FILE', `${targetName}/Info.plist`],
    ['CODE_SIGN_ENTITLEMENTS', `${targetName}/${targetName}.entitlements`],
  ])('sets %s to %s', (settingName, expectedPath) => {
    expect(listBuildSettingValues(targetName, settingName)).toEqual([
      expectedPath,
      expectedPath,
    ]);
  });
});

test.each([
  'MARKETING_VERSION',
  'CURRENT_PROJECT_VERSION',
  'IPHONEOS_DEPLOYMENT_TARGET',
  'TARGETED_DEVICE_FAMILY',
])('the app and the widget agree on %s', settingName => {
  expect(listBuildSettingValues('KijitsuWidget', settingName)).toEqual(
    listBuildSettingValues('Kijitsu', settingName),
  );
});

test('the app depends on the widget target', () => {
  const targetNames = getTarget('Kijitsu').dependencies?.map(
    id => getObject(getObject(id).target).name,
  );
  expect(targetNames).toEqual(['KijitsuWidget']);
});

test('the app embeds the widget', () => {
  expect(listBuildPhaseFiles('Kijitsu', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/KijitsuWidget.appex',
  ]);
});

test('the extension is a WidgetKit extension', () => {
  expect(readPlist('ios/KijitsuWidget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the app declares only the calendar and photo library purpose strings', () => {
  expect(
    Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Kijitsu/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe.each(['en', 'ja'])('language %s', language => {
  test('has the app name and every purpose string', () => {
    const strings = readStrings(
      `ios/Kijitsu/${language}.lproj/InfoPlist.strings`,
    );
    expect(Object.keys(strings)).toEqual(
      Object.keys(appInfo).filter(key =>
        /DisplayName$|UsageDescription$/.test(key),
      ),
    );
  });

  test('has exactly the strings that the widget uses', () => {
    const source = listNativeFiles(/KijitsuWidget\/.*\.swift$/)
      .map(readText)
      .join('\n');
    const usedKeys = listCaptures(
      source,
      /(?:Text\(|String\(localized: )"(\w+)"/g,
    );
    const strings = readStrings(
      `ios/KijitsuWidget/${language}.lproj/Localizable.strings`,
    );
    expect(new Set(Object.keys(strings))).toEqual(new Set(usedKeys));
  });
});
