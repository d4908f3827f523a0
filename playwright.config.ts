import { defineConfig } from '@playwright/test';
import { SITE_FOLDER, SITE_PORT, SITE_URL } from './tests/browser/support/site';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  webServer: {
    command: `npx sirv "${SITE_FOLDER}" --host 127.0.0.1 --port ${SITE_PORT} --quiet`,
    url: SITE_URL,
  },
});
