import { addDays, getMalaysiaDate, getMalaysiaTimeMs, splitTimeRange } from '../common/malaysiaTime';
import type { ServiceArea, ShopSettings } from '../shop/shopSchemas';
import type { Order, PaymentMethod } from './orderSchema';
import { getBalanceDueSen } from './paymentState';

export interface PaymentOption {
  method: PaymentMethod;
  /** Null when the method can be chosen now; otherwise when staff next confirm payments by hand. */
  nextAvailableAt: number | null;
}

function findNextConfirmationTime(confirmationHours: string, nowMs: number): number | null {
  const today = getMalaysiaDate(nowMs);
  const { startTime, endTime } = splitTimeRange(confirmationHours);
  const startMs = getMalaysiaTimeMs(today, startTime);
  if (nowMs < startMs) return startMs;
  return nowMs < getMalaysiaTimeMs(today, endTime) ? null : getMalaysiaTimeMs(addDays(today, 1), startTime);
}

/** Lists the methods that the shop has set up and the area allows, in display order. */
export function listPaymentOptions(input: {
  settings: ShopSettings;
  serviceArea: Pick<ServiceArea, 'codAllowed'> | null | undefined;
  nowMs: number;
}): PaymentOption[] {
  const { settings, serviceArea, nowMs } = input;
  const nextAvailableAt = findNextConfirmationTime(settings.paymentConfirmationHours, nowMs);
  const options: PaymentOption[] = [];
  if (settings.paymentPageUrl) options.push({ method: 'ewallet', nextAvailableAt: null });
  else if (settings.duitNowQrPayload) options.push({ method: 'ewallet', nextAvailableAt });
  if (settings.bankAccount) options.push({ method: 'bank_transfer', nextAvailableAt });
  if (serviceArea?.codAllowed) options.push({ method: 'cod', nextAvailableAt: null });
  return options;
}

/** Adds the query parameters `reference` and `amountSen`, the balance due, to the shop's payment page URL. */
export function getPaymentPageUrl(paymentPageUrl: string, order: Order): string {
  const parameters = `reference=${encodeURIComponent(order.reference)}&amountSen=${getBalanceDueSen(order)}`;
  return paymentPageUrl.replace(
    /^[^#]*/,
    (urlBeforeFragment) => `${urlBeforeFragment}${urlBeforeFragment.includes('?') ? '&' : '?'}${parameters}`,
  );
}
