import {
  buildAddress,
  buildBusinessProfile,
  buildProduct,
  buildServiceArea,
  buildUser,
  TEST_NOW_MS,
} from '@petik/domain/testing';

import { buildServerData, flushPendingWork, launchApp } from '../../testing/launchApp';
import {
  deviceTokenValue,
  getServerNowMs,
  localeChosen,
  retryConnection,
  selectBusinessProfile,
  selectCartLines,
  selectCatalogStatus,
  selectCatalogUpdatedAt,
  selectChosenServiceArea,
  selectContractPriceSen,
  selectIsOffline,
  selectSessionStatus,
  setCartQty,
  signOut,
} from '..';
import { AUTH_RESTORE_TIMEOUT_MS } from './startApp';
import { UNREACHABLE_DELAY_MS } from './watchUserData';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchSignedIn(dataOverrides: ReturnType<typeof buildServerData> = {}) {
  const app = await launchApp({ dataByPath: { ...buildServerData(), ...dataOverrides } });
  await app.signIn();
  return app;
}

describe('session', () => {
  it('needs a profile when the signed-in user has none', async () => {
    const { store } = await launchSignedIn({ 'users/test-user': null });

    expect(selectSessionStatus(store.getState())).toBe('needsProfile');
  });

  it('watches only visible products for a buyer, and all of them once the role is staff', async () => {
    const { store, services } = await launchSignedIn();
    expect(services.database.listQueries('products')).toMatchObject([
      { filters: [['isVisible', '==', true]] },
    ]);

    services.database.setData('users/test-user', buildUser({ role: 'staff' }));
    await flushPendingWork();

    expect(selectSessionStatus(store.getState())).toBe('staff');
    expect(services.database.listQueries('products')).toMatchObject([{ filters: [] }]);
    expect(services.database.listQueries('users/test-user/addresses')).toEqual([]);
  });

  it('receives a new business profile without waiting for the token refresh', async () => {
    const { store, services } = await launchSignedIn();
    jest.mocked(services.auth.refreshToken).mockReturnValue(new Promise(() => {}));

    services.database.setData('users/test-user', buildUser({ role: 'business' }));
    services.database.setData('businessProfiles/test-user', buildBusinessProfile({ status: 'pending' }));

    expect(selectBusinessProfile(store.getState())?.status).toBe('pending');
  });

  it('asks the server for the role claim when a refreshed token still has the old one', async () => {
    const { services } = await launchSignedIn({ 'users/test-user': buildUser({ role: 'business' }) });

    expect(services.callFunction).toHaveBeenCalledWith('syncRoleClaim', {});
    expect(services.auth.refreshToken).toHaveBeenCalledTimes(2);
  });

  it("writes the device's language to a profile that has another", async () => {
    const { store, services, signIn } = await launchApp({ dataByPath: buildServerData() });
    store.dispatch(localeChosen('zh'));

    await signIn();

    expect(services.database.commitWrites).toHaveBeenCalledWith([
      { type: 'update', path: 'users/test-user', data: { locale: 'zh' } },
    ]);
  });

  it('signs out when the profile is deleted', async () => {
    const { store, services } = await launchSignedIn();

    services.database.setData('users/test-user', null);
    await flushPendingWork();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  it('keeps the cart when the same user signs in again', async () => {
    const { store, signIn } = await launchSignedIn();
    store.dispatch(setCartQty('bayam', 2));

    await signIn();

    expect(selectCartLines(store.getState())).toHaveLength(1);
  });

  it('watches the service area of a saved address', async () => {
    const { store, services } = await launchSignedIn({
      'users/test-user/addresses': [buildAddress()],
      serviceAreas: [buildServiceArea({ deliveryFeeSen: 800 })],
    });
    expect(selectChosenServiceArea(store.getState())?.deliveryFeeSen).toBe(800);

    services.database.setData('serviceAreas', [buildServiceArea({ active: false })]);

    expect(selectChosenServiceArea(store.getState())).toBeNull();
  });
});

describe('sign-out', () => {
  it('removes the invoices and statements that were shared', async () => {
    const { store, services } = await launchSignedIn();

    await store.dispatch(signOut());
    await flushPendingWork();

    expect(services.removeSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('leaves a consumer no cart or contract price of the business that signed out', async () => {
    const { store, services, signIn } = await launchSignedIn({
      ...buildServerData('next-user'),
      'businessProfiles/test-user': buildBusinessProfile(),
      'businessProfiles/test-user/contractPrices': [{ productId: 'bayam', priceSen: 260 }],
    });
    store.dispatch(setCartQty('bayam', 10));
    await flushPendingWork();

    await store.dispatch(signOut());
    await signIn('next-user');

    expect(selectCartLines(store.getState())).toEqual([]);
    expect(selectContractPriceSen(store.getState(), 'bayam')).toBeUndefined();
    expect((await services.storage.getAllKeys()).filter((key) => key.includes('test-user'))).toEqual([]);
    expect(services.database.listQueries('businessProfiles/test-user/contractPrices')).toEqual([]);
  });

  it('removes the device token from the server and the device', async () => {
    const { store, services } = await launchSignedIn();
    store.dispatch(deviceTokenValue.set('test-token'));

    await store.dispatch(signOut());

    expect(services.callFunction).toHaveBeenCalledWith('unregisterDeviceToken', { token: 'test-token' });
    expect(services.push.unregister).toHaveBeenCalled();
  });

  it('completes when the token removal never answers', async () => {
    const { store, services } = await launchSignedIn();
    store.dispatch(deviceTokenValue.set('test-token'));
    jest.mocked(services.push.unregister).mockReturnValue(new Promise(() => {}));

    void store.dispatch(signOut());
    await jest.runAllTimersAsync();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });
});

describe('connection', () => {
  it('is offline while a connected phone cannot reach the server', async () => {
    const { store, services } = await launchSignedIn();

    services.database.markStale('users/test-user');
    await jest.advanceTimersByTimeAsync(UNREACHABLE_DELAY_MS);
    expect(selectIsOffline(store.getState())).toBe(true);

    services.database.setData('users/test-user', buildUser());
    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('stays online through a brief reconnection', async () => {
    const { store, services } = await launchSignedIn();

    services.database.markStale('users/test-user');
    services.database.setData('users/test-user', buildUser());
    await jest.advanceTimersByTimeAsync(UNREACHABLE_DELAY_MS);

    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('is offline when Auth gets no answer at launch', async () => {
    const { store } = await launchApp();

    await jest.advanceTimersByTimeAsync(AUTH_RESTORE_TIMEOUT_MS);

    expect(selectIsOffline(store.getState())).toBe(true);
  });

  it('reconnects on a return from the background', async () => {
    const { services } = await launchSignedIn();

    services.emitForeground();

    expect(services.database.reconnect).toHaveBeenCalledTimes(1);
  });

  it('reconnects when the network returns', async () => {
    const { services } = await launchSignedIn();

    services.emitConnectivity(false);
    services.emitConnectivity(true);

    expect(services.database.reconnect).toHaveBeenCalledTimes(1);
  });

  it('attaches a failed listener again on retry', async () => {
    const { products: _products, ...dataByPath } = buildServerData();
    const { store, services, signIn } = await launchApp({ dataByPath });
    await signIn();
    services.database.denyPermission('products');
    expect(selectCatalogStatus(store.getState())).toBe('error');

    store.dispatch(retryConnection());
    await flushPendingWork();
    services.database.setData('products', [buildProduct()]);

    expect(selectCatalogStatus(store.getState())).toBe('ready');
  });
});

it('keeps server time on a device whose clock is years wrong', async () => {
  jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));
  const { store, signIn } = await launchApp({
    dataByPath: buildServerData(),
    functions: { getServerTime: () => ({ kind: 'ok', nowMs: TEST_NOW_MS }) },
  });
  const signInTimeMs = Date.now();

  await signIn();

  expect(store.dispatch(getServerNowMs())).toBe(TEST_NOW_MS + (Date.now() - signInTimeMs));
});

it('corrects the update time of a catalog that arrived before the server time', async () => {
  jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));
  const getServerTime = () =>
    new Promise<{ kind: 'ok'; nowMs: number }>((resolve) =>
      setTimeout(() => resolve({ kind: 'ok', nowMs: TEST_NOW_MS }), 100),
    );
  const { store, signIn } = await launchApp({ dataByPath: buildServerData(), functions: { getServerTime } });

  await signIn();

  expect(selectCatalogUpdatedAt(store.getState())).toBe(TEST_NOW_MS);
});
