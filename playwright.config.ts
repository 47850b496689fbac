import { register } from 'node:module';
import { pathToFileURL } from 'node:url';
import { defineConfig } from '@playwright/test';
import { launchOptions, NO_CORS, PHONE } from './test/e2e/support/browser';

register('./test/e2e/support/lazyImports.mjs', pathToFileURL(__filename));

const normal = { name: 'normal', use: { viewport: PHONE } };
const largest = {
  name: 'largest',
  use: { viewport: { width: 320, height: 640 }, textSize: 'largest' },
};

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.local/test-results',
  // The journeys share one bank and its clock, so they take turns, each on fresh data.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    // A journey's page is closed before V8's optimising compilers could repay their cost.
    launchOptions: launchOptions(NO_CORS, '--js-flags=--no-opt --no-maglev'),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    locale: 'en-GB',
    // Far from London, so that anything that leans on the phone's zone shows up.
    timezoneId: 'Pacific/Auckland',
  },
  projects: process.env.SCREENSHOTS ? [normal, largest] : [normal],
});
