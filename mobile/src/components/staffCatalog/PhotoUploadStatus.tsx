import { ActivityIndicator } from 'react-native';

import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { Banner, Button, Row, Text } from '../ui';
import type { PhotoUpload } from './usePhotoUpload';

export function PhotoUploadStatus({ upload }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (upload.progress) {
    const progressText = t('staffCatalog.photos.uploading', upload.progress);
    return (
      <Row>
        <ActivityIndicator color={colors.primary} aria-label={progressText} />
        <Text color="textSecondary">{progressText}</Text>
      </Row>
    );
  }
  if (upload.pendingPhotos.length === 0) return null;

  return (
    <>
      <Banner
        tone="danger"
        message={t('staffCatalog.photos.failed', { count: upload.pendingPhotos.length })}
      />
      <Row>
        <Button label={t('common.actions.retry')} variant="tonal" size="small" onPress={upload.retryUpload} />
        <Button
          label={t('common.actions.remove')}
          variant="secondary"
          size="small"
          onPress={upload.discardPending}
        />
      </Row>
    </>
  );
}
