import type { Browser, Page } from '@playwright/test';
import { APP_URL } from '../../dev/settings';
import { createTranslation } from '../../mobile/src/i18n/createTranslation';
import { createNetworkControl } from './createNetworkControl';
import { createStorageState } from './createStorageState';
import type { WindowOptions } from './windowOptions';

/** The browser and the Firestore SDK log these whenever a request fails, which the app handles. */
const NETWORK_LOG_PATTERNS = [/^Failed to load resource/, /Could not reach Cloud Firestore backend/];

export type AppWindow = Awaited<ReturnType<typeof openAppWindow>>;

async function launchApp(page: Page, path: string): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', { timeout: 90_000 }),
    page.goto(APP_URL + path, { timeout: 90_000 }),
  ]);
  if (bundleResponse.status() >= 400) {
    const errorResponse = await fetch(bundleResponse.url());
    throw new Error(`The app did not bundle: ${(await errorResponse.text()).slice(0, 1500)}`);
  }
}

function collectErrors(page: Page, ignoredPatterns: RegExp[]): string[] {
  const errors: string[] = [];
  const recordError = (text: string) => {
    if (!ignoredPatterns.some((pattern) => pattern.test(text))) errors.push(text);
  };
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') recordError(message.text());
  });
  return errors;
}

/** Opens the app in a browser context of its own, which corresponds to one phone. */
export async function openAppWindow(browser: Browser, options: WindowOptions) {
  const { locale = 'en', path = '/', shouldLaunch = true, expectedErrors = [] } = options;
  const context = await browser.newContext({
    storageState: await createStorageState(options),
    locale: `${locale}-MY`,
    timezoneId: options.timezoneId ?? 'Asia/Kuala_Lumpur',
    colorScheme: options.colorScheme ?? 'light',
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    reducedMotion: 'reduce',
    // A page that was loaded in airplane mode needs permission to reach the emulators afterwards.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  });
  // Against `npm run dev`, this keeps Metro's hot reloads out of a running test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  const page = await context.newPage();
  if (options.safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: options.safeAreaInsets });
  }
  const errors = collectErrors(page, [...NETWORK_LOG_PATTERNS, ...expectedErrors]);
  const network = createNetworkControl(page);
  if (shouldLaunch) await launchApp(page, path);

  return {
    // The app's own `t` and formatters, for finding controls in the window's language.
    ...createTranslation(locale),
    page,
    network,
    errors,
    /** Launches the app again at `routePath`, with the storage that it has written. */
    goTo: (routePath: string) => launchApp(page, routePath),
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}
