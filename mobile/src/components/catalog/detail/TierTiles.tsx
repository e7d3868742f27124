import { findReachedTier, getMaxOrderQty, listPriceTiers, type PriceTier, type Product } from '@petik/domain';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useBuyerTerms } from '../../../hooks/useBuyerTerms';
import { useTranslation } from '../../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { Icon, playSelectionHaptic, Row, showToast, Text, Touchable } from '../../ui';
import { ChangeHighlight } from '../ChangeHighlight';
import { describeQtyLimit } from '../qtyMessages';

interface TierTilesProps {
  product: Product;
  qty: number;
  onChangeQty: (qty: number) => void;
}

/** Shows every tier side by side. Only an approved business can choose one; others see wholesale locked. */
export function TierTiles({ product, qty, onChangeQty }: TierTilesProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const translation = useTranslation();
  const { t, formatMoney, formatQty, formatUnit } = translation;
  const buyerTerms = useBuyerTerms(product.id);
  const { isApprovedBusiness } = buyerTerms;
  const tiers = listPriceTiers(
    isApprovedBusiness ? { product, ...buyerTerms } : { product, isApprovedBusiness: true },
  );
  const reachedTier = findReachedTier({ product, qty, ...buyerTerms });
  const isSelectable = isApprovedBusiness && tiers.length > 1;

  function describeRange(tier: PriceTier): string {
    if (tier.kind !== 'retail')
      return t('catalog.tiers.fromQty', { qty: formatQty(tier.minQty, product.unit) });
    return isSelectable && product.wholesaleMinQty !== null
      ? t('catalog.tiers.underQty', { qty: formatQty(product.wholesaleMinQty, product.unit) })
      : t('catalog.tiers.perUnit', { unit: formatUnit(product.unit) });
  }

  function selectTier(tier: PriceTier) {
    const tierQty = Math.max(tier.minQty, product.qtyStep);
    if (tierQty > getMaxOrderQty(product)) {
      showToast({ message: describeQtyLimit(product, translation) });
      return;
    }
    playSelectionHaptic();
    onChangeQty(tierQty);
  }

  return (
    <Row isWrapping align="stretch">
      {tiers.map((tier) => {
        const isReached = tier.minQty === reachedTier.minQty;
        const isLocked = !isApprovedBusiness && tier.kind !== 'retail';
        const reachedColor = tier.kind === 'retail' ? 'successText' : 'accentText';
        const style = [
          styles.tile,
          isLocked && styles.locked,
          isReached && (tier.kind === 'retail' ? styles.reachedRetail : styles.reachedWholesale),
        ];
        const texts = {
          name: t(`common.tier.${tier.kind}`),
          price: formatMoney(tier.unitPriceSen),
          range: describeRange(tier),
        };
        const label = [...Object.values(texts), ...(isLocked ? [t('catalog.tiers.locked')] : [])].join(', ');
        const content = (
          <>
            <Row gap="xxs" justify="space-between">
              <Text
                variant={isReached ? 'captionBold' : 'caption'}
                color={isReached ? reachedColor : 'textSecondary'}
              >
                {texts.name}
              </Text>
              {isLocked && <Icon icon={Lock} size="sm" color="textSecondary" />}
            </Row>
            <ChangeHighlight value={tier.unitPriceSen}>
              <Text variant="price" color={isLocked ? 'textSecondary' : 'text'}>
                {texts.price}
              </Text>
            </ChangeHighlight>
            <Text variant="caption" color="textSecondary">
              {texts.range}
            </Text>
            {isReached && isSelectable && (
              <View style={[styles.mark, { backgroundColor: colors[reachedColor] }]}>
                <Icon icon={Check} size="sm" color="panel" />
              </View>
            )}
          </>
        );

        return isSelectable ? (
          <Touchable
            key={tier.minQty}
            role="radio"
            aria-label={label}
            aria-checked={isReached}
            onPress={() => selectTier(tier)}
            style={style}
          >
            {content}
          </Touchable>
        ) : (
          <View key={tier.minQty} accessible role="group" aria-label={label} style={style}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: spacing.xxs,
    padding: spacing.sm + spacing.xxs,
    borderWidth: 1.5,
    borderRadius: radii.option,
    borderColor: colors.border,
  },
  locked: { borderColor: colors.field, backgroundColor: colors.field },
  reachedRetail: { borderColor: colors.primary, backgroundColor: colors.successBackground },
  reachedWholesale: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  mark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
}));
