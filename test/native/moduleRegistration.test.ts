import { name as componentName } from '../../app.json';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_MAIN,
  KOTLIN_WIDGET,
  listCaptures,
  readText,
} from './nativeFiles';

const KOTLIN_APP = `${ANDROID_MAIN}/java/jp/kijitsu/app`;

const [moduleName = ''] = listCaptures(
  readText(`${codegenConfig.jsSrcsDir}/NativeWidgetStore.ts`),
  /getEnforcing<Spec>\('(\w+)'\)/g,
);

describe('iOS', () => {
  const moduleSource = readText('ios/Kijitsu/WidgetStoreModule.mm');

  test('codegen maps the module name to the implementing class', () => {
    const [className] = listCaptures(moduleSource, /@implementation (\w+)/g);
    expect(codegenConfig.ios.modulesProvider).toEqual({
      [moduleName]: className,
    });
  });

  test('the class reports the module name', () => {
    expect(
      listCaptures(moduleSource, /moduleName\s*\{\s*return @"(\w+)"/g),
    ).toEqual([moduleName]);
  });

  test('the class imports the generated header', () => {
    expect(moduleSource).toContain(
      `#import <${codegenConfig.name}/${codegenConfig.name}.h>`,
    );
  });

  test('Swift exports the class and the selector that Objective-C++ declares', () => {
    const declaration =
      /@interface (\w+) : NSObject\n\+ \(BOOL\)(\w+:)\S+ \*\)\w+ (\w+:)/;
    const [, className, ...selectorParts] =
      declaration.exec(moduleSource) ?? [];
    expect(
      listCaptures(
        readText('ios/Kijitsu/WidgetDataWriter.swift'),
        /@objc\((.*)\)/g,
      ),
    ).toEqual([className, selectorParts.join('')]);
  });

  test('starts the component that app.json names', () => {
    expect(readText('ios/Kijitsu/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });
});

describe('Android', () => {
  test.each(['WidgetStoreModule.kt', 'WidgetStorePackage.kt'])(
    '%s imports the generated class',
    fileName => {
      expect(readText(`${KOTLIN_WIDGET}/${fileName}`)).toContain(
        `import ${codegenConfig.android.javaPackageName}.${moduleName}Spec\n`,
      );
    },
  );

  test('the application adds the package', () => {
    expect(readText(`${KOTLIN_APP}/MainApplication.kt`)).toContain(
      'add(WidgetStorePackage())',
    );
  });

  test('starts the component that app.json names', () => {
    expect(readText(`${KOTLIN_APP}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });
});
