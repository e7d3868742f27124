import {
  ADDRESS_IDS,
  LOCALES,
  MAX_ADDRESS_COUNT,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_NAME_LENGTH,
} from '@petik/domain';
import {
  buildAddress,
  buildBusinessProfile,
  buildOrder,
  buildProduct,
  buildUser,
} from '@petik/domain/testing';
import { deleteField } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { checkIsAllowed, setUpRulesTests } from './setUpRulesTests';

const connectAs = setUpRulesTests({
  'products/bayam': buildProduct(),
  'businessProfiles/owner': buildBusinessProfile({ userId: 'owner', status: 'pending' }),
  'orders/own': buildOrder({ userId: 'owner' }),
});

describe('fields that only the server writes', () => {
  it.each([
    ['their role', 'users/owner', { role: 'staff' }],
    ['their business status', 'businessProfiles/owner', { status: 'approved' }],
    ['a contract price', 'businessProfiles/owner/contractPrices/bayam', { productId: 'bayam', priceSen: 1 }],
    ['a product price', 'products/bayam', { retailPriceSen: 1 }],
    ['the payment status of their order', 'orders/own', { paymentStatus: 'paid' }],
    ['a new order', 'orders/new', buildOrder({ id: 'new', userId: 'owner' })],
    ['their spending', 'users/owner/monthlySpending/2027-01', { totalSen: 0 }],
  ])('denies a buyer writing %s', async (_description, path, fields) => {
    expect(await checkIsAllowed(connectAs('owner').doc(path).set(fields, { merge: true }))).toBe(false);
  });

  it('denies a new user creating their own profile', async () => {
    const request = connectAs('userWithoutProfile')
      .doc('users/userWithoutProfile')
      .set(buildUser({ id: 'userWithoutProfile' }));

    expect(await checkIsAllowed(request)).toBe(false);
  });
});

describe('profile', () => {
  const updateProfile = (fields: object) => connectAs('owner').doc('users/owner').update(fields);

  it.each([
    ['a name of the maximum length', { name: '陈'.repeat(MAX_NAME_LENGTH) }],
    ['an E.164 phone number', { phone: '+60198765432' }],
    ['pushEnabled', { pushEnabled: false }],
    ...LOCALES.map((locale): [string, object] => [`the locale ${locale}`, { locale }]),
  ])('accepts %s', async (_description, fields) => {
    expect(await checkIsAllowed(updateProfile(fields))).toBe(true);
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['a name past the maximum length', { name: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
    ['a name that is a number', { name: 7 }],
    ['the removal of the name', { name: deleteField() }],
    ['a phone number that is not E.164', { phone: '012-345 6789' }],
    ['an unknown locale', { locale: 'fr' }],
    ['pushEnabled as text', { pushEnabled: 'yes' }],
    ['a changed createdAt', { createdAt: 0 }],
    ['an unknown field', { isApproved: true }],
  ])('denies %s', async (_description, fields) => {
    expect(await checkIsAllowed(updateProfile(fields))).toBe(false);
  });
});

describe('addresses', () => {
  function saveAddress(addressId: string, fields: object = {}) {
    const address = { ...buildAddress({ id: addressId, userId: 'owner' }), ...fields };
    return connectAs('owner').doc(`users/owner/addresses/${addressId}`).set(address);
  }

  it('accepts all 20 addresses in one commit', async () => {
    const firestore = connectAs('owner');
    const batch = firestore.batch();
    for (const id of ADDRESS_IDS) {
      batch.set(firestore.doc(`users/owner/addresses/${id}`), buildAddress({ id, userId: 'owner' }));
    }

    expect(await checkIsAllowed(batch.commit())).toBe(true);
  });

  it.each([String(MAX_ADDRESS_COUNT), '01', '-1', 'home'])(
    'denies a further address under the ID %s',
    async (id) => {
      expect(await checkIsAllowed(saveAddress(id))).toBe(false);
    },
  );

  it.each([
    ['a postcode with a leading zero', { postcode: '01000' }],
    ['a line of the maximum length', { line1: '路'.repeat(MAX_ADDRESS_LINE_LENGTH) }],
  ])('accepts %s', async (_description, fields) => {
    expect(await checkIsAllowed(saveAddress('0', fields))).toBe(true);
  });

  it.each([
    ['a six-digit postcode', { postcode: '475000' }],
    ['a postcode that is a number', { postcode: 47500 }],
    ['a line past the maximum length', { line1: 'a'.repeat(MAX_ADDRESS_LINE_LENGTH + 1) }],
    ['an empty label', { label: '' }],
    ['a null city', { city: null }],
    ['a blank state', { state: ' ' }],
    ['isDefault as text', { isDefault: 'yes' }],
    ['an id that differs from the path', { id: '1' }],
    ["another user's userId", { userId: 'otherBuyer' }],
    ['an unknown field', { deliveryFeeSen: 0 }],
  ])('denies %s', async (_description, fields) => {
    expect(await checkIsAllowed(saveAddress('0', fields))).toBe(false);
  });

  it.each(['deletedUser', 'revokedStaff', 'userWithoutProfile'] as const)(
    'denies a write by %s',
    async (userId) => {
      const request = connectAs(userId).doc(`users/${userId}/addresses/0`).set(buildAddress({ userId }));

      expect(await checkIsAllowed(request)).toBe(false);
    },
  );
});

describe('favorites', () => {
  const saveFavorite = (productId: string, favorite: object) =>
    connectAs('owner').doc(`users/owner/favorites/${productId}`).set(favorite);

  it('accepts an existing product', async () => {
    expect(await checkIsAllowed(saveFavorite('bayam', { productId: 'bayam' }))).toBe(true);
  });

  it.each([
    ['an unknown product', 'unknown', { productId: 'unknown' }],
    ['a productId that differs from the path', 'bayam', { productId: 'tomato' }],
    ['an unknown field', 'bayam', { productId: 'bayam', note: '' }],
  ])('denies %s', async (_description, productId, favorite) => {
    expect(await checkIsAllowed(saveFavorite(productId, favorite))).toBe(false);
  });
});
