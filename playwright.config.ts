import { defineConfig } from '@playwright/test';

import { API_PORT, PREVIEW_PORT, USES_RUNNING_PREVIEW } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';
import { ENGLISH_DISPLAYS, SPANISH_DISPLAYS } from './e2e/support/displays';
import type { ProjectOptions } from './e2e/support/test';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/albor';

/** Browser tests import content, so they get a database of their own. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += '_e2e';
  return url.href;
}

const webServer = [
  {
    command: `npm run -s dev:database && npm run -s dev:server -- ${API_PORT} --noreload`,
    env: { DATABASE_URL: getTestDatabaseUrl() },
    port: API_PORT,
    timeout: 300_000,
  },
  {
    command: `npm run -s export:preview && npm run -s expo:offline -- serve dev/dist --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 1_200_000,
  },
];

export default defineConfig<ProjectOptions>({
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] } },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e/states' },
    { name: 'screenshots-es', testDir: 'e2e/states', use: { displays: SPANISH_DISPLAYS } },
    {
      name: 'screenshots-en',
      testDir: 'e2e/states',
      use: { language: 'en', displays: ENGLISH_DISPLAYS },
    },
  ],
  webServer: USES_RUNNING_PREVIEW ? [] : webServer,
});
