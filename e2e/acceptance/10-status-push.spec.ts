import { createRetailCart, submitCheckout, waitForOnlyOrder } from '../checkout/checkoutSteps';
import { callFunction, database, expect, listPushes, test } from '../support';

test('an order that goes out for delivery sends a push and a timeline event', async ({ data, openApp }) => {
  const [buyer, staff] = await Promise.all([data.createConsumer(), data.createStaff()]);
  const app = await openApp({
    user: buyer,
    cart: createRetailCart(await data.createProduct(), 2),
    path: '/Checkout',
  });
  const { page, t, formatTime } = app;
  const countDeviceTokens = async () =>
    (await database.deviceTokens.where('userId', '==', buyer.id).get()).size;

  await submitCheckout(app, 'cod');
  const { id: orderId } = await waitForOnlyOrder(buyer);
  await expect.poll(countDeviceTokens).toBe(1);

  const moves = [{ orderId, fromStatus: 'placed', toStatus: 'out_for_delivery' } as const];
  await callFunction('advanceOrders', { moves }, staff);

  await expect(page.getByText(`Order ${orderId} is out for delivery.`)).toBeVisible();
  expect(await listPushes({ orderId })).toContainEqual(expect.objectContaining({ title: 'On the way' }));
  const event = await database.firestore.doc(`orders/${orderId}/statusEvents/out_for_delivery`).get();
  await expect(
    page.getByRole('listitem').filter({ hasText: t('common.orderStatus.out_for_delivery') }),
  ).toContainText(formatTime(event.get('at')));
});
