/**
 * Builds the release bytecode of both platforms and checks its contents and size.
 * The optional argument is an entry file other than index.js.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REACT_NATIVE_CLI, runNodeScript } from './runNodeScript';

const OUTPUT_DIRECTORY = 'output/bundles';
const BYTECODE_LIMIT_BYTES = 5_000_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.tsx?$/;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** Metro writes an index map, with one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function listDevelopmentModules(sourceMapPath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
}

/** Uses the flags of the release builds in Xcode and Gradle, and suppresses hermesc's warnings. */
function checkBundle(platform: string, entryFile: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  const developmentModules = listDevelopmentModules(sourceMapPath);
  assert(
    developmentModules.length === 0,
    `The ${platform} bundle contains development code: ${developmentModules.join(', ')}`,
  );

  execFileSync(
    HERMESC,
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  const bytecodeSize = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(bytecodeSize)} of Hermes bytecode`,
  );
  assert(
    bytecodeSize < BYTECODE_LIMIT_BYTES,
    `The ${platform} bytecode must be under ${formatMegabytes(BYTECODE_LIMIT_BYTES)}.`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  checkBundle(platform, process.argv[2] ?? 'index.js');
}
