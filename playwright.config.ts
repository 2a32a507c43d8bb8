import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import type { HarnessOptions } from './e2e/fixtures';

const chromiumPath = execSync('command -v chromium || echo', { encoding: 'utf8' }).trim();

// The address bar's pop-ups cost two renderer processes for each context. The rest use the network.
const DISABLED_BROWSER_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig<object, HarnessOptions>({
  globalSetup: './e2e/harness/exportPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write', 'notifications'],
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without `chromium` on PATH, Playwright uses the browser from `playwright install`.
      executablePath: chromiumPath || undefined,
      args: [
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${DISABLED_BROWSER_FEATURES.join()}`,
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { hasDemoData: true, hasSafeAreaInsets: true, deviceScaleFactor: 2 },
    },
    {
      name: 'benchmark',
      testDir: './e2e/benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 900_000,
      use: { actionTimeout: 60_000 },
    },
  ],
});
