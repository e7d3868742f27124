import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** Clears a tab bar with a footer above it, so that a toast never covers the main action. */
const BOTTOM_OFFSET = 148;

const iconByTone = { info: Info, success: CircleCheck, error: CircleAlert };

export interface ToastContent {
  message: string;
  tone?: keyof typeof iconByTone;
  action?: { label: string; onPress: () => void };
}

/** Replaces the toast that is showing. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

function ToastCard({ message, tone = 'info', action }: ToastContent) {
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.card}>
      <Icon icon={iconByTone[tone]} color="panel" />
      <Text variant="bodyBold" color="panel" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          hitSlop={spacing.md}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="bodyBold" color="successBackground" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
  // The library renders this type, off screen, until the first toast.
  success: () => null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: sizes.field,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
}));
