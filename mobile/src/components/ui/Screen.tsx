import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { reserveToastClearance } from './toastClearance';
import { FOCUSED_FIELD_MARGIN } from './useFocusedInputScroll';

interface ScreenProps extends ScreenHeaderProps {
  /** Shown in the header under the title: a search field, segments or chips. */
  headerContent?: ReactNode;
  /** Replaces the standard header; `null` draws the body from the top edge. */
  header?: ReactNode;
  /** Fixed between the header and the body. */
  banner?: ReactNode;
  /** Fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** `fixed` is for a child that scrolls by itself, such as a FlashList. */
  body?: 'scroll' | 'fixed';
  /** A `fixed` body extends under the home bar, and its list adds the inset to its own content. */
  isEdgeToEdge?: boolean;
  /** `panel` is one padded surface without panels, for short forms. */
  surface?: 'canvas' | 'panel';
  onScroll?: (offsetY: number) => void;
}

export function Screen({
  headerContent,
  header,
  banner,
  footer,
  body = 'scroll',
  isEdgeToEdge = false,
  surface = 'canvas',
  onScroll,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bodyStyle = [styles.body, surface === 'panel' && styles.padded];
  const frameStyle = [styles.flexible, header !== null && styles.belowHeader];
  const footerClearance = footer ? footerHeight - bottomInset : 0;

  useFocusEffect(
    useCallback(
      () => reserveToastClearance({ tabBarHeight: tabBarHeight ?? 0, footerHeight: footerClearance }),
      [tabBarHeight, footerClearance],
    ),
  );

  const top = (
    <>
      {header === undefined ? <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader> : header}
      {banner}
    </>
  );
  const bottom = footer ? (
    <View
      testID="screen-footer"
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        surface === 'canvas' && styles.raised,
        { paddingBottom: bottomInset + spacing.md },
      ]}
    >
      {footer}
    </View>
  ) : null;

  if (body === 'fixed') {
    return (
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles[surface]}>
        {top}
        <View style={[bodyStyle, frameStyle, !footer && !isEdgeToEdge && { paddingBottom: bottomInset }]}>
          {children}
        </View>
        {bottom}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={styles[surface]}>
      {top}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
        style={frameStyle}
        contentContainerStyle={[bodyStyle, { paddingBottom: spacing.sm + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>{bottom}</KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  panel: { flex: 1, backgroundColor: colors.panel },
  flexible: { flex: 1 },
  body: { flexGrow: 1, gap: spacing.sm },
  belowHeader: { marginTop: spacing.sm },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.panel,
  },
  raised: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel, boxShadow: shadows.footer },
}));
