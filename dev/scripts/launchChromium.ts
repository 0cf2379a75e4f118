import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidate => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Launches headless Chromium from `CHROMIUM_PATH` or `PATH`. The caller closes it. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    // Playwright's default arguments already disable background networking, updates and sync.
    args: ['--disable-gpu', '--disable-quic'],
  });
}
