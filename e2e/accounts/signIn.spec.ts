import { expect, test, waitForSignInCode } from '../support';

test('a password sign-in during a network cut succeeds on Retry', async ({ data, openApp }) => {
  const buyer = await data.createConsumer();
  const { page, t, network } = await openApp({});
  await page.getByRole('button', { name: t('auth.signIn.usePassword') }).click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill(` ${buyer.email.toUpperCase()} `);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(buyer.password);

  await network.blockServer();
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
  await expect(page.getByText(t('auth.failure.unreachable'))).toBeVisible();
  await network.restore();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();

  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await expect(page.getByText(buyer.email)).toBeVisible();
});

test('a password set in Profile signs in after a sign-out that leaves nothing private', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const newPassword = 'a-new-password';
  const { page, t } = await openApp({ user: buyer, path: '/Tabs/Profile' });
  await page.getByRole('button', { name: t('auth.setPassword.title') }).click();
  await page.getByLabel(t('auth.newPassword')).fill(newPassword);
  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(buyer.email));
  await expect(page.getByText(t('auth.setPassword.saved'))).toBeVisible();

  await page.getByRole('button', { name: t('profile.signOut.action') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('profile.signOut.action') })
    .click();
  await page.getByRole('button', { name: t('auth.signIn.usePassword') }).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(buyer.id);

  await page.getByLabel(t('auth.email'), { exact: true }).fill(buyer.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(newPassword);
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
});
