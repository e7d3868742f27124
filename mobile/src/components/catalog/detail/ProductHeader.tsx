import type { Product } from '@petik/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMutation } from '../../../hooks/useMutation';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectIsFavorite, setFavorite, useAppDispatch, useAppSelector } from '../../../store';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';
import { IconButton, Row, Text } from '../../ui';

/** Floats over the gallery, and becomes a solid bar with the name once the gallery has scrolled away. */
export function ProductHeader({ product, isSolid }: { product: Product; isSolid: boolean }) {
  const styles = useStyles();
  const { t, localizeText } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { submit: saveFavorite } = useMutation((willBeFavorite: boolean) =>
    dispatch(setFavorite(product.id, willBeFavorite)),
  );
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, product.id));
  const variant = isSolid ? 'filled' : 'floating';

  return (
    <View style={[styles.header, isSolid && styles.solid]}>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <Row gap="md" justify="space-between" style={styles.row}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.actions.back')}
          variant={variant}
          onPress={navigation.goBack}
        />
        {isSolid && (
          <Text variant="section" numberOfLines={1} style={styles.title}>
            {localizeText(product.names)}
          </Text>
        )}
        <IconButton
          icon={Heart}
          label={t(isFavorite ? 'catalog.detail.removeFavorite' : 'catalog.detail.addFavorite')}
          variant={variant}
          color={isFavorite ? 'dangerText' : 'text'}
          isFilled={isFavorite}
          onPress={() => void saveFavorite(!isFavorite)}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: {
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
    pointerEvents: 'auto',
  },
  // Keeps the status bar legible over any photo.
  statusBarScrim: { backgroundImage: `linear-gradient(${colors.panel}CC, ${colors.panel}00)` },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'box-none' },
  title: { flex: 1 },
}));
