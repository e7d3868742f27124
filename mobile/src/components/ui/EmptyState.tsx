import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { cutouts, type CutoutName } from '../../constants/cutouts';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

const MAX_ART_DIAMETER = 196;
const ART_SHARE_OF_WINDOW_HEIGHT = 0.22;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The back and front picture. */
  art?: readonly [CutoutName, CutoutName];
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A panel that fills the screen's body. */
export function EmptyState({
  title,
  message,
  art = ['siew-pak-choy', 'lime'],
  tone = 'success',
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const diameter = Math.min(MAX_ART_DIAMETER, useWindowDimensions().height * ART_SHARE_OF_WINDOW_HEIGHT);

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View
        aria-hidden
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[tones[tone].background] },
        ]}
      >
        <Image source={cutouts[art[0]]} accessibilityLabel="" style={styles.backPicture} />
        <Image source={cutouts[art[1]]} accessibilityLabel="" style={styles.frontPicture} />
      </View>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      tone="warning"
      art={['red-onion', 'garlic']}
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 1, borderRadius: radii.panel, backgroundColor: colors.panel },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  circle: { borderRadius: radii.pill },
  backPicture: { position: 'absolute', top: '0%', left: '-2%', width: '80%', height: '80%' },
  frontPicture: { position: 'absolute', right: '-2%', bottom: '0%', width: '54%', height: '54%' },
}));
