import { Image } from 'expo-image';
import { FlatList, Pressable, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';

interface PhotoPagerProps {
  imageUrls: string[];
  height: number;
  contentFit: 'cover' | 'contain';
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  onPressPhoto: (index: number) => void;
}

export function PhotoPager({
  imageUrls,
  height,
  contentFit,
  initialIndex,
  onIndexChange,
  onPressPhoto,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const { resolveImageUrl } = useServices();
  const { width } = useWindowDimensions();

  return (
    <FlatList
      data={imageUrls}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
      renderItem={({ item: imageUrl, index }) => (
        <Pressable
          role="button"
          aria-label={t('catalog.detail.photo', { position: index + 1, count: imageUrls.length })}
          onPress={() => onPressPhoto(index)}
        >
          {/* The grid size is already cached, so the photo shows at once and offline. */}
          <Image
            source={{ uri: resolveImageUrl(imageUrl, 'gallery') }}
            placeholder={{ uri: resolveImageUrl(imageUrl, 'grid') }}
            accessibilityLabel=""
            contentFit={contentFit}
            placeholderContentFit={contentFit}
            cachePolicy="memory-disk"
            style={{ width, height }}
          />
        </Pressable>
      )}
    />
  );
}
