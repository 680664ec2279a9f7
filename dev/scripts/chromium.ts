import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      // The map needs WebGL, also on a machine without a GPU.
      '--enable-unsafe-swiftshader',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  };
}
