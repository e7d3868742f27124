import { buildCategory, buildProduct, buildShopSettings, buildUser } from '@petik/domain/testing';

import { createStore } from '../store';
import { WRITE_INTERVAL_MS } from '../store/persistence/startPersistence';
import { startApp } from '../store/session/startApp';
import type { FakeData } from './createFakeDatabase';
import { createFakeServices, type FakeServicesOptions } from './createFakeServices';

/** Returns what the server holds for a consumer with `userId`, in a shop with one product. */
export function buildServerData(userId = 'test-user'): Record<string, FakeData> {
  return {
    [`users/${userId}`]: buildUser({ id: userId }),
    [`users/${userId}/addresses`]: [],
    [`users/${userId}/favorites`]: [],
    [`businessProfiles/${userId}`]: null,
    [`businessProfiles/${userId}/contractPrices`]: [],
    products: [buildProduct()],
    categories: [buildCategory()],
    'settings/shop': buildShopSettings(),
  };
}

/** Lets pending promises settle and the next storage write happen. Needs Jest's fake timers. */
export const flushPendingWork = () => jest.advanceTimersByTimeAsync(WRITE_INTERVAL_MS * 2);

/** Starts the store as `App` does, without any screen. Auth reports nobody until `signIn` or `emitUser`. */
export async function launchApp(options: FakeServicesOptions = {}) {
  const services = createFakeServices(options);
  const store = createStore(services);
  const stopApp = await startApp(store, services);

  async function signIn(userId = 'test-user') {
    services.emitUser({ id: userId, email: `${userId}@example.com`, isEmailVerified: true });
    await flushPendingWork();
  }

  return { store, services, signIn, stopApp };
}
