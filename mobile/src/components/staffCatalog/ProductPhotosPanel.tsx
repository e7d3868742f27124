import { MAX_PHOTO_COUNT } from '@petik/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Badge, Icon, Panel, SectionHeading, Text, Thumbnail, Touchable } from '../ui';
import { PhotoActionsSheet, PhotoSourceSheet } from './PhotoSheets';
import { PhotoUploadStatus } from './PhotoUploadStatus';
import type { PhotoUpload } from './usePhotoUpload';

interface ProductPhotosPanelProps {
  imageUrls: string[];
  upload: PhotoUpload;
  onChange: (imageUrls: string[]) => void;
}

export function ProductPhotosPanel({ imageUrls, upload, onChange }: ProductPhotosPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - imageUrls.length;

  return (
    <Panel>
      <SectionHeading
        title={t('staffCatalog.fields.imageUrls')}
        detail={t('staffCatalog.photos.count', { number: imageUrls.length, max: MAX_PHOTO_COUNT })}
      />
      <View style={styles.grid}>
        {imageUrls.map((imageUrl, index) => (
          <Touchable
            key={imageUrl}
            aria-label={
              index === 0
                ? t('staffCatalog.photos.cover')
                : t('staffCatalog.photos.photo', { number: index + 1 })
            }
            onPress={() => setOpenIndex(index)}
            style={styles.cell}
          >
            <ProductThumbnail imageUrl={imageUrl} size="fill" />
            {index === 0 && (
              <Badge label={t('staffCatalog.photos.cover')} tone="primary" style={styles.coverBadge} />
            )}
          </Touchable>
        ))}
        {upload.pendingPhotos.map(({ uri }) => (
          <View key={uri} style={styles.cell}>
            <Thumbnail uri={uri} size="fill" isDimmed />
          </View>
        ))}
        {remainingCount > 0 && upload.pendingPhotos.length === 0 && (
          <Touchable onPress={() => setIsSourceSheetOpen(true)} style={styles.cell}>
            <View style={styles.addTile}>
              <Icon icon={Camera} size="xl" color="successText" />
              <Text variant="captionBold" color="successText" align="center">
                {t('staffCatalog.photos.add')}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      <PhotoUploadStatus upload={upload} />
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onChoose={(source) => upload.addPhotos(source, remainingCount)}
      />
      <PhotoActionsSheet
        imageUrls={imageUrls}
        index={openIndex}
        onClose={() => setOpenIndex(null)}
        onChange={onChange}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  coverBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.picture,
    backgroundColor: colors.successBackground,
  },
}));
