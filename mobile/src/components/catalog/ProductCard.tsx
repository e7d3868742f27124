import { getStockLevel } from '@petik/domain';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectCartQty, selectProductById, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { ProductCardControl } from './ProductCardControl';
import { ProductCardPrice } from './ProductCardPrice';
import { ProductThumbnail } from './ProductThumbnail';
import { StockBadge } from './StockBadge';

/** Selects its own product, so that a stock change or a stepper tap renders only this card. */
export function ProductCard({ productId }: { productId: string }) {
  const { t, localizeText } = useTranslation();
  const navigation = useAppNavigation();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const cartQty = useAppSelector((state) => selectCartQty(state, productId));

  // A product hidden while it is listed keeps its cell, so that the other cards stay where they are.
  if (!product) {
    return (
      <View style={styles.card}>
        <ProductThumbnail imageUrl={null} size="fill" />
        <Text color="textSecondary" style={styles.name}>
          {t('catalog.detail.hiddenTitle')}
        </Text>
      </View>
    );
  }

  // The list recycles cards. The keys keep one product's animations and open sheet from passing to the next.
  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ProductDetail', { productId })}>
        <ProductThumbnail
          imageUrl={product.imageUrls[0]}
          size="fill"
          isDimmed={getStockLevel(product) === 'out'}
        />
        <Text variant="bodyBold" numberOfLines={2} style={styles.name}>
          {localizeText(product.names)}
        </Text>
        <ProductCardPrice key={productId} product={product} cartQty={cartQty} />
        <View style={styles.badgeArea}>
          <StockBadge product={product} isOnPicture />
        </View>
      </Touchable>
      <View style={styles.controlArea}>
        <ProductCardControl key={productId} product={product} cartQty={cartQty} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  name: { marginTop: spacing.sm },
  badgeArea: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
  controlArea: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs + spacing.xxs,
    pointerEvents: 'box-none',
  },
});
