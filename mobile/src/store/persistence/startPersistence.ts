import { shallowEqual } from 'react-redux';

import type { Services, Unsubscribe } from '../../services/types';
import type { AppStore, RootState } from '../createStore';
import { listDeviceEntries } from './deviceData';
import { serializeEntry } from './storageFormat';
import { isProductKey, listUserEntries } from './userData';

export const WRITE_INTERVAL_MS = 200;

function collectEntries(state: RootState): Map<string, unknown> {
  const { user } = state.session;
  return new Map([...listDeviceEntries(state), ...(user ? listUserEntries(state, user.id) : [])]);
}

/** Stores the entries that change from now on, at most once every WRITE_INTERVAL_MS. */
export function startPersistence(store: AppStore, { storage, crashReporter }: Services): Unsubscribe {
  let storedEntries = collectEntries(store.getState());
  let timer: ReturnType<typeof setTimeout> | null = null;

  async function writeEntries(entries: [key: string, data: unknown][]) {
    if (entries.length === 0) return;
    try {
      await storage.multiSet(entries.map(([key, data]) => [key, serializeEntry(data)]));
    } catch (error) {
      // Marked as changed, so that the next write includes them.
      for (const [key] of entries) storedEntries.delete(key);
      crashReporter.record(error);
    }
  }

  function writeChangedEntries() {
    timer = null;
    const entries = collectEntries(store.getState());
    const changedEntries = [...entries].filter(([key, data]) => !shallowEqual(data, storedEntries.get(key)));
    storedEntries = entries;

    // The catalog is written apart from the rest, so that a full disk cannot cost the cart its write.
    void writeEntries(changedEntries.filter(([key]) => !isProductKey(key)));
    void writeEntries(changedEntries.filter(([key]) => isProductKey(key)));
  }

  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(writeChangedEntries, WRITE_INTERVAL_MS);
  });

  return () => {
    unsubscribe();
    if (timer !== null) clearTimeout(timer);
  };
}
