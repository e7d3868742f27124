import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import type { AppWindow } from '../openAppWindow';
import { test } from '../test';
import { CAPTURE_ANNOTATION_TYPE } from './ContactSheetReporter';

const MAX_SCREENSHOT_ATTEMPTS = 5;

/** Repeats until two screenshots agree, so that a transition has ended. A spinner uses up the attempts. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight ||
          image.getBoundingClientRect().left > innerWidth,
      ),
  );
  let previousImage: Buffer | undefined;
  for (let attempt = 1; attempt <= MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map(({ html, failureSummary }) => {
        const element = html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 200);
        return `${id}: ${element} ${failureSummary?.replaceAll(/\s+/g, ' ').slice(0, 250)}`;
      }),
    );
}

interface SceneFixtures {
  /** Saves `screenshots/AREA/VARIANT/name.png` and checks it with axe. Defaults to the last opened window. */
  capture: (name: string, appWindow?: AppWindow) => Promise<void>;
}

/** A test that runs once per variant, and takes any number of captures. */
export const scene = test.extend<SceneFixtures>({
  capture: async ({ appWindows }, use, testInfo) => {
    const area = path.basename(testInfo.file, '.scenes.ts');
    const captureNameByFinding = new Map<string, string>();

    await use(async (name, appWindow = appWindows.at(-1)) => {
      if (!appWindow) throw new Error(`Call openApp before capturing name "${name}"`);
      const filePath = path.join(ROOT_DIRECTORY, 'screenshots', area, testInfo.project.name, `${name}.png`);
      await saveStableScreenshot(appWindow.page, filePath);
      testInfo.annotations.push({ type: CAPTURE_ANNOTATION_TYPE, description: filePath });
      for (const finding of await findSeriousViolations(appWindow.page))
        captureNameByFinding.set(finding, name);
    });

    const findings = [...captureNameByFinding].map(([finding, name]) => `[${name}] ${finding}`);
    expect(findings, 'axe findings').toEqual([]);
  },
});
