import type { PriceTier, Unit } from '@petik/domain';
import { useTranslation } from '../../i18n';
import { selectIsApprovedBusiness, useAppSelector } from '../../store';
import { Text } from '../ui';

interface TierPriceTextProps {
  /** Null when the tier is unknown. */
  tierKind: PriceTier['kind'] | null;
  unitPriceSen: number;
  unit: Unit;
}

/** Shows a unit price. It names the tier only for an approved business, because other buyers have one tier. */
export function TierPriceText({ tierKind, unitPriceSen, unit }: TierPriceTextProps) {
  const { t, formatUnitPrice } = useTranslation();
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);
  const isRetail = tierKind === 'retail';

  return (
    <Text variant="caption" color="textSecondary">
      {isApprovedBusiness && tierKind && (
        <>
          <Text
            variant={isRetail ? 'caption' : 'captionBold'}
            color={isRetail ? 'textSecondary' : 'accentText'}
          >
            {t(`common.tier.${tierKind}`)}
          </Text>
          {' · '}
        </>
      )}
      {formatUnitPrice(unitPriceSen, unit)}
    </Text>
  );
}
