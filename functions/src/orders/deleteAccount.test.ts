import { MINUTE_MS } from '@petik/domain';
import { buildOrder } from '@petik/domain/testing';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';

import {
  buildPlaceOrderRequest,
  createOrderBackend,
  type OrderBackend,
} from '../../test/support/orderFixtures';
import { findAuthUser } from '../accounts/authUsers';
import { ANONYMIZATION_PAGE_SIZE } from './anonymizeBuyerOrders';

/** Returns the path and content of every document, including those below a missing parent. */
async function dumpDatabase(parent: Firestore | DocumentReference): Promise<string> {
  const refs = await Promise.all(
    (await parent.listCollections()).map((collection) => collection.listDocuments()),
  );
  const texts = refs
    .flat()
    .map(
      async (ref) => `${ref.path} ${JSON.stringify((await ref.get()).data())}\n${await dumpDatabase(ref)}`,
    );
  return (await Promise.all(texts)).join('');
}

function deleteAccount(backend: OrderBackend, caller = backend.buyer) {
  return backend.callFunction('deleteAccount', {}, caller);
}

describe('deleteAccount', () => {
  it("leaves none of the user's details anywhere in the database, and keeps the order totals", async () => {
    const backend = await createOrderBackend();
    const { database, dependencies } = backend;
    const details = {
      name: 'Sample Leaver',
      phone: '+60198765432',
      email: 'leaver@example.com',
      line1: '99 Lorong Contoh',
    };
    const user = await backend.addUser({
      businessStatus: 'approved',
      name: details.name,
      phone: details.phone,
    });
    await dependencies.auth.createUser({ uid: user.uid, email: details.email });
    await backend.callFunction('requestCode', { email: details.email, locale: 'en' }, null);
    await backend.addDeviceToken(user.uid);
    await database.getAddresses(user.uid).doc('0').update({ line1: details.line1 });
    await database.getFavorites(user.uid).doc('bayam').set({ productId: 'bayam' });
    await database.getContractPrices(user.uid).doc('tomato').set({ productId: 'tomato', priceSen: 100 });
    await database.firestore.doc(`users/${user.uid}/monthlySpending/2027-01`).set({ totalSen: 1 });
    const orderFields = {
      lines: [{ productId: 'bayam', qty: 2, acceptedPriceSen: 350 }],
      address: { ...buildPlaceOrderRequest().address, line1: details.line1 },
      note: `Call ${details.phone}`,
    };
    const [deliveredId, cancelledId] = [
      await backend.placeOrder(orderFields, user),
      await backend.placeOrder(orderFields, user),
    ];
    await backend.placeOrder(orderFields, user);
    await backend.advanceOrder({
      orderId: deliveredId,
      fromStatus: 'placed',
      toStatus: 'delivered',
      isCashCollected: true,
    });
    const cancellation = {
      orderId: cancelledId,
      fromStatus: 'placed',
      reason: `${details.name} asked`,
      shouldRestock: false,
    } as const;
    await backend.callFunction('cancelOrderAsStaff', cancellation, backend.staff);
    expect(await dumpDatabase(database.firestore)).toContain(details.line1);

    expect(await deleteAccount(backend, user)).toEqual({ kind: 'ok' });

    const databaseText = await dumpDatabase(database.firestore);
    const privateTexts = [...Object.values(details), user.uid, 'Restoran Contoh', '202601000001'];
    expect(privateTexts.filter((text) => databaseText.includes(text))).toEqual([]);
    expect(await findAuthUser(dependencies.auth, { uid: user.uid })).toBeUndefined();
    expect(await backend.getOrder(deliveredId)).toMatchObject({ totalSen: 1500, paidSen: 1500 });
  });

  it('cancels open unpaid orders and releases their stock, and leaves those of other buyers', async () => {
    const backend = await createOrderBackend();
    const orderId = await backend.placeOrder();
    await backend.placeOrder({ paymentMethod: 'ewallet' });
    const otherOrderId = await backend.placeOrder({}, await backend.addUser());

    await deleteAccount(backend);

    expect(await backend.getOrder(orderId)).toMatchObject({
      status: 'cancelled',
      cancellation: { cause: 'accountDeleted' },
    });
    expect(await backend.getOrder(otherOrderId)).toMatchObject({
      status: 'placed',
      buyer: { name: 'Test User' },
    });
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 10 });
  });

  it('lists every blocking order and changes nothing', async () => {
    const backend = await createOrderBackend();
    await backend.addProduct({ stockQty: 100 });
    const paidId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    const refundId = await backend.placeOrder({ paymentMethod: 'ewallet' });
    const reportedId = await backend.placeOrder({ paymentMethod: 'bank_transfer' });
    const confirmedId = await backend.placeOrder();
    await backend.placeOrder();
    await backend.postCallback({ reference: paidId });
    await backend.postCallback({ reference: refundId });
    await backend.callFunction('cancelOrder', { orderId: refundId }, backend.buyer);
    await backend.callFunction('reportPayment', { orderId: reportedId }, backend.buyer);
    await backend.advanceOrder({ orderId: confirmedId, fromStatus: 'placed', toStatus: 'confirmed' });
    const databaseText = await dumpDatabase(backend.database.firestore);

    const result = await deleteAccount(backend);

    const blockers = result.kind === 'blocked' ? result.blockers : [];
    expect(Object.fromEntries(blockers.map(({ reference, reason }) => [reference, reason]))).toEqual({
      [paidId]: 'paidOrderOpen',
      [refundId]: 'refundDue',
      [reportedId]: 'paymentUnderReview',
      [confirmedId]: 'orderInProgress',
    });
    expect(await dumpDatabase(backend.database.firestore)).toBe(databaseText);
  });

  it('anonymizes more than one page of history', async () => {
    const backend = await createOrderBackend();
    const batch = backend.database.firestore.batch();
    for (let index = 0; index <= ANONYMIZATION_PAGE_SIZE; index++) {
      const order = buildOrder({ id: `order-${index}`, userId: backend.buyer.uid, status: 'delivered' });
      batch.set(backend.database.orders.doc(order.id), order);
    }
    await batch.commit();

    await deleteAccount(backend);

    expect((await backend.database.orders.where('buyer', '==', null).get()).size).toBe(
      ANONYMIZATION_PAGE_SIZE + 1,
    );
  });

  it('finishes on a retry after the sign-in could not be deleted', async () => {
    const backend = await createOrderBackend();
    const { auth } = backend.dependencies;
    await auth.createUser({ uid: backend.buyer.uid });
    vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(deleteAccount(backend)).rejects.toThrow('Auth is unavailable');

    expect(await deleteAccount(backend)).toEqual({ kind: 'ok' });
    expect(await findAuthUser(auth, { uid: backend.buyer.uid })).toBeUndefined();
  });

  it('leaves no order and no reservation when an order is placed at the same time', async () => {
    const backend = await createOrderBackend();

    await Promise.all([
      deleteAccount(backend),
      backend.callFunction('placeOrder', buildPlaceOrderRequest(), backend.buyer),
    ]);

    expect(await dumpDatabase(backend.database.firestore)).not.toContain(backend.buyer.uid);
    expect(await backend.getProduct()).toMatchObject({ reservedQty: 0 });
  });

  it('needs a sign-in within the last 5 minutes', async () => {
    const backend = await createOrderBackend();
    backend.clock.nowMs += 5 * MINUTE_MS + 1;

    expect(await deleteAccount(backend)).toEqual({ kind: 'recentSignInRequired' });
  });

  it('refuses a staff account', async () => {
    const backend = await createOrderBackend();

    expect(await deleteAccount(backend, backend.staff)).toEqual({ kind: 'staffAccount' });
  });
});

it("removes a former staff member's name from the price sheet history", async () => {
  const { callFunction, database, staff } = await createOrderBackend();
  const change = {
    productId: 'bayam',
    values: {},
    replacedValues: {},
    deliveredQty: 5,
    isLargeMoveConfirmed: false,
  };
  await callFunction('publishPriceSheet', { requestId: 'sheet-1', changes: [change] }, staff);
  await database.users.doc(staff.uid).update({ role: 'consumer' });

  await callFunction('deleteAccount', {}, staff);

  expect((await database.firestore.doc('priceSheetPublications/sheet-1').get()).get('publishedByName')).toBe(
    '—',
  );
});
