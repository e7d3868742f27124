import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, TextInput, View } from 'react-native';

/** Leaves room for the error message under a focused field. */
export const FOCUSED_FIELD_MARGIN = 48;

type FocusedInputRef = RefObject<ComponentRef<typeof TextInput> | null>;

/** Receives the input of a sheet that last took the focus. Null outside a sheet. */
export const SheetInputFocusContext = createContext<((input: FocusedInputRef['current']) => void) | null>(
  null,
);

/**
 * The keyboard shortens a tall sheet after its input has taken the focus, and iOS then leaves that input out of
 * view. `scrollToFocusedInput` is the scroll view's `onLayout`; `coveredHeight` is that of a footer over it.
 */
export function useFocusedInputScroll(coveredHeight: number) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const inputRef: FocusedInputRef = useRef(null);

  function setFocusedInput(input: FocusedInputRef['current']) {
    inputRef.current = input;
  }

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!inputRef.current?.isFocused() || !contentRef.current) return;
    const visibleHeight = event.nativeEvent.layout.height - coveredHeight - FOCUSED_FIELD_MARGIN;
    inputRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height - visibleHeight);
      if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return { scrollViewRef, contentRef, setFocusedInput, scrollToFocusedInput };
}
