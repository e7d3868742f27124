import { randomUUID } from 'node:crypto';

import {
  addressFieldsSchema,
  type Order,
  type PaymentCallback,
  type PlaceOrderRequest,
  type StatusMoveRequest,
  type User,
} from '@petik/domain';
import { buildAddress } from '@petik/domain/testing';

import { signPaymentCallback } from '../../src/payments/callbackSignature';
import { handlePaymentCallback } from '../../src/payments/handlePaymentCallback';
import { getPaymentRecords } from '../../src/payments/paymentRecords';
import { createTestBackend, TEST_PAYMENT_CALLBACK_KEY } from './testBackend';

/** 10 of `bayam` at 350 for tomorrow, cash on delivery: 3500 + 800 = 4300 sen. */
export function buildPlaceOrderRequest(overrides: Partial<PlaceOrderRequest> = {}): PlaceOrderRequest {
  return {
    requestId: randomUUID(),
    lines: [{ productId: 'bayam', qty: 10, acceptedPriceSen: 350 }],
    address: addressFieldsSchema.parse(buildAddress()),
    acceptedDeliveryFeeSen: 800,
    slotDate: '2027-01-12',
    slotWindow: '07:00-10:00',
    scheduledFor: null,
    note: '',
    paymentMethod: 'cod',
    ...overrides,
  };
}

export type OrderBackend = Awaited<ReturnType<typeof createOrderBackend>>;

/** A test backend with the product `bayam` (stock 40), a consumer and a staff member. */
export async function createOrderBackend(...backendArguments: Parameters<typeof createTestBackend>) {
  const backend = await createTestBackend(...backendArguments);
  const { database, callFunction } = backend;
  const [buyer, staff] = await Promise.all([
    backend.addUser(),
    backend.addUser({ role: 'staff' }),
    backend.addProduct(),
  ]);

  async function placeOrder(overrides: Partial<PlaceOrderRequest> = {}, caller = buyer): Promise<string> {
    const result = await callFunction('placeOrder', buildPlaceOrderRequest(overrides), caller);
    if (result.kind !== 'ok') throw new Error(`placeOrder returned ${JSON.stringify(result)}`);
    return result.orderId;
  }

  async function advanceOrder(move: StatusMoveRequest, caller = staff) {
    const result = await callFunction('advanceOrders', { moves: [move] }, caller);
    return result.kind === 'ok' ? result.results[0] : result;
  }

  /** Posts a signed callback; by default it pays the 4300 sen of the default order. */
  function postCallback(callback: Pick<PaymentCallback, 'reference'> & Partial<PaymentCallback>) {
    const fields = { transactionId: 'transaction-1', status: 'paid', amountSen: 4300, ...callback };
    const rawBody = Buffer.from(JSON.stringify(fields));
    const signature = signPaymentCallback(rawBody, TEST_PAYMENT_CALLBACK_KEY);
    return handlePaymentCallback(backend.dependencies, { method: 'POST', rawBody, signature });
  }

  async function getOrder(orderId: string): Promise<Order> {
    const order = (await database.orders.doc(orderId).get()).data();
    if (!order) throw new Error(`orderId "${orderId}" does not exist`);
    return order;
  }

  async function listEvents(orderId: string) {
    return (await database.getStatusEvents(orderId).get()).docs.map((snapshot) => snapshot.data());
  }

  return {
    ...backend,
    buyer,
    staff,
    placeOrder,
    advanceOrder,
    postCallback,
    getOrder,
    listEvents,
    /** In alphabetical order. */
    listEventStatuses: async (orderId: string) => (await listEvents(orderId)).map(({ status }) => status),
    listPayments: async (orderId: string) =>
      (await getPaymentRecords(database, orderId).get()).docs.map((snapshot) => snapshot.data()),
    countOrders: async () => (await database.orders.count().get()).data().count,
    addDeviceToken: (userId: User['id'], token = `token-${randomUUID()}`) =>
      database.deviceTokens.doc(token).set({ userId, token, platform: 'android' }),
  };
}
