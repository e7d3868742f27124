import { describe, expect, it } from 'vitest';

import { addAuthUser, getRoles, TEST_EMAIL } from '../../test/support/accounts';
import { createTestBackend } from '../../test/support/testBackend';

const CONSUMER_REQUEST = { name: ' 测试用户 ', phone: '012-345 6789', locale: 'zh', business: null } as const;
const BUSINESS_REQUEST = {
  ...CONSUMER_REQUEST,
  business: { companyName: 'Restoran Contoh', regNo: '1312525-A' },
};

describe('createProfile', () => {
  it('creates a consumer with a normalized name and phone, and the role claim', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend);

    await backend.callFunction('createProfile', CONSUMER_REQUEST, caller);

    const user = (await backend.database.users.doc(caller.uid).get()).data();
    expect(user).toMatchObject({ name: '测试用户', phone: '+60123456789', locale: 'zh', pushEnabled: true });
    expect(await getRoles(backend, caller.uid)).toEqual({ stored: 'consumer', claim: 'consumer' });
  });

  it('starts a business as pending', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend);

    await backend.callFunction('createProfile', BUSINESS_REQUEST, caller);

    const profile = (await backend.database.businessProfiles.doc(caller.uid).get()).data();
    expect(profile).toMatchObject({ ...BUSINESS_REQUEST.business, status: 'pending', reviewedAt: null });
    expect(await getRoles(backend, caller.uid)).toEqual({ stored: 'business', claim: 'business' });
  });

  it('keeps the first profile when it is called again', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend);
    await backend.callFunction('createProfile', CONSUMER_REQUEST, caller);

    const result = await backend.callFunction('createProfile', BUSINESS_REQUEST, caller);

    expect(result).toEqual({ kind: 'ok' });
    expect(await getRoles(backend, caller.uid)).toEqual({ stored: 'consumer', claim: 'consumer' });
    expect((await backend.database.businessProfiles.get()).empty).toBe(true);
  });

  it('resumes a sign-up that stopped after setting the claim', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend);
    await backend.dependencies.auth.setCustomUserClaims(caller.uid, { role: 'business' });

    await backend.callFunction('createProfile', CONSUMER_REQUEST, caller);

    expect(await getRoles(backend, caller.uid)).toEqual({ stored: 'consumer', claim: 'consumer' });
  });

  it('refuses an unverified email', async () => {
    const backend = await createTestBackend();
    const { uid } = await backend.dependencies.auth.createUser({ email: TEST_EMAIL });

    const result = await backend.callFunction('createProfile', CONSUMER_REQUEST, { uid, token: {} });

    expect(result).toEqual({ kind: 'emailNotVerified' });
  });

  it('refuses the remaining token of a deleted account', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend);
    await backend.dependencies.auth.deleteUser(caller.uid);

    expect(await backend.callFunction('createProfile', CONSUMER_REQUEST, caller)).toEqual({
      kind: 'emailNotVerified',
    });
  });
});
