import { getMalaysiaTimeMs, type PlaceOrderRequest } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import {
  buildPlaceOrderRequest,
  createOrderBackend,
  type OrderBackend,
} from '../../test/support/orderFixtures';

async function listCheckoutProblems(backend: OrderBackend, overrides: Partial<PlaceOrderRequest> = {}) {
  const result = await backend.callFunction('placeOrder', buildPlaceOrderRequest(overrides), backend.buyer);
  return result.kind === 'rejected' ? result.checkoutProblems : result;
}

describe('placeOrder area, slot and payment method', () => {
  it('rejects a slot for today that is submitted at 18:01', async () => {
    const backend = await createOrderBackend();
    backend.clock.nowMs = getMalaysiaTimeMs('2027-01-11', '18:01');

    const problems = await listCheckoutProblems(backend, {
      slotDate: '2027-01-11',
      slotWindow: '19:00-21:00',
    });

    expect(problems).toEqual([{ kind: 'slotUnavailable', slotProblem: 'pastCutoff' }]);
  });

  it('rejects a schedule for 11 January at 2027-01-10T16:30Z, which is that day in Malaysia', async () => {
    const backend = await createOrderBackend();
    backend.clock.nowMs = Date.parse('2027-01-10T16:30Z');

    const problems = await listCheckoutProblems(backend, {
      slotDate: '2027-01-11',
      scheduledFor: '2027-01-11',
    });

    expect(problems).toEqual([{ kind: 'slotUnavailable', slotProblem: 'dateOutOfRange' }]);
  });

  it('rejects an inactive service area', async () => {
    const backend = await createOrderBackend();
    await backend.database.serviceAreas.doc('47500').update({ active: false });

    expect(await listCheckoutProblems(backend)).toEqual([{ kind: 'areaNotServed' }]);
  });

  it('rejects a postcode without a service area', async () => {
    const backend = await createOrderBackend();
    const address = { ...buildPlaceOrderRequest().address, postcode: '01000' };

    expect(await listCheckoutProblems(backend, { address, paymentMethod: 'ewallet' })).toEqual([
      { kind: 'areaNotServed' },
    ]);
  });

  it('rejects cash on delivery where codAllowed is false', async () => {
    const backend = await createOrderBackend();
    await backend.database.serviceAreas.doc('47500').update({ codAllowed: false });

    expect(await listCheckoutProblems(backend)).toEqual([{ kind: 'paymentMethodUnavailable' }]);
  });

  it('rejects a bank transfer outside the confirmation hours', async () => {
    const backend = await createOrderBackend();
    await backend.database.shopSettings.update({ paymentConfirmationHours: '10:00-18:00' });

    expect(await listCheckoutProblems(backend, { paymentMethod: 'bank_transfer' })).toEqual([
      { kind: 'paymentMethodUnavailable' },
    ]);
  });

  it('offers no window before staff have saved the shop settings', async () => {
    const backend = await createOrderBackend();
    await backend.database.shopSettings.delete();

    expect(await listCheckoutProblems(backend)).toEqual([
      { kind: 'slotUnavailable', slotProblem: 'windowUnavailable' },
    ]);
  });
});
