const {existsSync} = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const PORT = 5199;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 1120, height: 840},
    timezoneId: 'America/Chicago',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'browser', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testMatch: 'screenshots.js',
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: {command: `npm run dev -- --port ${PORT}`, port: PORT},
});
