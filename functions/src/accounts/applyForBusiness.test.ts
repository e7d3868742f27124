import { buildUser } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { addAuthUser, getRoles } from '../../test/support/accounts';
import { createTestBackend } from '../../test/support/testBackend';
import type { UserCaller } from '../core/authorizeCaller';
import { applyForBusiness } from './applyForBusiness';

const DETAILS = { companyName: 'Kedai Contoh', regNo: 'JM1034075-K' };

describe('applyForBusiness', () => {
  it('turns a consumer into a pending business', async () => {
    const backend = await createTestBackend();
    const buyer = await backend.addUser();
    await addAuthUser(backend, buyer.uid);

    await backend.callFunction('applyForBusiness', DETAILS, buyer);

    const profile = (await backend.database.businessProfiles.doc(buyer.uid).get()).data();
    expect(profile).toMatchObject({ ...DETAILS, status: 'pending' });
    expect(await getRoles(backend, buyer.uid)).toEqual({ stored: 'business', claim: 'business' });
  });

  it('keeps a staff role that was granted after the caller was authorized', async () => {
    const { addUser, database, dependencies } = await createTestBackend();
    const staff = await addUser({ role: 'staff' });
    const caller = { ...staff, user: buildUser({ id: staff.uid, role: 'consumer' }) } as UserCaller;

    await applyForBusiness({ request: DETAILS, caller, dependencies });

    expect((await database.users.doc(staff.uid).get()).data()?.role).toBe('staff');
  });

  it('returns a rejected business to pending and clears the reason', async () => {
    const backend = await createTestBackend();
    const buyer = await backend.addUser({ businessStatus: 'rejected' });
    const profileRef = backend.database.businessProfiles.doc(buyer.uid);
    await profileRef.update({ rejectionReason: 'Number not found' });

    await backend.callFunction('applyForBusiness', DETAILS, buyer);

    expect((await profileRef.get()).data()).toMatchObject({
      ...DETAILS,
      status: 'pending',
      rejectionReason: null,
    });
  });

  it('keeps appliedAt when the same application is sent again', async () => {
    const backend = await createTestBackend();
    const buyer = await backend.addUser({ businessStatus: 'rejected' });
    const appliedAt = backend.clock.nowMs;
    await backend.callFunction('applyForBusiness', DETAILS, buyer);
    backend.clock.nowMs += 5000;

    await backend.callFunction('applyForBusiness', DETAILS, buyer);

    expect((await backend.database.businessProfiles.doc(buyer.uid).get()).data()).toMatchObject({
      appliedAt,
    });
  });

  it('does not let an approved business change its details', async () => {
    const backend = await createTestBackend();
    const buyer = await backend.addUser({ businessStatus: 'approved' });

    expect(await backend.callFunction('applyForBusiness', DETAILS, buyer)).toEqual({
      kind: 'alreadyApproved',
    });
  });
});
