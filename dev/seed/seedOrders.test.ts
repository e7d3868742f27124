import {
  getMalaysiaTimeMs,
  holdsReservation,
  ORDER_STATUSES,
  PAYMENT_ISSUES,
  paymentStatusSchema,
  sumQty,
} from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../functions/test/support/testBackend';
import { seedOrders } from './seedOrders';
import { buildSeedProducts } from './seedProducts';
import { seedShop } from './seedShop';
import { seedUsers } from './seedUsers';

async function seedAtTime(time: string) {
  const { database, dependencies, clock } = await createTestBackend();
  clock.nowMs = getMalaysiaTimeMs('2027-01-11', time);
  const batch = database.firestore.batch();
  for (const product of await buildSeedProducts(clock.nowMs))
    batch.set(database.products.doc(product.id), product);
  await Promise.all([batch.commit(), seedShop(database, 'https://pay.example.com'), seedUsers(dependencies)]);

  await seedOrders(dependencies);

  const orders = (await database.orders.get()).docs.map((snapshot) => snapshot.data());
  const products = (await database.products.get()).docs.map((snapshot) => snapshot.data());
  return { orders, products };
}

describe('seedOrders', () => {
  it.each(['00:01', '23:59'])('has every status, payment status and payment issue at %s', async (time) => {
    const { orders } = await seedAtTime(time);

    expect(new Set(orders.map(({ status }) => status))).toEqual(new Set(ORDER_STATUSES));
    expect(new Set(orders.map(({ paymentStatus }) => paymentStatus))).toEqual(
      new Set(paymentStatusSchema.options),
    );
    expect(new Set(orders.map(({ paymentIssue }) => paymentIssue))).toEqual(
      new Set([...PAYMENT_ISSUES, null]),
    );
  });

  it('reserves exactly the lines of open, unpacked orders', async () => {
    const { orders, products } = await seedAtTime('09:00');

    const reservedLines = orders
      .filter(({ status }) => holdsReservation(status))
      .flatMap(({ lines }) => lines);
    const expectedQuantities = products.map(({ id }) =>
      sumQty(reservedLines.filter(({ productId }) => productId === id).map(({ qty }) => qty)),
    );
    expect(products.map(({ reservedQty }) => reservedQty)).toEqual(expectedQuantities);
  });
});
