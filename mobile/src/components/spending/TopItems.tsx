import type { MonthlySpending } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Column, Panel, Row, SectionHeading, Text } from '../ui';

export function TopItems({ summary }: { summary: MonthlySpending }) {
  const { t, localizeText, formatMoney, formatMonth, formatQty } = useTranslation();

  return (
    <Panel>
      <SectionHeading title={t('spending.topItems')} detail={formatMonth(summary.id)} />
      {summary.topItems.map(({ productId, nameSnapshot, imageUrl, qty, unit, totalSen }) => (
        <Row key={productId} accessible gap="md">
          <ProductThumbnail imageUrl={imageUrl} />
          <Column isFlexible>
            <Text variant="bodyBold">{localizeText(nameSnapshot)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatQty(qty, unit)}
            </Text>
          </Column>
          <Text variant="bodyBold">{formatMoney(totalSen)}</Text>
        </Row>
      ))}
    </Panel>
  );
}
