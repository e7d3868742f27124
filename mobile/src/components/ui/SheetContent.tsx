import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { reserveToastClearance } from './toastClearance';
import { SheetInputFocusContext, useFocusedInputScroll } from './useFocusedInputScroll';

export interface SheetContentProps {
  /** Must set `isOpen` to false. Called for the Close button, the backdrop, a drag and Android back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal, so it sees the app's providers but not a context of the screen. */
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

export function SheetContent({ onClose, title, subtitle, children, footer }: SheetContentProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + spacing.lg;
  const [footerHeight, setFooterHeight] = useState(spacing.md + sizes.button + bottomPadding);
  const { scrollViewRef, contentRef, setFocusedInput, scrollToFocusedInput } = useFocusedInputScroll(
    footer ? footerHeight : 0,
  );

  // Without a footer, the initial `footerHeight` clears a button at the end of the content.
  useEffect(
    () => reserveToastClearance({ tabBarHeight: 0, footerHeight: footerHeight - insets.bottom }),
    [footerHeight, insets.bottom],
  );

  // The sheet takes its height from the scrolled content, so the footer lies over space reserved in it.
  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedInput}
        keyboardShouldPersistTaps="handled"
      >
        <Column
          ref={contentRef}
          gap="lg"
          style={[styles.content, { paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding }]}
        >
          <Row gap="md">
            <Column isFlexible gap="xxs">
              <Text role="heading" variant="section">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
            </Column>
            <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
          </Row>
          <SheetInputFocusContext value={setFocusedInput}>{children}</SheetInputFocusContext>
        </Column>
      </BottomSheetScrollView>
      {footer ? (
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </Column>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.panel,
  },
}));
