import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, APP_PORT, API_URL, APP_URL, USES_RUNNING_STACK } from './e2e/support/urls';

const START_TIMEOUT_MS = 600_000;

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'artifacts/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.benchmark.ts' },
  ],
  webServer: USES_RUNNING_STACK
    ? []
    : [
        {
          name: 'server',
          cwd: 'server',
          command: `exec .venv/bin/python -m dev stack --temporary --port ${API_PORT}`,
          url: `${API_URL}/health`,
          timeout: START_TIMEOUT_MS,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
        },
        {
          name: 'preview',
          command: [
            'npx expo export dev --platform web',
            `npx sirv dev/dist --single --quiet --etag --host 127.0.0.1 --port ${APP_PORT}`,
          ].join(' && '),
          env: { EXPO_PUBLIC_API_PORT: String(API_PORT), EXPO_OFFLINE: '1' },
          url: APP_URL,
          timeout: START_TIMEOUT_MS,
        },
      ],
});
