import type { PriceMove } from '@petik/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { useTranslation } from '../../i18n';
import { ConfirmSheet, Icon, Row, Text } from '../ui';

interface PriceMoveSheetProps {
  /** Null closes the sheet. */
  moves: PriceMove[] | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function PriceMoveSheet({ moves, onConfirm, onClose }: PriceMoveSheetProps) {
  const { t, formatMoney } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={moves !== null}
      onClose={onClose}
      title={t('staffCatalog.priceMove.title')}
      message={t('staffCatalog.priceMove.message')}
      confirmLabel={t('staffCatalog.priceMove.confirm')}
      cancelLabel={t('staffCatalog.priceMove.cancel')}
      onConfirm={onConfirm}
    >
      {moves?.map(({ tier, oldPriceSen }) => (
        <Row key={tier.minQty} justify="space-between" isWrapping>
          <Text variant="bodyBold">{t(`common.tier.${tier.kind}`)}</Text>
          <Row>
            <Text color="textSecondary" isStruckThrough>
              {formatMoney(oldPriceSen)}
            </Text>
            <Icon icon={ArrowRight} color="textSecondary" />
            <Text variant="price" color="dangerText">
              {formatMoney(tier.unitPriceSen)}
            </Text>
          </Row>
        </Row>
      ))}
    </ConfirmSheet>
  );
}
