import { useSyncExternalStore } from 'react';

/** The controls at the bottom of a focused screen or an open sheet, which a toast must not cover. */
export interface ToastClearance {
  /** The bar that the keyboard covers when it opens, including the bottom inset. */
  tabBarHeight: number;
  /** The footer that rises with the keyboard, excluding the bottom inset. */
  footerHeight: number;
}

let clearances: ToastClearance[] = [];
const listeners = new Set<() => void>();

function setClearances(newClearances: ToastClearance[]) {
  clearances = newClearances;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps toasts above `clearance` until the returned function is called. */
export function reserveToastClearance(clearance: ToastClearance): () => void {
  setClearances([...clearances, clearance]);
  return () => setClearances(clearances.filter((other) => other !== clearance));
}

export function useToastClearance(): ToastClearance {
  const reserved = useSyncExternalStore(subscribe, () => clearances);

  return {
    tabBarHeight: Math.max(0, ...reserved.map(({ tabBarHeight }) => tabBarHeight)),
    footerHeight: Math.max(0, ...reserved.map(({ footerHeight }) => footerHeight)),
  };
}
