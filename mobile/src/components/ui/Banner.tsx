import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, tones, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ACTION_HEIGHT = 36;

const defaultIconByTone = {
  neutral: Info,
  success: CircleCheck,
  accent: Tag,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof defaultIconByTone;
  icon?: IconComponent;
  /** Short text at the trailing edge, such as a time. */
  detail?: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
  style?: ViewProps['style'];
}

export function Banner({ message, title, tone = 'neutral', icon, detail, action, style }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, text } = tones[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  const isActionBelow = title !== undefined;
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      aria-label={action['aria-label']}
      hitSlop={(sizes.touchTarget - ACTION_HEIGHT) / 2}
      style={[styles.action, isActionBelow ? styles.below : styles.trailing]}
    >
      <Text variant="label" color={text} align="center">
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? defaultIconByTone[tone]} color={text} />
      <Column isFlexible gap="sm">
        <Column accessible role={tone === 'danger' ? 'alert' : 'status'}>
          {title !== undefined && (
            <Text variant="bodyBold" color={text}>
              {title}
            </Text>
          )}
          <Text variant={title === undefined ? 'label' : 'caption'} color={text}>
            {message}
          </Text>
        </Column>
        {isActionBelow && actionButton}
      </Column>
      {detail !== undefined && (
        <Text variant="captionBold" color={text} align="right" style={styles.trailing}>
          {detail}
        </Text>
      )}
      {!isActionBelow && actionButton}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.field,
  },
  below: { alignSelf: 'flex-start' },
  trailing: { maxWidth: '42%' },
  action: {
    justifyContent: 'center',
    minHeight: ACTION_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
}));
