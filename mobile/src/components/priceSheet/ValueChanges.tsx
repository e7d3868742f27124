import type { PriceSheetField, PublicationLine } from '@petik/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { useTranslation } from '../../i18n';
import { Column, Icon, Row, Text } from '../ui';
import { useFieldFormatter } from './useFieldFormatter';

interface ValueChange {
  label: string;
  field: PriceSheetField;
  oldValue: number | null;
  newValue: number | null;
}

/** Lists the old and new value of each price, volume break and stock that differs. */
export function ValueChanges({ line }: { line: PublicationLine }) {
  const { t, formatQty, formatPercent } = useTranslation();
  const formatFieldValue = useFieldFormatter();
  const { oldValues, newValues, unit, deliveredQty } = line;

  const createChange = (field: PriceSheetField): ValueChange => ({
    label: t(`priceSheet.fields.${field}`),
    field,
    oldValue: oldValues[field],
    newValue: newValues[field],
  });
  const volumeBreakChanges = newValues.volumeBreaks.map(({ minQty, priceSen }, index): ValueChange => ({
    label: t('priceSheet.review.volumeBreak', { qty: formatQty(minQty, unit) }),
    field: 'wholesalePriceSen',
    oldValue: oldValues.volumeBreaks[index]?.priceSen ?? null,
    newValue: priceSen,
  }));
  const changes = [
    createChange('retailPriceSen'),
    createChange('wholesalePriceSen'),
    ...volumeBreakChanges,
    createChange('stockQty'),
  ].filter(({ oldValue, newValue }) => oldValue !== newValue);

  function describeDifference({ field, oldValue, newValue }: ValueChange): string {
    if (field === 'stockQty') {
      return deliveredQty === null
        ? ''
        : t('priceSheet.review.delivered', { qty: formatQty(deliveredQty, unit) });
    }
    if (oldValue === null || newValue === null) return '';
    return (newValue > oldValue ? '+' : '−') + formatPercent(Math.abs(newValue / oldValue - 1));
  }

  return (
    <Column gap="sm">
      {changes.map((change) => (
        <Row key={change.label} accessible isWrapping justify="space-between" gap="xs">
          <Row>
            <Text>{change.label}</Text>
            <Text variant="caption" color="textSecondary">
              {describeDifference(change)}
            </Text>
          </Row>
          <Row gap="xs">
            <Text color="textSecondary">{formatFieldValue(change.field, change.oldValue, unit)}</Text>
            <Icon icon={ArrowRight} size="sm" color="textSecondary" />
            <Text variant="bodyBold">{formatFieldValue(change.field, change.newValue, unit)}</Text>
          </Row>
        </Row>
      ))}
    </Column>
  );
}
