import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, spacing } from '../../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { SheetStackLayer, useSheetStackEntry } from './SheetStack';
import { SheetGuardContext, useSheetGuard } from './useSheetGuard';

const ANIMATION_CONFIG = { duration: durationsMs.transition };

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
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
  const insets = useSafeAreaInsets();
  const [phase, setPhase] = useState<'opening' | 'open'>('opening');
  const modalRef = useRef<BottomSheetModal>(null);
  const sheetId = useSheetStackEntry(isOpen);
  const guard = useSheetGuard(isOpen, onClose);
  const { isGuarded, requestClose } = guard;
  // The library calls the handlers that it had when an animation began, so they read the current state from here.
  const handlersWhileOpenRef = useRef<{ close: () => void; requestClose: () => void } | null>(null);

  useLayoutEffect(() => {
    handlersWhileOpenRef.current = isOpen ? { close: onClose, requestClose } : null;
    return () => {
      handlersWhileOpenRef.current = null;
    };
  }, [isOpen, onClose, requestClose]);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  // The latest subscriber receives Android back first, so only opening subscribes and the top sheet is that one.
  const closeOnBack = useEffectEvent(() => requestClose());
  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // A new function would remount the backdrop.
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={() => handlersWhileOpenRef.current?.requestClose()} />
    ),
    [],
  );

  function handleSnap(snapIndex: number) {
    if (snapIndex < 0) return;
    if (handlersWhileOpenRef.current) setPhase('open');
    // The library ignores a dismissal that arrives before its first layout.
    else modalRef.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => handlersWhileOpenRef.current?.close()}
      onChange={handleSnap}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={!isGuarded}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetStackLayer sheetId={sheetId}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          aria-hidden={!isOpen}
          onAccessibilityEscape={requestClose}
          style={{ flex: 1, pointerEvents: isOpen ? 'auto' : 'none' }}
        >
          <SheetPhaseContext value={phase}>
            <SheetGuardContext value={guard}>
              <SheetContent title={title} subtitle={subtitle} onClose={requestClose} footer={footer}>
                {children}
              </SheetContent>
            </SheetGuardContext>
          </SheetPhaseContext>
        </View>
      </SheetStackLayer>
    </BottomSheetModal>
  );
}
