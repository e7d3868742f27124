import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/launchOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // The tests share one shop, with its settings and its staff queues.
  workers: 1,
  timeout: 120_000,
  // The first call of each function starts a process in the emulator, which takes seconds.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
