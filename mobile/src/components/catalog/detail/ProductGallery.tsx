import type { Product } from '@petik/domain';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { IconCircle, Row } from '../../ui';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

const HEIGHT_TO_WIDTH_RATIO = 0.8;
const DOT_SIZE = 6;

export function useGalleryHeight(): number {
  return Math.round(useWindowDimensions().width * HEIGHT_TO_WIDTH_RATIO + useSafeAreaInsets().top);
}

export function ProductGallery({ product }: { product: Product }) {
  const styles = useStyles();
  const { localizeText } = useTranslation();
  const height = useGalleryHeight();
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { imageUrls } = product;

  return (
    <View style={[styles.gallery, { height }]}>
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <IconCircle icon={Leaf} tone="primary" isLarge />
      </View>
      <PhotoPager
        imageUrls={imageUrls}
        height={height}
        contentFit="cover"
        onIndexChange={setIndex}
        onPressPhoto={setViewerIndex}
      />
      {imageUrls.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {imageUrls.map((_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
          ))}
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          title={localizeText(product.names)}
          imageUrls={imageUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The next panel's rounded corners overlap the photo.
  gallery: { marginBottom: -(radii.panel + spacing.sm), backgroundColor: colors.successBackground },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  dots: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.panel + spacing.sm,
    padding: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  currentDot: { width: spacing.lg, backgroundColor: colors.text },
}));
