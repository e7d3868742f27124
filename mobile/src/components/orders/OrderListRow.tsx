import { getRefundDueSen, isOpenStatus, type Order } from '@petik/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Badge, Column, Icon, PanelSlice, Row, Text, Touchable } from '../ui';
import { ICON_BY_STATUS } from './orderAppearance';
import { formatSlot } from './orderTexts';

const MAX_THUMBNAIL_COUNT = 3;
/** More than two lines of text can show, and few enough for a screen reader. */
const MAX_NAME_COUNT = 10;

function OrderBadges({ order }: { order: Order }) {
  const { t, formatMoney } = useTranslation();
  const refundDueSen = getRefundDueSen(order);
  const closedTone = order.status === 'cancelled' ? 'danger' : 'neutral';

  return (
    <Row isWrapping gap="xs">
      <Badge
        icon={ICON_BY_STATUS[order.status]}
        label={t(`common.orderStatus.${order.status}`)}
        tone={isOpenStatus(order.status) ? 'success' : closedTone}
      />
      {order.paymentStatus === 'pending' && (
        <Badge tone="warning" label={t('common.paymentStatus.pending')} />
      )}
      {refundDueSen > 0 && (
        <Badge tone="accent" label={t('orders.payment.refundDue', { amount: formatMoney(refundDueSen) })} />
      )}
    </Row>
  );
}

/** One card of a list, with the gap below it. It opens the order. With `nowMs`, near dates are relative. */
export function OrderListRow({ order, nowMs }: { order: Order; nowMs?: number }) {
  const translation = useTranslation();
  const { t, localizeText, formatMoney } = translation;
  const navigation = useAppNavigation();
  const shownLines = order.lines.slice(0, MAX_THUMBNAIL_COUNT);

  return (
    <PanelSlice isFirst isLast>
      <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
        <Column gap="md">
          <Row align="flex-start">
            <Column isFlexible gap="xxs">
              <Text variant="largeBold">{formatSlot(order, translation, nowMs)}</Text>
              <Text variant="caption" color="textSecondary">
                {`${order.reference} · ${t('common.itemCount', { count: order.lines.length })}`}
              </Text>
            </Column>
            <Text variant="price">{formatMoney(order.totalSen)}</Text>
          </Row>
          <Row gap="md">
            <Row gap="xs">
              {shownLines.map(({ productId, imageUrl }) => (
                <ProductThumbnail key={productId} imageUrl={imageUrl} size="small" />
              ))}
            </Row>
            <Column isFlexible>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {order.lines
                  .slice(0, MAX_NAME_COUNT)
                  .map(({ nameSnapshot }) => localizeText(nameSnapshot))
                  .join(' · ')}
              </Text>
            </Column>
            <Icon icon={ChevronRight} color="textSecondary" />
          </Row>
          <OrderBadges order={order} />
        </Column>
      </Touchable>
    </PanelSlice>
  );
}
