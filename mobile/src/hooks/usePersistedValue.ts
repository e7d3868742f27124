import { useAppSelector, useAppStore, type PersistedValue } from '../store';

/** Like `useState`, for a value from `definePersistedValue`. */
export function usePersistedValue<Value>(persistedValue: PersistedValue<Value>) {
  const store = useAppStore();
  const value = useAppSelector(persistedValue.select);

  function setValue(update: Value | ((previousValue: Value) => Value)) {
    const nextValue = update instanceof Function ? update(persistedValue.select(store.getState())) : update;
    store.dispatch(persistedValue.set(nextValue));
  }

  return [value, setValue] as const;
}
