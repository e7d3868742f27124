import { LoadFailure } from '../../components/app/LoadFailure';
import { ProductDetail } from '../../components/catalog/detail/ProductDetail';
import { ProductDetailSkeleton } from '../../components/catalog/detail/ProductDetailSkeleton';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { selectCatalogStatus, selectProductById, useAppSelector } from '../../store';

export function ProductDetailScreen({ route, navigation }: ScreenProps<'ProductDetail'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const status = useAppSelector(selectCatalogStatus);
  const product = useAppSelector((state) => selectProductById(state, route.params.productId));

  // Opening an alternative replaces the parameters of this screen; the key resets its quantity and scroll position.
  if (status === 'ready' && product) return <ProductDetail key={product.id} product={product} />;

  return (
    <Screen onBack={navigation.goBack}>
      {status === 'loading' && <ProductDetailSkeleton />}
      {(status === 'offline' || status === 'error') && <LoadFailure status={status} />}
      {status === 'ready' && (
        <EmptyState
          art={['cucumber', 'tomato']}
          title={t('catalog.detail.hiddenTitle')}
          message={t('catalog.detail.hiddenMessage')}
          action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
        />
      )}
    </Screen>
  );
}
