import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions, children }: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasTitleRow = title !== undefined || onBack !== undefined;

  return (
    <Column gap="md" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {hasTitleRow && (
        <Row gap="md" style={styles.titleRow}>
          {onBack && <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={onBack} />}
          <Column isFlexible>
            {title !== undefined && (
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          {actions !== undefined && <Row>{actions}</Row>}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md + spacing.xxs,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  titleRow: { minHeight: sizes.control },
}));
