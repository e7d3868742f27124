import { expect, test } from '../support';

test('a buyer sees the product sell out when staff set its stock to 0', async ({ data, openApp }) => {
  const product = await data.createProduct({ stockQty: 40 });
  const [buyer, staff] = await Promise.all([
    openApp({ user: await data.createConsumer(), path: `/ProductDetail?productId=${product.id}` }),
    openApp({ user: await data.createStaff(), path: `/StaffProductForm?productId=${product.id}` }),
  ]);
  const addToCartButton = buyer.page.getByRole('button', { name: buyer.t('catalog.detail.addToCart') });
  await expect(buyer.page.getByText('40 kg available')).toBeVisible();
  await expect(addToCartButton).toBeEnabled();

  await staff.page.getByLabel(staff.t('staffCatalog.fields.stockQty'), { exact: true }).fill('0');
  await staff.page.getByRole('button', { name: staff.t('common.actions.save') }).click();

  await expect(buyer.page.getByText(buyer.t('catalog.stock.out'), { exact: true })).toBeVisible();
  await expect(addToCartButton).toBeDisabled();
});
