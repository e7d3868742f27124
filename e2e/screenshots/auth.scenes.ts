import { buildSignInEmail } from '../../functions/src/accounts/signInEmail';
import { expect, scene, waitForSignInCode } from '../support';

scene('sign in', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer();
  const { page, t, locale, network } = await openApp({ isFirstLaunch: true });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await page.getByRole('radio').nth(['en', 'zh', 'ms'].indexOf(locale)).click();
  await capture('language-picker');
  await pressButton(t('common.actions.continue'));
  await expect(page.getByLabel(t('auth.email'), { exact: true })).toBeVisible();
  await capture('sign-in');

  await page.getByLabel(t('auth.email'), { exact: true }).fill(buyer.email);
  await network.failFunction('requestCode');
  await pressButton(t('auth.signIn.sendCode'));
  await expect(page.getByText(t('auth.failure.unreachable'))).toBeVisible();
  await capture('sign-in-unreachable');

  await network.restore();
  await pressButton(t('common.actions.retry'));
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
  await capture('code');
  const code = await waitForSignInCode(buyer.email);
  await page.getByLabel(t('auth.code.label')).fill(code === '481205' ? '481206' : '481205');
  await expect(page.getByText(t('auth.failure.wrongCode', { count: 4 }))).toBeVisible();
  await capture('code-wrong');

  await pressButton(t('auth.signIn.usePassword'));
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
  await pressButton(t('auth.signIn.submit'));
  await expect(page.getByText(t('auth.failure.wrongPassword'))).toBeVisible();
  await capture('password-wrong');

  await pressButton(t('auth.signIn.forgotPassword'));
  await page.getByLabel(t('auth.newPassword')).fill('short');
  await page.getByLabel(t('auth.newPassword')).press('Enter');
  await capture('reset-password');

  await page.setContent(buildSignInEmail({ email: buyer.email, code, locale }).html);
  await capture('email');
});

scene('sign up', async ({ data, openApp, capture }) => {
  const email = data.createEmail();
  const { page, t } = await openApp({ path: `/CreateAccount?email=${email}` });
  await expect(page.getByText(t('auth.createAccount.message'))).toBeVisible();
  await capture('create-account');

  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(email));
  await expect(page.getByText(t('auth.signUp.title'))).toBeVisible();
  await capture('sign-up');

  await page.getByRole('radio').last().click();
  await page.getByLabel(t('profile.name')).fill('Test Chef');
  await page.getByLabel(t('profile.phone')).fill('12');
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await expect(page.getByText(t('common.validation.invalidPhone'))).toBeVisible();
  await capture('sign-up-business-errors');
});
