import { auth, database, expect, test, waitForSignInCode } from '../support';

test('a new consumer who chooses Malay gets a Malay Home, an empty cart and no orders', async ({
  data,
  openApp,
}) => {
  const email = data.createEmail();
  const { page, t } = await openApp({ isFirstLaunch: true, locale: 'ms' });

  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click();
  await page.getByRole('button', { name: 'Teruskan' }).click();
  await page.getByRole('button', { name: 'Daftar akaun' }).click();
  await page.getByRole('textbox', { name: 'E-mel' }).fill(email);
  await page.getByRole('button', { name: 'Hantar kod ke e-mel' }).click();
  await page.getByLabel('Kod 6 digit').fill(await waitForSignInCode(email));
  await page.getByRole('radio', { name: 'Rumah saya' }).click();
  await page.getByLabel('Nama anda').fill('Pembeli Contoh');
  await page.getByLabel('Nombor telefon').fill('012-345 6789');
  await page.getByRole('button', { name: 'Mula membeli' }).click();

  await expect(page.getByRole('tab', { name: 'Utama' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', { name: 'Sayur daun' })).toBeVisible();
  await page.getByRole('tab', { name: 'Troli' }).click();
  await expect(page.getByText(t('cart.empty.title'))).toBeVisible();
  await page.getByRole('tab', { name: 'Pesanan', exact: true }).click();
  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();

  const { uid } = await auth.getUserByEmail(email);
  expect((await database.users.doc(uid).get()).data()).toMatchObject({ role: 'consumer', locale: 'ms' });
});
