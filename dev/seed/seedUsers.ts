import { type Address, type BusinessProfile, DAY_MS, type Role } from '@petik/domain';
import { buildAddress, buildBusinessProfile, buildUser } from '@petik/domain/testing';

import type { Dependencies } from '../../functions/src/core/dependencies';
import { type SeedUserId, TEST_LOGINS, TEST_PASSWORD } from './testLogins';

interface SeedAccount {
  role: Role;
  name: string;
  addresses: Partial<Address>[];
  business?: Partial<BusinessProfile>;
}

const ACCOUNT_AGE_MS = 200 * DAY_MS;

const SEED_ACCOUNTS: Record<SeedUserId, SeedAccount> = {
  'seed-consumer': {
    role: 'consumer',
    name: 'Test Consumer',
    addresses: [
      {
        label: 'Home',
        line1: '8 Jalan Contoh 2',
        city: 'Kuala Lumpur',
        postcode: '50450',
        state: 'Wp Kuala Lumpur',
      },
      { label: 'Office', line1: '3 Persiaran Contoh', city: 'Shah Alam', postcode: '40000' },
    ],
  },
  'seed-business': {
    role: 'business',
    name: 'Test Chef',
    addresses: [{ label: 'Kitchen' }],
    business: { companyName: 'Restoran Contoh' },
  },
  'seed-pending': {
    role: 'business',
    name: 'Test Cafe Owner',
    addresses: [{ label: 'Cafe', line1: '21 Jalan Contoh 5', city: 'Petaling Jaya', postcode: '46000' }],
    business: { companyName: 'Kedai Kopi Contoh', regNo: '202601000002', status: 'pending' },
  },
  'seed-staff': { role: 'staff', name: 'Test Staff', addresses: [] },
};

export async function seedUsers({ auth, database, getNowMs }: Dependencies): Promise<void> {
  const batch = database.firestore.batch();
  const createdAt = getNowMs() - ACCOUNT_AGE_MS;

  for (const { userId, email } of TEST_LOGINS) {
    const { role, name, addresses, business } = SEED_ACCOUNTS[userId];
    await auth.createUser({ uid: userId, email, emailVerified: true, password: TEST_PASSWORD });
    await auth.setCustomUserClaims(userId, { role });
    batch.set(database.users.doc(userId), buildUser({ id: userId, role, name, createdAt }));

    addresses.forEach((fields, index) => {
      const address = buildAddress({ ...fields, id: String(index), userId, isDefault: index === 0 });
      batch.set(database.getAddresses(userId).doc(address.id), address);
    });
    if (business) {
      const reviewTimes =
        business.status === 'pending'
          ? { appliedAt: getNowMs() - DAY_MS, reviewedAt: null }
          : { appliedAt: createdAt, reviewedAt: createdAt };
      const businessProfile = buildBusinessProfile({ ...business, ...reviewTimes, userId });
      batch.set(database.businessProfiles.doc(userId), businessProfile);
    }
  }

  batch.set(database.getContractPrices('seed-business').doc('kangkung'), {
    productId: 'kangkung',
    priceSen: 400,
  });
  await batch.commit();
}
