import { useContext, useEffect } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { SheetGuardContext } from './useSheetGuard';

/** Render inside a `Sheet`, which then asks before the user closes it while `hasUnsavedEdits`. */
export function SheetDiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }) {
  const guard = useContext(SheetGuardContext);
  if (!guard) throw new Error('SheetDiscardGuard must be rendered inside a Sheet');
  const { setIsGuarded, isCloseBlocked, cancelClose, confirmClose } = guard;

  useEffect(() => {
    setIsGuarded(hasUnsavedEdits);
    return () => setIsGuarded(false);
  }, [hasUnsavedEdits, setIsGuarded]);

  return <DiscardSheet isOpen={isCloseBlocked} onClose={cancelClose} onDiscard={confirmClose} />;
}
