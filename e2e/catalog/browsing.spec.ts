import { database, expect, test } from '../support';

test('a live price change and a new product above leave a scrolled card where it is', async ({
  data,
  openApp,
}) => {
  const [firstCategory, secondCategory] = await Promise.all([
    data.createCategory({ sortOrder: -2 }),
    data.createCategory({ sortOrder: -1 }),
  ]);
  const createProducts = (categoryId: string, count: number) =>
    Promise.all(Array.from({ length: count }, () => data.createProduct({ categoryId })));
  await createProducts(firstCategory.id, 4);
  const product = await data.createProduct({ categoryId: secondCategory.id });
  await createProducts(secondCategory.id, 3);
  const { page, t, localizeText } = await openApp({ user: await data.createConsumer() });
  const card = page.getByRole('button', { name: `${localizeText(product.names)} RM` });
  const secondHeading = page.getByRole('heading', { name: localizeText(secondCategory.names) });

  await page.getByText(t('catalog.stock.inStock')).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(secondHeading).toBeAttached({ timeout: 500 });
  }).toPass();
  await secondHeading.evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
  await card.click({ trial: true });
  const initialBox = await card.boundingBox();

  await createProducts(firstCategory.id, 1);
  await database.products.doc(product.id).update({ retailPriceSen: 420 });

  await expect(card).toContainText('RM 4.20');
  await expect.poll(() => card.boundingBox()).toEqual(initialBox);
});

test('a buyer searches in Malay, types a quantity and finds the search again', async ({ data, openApp }) => {
  const { page, t } = await openApp({ user: await data.createConsumer(), path: '/Search' });
  const qtyField = page.getByRole('textbox', { name: t('catalog.qty.label') });

  await page.getByRole('searchbox').fill('kangkong');
  await page.getByRole('button', { name: 'Water Spinach RM' }).first().click();
  await page.getByRole('button', { name: /Type an amount/ }).click();
  await expect(qtyField).toBeFocused();
  await qtyField.fill('2,5');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('catalog.detail.addToCart') }).click();

  await expect(page.getByRole('button', { name: /Water Spinach: 2.5 kg/ })).toBeVisible();

  await page.getByRole('button', { name: t('common.clearSearch') }).click();

  await expect(page.getByRole('button', { name: 'kangkong' })).toBeVisible();
});
