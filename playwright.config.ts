import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const API_PORT = 8050;
const WEB_PORT = 8051;
const EXPORT_DIRECTORY = '.expo/e2e';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = ['dark', 'light'].flatMap((theme) =>
  [PHONE, SMALL_PHONE].map((viewport) => ({
    name: `${theme}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { theme, viewport },
  })),
);

const servers = [
  {
    command: `poetry -C server run python -m dev --temporary-database --host 127.0.0.1 --port ${API_PORT}`,
    url: `http://127.0.0.1:${API_PORT}/health`,
    timeout: 180_000,
    env: { LOG_LEVEL: 'warning' },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
  {
    // --clear, because Metro's cache keeps the EXPO_PUBLIC_ values of the previous export.
    command: `expo export --clear --platform web --output-dir ${EXPORT_DIRECTORY} dev && serve dev/${EXPORT_DIRECTORY} --single --no-request-logging --listen tcp://127.0.0.1:${WEB_PORT}`,
    url: `http://127.0.0.1:${WEB_PORT}`,
    timeout: 600_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
      EXPO_PUBLIC_WEB_URL: `http://127.0.0.1:${WEB_PORT}`,
      NO_UPDATE_CHECK: '1',
    },
  },
];

// With E2E_BASE_URL set, the tests use that running preview instead of starting their own servers.
export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_BASE_URL ?? `http://127.0.0.1:${WEB_PORT}`,
    viewport: PHONE,
    deviceScaleFactor: 2,
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmark', testDir: 'e2e/benchmarks' },
    ...screenshotProjects,
  ],
  webServer: process.env.E2E_BASE_URL ? [] : servers,
});
