import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  listAttributes,
  listCaptures,
  listElements,
  listNativeFiles,
  readAndroidValues,
  readText,
  readXml,
} from './nativeFiles';

const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);

/** Lists the resources that the app defines, as `type/name`. */
function listDefinedResources(): string[] {
  return listNativeFiles(/\/res\/.*\.(xml|png)$/).flatMap(filePath => {
    const resourceType = path
      .basename(path.dirname(filePath))
      .replace(/-.*/, '');
    if (resourceType === 'values') {
      return ['color', 'dimen', 'string', 'style'].flatMap(tagName =>
        listAttributes(readXml(filePath), tagName, 'name').map(
          name => `${tagName}/${name}`,
        ),
      );
    }
    const viewIds = resourceType === 'layout' ? listViewIds(filePath) : [];
    return [
      `${resourceType}/${path.parse(filePath).name}`,
      ...viewIds.map(id => `id/${id}`),
    ];
  });
}

function listViewIds(layoutPath: string): string[] {
  return listCaptures(readText(layoutPath), /"@\+id\/(\w+)"/g);
}

/** Lists the app's resources that an XML or Kotlin file refers to, as `type/name`. */
function listReferencedResources(filePath: string): string[] {
  const source = readText(filePath);
  const references = filePath.endsWith('.kt')
    ? listCaptures(source, /(?<!\.)\bR\.(\w+\.\w+)/g).map(name =>
        name.replace('.', '/'),
      )
    : listCaptures(source, /[">]@(\w+\/[\w.]+)/g);
  // The abc_ resources belong to AppCompat.
  return references.filter(reference => !reference.includes('/abc_'));
}

function listPermissions(isRemoved: boolean): (string | null)[] {
  return listElements(manifest, 'uses-permission')
    .filter(
      element =>
        (element.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(element => element.getAttribute('android:name'));
}

describe('resources', () => {
  const definedResources = listDefinedResources();

  test('every resource that XML or Kotlin refers to is defined', () => {
    const references = listNativeFiles(/\.(xml|kt)$/).flatMap(
      listReferencedResources,
    );
    expect(references).toContain('layout/widget_row');
    expect(
      references.filter(reference => !definedResources.includes(reference)),
    ).toEqual([]);
  });

  test('the notification icon, which JavaScript names at run time, is defined', () => {
    expect(definedResources).toContain('drawable/ic_notification');
  });

  test('Japanese has the same strings as English', () => {
    expect(
      Object.keys(readAndroidValues('values-ja/strings.xml', 'string')),
    ).toEqual(Object.keys(readAndroidValues('values/strings.xml', 'string')));
  });

  test.each(readdirSync(`${ANDROID_RESOURCES}/layout`))(
    '%s uses only views that RemoteViews can inflate',
    fileName => {
      const layout = readXml(`${ANDROID_RESOURCES}/layout/${fileName}`);
      expect(['LinearLayout', 'TextView', 'ImageView']).toEqual(
        expect.arrayContaining(
          listElements(layout, '*').map(element => element.tagName),
        ),
      );
    },
  );
});

describe('manifest', () => {
  test.each(
    ['application', 'activity', 'receiver'].flatMap(tagName =>
      listAttributes(manifest, tagName, 'android:name'),
    ),
  )('the class %s exists', className => {
    const sourcePath = `${ANDROID_MAIN}/java/jp/kijitsu/app${className.replaceAll('.', '/')}.kt`;
    expect(readText(sourcePath)).toContain(
      `class ${path.parse(sourcePath).name} :`,
    );
  });

  test('requests only the permissions that the app uses', () => {
    expect(listPermissions(false).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_CALENDAR',
      'com.android.vending.BILLING',
    ]);
  });

  test("requests or removes each permission in a library's source manifest", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(manifestPath))
      .flatMap(manifestPath =>
        listAttributes(
          readXml(manifestPath),
          'uses-permission',
          'android:name',
        ),
      );
    expect(libraryPermissions).not.toEqual([]);
    expect([...listPermissions(false), ...listPermissions(true)]).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test('turns system backup off', () => {
    expect(
      listAttributes(manifest, 'application', 'android:allowBackup'),
    ).toEqual(['false']);
  });
});

test('MainActivity keeps the intent of a link that arrives before JavaScript has loaded', () => {
  expect(
    readText(`${ANDROID_MAIN}/java/jp/kijitsu/app/MainActivity.kt`),
  ).toMatch(/fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/);
});

test('the Gradle build holds no signing password', () => {
  const passwords = listCaptures(
    readText('android/app/build.gradle'),
    /(?:store|key)Password (.*)/g,
  );
  expect(passwords).toEqual([
    'System.getenv("KIJITSU_UPLOAD_STORE_PASSWORD")',
    'System.getenv("KIJITSU_UPLOAD_KEY_PASSWORD")',
  ]);
});
