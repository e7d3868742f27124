import { ProductEditor } from '../../components/staffCatalog/ProductEditor';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { useSuppliers } from '../../components/staffShop/useShopData';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectProductById, useAppSelector } from '../../store';

export function StaffProductFormScreen({ route, navigation }: ScreenProps<'StaffProductForm'>) {
  const { t } = useTranslation();
  const productId = route.params?.productId;
  const product = useAppSelector((state) => (productId ? selectProductById(state, productId) : undefined));
  const { suppliers, loadState } = useSuppliers();
  const title = t(productId ? 'staffCatalog.form.editTitle' : 'staffCatalog.form.newTitle');
  const isReady = loadState.status === 'ready';

  if (isReady && (product || !productId)) {
    return <ProductEditor key={productId} title={title} liveProduct={product} suppliers={suppliers} />;
  }
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isReady ? (
        <EmptyState
          title={t('staffCatalog.form.notFound')}
          action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
        />
      ) : (
        <LoadPlaceholder loadState={loadState} shape="form" />
      )}
    </Screen>
  );
}
