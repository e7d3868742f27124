import { describe, expect, it } from 'vitest';

import { getMalaysiaTimeMs } from '../common/malaysiaTime';
import type { ShopSettings } from '../shop/shopSchemas';
import { buildOrder, buildShopSettings } from '../testing';
import { getPaymentPageUrl, listPaymentOptions } from './paymentOptions';

function listOptionsAt(time: string, overrides: Partial<ShopSettings> = {}, codAllowed = false) {
  const settings = buildShopSettings({ paymentConfirmationHours: '08:00-18:00', ...overrides });
  return listPaymentOptions({
    settings,
    serviceArea: { codAllowed },
    nowMs: getMalaysiaTimeMs('2027-01-11', time),
  });
}

describe('listPaymentOptions', () => {
  it('lists nothing when no method is set up and cash is not allowed', () => {
    expect(listOptionsAt('09:00', { paymentPageUrl: null, bankAccount: null })).toEqual([]);
  });

  it.each([
    { time: '07:59', nextAvailableAt: getMalaysiaTimeMs('2027-01-11', '08:00') },
    { time: '08:00', nextAvailableAt: null },
    { time: '18:00', nextAvailableAt: getMalaysiaTimeMs('2027-01-12', '08:00') },
  ])('limits only the bank transfer to the confirmation hours at $time', ({ time, nextAvailableAt }) => {
    expect(listOptionsAt(time, {}, true)).toEqual([
      { method: 'ewallet', nextAvailableAt: null },
      { method: 'bank_transfer', nextAvailableAt },
      { method: 'cod', nextAvailableAt: null },
    ]);
  });

  it('limits an e-wallet that has only a QR code, because staff confirm it by hand', () => {
    const options = listOptionsAt('22:00', {
      paymentPageUrl: null,
      bankAccount: null,
      duitNowQrPayload: '0002',
    });

    expect(options).toEqual([
      { method: 'ewallet', nextAvailableAt: getMalaysiaTimeMs('2027-01-12', '08:00') },
    ]);
  });
});

describe('getPaymentPageUrl', () => {
  it.each([
    ['https://pay.example.com/p', 'https://pay.example.com/p?reference=PK7M4Q2X&amountSen=4000'],
    [
      'https://pay.example.com/p?shop=1#pay',
      'https://pay.example.com/p?shop=1&reference=PK7M4Q2X&amountSen=4000#pay',
    ],
  ])('adds the reference and the balance due to %s', (paymentPageUrl, expectedUrl) => {
    expect(getPaymentPageUrl(paymentPageUrl, buildOrder({ totalSen: 4300, paidSen: 300 }))).toBe(expectedUrl);
  });
});
