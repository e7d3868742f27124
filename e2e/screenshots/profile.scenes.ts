import { buildAddress } from '@petik/domain/testing';
import { database, expect, scene } from '../support';

scene('profile', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer();
  const { page, t, network } = await openApp({
    user: buyer,
    path: '/Tabs/Profile',
    pushPermission: 'denied',
  });
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.actions.close') })
      .click();

  await expect(page.getByText(t('profile.addresses.count', { count: 1 }))).toBeVisible();
  await capture('consumer');
  for (const [name, label] of [
    ['edit-details', t('profile.editDetails')],
    ['language', t('profile.language')],
    ['appearance', t('profile.appearance.title')],
    ['sign-out', t('profile.signOut.action')],
  ] as const) {
    await pressButton(label);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(name);
    await closeSheet();
  }
  await page.getByRole('button', { name: t('profile.deletion.title') }).scrollIntoViewIfNeeded();
  await capture('settings');

  await pressButton(t('auth.setPassword.title'));
  await expect(page.getByLabel(t('auth.newPassword'))).toBeVisible();
  await capture('set-password');
  await pressButton(t('common.actions.back'));

  await pressButton(t('profile.deletion.title'));
  await page.getByRole('checkbox').click();
  await capture('delete-account');
  await network.stubFunction('deleteAccount', { kind: 'recentSignInRequired' });
  await pressButton(t('profile.deletion.submit'));
  await page.getByLabel(t('auth.password'), { exact: true }).click();
  await page.getByLabel(t('auth.password'), { exact: true }).fill(buyer.password);
  await capture('delete-account-sign-in');
  await network.restore();
  await data.createOrder(buyer, { status: 'out_for_delivery' });
  await page.getByLabel(t('auth.password'), { exact: true }).press('Enter');
  await expect(page.getByText(t('profile.deletion.blockedTitle'))).toBeVisible();
  await capture('delete-account-blocked');
});

scene('business application', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer();
  const { page, t } = await openApp({ user: buyer, path: '/Tabs/Profile' });
  await page.getByRole('button', { name: t('profile.business.inviteTitle') }).click();
  await page.getByLabel(t('profile.business.companyName')).fill('Restoran Contoh');
  await page.getByLabel(t('profile.business.regNo')).fill('202601000001');
  await capture('business-application');

  await page.getByRole('button', { name: t('profile.business.submit') }).click();
  await expect(page.getByRole('button', { name: t('profile.business.editApplication') })).toBeVisible();
  await capture('business-pending');
  await expect(page.getByText(t('profile.business.sent'))).toBeHidden();

  const profileRef = database.businessProfiles.doc(buyer.id);
  await profileRef.update({ status: 'rejected', rejectionReason: 'SSM has no company with this number.' });
  await expect(page.getByRole('button', { name: t('profile.business.reapply') })).toBeVisible();
  await capture('business-rejected');

  await profileRef.update({ status: 'approved', rejectionReason: null });
  await expect(page.getByText(t('profile.business.approvedMessage'))).toBeVisible();
  await capture('business-approved');
});

scene('addresses', async ({ data, openApp, capture }) => {
  const buyer = await data.createConsumer({ address: null });
  const { page, t } = await openApp({ user: buyer, path: '/Addresses' });
  await expect(page.getByText(t('profile.addresses.emptyTitle'))).toBeVisible();
  await capture('addresses-empty');

  await page.getByRole('button', { name: t('profile.addresses.add') }).click();
  await page.getByLabel(t('profile.addresses.postcode')).fill('88000');
  await expect(page.getByText(t('catalog.address.notServed'))).toBeVisible();
  await capture('address-form-unserved');
  await page.getByLabel(t('profile.addresses.postcode')).fill('47500');
  await page.getByLabel(t('profile.addresses.line1')).fill('A-12-3, Residensi Contoh, Jalan Contoh 1');
  await page.getByRole('button', { name: t('profile.addresses.suggestions.home'), exact: true }).click();
  await expect(page.getByText(t('profile.addresses.served'))).toBeVisible();
  await capture('address-form');

  await page.getByRole('button', { name: t('profile.addresses.save') }).click();
  const unservedAddress = { postcode: '88000', city: 'Kota Kinabalu', state: 'Sabah' };
  await expect(page.getByText(t('profile.addresses.saved'))).toBeVisible();
  await data.createDocument(
    `users/${buyer.id}/addresses/1`,
    buildAddress({ id: '1', userId: buyer.id, isDefault: false, ...unservedAddress }),
  );
  await expect(page.getByText(t('catalog.address.notServed'))).toBeVisible();
  await expect(page.getByText(t('profile.addresses.saved'))).toBeHidden();
  await capture('addresses');
  await page.getByRole('button', { name: t('profile.addresses.deleteLabel', { label: 'Kitchen' }) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('address-delete');
});
