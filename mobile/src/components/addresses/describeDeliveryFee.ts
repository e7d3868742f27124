import type { ServiceArea } from '@petik/domain';

import type { Translation } from '../../i18n';

export function describeDeliveryFee(
  { deliveryFeeSen }: ServiceArea,
  { t, formatMoney }: Translation,
): string {
  if (deliveryFeeSen === 0) return t('profile.addresses.freeDelivery');
  return t('profile.addresses.deliveryFee', { fee: formatMoney(deliveryFeeSen) });
}
