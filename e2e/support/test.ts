import { test as baseTest, expect } from '@playwright/test';
import { createTestData, type TestData } from './createTestData';
import { openAppWindow, type AppWindow } from './openAppWindow';
import type { WindowOptions } from './windowOptions';

export interface TestOptions {
  windowDefaults: WindowOptions;
}

interface TestFixtures {
  /** Creates documents and users, and deletes them after the test. */
  data: TestData;
  /** Opens one more window. The test fails if any window logs an unexpected error. */
  openApp: (options?: WindowOptions) => Promise<AppWindow>;
  /** The windows opened so far, in order. */
  appWindows: AppWindow[];
}

export const test = baseTest.extend<TestOptions & TestFixtures>({
  windowDefaults: [{}, { option: true }],

  data: async ({ windowDefaults }, use) => {
    const data = createTestData(windowDefaults.locale ?? 'en');
    await use(data);
    await data.deleteAll();
  },

  // Depending on `data` closes the windows before their users are deleted.
  appWindows: async ({ data: _data }, use) => {
    const appWindows: AppWindow[] = [];
    await use(appWindows);
    const errors = appWindows.flatMap((appWindow) => appWindow.errors);
    await Promise.all(appWindows.map((appWindow) => appWindow.close()));
    expect(errors, 'page errors').toEqual([]);
  },

  openApp: async ({ browser, windowDefaults, appWindows }, use) => {
    await use(async (options) => {
      const appWindow = await openAppWindow(browser, { ...windowDefaults, ...options });
      appWindows.push(appWindow);
      return appWindow;
    });
  },
});
