import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useTheme } from '../../theme';
import { SheetStackLayer, SheetStackProvider } from './SheetStack';
import { ToastHost } from './toast';

/** Hosts sheets and toasts. Their content sees only the providers above this one. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { isDark } = useTheme();

  return (
    <KeyboardProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetStackProvider>
        <BottomSheetModalProvider>
          <SheetStackLayer sheetId={null}>{children}</SheetStackLayer>
        </BottomSheetModalProvider>
      </SheetStackProvider>
      <ToastHost />
    </KeyboardProvider>
  );
}
