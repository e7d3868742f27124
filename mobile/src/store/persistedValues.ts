import { createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import type { AppThunk, RootState } from './createStore';
import { getUserKey, serializeEntry } from './persistence/storageFormat';
import { sessionStarted } from './sessionEvents';
import { selectUserId } from './sessionSlice';

type ValueChange = { key: string; value: unknown };

const initialState: Record<string, unknown> = {};

export const persistedValuesSlice = createSlice({
  name: 'persistedValues',
  initialState,
  reducers: {
    persistedValueChanged(state, { payload }: PayloadAction<ValueChange>) {
      state[payload.key] = payload.value;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (_, { payload }) => payload.storedData.persistedValues ?? {}),
});

export const PERSISTED_VALUE_PREFIX = 'value:';

export type PersistedValue<Value> = {
  key: string;
  select(state: RootState): Value;
  /** Changes the value now and stores it shortly afterwards. */
  set(value: Value): PayloadAction<ValueChange>;
  /** Changes the value and resolves once it is stored. Rejects, with the value unchanged, when storage fails. */
  save(value: Value): AppThunk<Promise<void>>;
};

/**
 * Defines a JSON value that is stored for the signed-in user and removed at sign-out.
 * `defaultValue` stands in for a stored value that is absent or that `schema` rejects.
 */
export function definePersistedValue<Value>(definition: {
  key: string;
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}): PersistedValue<Value> {
  const { key, schema, defaultValue } = definition;
  // The input is returned in place of the parser's copy, so that unchanged parts keep their identity.
  const validateValue = lruMemoize((value: unknown) =>
    value !== undefined && schema.safeParse(value).success ? (value as Value) : defaultValue,
  );
  const set = (value: Value) => persistedValuesSlice.actions.persistedValueChanged({ key, value });

  return {
    key,
    select: (state) => validateValue(state.persistedValues[key]),
    set,
    save:
      (value) =>
      async (dispatch, getState, { storage }) => {
        await storage.setItem(
          getUserKey(selectUserId(getState()), PERSISTED_VALUE_PREFIX + key),
          serializeEntry(value),
        );
        dispatch(set(value));
      },
  };
}
