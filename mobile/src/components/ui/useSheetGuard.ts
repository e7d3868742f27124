import { createContext, useState } from 'react';

/** Null outside a sheet. */
export const SheetGuardContext = createContext<ReturnType<typeof useSheetGuard> | null>(null);

/** While `isGuarded`, `requestClose` defers `onClose` until `confirmClose`. */
export function useSheetGuard(isOpen: boolean, onClose: () => void) {
  const [isGuarded, setIsGuarded] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  return {
    isGuarded,
    setIsGuarded,
    isCloseBlocked: isOpen && isCloseRequested,
    requestClose: isGuarded ? () => setIsCloseRequested(true) : onClose,
    cancelClose: () => setIsCloseRequested(false),
    confirmClose: onClose,
  };
}
