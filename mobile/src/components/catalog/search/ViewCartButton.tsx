import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from '../../../i18n';
import { useOpenTab } from '../../../navigation/hooks';
import { selectCartSummary, useAppSelector } from '../../../store';
import { Button } from '../../ui';

export function ViewCartButton() {
  const { t, formatMoney } = useTranslation();
  const openTab = useOpenTab();
  const subtotalSen = useAppSelector((state) => selectCartSummary(state).subtotalSen);

  return (
    <Button
      icon={ShoppingBasket}
      label={t('catalog.detail.viewCart')}
      amount={formatMoney(subtotalSen)}
      onPress={() => openTab('Cart')}
    />
  );
}
