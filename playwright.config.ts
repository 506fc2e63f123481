import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** Returns undefined when none is found, which selects Playwright's own download. */
function findChromium(): string | undefined {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = names.flatMap((name) => directories.map((entry) => path.join(entry, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A check that passes only when repeated is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // A worker spends part of its time waiting for frames, so three keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--lang=en-GB'] },
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
