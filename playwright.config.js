const { defineConfig } = require('@playwright/test');
const { loadEnvironmentFile } = require('./dev/scripts/environment');
const { getLaunchOptions } = require('./e2e/support/browser');

loadEnvironmentFile();

// Playwright empties outputDir at start, so simultaneous runs need one each. Workers inherit the id.
process.env.E2E_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  testDir: './e2e',
  outputDir: `./test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
