import type { Order, ShopSettings } from '@petik/domain';

export type PaymentChannels = Pick<ShopSettings, 'paymentPageUrl' | 'duitNowQrPayload' | 'bankAccount'>;

/** An e-wallet pays on the payment page, or by QR without one. A transfer uses the QR or the account number. */
export function getPaymentChannels({ paymentMethod }: Order, settings: ShopSettings): PaymentChannels {
  const paymentPageUrl = paymentMethod === 'ewallet' ? settings.paymentPageUrl : null;
  return {
    paymentPageUrl,
    duitNowQrPayload: paymentPageUrl ? null : settings.duitNowQrPayload,
    bankAccount: paymentMethod === 'bank_transfer' ? settings.bankAccount : null,
  };
}
