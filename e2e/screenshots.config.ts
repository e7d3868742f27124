import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { TestOptions } from './support/test';

const largePhone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  deviceScaleFactor: 2,
};
const smallPhone = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
  deviceScaleFactor: 2,
};

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '**/*.scenes.ts',
  outputDir: '../test-results',
  timeout: 300_000,
  reporter: [['list'], ['./support/screenshots/ContactSheetReporter.ts']],
  projects: [
    { name: 'en', use: { windowDefaults: { ...largePhone, locale: 'en' } } },
    { name: 'ms', use: { windowDefaults: { ...smallPhone, locale: 'ms' } } },
    { name: 'zh', use: { windowDefaults: { ...largePhone, locale: 'zh', colorScheme: 'dark' } } },
  ],
});
