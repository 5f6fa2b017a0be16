import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    // Or each click in a sheet would first wait for it to slide in.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
  },
  // A test runs at both widths, unless it is tagged with one.
  projects: [
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 } } },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1280, height: 800 } } },
  ],
});
