import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it starts no browser UI for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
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
      // Phones do not hint fonts, and hinting changes the width of text.
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  };
}
