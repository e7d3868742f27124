import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** Asks before the screen is removed while `hasUnsavedEdits`. The screen must render `discardSheet`. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardEdits() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    /** Call after a successful save, before navigating away. */
    allowRemoval: () => {
      isRemovalAllowedRef.current = true;
    },
    discardSheet: (
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={discardEdits}
      />
    ),
  };
}
