import type { Page, Route } from '@playwright/test';
import { APP_URL, LOOPBACK_HOST, PORTS, getFunctionsUrl } from '../../dev/settings';

const FIRESTORE_URL_PATTERN = `http://${LOOPBACK_HOST}:${PORTS.firestore}/**`;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Injects faults into one window's requests. Each fault lasts until `restore`. */
export function createNetworkControl(page: Page) {
  const context = page.context();
  let offlineScript: { dispose(): Promise<void> } | null = null;
  const heldRoutes: Route[] = [];
  const holdRoute = (route: Route) => void heldRoutes.push(route);
  const routeFunction = (functionName: string, handler: (route: Route) => unknown) =>
    context.route(`${getFunctionsUrl(LOOPBACK_HOST)}/${functionName}`, handler);

  const loadedImageUrls = new Set<string>();
  context.on('requestfinished', (request) => {
    if (request.resourceType() === 'image') loadedImageUrls.add(request.url());
  });

  return {
    /** Airplane mode. The app's own files and the pictures already seen still load, as on a phone. */
    async goOffline() {
      await context.route(
        (url) => url.origin === APP_URL || loadedImageUrls.has(url.href),
        async (route) => route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
      // Chromium keeps failing requests after a reload, but resets navigator.onLine to true.
      offlineScript ??= await page.addInitScript(() => {
        Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
      });
    },

    /** The device is connected, but no new request reaches Auth, Firestore or the Functions. */
    blockServer: () =>
      context.route(
        (url) => url.origin !== APP_URL,
        (route) => route.abort(),
      ),

    /** Keeps new queries loading. After 10 seconds without any answer, the SDK reports itself offline. */
    holdQueries: () => context.route(FIRESTORE_URL_PATTERN, holdRoute),

    /** Fails new reads of these collections, by sending them to a collection that the rules deny. */
    failQueries: (...collectionIds: string[]) =>
      context.route(FIRESTORE_URL_PATTERN, (route) => {
        // The request body is URL-encoded JSON, where the ID stands between quotes or slashes.
        const idPattern = new RegExp(`(?<=%22|%2F)(${collectionIds.join('|')})(?=%22|%2F)`, 'g');
        return route.continue({
          postData: route.request().postData()?.replace(idPattern, 'deniedCollection'),
        });
      }),

    /** Keeps calls of a function in flight. */
    holdFunction: (functionName: string) => routeFunction(functionName, holdRoute),

    /** Fails calls of a function before they reach it. */
    failFunction: (functionName: string) => routeFunction(functionName, (route) => route.abort()),

    /** Lets the function run and loses its response. */
    dropFunctionResponse: (functionName: string) =>
      routeFunction(functionName, async (route) => {
        await route.fetch();
        await route.abort();
      }),

    /** Answers calls with `result`, for capturing a state that is hard to reach. */
    stubFunction: (functionName: string, result: object) =>
      routeFunction(functionName, (route) => route.fulfill({ json: { result }, headers: CORS_HEADERS })),

    async restore() {
      await Promise.allSettled(heldRoutes.splice(0).map((route) => route.continue()));
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      if (!offlineScript) return;

      await offlineScript.dispose();
      offlineScript = null;
      await context.setOffline(false);
      await page.evaluate(() => {
        Reflect.deleteProperty(navigator, 'onLine');
        dispatchEvent(new Event('online'));
      });
    },
  };
}
