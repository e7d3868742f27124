import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { playSelectionHaptic } from '../ui';

export interface OrderSelection {
  selectedIds: ReadonlySet<string>;
  /** Selects all of `orderIds`, or deselects them when all are already selected. */
  toggle: (orderIds: string[]) => void;
  clear: () => void;
}

/** Only orders in `visibleOrderIds` count, so nothing that has left the list is acted on. */
export function useOrderSelection(visibleOrderIds: string[]): OrderSelection {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const selectedIds = new Set(visibleOrderIds.filter((orderId) => chosenIds.has(orderId)));
  const hasSelection = selectedIds.size > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasSelection) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenIds(new Set());
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection]),
  );

  return {
    selectedIds,
    toggle(orderIds) {
      playSelectionHaptic();
      const areAllSelected = orderIds.every((orderId) => selectedIds.has(orderId));
      const otherIds = [...selectedIds].filter((orderId) => !orderIds.includes(orderId));
      setChosenIds(new Set(areAllSelected ? otherIds : [...otherIds, ...orderIds]));
    },
    clear: () => setChosenIds(new Set()),
  };
}
