import { getInitialQty, getStockLevel, type Product } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSetCartQty } from '../../hooks/useSetCartQty';
import { useTranslation } from '../../i18n';
import { selectIsApprovedBusiness, useAppSelector } from '../../store';
import { durationsMs, sizes } from '../../theme';
import { IconButton, playSelectionHaptic } from '../ui';
import { QuantityStepper } from './QuantityStepper';

const widthTransition = { transitionProperty: 'width', transitionDuration: durationsMs.transition } as const;

/** An add button that grows into a stepper once the product is in the cart. */
export function ProductCardControl({ product, cartQty }: { product: Product; cartQty: number }) {
  const { t, localizeText } = useTranslation();
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);
  const setCartQty = useSetCartQty();
  const isMotionReduced = useReducedMotion();
  if (cartQty === 0 && getStockLevel(product) === 'out') return null;

  return (
    <Animated.View
      style={[{ width: cartQty > 0 ? '100%' : sizes.control }, !isMotionReduced && widthTransition]}
    >
      {cartQty > 0 ? (
        <QuantityStepper
          product={product}
          qty={cartQty}
          onChange={(qty) => setCartQty(product.id, qty)}
          canRemove
          variant="primary"
        />
      ) : (
        <IconButton
          icon={Plus}
          label={t('catalog.card.add', { name: localizeText(product.names) })}
          variant="floating"
          color="primary"
          onPress={() => {
            playSelectionHaptic();
            setCartQty(product.id, getInitialQty({ product, isApprovedBusiness }));
          }}
        />
      )}
    </Animated.View>
  );
}
