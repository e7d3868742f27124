import { createContext, useCallback, useState } from 'react';

/** Null outside a sheet. */
export const SheetGuardContext = createContext<ReturnType<typeof useSheetGuard> | null>(null);

/** While `isGuarded`, `requestClose` defers `onClose` until `confirmClose`. */
export function useSheetGuard(isOpen: boolean, onClose: () => void) {
  const [isGuarded, setIsGuarded] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blockClose = useCallback(() => setIsCloseRequested(true), []);

  return {
    isGuarded,
    setIsGuarded,
    isCloseBlocked: isOpen && isCloseRequested,
    blockClose,
    requestClose: isGuarded ? blockClose : onClose,
    cancelClose: () => setIsCloseRequested(false),
    confirmClose: onClose,
  };
}
