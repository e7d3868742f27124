import { auth, expect, test, waitForSignInCode } from '../support';

test('a buyer confirms with a code, deletes the account and returns to sign-in', async ({
  data,
  openApp,
}) => {
  const buyer = await data.createConsumer();
  const { page, t, network } = await openApp({ user: buyer, path: '/DeleteAccount' });

  // The test's own sign-in is always recent, so only a stub can ask for another.
  await network.stubFunction('deleteAccount', { kind: 'recentSignInRequired' });
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('profile.deletion.submit') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await network.restore();
  await page.getByRole('button', { name: t('auth.signIn.useCode') }).click();
  await page.getByLabel(t('auth.code.label')).fill(await waitForSignInCode(buyer.email));

  await expect(page.getByText(t('profile.deletion.deleted'))).toBeVisible();
  await expect(page.getByRole('heading', { name: t('auth.signIn.title') })).toBeVisible();
  expect((await auth.getUsers([{ uid: buyer.id }])).users).toEqual([]);
});
