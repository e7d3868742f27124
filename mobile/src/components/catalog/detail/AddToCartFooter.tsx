import { calculateLinePrice, type Product } from '@petik/domain';
import { useWindowDimensions } from 'react-native';
import { useBuyerTerms } from '../../../hooks/useBuyerTerms';
import { useSetCartQty } from '../../../hooks/useSetCartQty';
import { useTranslation } from '../../../i18n';
import { useAppNavigation, useOpenTab } from '../../../navigation/hooks';
import { Banner, Button, Column, Row, showToast } from '../../ui';
import { isSoldOut } from '../productListing';
import { describeQtyProblem } from '../qtyMessages';
import { QuantityStepper } from '../QuantityStepper';

/** Beside the stepper, each character of the amount needs this much of the window's width. */
const WINDOW_WIDTH_PER_AMOUNT_CHARACTER = 28;
const stepperStyle = { minWidth: '38%', maxWidth: '47%' } as const;

interface AddToCartFooterProps {
  product: Product;
  qty: number;
  isInCart: boolean;
  onChangeQty: (qty: number) => void;
}

export function AddToCartFooter({ product, qty, isInCart, onChangeQty }: AddToCartFooterProps) {
  const translation = useTranslation();
  const { t, formatMoney, formatQty, localizeText } = translation;
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const setCartQty = useSetCartQty();
  const { lineTotalSen } = calculateLinePrice({ product, qty, ...useBuyerTerms(product.id) });
  const amount = formatMoney(lineTotalSen);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = amount.length * WINDOW_WIDTH_PER_AMOUNT_CHARACTER * fontScale > width;
  const Layout = isStacked ? Column : Row;
  const qtyProblem = describeQtyProblem(product, qty, translation);

  function saveToCart() {
    if (!setCartQty(product.id, qty)) return;
    showToast({
      tone: 'success',
      message: t('catalog.detail.addedToCart', {
        qty: formatQty(qty, product.unit),
        name: localizeText(product.names),
      }),
      action: { label: t('catalog.detail.viewCart'), onPress: () => openTab('Cart') },
    });
    navigation.goBack();
  }

  if (isSoldOut(product))
    return <Button label={t('catalog.detail.addToCart')} isDisabled onPress={saveToCart} />;

  return (
    <>
      {qtyProblem !== null && <Banner tone="warning" message={qtyProblem} />}
      <Layout gap="sm">
        <QuantityStepper
          product={product}
          qty={qty}
          onChange={onChangeQty}
          size="large"
          style={!isStacked && stepperStyle}
        />
        <Button
          label={t(isInCart ? 'catalog.detail.updateCart' : 'catalog.detail.addToCart')}
          amount={amount}
          isFlexible={!isStacked}
          isDisabled={qtyProblem !== null}
          onPress={saveToCart}
        />
      </Layout>
    </>
  );
}
