import { useTranslation } from '../../i18n';
import { Text } from '../ui';

/** Renders nothing without a saving. */
export function WholesaleSavingText({ savingSen }: { savingSen: number }) {
  const { t, formatMoney } = useTranslation();
  if (savingSen <= 0) return null;

  return (
    <Text variant="captionBold" color="accentText">
      {t('cart.totals.saving', { amount: formatMoney(savingSen) })}
    </Text>
  );
}
