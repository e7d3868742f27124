import { calculateLinePrice, calculateSavingSen, findThresholdHint, type Product } from '@petik/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { useBuyerTerms } from '../../../hooks/useBuyerTerms';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectBusinessProfile, useAppSelector } from '../../../store';
import { ThresholdHintBanner } from '../../cart/ThresholdHintBanner';
import { Banner } from '../../ui';
import { isSoldOut } from '../productListing';

interface TierBannerProps {
  product: Product;
  qty: number;
  onChangeQty: (qty: number) => void;
}

/** Says how to pay less: the way to qualify, the next threshold, or else the saving already made. */
export function TierBanner({ product, qty, onChangeQty }: TierBannerProps) {
  const { t, formatMoney, formatQty } = useTranslation();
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

  const { lineTotalSen } = calculateLinePrice(line);
  const hint = findThresholdHint(line);
  if (hint)
    return (
      <ThresholdHintBanner
        hint={hint}
        unit={product.unit}
        lineTotalSen={lineTotalSen}
        onApply={() => onChangeQty(hint.qty)}
      />
    );

  const savingSen = calculateSavingSen({ qty, retailPriceSen: product.retailPriceSen, lineTotalSen });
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
