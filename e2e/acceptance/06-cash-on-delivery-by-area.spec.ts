import { createRetailCart } from '../checkout/checkoutSteps';
import { database, expect, test } from '../support';

test('Checkout lists cash on delivery only where the postcode allows it', async ({ data, openApp }) => {
  const { postcode } = await data.createServiceArea({ codAllowed: false });
  const { page, t } = await openApp({
    user: await data.createConsumer({ address: { postcode } }),
    cart: createRetailCart(await data.createProduct(), 2),
    path: '/Tabs/Cart',
  });
  const cashOption = page.getByRole('radio', { name: t('common.paymentMethod.cod') });

  await page.getByRole('button', { name: t('cart.checkout') }).click();

  await expect(page.getByRole('button', { name: t('checkout.placeOrder') })).toBeEnabled();
  await expect(page.getByRole('radio', { name: t('common.paymentMethod.bank_transfer') })).toBeVisible();
  await expect(cashOption).toHaveCount(0);

  await database.serviceAreas.doc(postcode).update({ codAllowed: true });

  await expect(cashOption).toBeVisible();
});
