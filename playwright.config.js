const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./tests/support/findChromium');

const PORT = 8082;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    colorScheme: 'dark',
    deviceScaleFactor: 2,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    { name: 'bench', testDir: 'tests/bench/screens', testMatch: '*.bench.js', workers: 1 },
  ],
});
