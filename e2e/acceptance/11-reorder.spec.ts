import { buildOrderLine } from '@petik/domain/testing';

import { expect, test } from '../support';

test('Reorder adds the available lines and names the archived product', async ({ data, openApp }) => {
  const buyer = await data.createConsumer();
  const product = await data.createProduct();
  const archivedProduct = await data.createProduct({ active: false });
  const order = await data.createOrder(buyer, {
    status: 'delivered',
    lines: [product, archivedProduct].map(({ id, names }) =>
      buildOrderLine({ productId: id, nameSnapshot: names, qty: 3 }),
    ),
  });
  const { page, t, localizeText, formatQty } = await openApp({ user: buyer, path: '/Tabs/Orders' });

  await page.getByRole('button', { name: order.reference }).click();
  await page.getByRole('button', { name: t('orders.reorder.action') }).click();

  const notice = page.getByRole('dialog', { name: t('orders.reorder.added', { count: 1 }) });
  await expect(notice).toContainText(localizeText(archivedProduct.names));
  await expect(notice).toContainText(t('orders.reorder.outcome.unavailable'));

  await notice.getByRole('button', { name: t('orders.reorder.viewCart') }).click();

  await expect(page.getByRole('group', { name: localizeText(product.names) })).toContainText(
    formatQty(3, 'kg'),
  );
  await expect(page.getByRole('group', { name: localizeText(archivedProduct.names) })).toHaveCount(0);
});
