import { defineConfig } from '@playwright/test';
import { getDatabaseUrl } from './dev/scripts/apiServer';
import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import {
  PREVIEW_BUILD_DIRECTORY,
  TEST_API_PORT,
  TEST_DATABASE_NAME,
  TEST_PREVIEW_PORT,
} from './dev/scripts/testServers';
import { API_URL, PREVIEW_URL, USES_DEV_SERVERS } from './e2e/support/addresses';

const TEST_SERVERS = [
  {
    command: 'npm run dev:api -- --reset',
    url: `${API_URL}/health`,
    timeout: 180_000,
    env: {
      API_PORT: String(TEST_API_PORT),
      DATABASE_URL: getDatabaseUrl(TEST_DATABASE_NAME),
      PREVIEW_ORIGIN: PREVIEW_URL,
    },
  },
  {
    command: `npx sirv "${PREVIEW_BUILD_DIRECTORY}" --single --quiet --port ${TEST_PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
];

export default defineConfig({
  projects: [
    { name: 'specs', testDir: 'e2e/specs' },
    { name: 'states', testDir: 'e2e/states', testMatch: '*.ts', timeout: 600_000 },
  ],
  outputDir: '.local/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: USES_DEV_SERVERS ? [] : TEST_SERVERS,
});
