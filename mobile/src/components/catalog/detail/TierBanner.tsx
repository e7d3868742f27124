import { calculateLinePrice, calculateSavingSen, findThresholdHint, type Product } from '@petik/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { useBuyerTerms } from '../../../hooks/useBuyerTerms';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectBusinessProfile, useAppSelector } from '../../../store';
import { Banner } from '../../ui';
import { isSoldOut } from '../productListing';

interface TierBannerProps {
  product: Product;
  qty: number;
  onChangeQty: (qty: number) => void;
}

/** Says how to pay less: the way to qualify, the next threshold, or else the saving already made. */
export function TierBanner({ product, qty, onChangeQty }: TierBannerProps) {
  const { t, formatMoney, formatNumber, formatQty, formatUnitPrice } = useTranslation();
  const navigation = useAppNavigation();
  const businessStatus = useAppSelector(selectBusinessProfile)?.status;
  const line = { product, qty, ...useBuyerTerms(product.id) };
  if (product.wholesalePriceSen === null || isSoldOut(product)) return null;

  if (businessStatus === 'pending')
    return <Banner icon={Hourglass} message={t('catalog.tiers.pendingMessage')} />;
  if (businessStatus !== 'approved') {
    const action = {
      label: t('catalog.tiers.apply'),
      onPress: () => navigation.navigate('BusinessApplication'),
    };
    return <Banner icon={Store} message={t('catalog.tiers.applyMessage')} action={action} />;
  }

  const hint = findThresholdHint(line);
  if (hint) {
    const hintQty = formatQty(hint.qty, product.unit);
    const message = hint.costsNoMore
      ? t('catalog.tiers.costsLess', { qty: hintQty, amount: formatMoney(hint.lineTotalSen) })
      : t('catalog.tiers.nextTier', {
          qty: hintQty,
          price: formatUnitPrice(hint.unitPriceSen, product.unit),
        });
    const action = {
      label: t('catalog.tiers.useQty', { qty: formatNumber(hint.qty) }),
      onPress: () => onChangeQty(hint.qty),
    };
    return <Banner tone="accent" message={message} action={action} />;
  }

  const savingSen = calculateSavingSen({
    qty,
    retailPriceSen: product.retailPriceSen,
    ...calculateLinePrice(line),
  });
  if (savingSen <= 0) return null;
  return (
    <Banner
      tone="accent"
      message={t('catalog.tiers.saving', {
        amount: formatMoney(savingSen),
        qty: formatQty(qty, product.unit),
      })}
    />
  );
}
