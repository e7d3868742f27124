import type { BusinessStatus } from '@petik/domain';
import { TEST_NOW_MS } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

type Decision = { decision: 'approve' } | { decision: 'reject' | 'withdraw'; reason: string };

async function setUpReview(businessStatus: BusinessStatus) {
  const backend = await createTestBackend();
  const staff = await backend.addUser({ role: 'staff' });
  const buyer = await backend.addUser({ businessStatus, locale: 'ms' });
  await backend.callFunction('registerDeviceToken', { token: 'buyer-device', platform: 'ios' }, buyer);
  const profileRef = backend.database.businessProfiles.doc(buyer.uid);
  return {
    backend,
    buyer,
    profileRef,
    sendReview: (decision: Decision) =>
      backend.callFunction(
        'reviewBusiness',
        { userId: buyer.uid, appliedAt: TEST_NOW_MS, ...decision },
        staff,
      ),
  };
}

describe('reviewBusiness', () => {
  it("approves a pending business and tells the buyer in the buyer's language", async () => {
    const { backend, profileRef, sendReview } = await setUpReview('pending');
    backend.clock.nowMs += 5000;

    await sendReview({ decision: 'approve' });

    expect((await profileRef.get()).data()).toMatchObject({
      status: 'approved',
      reviewedAt: TEST_NOW_MS + 5000,
    });
    expect(backend.sentPushes).toMatchObject([{ title: 'Akaun perniagaan diluluskan' }]);
  });

  it.each([
    ['reject', 'pending'],
    ['withdraw', 'approved'],
  ] as const)('stores and sends the reason to %s a business that is %s', async (decision, status) => {
    const { backend, profileRef, sendReview } = await setUpReview(status);

    await sendReview({ decision, reason: 'Lesen tamat' });

    expect((await profileRef.get()).data()).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Lesen tamat',
    });
    expect(backend.sentPushes).toMatchObject([{ body: 'Lesen tamat' }]);
  });

  it('refuses a rejection without a reason', async () => {
    const { sendReview } = await setUpReview('pending');

    expect(await sendReview({ decision: 'reject', reason: ' ' })).toMatchObject({ kind: 'invalidRequest' });
  });

  it('sends one push when a decision is retried', async () => {
    const { backend, sendReview } = await setUpReview('pending');
    await sendReview({ decision: 'approve' });

    expect(await sendReview({ decision: 'approve' })).toEqual({ kind: 'ok' });
    expect(backend.sentPushes).toHaveLength(1);
  });

  it('refuses to approve details that changed after the reviewer read them', async () => {
    const { backend, buyer, sendReview } = await setUpReview('pending');
    backend.clock.nowMs += 5000;
    await backend.callFunction('applyForBusiness', { companyName: 'Kedai Contoh', regNo: '1' }, buyer);

    expect(await sendReview({ decision: 'approve' })).toEqual({ kind: 'applicationChanged' });
  });

  it('refuses to reject an application that other staff approved', async () => {
    const { sendReview } = await setUpReview('approved');

    expect(await sendReview({ decision: 'reject', reason: 'Unknown' })).toEqual({
      kind: 'applicationChanged',
    });
  });

  it('reports a business whose account was deleted', async () => {
    const { profileRef, sendReview } = await setUpReview('pending');
    await profileRef.delete();

    expect(await sendReview({ decision: 'approve' })).toEqual({ kind: 'businessNotFound' });
  });

  it('keeps the decision when the push fails', async () => {
    const { backend, sendReview } = await setUpReview('pending');
    backend.dependencies.pushSender.send = () => Promise.reject(new Error('Relay is unavailable'));

    expect(await sendReview({ decision: 'approve' })).toEqual({ kind: 'ok' });
  });
});
