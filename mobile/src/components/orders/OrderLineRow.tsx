import { getSuppliedQty, type OrderLine } from '@petik/domain';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Column, Row, Text } from '../ui';

/** `children` go under the price, such as badges. */
export function OrderLineRow({ line, children }: { line: OrderLine; children?: ReactNode }) {
  const { t, localizeText, formatQty, formatMoney } = useTranslation();

  return (
    <Row accessible gap="md">
      <ProductThumbnail imageUrl={line.imageUrl} isDimmed={line.packedQty === 0} />
      <Column isFlexible gap="xxs">
        <Text variant="bodyBold">{localizeText(line.nameSnapshot)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatQty(getSuppliedQty(line), line.unit)} × ${formatMoney(line.unitPriceSen)}`}
          {line.tier === 'wholesale' && (
            <>
              {' · '}
              <Text variant="captionBold" color="accentText">
                {t('common.tier.wholesale')}
              </Text>
            </>
          )}
        </Text>
        {line.packedQty !== null && (
          <Text variant="captionBold" color="warningText">
            {t('orders.shortSupply', { qty: formatQty(line.qty, line.unit) })}
          </Text>
        )}
        {children}
      </Column>
      <Text variant="bodyBold">{formatMoney(line.lineTotalSen)}</Text>
    </Row>
  );
}
