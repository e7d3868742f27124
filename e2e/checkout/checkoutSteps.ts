import { createCartLine, type Order, type Product } from '@petik/domain';

import { type AppWindow, database, expect, type TestUser } from '../support';

export function createRetailCart(product: Product, qty: number) {
  return [createCartLine({ product, qty, isApprovedBusiness: false })];
}

export async function listOrders(buyer: Pick<TestUser, 'id'>): Promise<Order[]> {
  const snapshot = await database.orders.where('userId', '==', buyer.id).get();
  return snapshot.docs.map((document) => document.data());
}

export async function waitForOnlyOrder(buyer: Pick<TestUser, 'id'>): Promise<Order> {
  await expect.poll(() => listOrders(buyer)).toHaveLength(1);
  const [order] = await listOrders(buyer);
  if (!order) throw new Error(`No order for userId "${buyer.id}"`);
  return order;
}

/** Orders for tomorrow unless `scheduledFor` is given, because a window of today could close during the test. */
export async function submitCheckout(
  app: AppWindow,
  paymentMethod: Order['paymentMethod'],
  scheduledFor?: string,
) {
  const { page, t } = app;
  if (scheduledFor) await scheduleDelivery(app, scheduledFor);
  else await page.getByRole('radio', { name: t('common.tomorrow') }).click();
  await page.getByRole('radio', { name: t(`common.paymentMethod.${paymentMethod}`) }).click();
  await page.getByRole('button', { name: t('checkout.placeOrder') }).click();
}

/** Opens the phone's date picker, which the browser preview replaces with a date input. */
export async function scheduleDelivery({ page, t }: AppWindow, date: string) {
  await page.getByRole('radio', { name: t('checkout.delivery.schedule') }).click();
  await page.locator('input[type=date]').fill(date);
  await page.getByRole('button', { name: t('common.actions.confirm') }).click();
}
