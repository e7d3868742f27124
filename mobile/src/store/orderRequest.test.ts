import type { PlaceOrderRequest } from '@petik/domain';
import { buildOrder } from '@petik/domain/testing';

import { createMemoryStorage, type FakeServicesOptions } from '../testing/createFakeServices';
import { buildServerData, flushPendingWork, launchApp } from '../testing/launchApp';
import { selectCartLineCount } from './cartSlice';
import { setCartQty } from './cartThunks';
import {
  lookUpPendingOrder,
  REQUEST_LIFETIME_MS,
  selectPendingOrderRequest,
  sendOrderRequest,
} from './orderRequest';

const REQUEST: PlaceOrderRequest = {
  requestId: 'first-request',
  lines: [{ productId: 'bayam', qty: 2, acceptedPriceSen: 350 }],
  address: {
    label: 'Kitchen',
    line1: '12 Jalan Contoh 1',
    city: 'Subang Jaya',
    postcode: '47500',
    state: 'Selangor',
  },
  acceptedDeliveryFeeSen: 800,
  slotDate: '2027-01-12',
  slotWindow: '07:00-10:00',
  scheduledFor: null,
  note: '',
  paymentMethod: 'cod',
};
const acceptOrder = () => ({ kind: 'ok', orderId: 'PK7M4Q2X' }) as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchSignedIn(options: FakeServicesOptions) {
  const app = await launchApp({ ...options, dataByPath: { ...buildServerData(), ...options.dataByPath } });
  await app.signIn();
  return app;
}

/** Kills the app while REQUEST is in flight, then launches it again with `options`. */
async function restartDuringRequest(options: FakeServicesOptions) {
  const storage = createMemoryStorage();
  const firstRun = await launchSignedIn({ storage, functions: { placeOrder: () => new Promise(() => {}) } });
  firstRun.store.dispatch(setCartQty('bayam', 2));
  await flushPendingWork();
  void firstRun.store.dispatch(sendOrderRequest(REQUEST));
  firstRun.stopApp();
  return launchSignedIn({ ...options, storage });
}

it('sends the stored request in place of a new one after a restart', async () => {
  const { store, services } = await restartDuringRequest({ functions: { placeOrder: acceptOrder } });

  await store.dispatch(sendOrderRequest({ ...REQUEST, requestId: 'second-request', note: 'Changed' }));

  expect(services.callFunction).toHaveBeenCalledWith('placeOrder', REQUEST);
  expect(selectPendingOrderRequest(store.getState())).toBeNull();
  expect(selectCartLineCount(store.getState())).toBe(0);
});

it('finds the order of a stored request without sending it again', async () => {
  const { store, services } = await restartDuringRequest({
    dataByPath: { orders: [buildOrder({ id: 'PK7M4Q2X' })] },
  });

  expect(await store.dispatch(lookUpPendingOrder())).toEqual({ kind: 'placed', orderId: 'PK7M4Q2X' });
  expect(selectCartLineCount(store.getState())).toBe(0);
  expect(services.callFunction).not.toHaveBeenCalledWith('placeOrder', expect.anything());
});

it('keeps the cart when the order of a stored request has since been cancelled', async () => {
  const { store } = await restartDuringRequest({
    dataByPath: { orders: [buildOrder({ status: 'cancelled' })] },
  });

  expect(await store.dispatch(lookUpPendingOrder())).toEqual({ kind: 'notPlaced' });
  expect(selectCartLineCount(store.getState())).toBe(1);
});

it('keeps a request without an order pending while it could still arrive', async () => {
  const { store } = await restartDuringRequest({ dataByPath: { orders: [] } });

  expect(await store.dispatch(lookUpPendingOrder())).toBeNull();
  expect(selectPendingOrderRequest(store.getState())).toEqual(REQUEST);
});

it('drops a request without an order after REQUEST_LIFETIME_MS, and keeps the cart', async () => {
  const { store } = await restartDuringRequest({ dataByPath: { orders: [] } });
  jest.setSystemTime(Date.now() + REQUEST_LIFETIME_MS);

  expect(await store.dispatch(lookUpPendingOrder())).toEqual({ kind: 'notPlaced' });
  expect(selectPendingOrderRequest(store.getState())).toBeNull();
  expect(selectCartLineCount(store.getState())).toBe(1);
});

it('keeps the request pending when a retry is refused as unauthenticated', async () => {
  const { store } = await restartDuringRequest({
    functions: { placeOrder: () => ({ kind: 'unauthenticated' }) },
  });

  await store.dispatch(sendOrderRequest(REQUEST));

  expect(selectPendingOrderRequest(store.getState())).toEqual(REQUEST);
});

it('sends nothing when the request cannot be stored', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) };
  const { store, services } = await launchSignedIn({ storage });

  await expect(store.dispatch(sendOrderRequest(REQUEST))).rejects.toThrow('Disk full');

  expect(services.callFunction).not.toHaveBeenCalledWith('placeOrder', expect.anything());
});

it('asks for push permission after the first order only', async () => {
  const { store, services } = await launchSignedIn({ functions: { placeOrder: acceptOrder } });
  jest.mocked(services.push.register).mockResolvedValue(null);
  expect(services.push.register).not.toHaveBeenCalled();

  await store.dispatch(sendOrderRequest(REQUEST));
  await store.dispatch(sendOrderRequest({ ...REQUEST, requestId: 'second-request' }));

  expect(services.push.register).toHaveBeenCalledTimes(1);
});

it('reconnects when the server rejects a line that the stale catalog still allows', async () => {
  const { store, services } = await launchSignedIn({
    functions: {
      placeOrder: () => ({
        kind: 'rejected',
        changedLines: [{ productId: 'bayam', problems: [{ kind: 'soldOut' }] }],
        checkoutProblems: [],
      }),
    },
  });
  store.dispatch(setCartQty('bayam', 2));

  await store.dispatch(sendOrderRequest(REQUEST));

  expect(services.database.reconnect).toHaveBeenCalledTimes(1);
});
