import type { CartAddition, Order, OrderLine } from '@petik/domain';

import { type Translation, useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Button, Column, Row, Sheet, Text } from '../ui';

function describeShortfall(
  { outcome, addedQty }: CartAddition,
  { unit }: OrderLine,
  { t, formatQty }: Translation,
): string | null {
  if (outcome === 'added') return null;
  if (outcome !== 'reduced') return t(`orders.reorder.outcome.${outcome}`);
  if (addedQty === 0) return t('orders.reorder.outcome.allInCart');
  return t('orders.reorder.outcome.reduced', { qty: formatQty(addedQty, unit) });
}

type Props = {
  order: Order;
  additions: CartAddition[];
  isOpen: boolean;
  onClose(): void;
  onViewCart(): void;
};

/** Lists the lines of a reorder that were left out or reduced. */
export function ReorderSheet({ order, additions, isOpen, onClose, onViewCart }: Props) {
  const translation = useTranslation();
  const { t, localizeText, formatQty } = translation;
  const addedCount = additions.filter(({ addedQty }) => addedQty > 0).length;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={
        addedCount > 0 ? t('orders.reorder.added', { count: addedCount }) : t('orders.reorder.noneAdded')
      }
      subtitle={t('orders.reorder.subtitle')}
      footer={
        addedCount > 0 ? (
          <Button label={t('orders.reorder.viewCart')} onPress={onViewCart} />
        ) : (
          <Button variant="secondary" label={t('common.actions.done')} onPress={onClose} />
        )
      }
    >
      {order.lines.map((line) => {
        const addition = additions.find(({ productId }) => productId === line.productId);
        const shortfall = addition && describeShortfall(addition, line, translation);
        if (!addition || !shortfall) return null;
        return (
          <Row key={line.productId} accessible gap="md">
            <ProductThumbnail imageUrl={line.imageUrl} isDimmed={addition.addedQty === 0} />
            <Column isFlexible gap="xxs">
              <Text variant="bodyBold">{localizeText(line.nameSnapshot)}</Text>
              <Text
                variant="captionBold"
                color={addition.outcome === 'reduced' ? 'warningText' : 'dangerText'}
              >
                {shortfall}
              </Text>
            </Column>
            <Text color="textSecondary" isStruckThrough>
              {formatQty(line.qty, line.unit)}
            </Text>
          </Row>
        );
      })}
    </Sheet>
  );
}
