/** Runs the steps of a native build that need no SDK: codegen and autolinking. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { codegenConfig } from '../../package.json';
import { REACT_NATIVE_CLI, runNodeScript } from './runNodeScript';

const OUTPUT_DIRECTORY = 'output/codegen';
const PLATFORMS = ['ios', 'android'] as const;

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<(typeof PLATFORMS)[number], object | null> }
  >;
}

interface PackageLock {
  packages: Record<string, { dev?: boolean }>;
}

function readGeneratedFile(fileName: string): string {
  const filePath = readdirSync(OUTPUT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => candidate.endsWith(`/${fileName}`));
  assert(filePath, `Codegen wrote no ${fileName} to ${OUTPUT_DIRECTORY}.`);
  return readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8');
}

/** Asserts that `sourcePath` contains each of `declarations`, ignoring whitespace. */
function assertImplements(sourcePath: string, declarations: string[]): void {
  assert(
    declarations.length > 0,
    `Codegen declared no method for ${sourcePath}.`,
  );
  const source = readFileSync(sourcePath, 'utf8').replace(/\s/g, '');
  for (const declaration of declarations) {
    assert(
      source.includes(declaration.replace(/\s/g, '')),
      `${sourcePath} does not implement: ${declaration}`,
    );
  }
}

/** Converts `String json, Promise promise` to `json: String, promise: Promise`. */
function convertToKotlinParameters(javaParameters: string): string {
  return javaParameters.replace(/(\w+) (\w+)/g, '$2: $1');
}

function checkCodegen(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ['--path=.', '--targetPlatform=all', `--outputPath=${OUTPUT_DIRECTORY}`],
  );

  const header = readGeneratedFile(
    `${codegenConfig.name}/${codegenConfig.name}.h`,
  );
  const protocol = header.slice(
    header.indexOf('@protocol'),
    header.indexOf('@end'),
  );
  assertImplements(
    'ios/Kijitsu/WidgetStoreModule.mm',
    protocol.match(/^- [^;]+/gm) ?? [],
  );
  assert.match(
    readGeneratedFile('RCTModuleProviders.mm'),
    /@"NativeWidgetStore": @"WidgetStoreModule"/,
  );

  const javaMethods = readGeneratedFile('NativeWidgetStoreSpec.java').matchAll(
    /abstract void (\w+)\((.*)\);/g,
  );
  assertImplements(
    'android/app/src/main/java/jp/kijitsu/app/widget/WidgetStoreModule.kt',
    Array.from(
      javaMethods,
      ([, name, parameters = '']) =>
        `override fun ${name}(${convertToKotlinParameters(parameters)})`,
    ),
  );
  console.log('Codegen: both platforms implement the generated interface.');
}

function hasNativeCode(directory: string): boolean {
  return (
    existsSync(`${directory}/android/build.gradle`) ||
    (existsSync(directory) &&
      readdirSync(directory).some(name => name.endsWith('.podspec')))
  );
}

/** Includes transitive dependencies, which autolinking skips unless package.json names them. */
function listNativeLibraries(): string[] {
  const lock: PackageLock = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Object.entries(lock.packages)
    .filter(
      ([directory, { dev }]) =>
        directory !== '' && !dev && hasNativeCode(directory),
    )
    .map(([directory]) => directory.replace(/^.*node_modules\//, ''))
    .filter(name => name !== 'react-native');
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript(REACT_NATIVE_CLI, ['config']),
  );
  const libraries = listNativeLibraries();
  assert(libraries.length > 0, 'Found no native library in node_modules.');
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `Autolinking does not link ${name} on ${platform}.`,
      );
    }
  }
  console.log(
    `Autolinking: ${libraries.length} native libraries link on both platforms.`,
  );
}

checkCodegen();
checkAutolinking();
