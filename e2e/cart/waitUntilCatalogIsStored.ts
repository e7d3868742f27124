import type { Page } from '@playwright/test';

/** Storage is written shortly after the screen updates, so a relaunch waits for the catalog's last parts. */
export async function waitUntilCatalogIsStored(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const readUserEntry = (name: string) => {
      const key = Object.keys(localStorage).find((storedKey) => storedKey.endsWith(`:${name}`));
      return JSON.parse(localStorage.getItem(key ?? '') ?? '{}').data;
    };
    const buyer = readUserEntry('buyer');
    return (
      ['products', 'categories', 'shopSettings'].every(readUserEntry) &&
      buyer?.isBusinessProfileLoaded &&
      buyer.contractPriceSenByProductId
    );
  });
}
