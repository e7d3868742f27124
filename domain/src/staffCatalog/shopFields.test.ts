import { expect, it } from 'vitest';

import type { ShopSettings } from '../shop/shopSchemas';
import { shopSettingsFieldsSchema } from './shopFields';

const SAMPLE_QR_PAYLOAD =
  '00020201021126340014A000000615000101068900000202015204549953034585802MY5912KEDAI CONTOH6005KLANG63046694';
const settingsSchema = shopSettingsFieldsSchema.partial();

it('accepts a QR payload with a correct checksum, and blank contact details', () => {
  const values = { duitNowQrPayload: SAMPLE_QR_PAYLOAD, phone: '', email: '' };

  expect(settingsSchema.parse(values)).toEqual(values);
});

it('sorts the delivery windows and removes duplicates', () => {
  expect(settingsSchema.parse({ deliveryWindows: ['14:00-17:00', '07:00-10:00', '14:00-17:00'] })).toEqual({
    deliveryWindows: ['07:00-10:00', '14:00-17:00'],
  });
});

it.each<[Partial<ShopSettings>, string]>([
  [{ duitNowQrPayload: SAMPLE_QR_PAYLOAD.replace('KLANG', 'KLANK') }, 'invalidQrPayload'],
  [{ duitNowQrPayload: SAMPLE_QR_PAYLOAD.slice(0, -10) }, 'invalidQrPayload'],
  [{ paymentPageUrl: 'http://pay.example.com' }, 'invalidUrl'],
  [{ phone: '12' }, 'invalidPhone'],
  [{ deliveryWindows: ['10:00-07:00'] }, 'invalidTimeRange'],
  [
    { bankAccount: { bankName: 'Contoh Bank', accountName: 'Contoh', accountNumber: 'abc' } },
    'invalidAccountNumber',
  ],
])('rejects %j with %s', (values, errorCode) => {
  expect(settingsSchema.safeParse(values).error?.issues[0]?.message).toBe(errorCode);
});
