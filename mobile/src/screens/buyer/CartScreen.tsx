import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CartFooter } from '../../components/cart/CartFooter';
import { CartLineList } from '../../components/cart/CartLineList';
import { Banner, EmptyState, IconButton, Screen, SkeletonList, Text } from '../../components/ui';
import { useRemoveCartLines } from '../../hooks/useRemoveCartLines';
import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import {
  selectCartSummary,
  selectCatalogStatus,
  selectRejectedProductIds,
  useAppSelector,
} from '../../store';
import { spacing } from '../../theme';

const MAX_SKELETON_ROW_COUNT = 4;

export function CartScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const removeCartLines = useRemoveCartLines();
  const summary = useAppSelector(selectCartSummary);
  const isLoading = useAppSelector(selectCatalogStatus) === 'loading';
  const wasOrderRejected = useAppSelector(selectRejectedProductIds).length > 0;
  const productIds = summary.lines.map(({ line }) => line.productId);

  if (productIds.length === 0) {
    return (
      <Screen title={t('cart.title')}>
        <EmptyState
          art={['siew-pak-choy', 'lime']}
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('cart.title')}
      body="fixed"
      actions={
        <>
          <Text color="textSecondary">{t('common.itemCount', { count: productIds.length })}</Text>
          <IconButton icon={Trash} label={t('cart.clear')} onPress={() => removeCartLines(productIds)} />
        </>
      }
      banner={
        <>
          <OfflineBanner hasPrices />
          {wasOrderRejected && (
            <Banner
              tone="danger"
              title={t('cart.rejected.title')}
              message={t('cart.rejected.message')}
              style={styles.banner}
            />
          )}
        </>
      }
      footer={<CartFooter summary={summary} />}
    >
      {isLoading ? (
        <SkeletonList rowCount={Math.min(productIds.length, MAX_SKELETON_ROW_COUNT)} hasThumbnails />
      ) : (
        <CartLineList summary={summary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm, marginHorizontal: spacing.sm } });
