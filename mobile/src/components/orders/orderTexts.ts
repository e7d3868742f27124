import { type AddressFields, type DeliverySlot, getSuppliedQty, type Order } from '@petik/domain';

import type { Translation } from '../../i18n';

/** With `nowMs`, a near date reads Today, Tomorrow or Yesterday. */
export function formatSlot(
  { slotDate, slotWindow }: Pick<DeliverySlot, 'slotDate' | 'slotWindow'>,
  { t, formatDate, formatRelativeDate, formatTimeRange }: Translation,
  nowMs?: number,
): string {
  const date = nowMs === undefined ? formatDate(slotDate) : formatRelativeDate(slotDate, nowMs);
  return t('orders.slot', { date, time: formatTimeRange(slotWindow) });
}

export function formatAddress({ line1, postcode, city }: AddressFields): string {
  return `${line1}, ${postcode} ${city}`;
}

export function describePaymentState(
  { paymentStatus, paymentMethod, status }: Order,
  { t }: Translation,
): string {
  const method = t(`common.paymentMethod.${paymentMethod}`);
  if (paymentStatus === 'pending' || paymentStatus === 'failed')
    return t(`common.paymentStatus.${paymentStatus}`);
  if (paymentStatus === 'unpaid' && status !== 'cancelled') return method;
  return `${t(`common.paymentStatus.${paymentStatus}`)} · ${method}`;
}

export function formatOrderAsText(order: Order, shopName: string, translation: Translation): string {
  const { t, localizeText, formatQty, formatMoney } = translation;
  const heading = [
    t('orders.shareTitle', { shopName, reference: order.reference }),
    t(`common.orderStatus.${order.status}`),
    t('orders.deliveryOn', { slot: formatSlot(order, translation) }),
    ...(order.addressSnapshot ? [formatAddress(order.addressSnapshot)] : []),
  ];
  const lines = order.lines.map((line) => {
    const amount = `${formatQty(getSuppliedQty(line), line.unit)} × ${formatMoney(line.unitPriceSen)}`;
    return `${localizeText(line.nameSnapshot)} ${amount} = ${formatMoney(line.lineTotalSen)}`;
  });
  const totals = [
    `${t('common.deliveryFee')} ${formatMoney(order.deliveryFeeSen)}`,
    `${t('common.total')} ${formatMoney(order.totalSen)}`,
    describePaymentState(order, translation),
  ];
  return [heading, lines, totals].map((paragraph) => paragraph.join('\n')).join('\n\n');
}
