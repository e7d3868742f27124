import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { durationsMs, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durationsMs.transition };

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. Called for the Close button, the backdrop, a drag and Android back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal, so it sees the app's providers but not a context of the screen. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** Each opening mounts the content afresh. While closing, the sheet keeps its last content. */
export function Sheet(props: SheetProps) {
  const [shown, setShown] = useState({ props, isOpen: props.isOpen, openCount: props.isOpen ? 1 : 0 });
  if (props.isOpen && props !== shown.props) {
    setShown({ props, isOpen: true, openCount: shown.openCount + (shown.isOpen ? 0 : 1) });
  } else if (!props.isOpen && shown.isOpen) {
    setShown({ ...shown, isOpen: false });
  }
  if (shown.openCount === 0) return null;

  return <PresentedSheet key={shown.openCount} {...shown.props} isOpen={shown.isOpen} />;
}

function PresentedSheet({ isOpen, onClose, title, subtitle, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={isOpen ? onClose : undefined}
      // The library ignores a dismissal that arrives before its first layout.
      onChange={(index) => index >= 0 && !isOpen && modalRef.current?.dismiss()}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          gap="lg"
          style={{
            paddingHorizontal: spacing.lg,
            paddingBottom: insets.bottom + spacing.lg,
            pointerEvents: isOpen ? 'auto' : 'none',
          }}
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
          <IsInSheetContext value>
            {children}
            {footer ? <Column gap="sm">{footer}</Column> : null}
          </IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
