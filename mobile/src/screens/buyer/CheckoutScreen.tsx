import type { ReactNode } from 'react';

import { LoadFailure } from '../../components/app/LoadFailure';
import { CheckoutFormView } from '../../components/checkout/CheckoutFormView';
import { CheckoutSkeleton } from '../../components/checkout/CheckoutSkeleton';
import { UnconfirmedOrderView } from '../../components/checkout/UnconfirmedOrderView';
import { usePlaceOrder } from '../../components/checkout/usePlaceOrder';
import { EmptyState, Screen } from '../../components/ui';
import { useLastOrder } from '../../hooks/useLastOrder';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import {
  selectAreAddressesLoaded,
  selectCartLineCount,
  selectCatalogStatus,
  useAppSelector,
} from '../../store';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const placement = usePlaceOrder();
  const { lastOrder, isLoading: isLastOrderLoading } = useLastOrder();
  const catalogStatus = useAppSelector(selectCatalogStatus);
  const areAddressesLoaded = useAppSelector(selectAreAddressesLoaded);
  const isCartEmpty = useAppSelector(selectCartLineCount) === 0;
  const { unconfirmedRequest, isSubmitting } = placement;

  const renderPlaceholder = (content: ReactNode) => (
    <Screen title={t('checkout.title')} onBack={navigation.goBack}>
      {content}
    </Screen>
  );

  if (unconfirmedRequest) {
    return (
      <UnconfirmedOrderView
        request={unconfirmedRequest}
        isSubmitting={isSubmitting}
        onRetry={() => void placement.submit(unconfirmedRequest)}
      />
    );
  }
  if (isCartEmpty) {
    return renderPlaceholder(
      isSubmitting ? (
        <CheckoutSkeleton />
      ) : (
        <EmptyState
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
        />
      ),
    );
  }
  if (catalogStatus === 'offline' || catalogStatus === 'error') {
    return renderPlaceholder(<LoadFailure status={catalogStatus} />);
  }
  if (catalogStatus === 'loading' || !areAddressesLoaded || isLastOrderLoading) {
    return renderPlaceholder(<CheckoutSkeleton />);
  }
  return <CheckoutFormView lastOrder={lastOrder} placement={placement} />;
}
