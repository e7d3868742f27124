import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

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

function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { tabBarHeight, footerHeight } = useToastClearance();

  return Math.max(insets.bottom, keyboardHeight, tabBarHeight) + footerHeight + spacing.md;
}

function ToastCard({ message, tone = 'info', action }: ToastContent) {
  const styles = useStyles();
  const marginBottom = useBottomOffset();

  return (
    <Row testID="toast" gap="md" style={[styles.card, { marginBottom }]}>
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

/** The library fixes its offset when a toast is shown, so the card sets its own and follows a change of screen. */
export function ToastHost() {
  return <Toast config={toastConfig} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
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
