import type { Locator } from '@playwright/test';
import { buildOrderLine } from '@petik/domain/testing';

import { type AppWindow, database, expect, test, type TestUser } from '../support';
import { createKitchenLines, type KitchenLine } from './createKitchenLines';

const ACTION_LIMIT = 10;

function listCheckoutControls({ page, t }: AppWindow, lineCount: number): Locator[] {
  return [
    page.getByRole('button', { name: t('quickOrder.add.button', { count: lineCount }) }),
    page.getByRole('button', { name: t('cart.checkout') }),
    page.getByRole('radio', { name: t('common.tomorrow') }),
    page.getByRole('radio', { name: t('common.paymentMethod.cod') }),
    page.getByRole('button', { name: t('checkout.placeOrder') }),
  ];
}

/** Every action of these tests is one of `controls`, so its length is the number of actions. */
async function clickInOrder(controls: Locator[]) {
  for (const control of controls) await control.click();
}

async function expectPlacedOrder(user: TestUser, lines: KitchenLine[]) {
  const query = database.orders.where('userId', '==', user.id).where('status', '==', 'placed');
  const expectedLines = lines.map(({ product, qty }) => ({ productId: product.id, qty }));
  await expect
    .poll(async () => (await query.get()).docs.map((order) => order.data()))
    .toMatchObject([{ lines: expectedLines }]);
}

test('places a 25-line order from a pasted list in fewer than 10 actions', async ({ data, openApp }) => {
  const [user, lines] = await Promise.all([data.createBusiness(), createKitchenLines(data)]);
  const app = await openApp({ user });
  const { page, t } = app;
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    lines.map((line) => line.text).join('\n'),
  );
  const controls = [
    page.getByRole('tab', { name: t('common.tabs.quickOrder') }),
    page.getByRole('tab', { name: t('quickOrder.mode.list') }),
    page.getByRole('button', { name: t('quickOrder.editor.paste') }),
    ...listCheckoutControls(app, 25),
  ];

  await clickInOrder(controls);

  await expectPlacedOrder(user, lines);
  expect(controls.length).toBeLessThan(ACTION_LIMIT);
});

test('places a 25-line order from the order guide in fewer than 10 actions', async ({ data, openApp }) => {
  const [user, lines] = await Promise.all([data.createBusiness(), createKitchenLines(data)]);
  await data.createOrder(user, {
    status: 'delivered',
    paymentStatus: 'paid',
    lines: lines.map(({ product, qty }) =>
      buildOrderLine({ productId: product.id, unit: product.unit, qty }),
    ),
  });
  const app = await openApp({ user });
  const { page, t } = app;
  const controls = [
    page.getByRole('tab', { name: t('common.tabs.quickOrder') }),
    page.getByRole('button', { name: t('quickOrder.usuals.fill') }),
    ...listCheckoutControls(app, 25),
  ];

  await clickInOrder(controls);

  await expectPlacedOrder(user, lines);
  expect(controls.length).toBeLessThan(ACTION_LIMIT);
});
