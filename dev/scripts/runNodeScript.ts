import { execFileSync } from 'node:child_process';

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Runs `scriptPath` with this Node version and returns its stdout. Throws if it fails. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
