import type { PickListItem } from '@petik/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Column, Icon, ListRow, Row, Text, Touchable } from '../ui';
import { getBuyerName } from './orderTexts';
import { SupplyBadges } from './SupplyBadges';

interface PickListRowProps {
  item: PickListItem;
  isExpanded: boolean;
  onToggle: () => void;
}

export function PickListRow({ item, isExpanded, onToggle }: PickListRowProps) {
  const styles = useStyles();
  const { t, localizeText, formatQty, formatTimeRange } = useTranslation();
  const navigation = useAppNavigation();

  function describeOrder({ order, shortQty }: PickListItem['orders'][number]): string {
    const shortText = shortQty > 0 && t('staffOrders.badge.shortBy', { qty: formatQty(shortQty, item.unit) });
    return [order.reference, formatTimeRange(order.slotWindow), shortText].filter(Boolean).join(' · ');
  }

  return (
    <Column gap="sm">
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row gap="md">
          <ProductThumbnail imageUrl={item.imageUrl} />
          <Column isFlexible gap="xxs">
            <Text variant="bodyBold">{localizeText(item.nameSnapshot)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('staffOrders.orderCount', { count: item.orders.length })}
            </Text>
            <SupplyBadges supply={item} unit={item.unit} />
          </Column>
          <Text variant="price">{formatQty(item.totalQty, item.unit)}</Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap="xs" style={styles.orders}>
          {item.orders.map((entry) => (
            <ListRow
              key={entry.order.id}
              title={getBuyerName(entry.order, t)}
              subtitle={describeOrder(entry)}
              value={formatQty(entry.qty, item.unit)}
              onPress={() => navigation.navigate('StaffOrderDetail', { orderId: entry.order.id })}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  orders: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
}));
