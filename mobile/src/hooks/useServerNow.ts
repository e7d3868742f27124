import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { getServerNowMs, selectClockOffsetMs, useAppStore } from '../store';

/** Returns the server's time in epoch milliseconds, whatever the device's clock, refreshed every `intervalMs`. */
export function useServerNow(intervalMs = 15_000): number {
  const { onForeground } = useServices();
  const store = useAppStore();
  const [nowMs, setNowMs] = useState(() => store.dispatch(getServerNowMs()));

  useEffect(() => {
    const refreshNow = () => setNowMs(store.dispatch(getServerNowMs()));
    let offsetMs = selectClockOffsetMs(store.getState());
    const unsubscribeFromStore = store.subscribe(() => {
      if (selectClockOffsetMs(store.getState()) === offsetMs) return;
      offsetMs = selectClockOffsetMs(store.getState());
      refreshNow();
    });
    const unsubscribeFromForeground = onForeground(refreshNow);
    const timer = setInterval(refreshNow, intervalMs);

    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
      clearInterval(timer);
    };
  }, [store, onForeground, intervalMs]);

  return nowMs;
}
