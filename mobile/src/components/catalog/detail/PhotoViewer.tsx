import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { IconButton, Row, Text } from '../../ui';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  title: string;
  imageUrls: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ title, imageUrls, initialIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          imageUrls={imageUrls}
          height={height}
          contentFit="contain"
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          onPressPhoto={onClose}
        />
        <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} label={t('common.actions.close')} variant="floating" onPress={onClose} />
          <Text variant="bodyBold" color="onBrand">
            {t('catalog.detail.photoPosition', { position: index + 1, count: imageUrls.length })}
          </Text>
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
