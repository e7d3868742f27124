import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { buyerSlice } from './buyerSlice';
import { cartSlice } from './cartSlice';
import { catalogSlice } from './catalogSlice';
import { clockSlice } from './clockSlice';
import { connectivitySlice } from './connectivitySlice';
import { liveQueryApi } from './liveQueryApi';
import { persistedValuesSlice } from './persistedValues';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded } from './sessionEvents';
import { sessionSlice } from './sessionSlice';

const combinedReducer = combineSlices(
  preferencesSlice,
  connectivitySlice,
  clockSlice,
  sessionSlice,
  catalogSlice,
  buyerSlice,
  cartSlice,
  persistedValuesSlice,
  liveQueryApi,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Only the slices named here outlive a session, so a new slice is private to its user by default. */
function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !sessionEnded.match(action)) return combinedReducer(state, action);
  const { preferences, connectivity, clock, liveQueries } = state;
  // `liveQueries` is reset by its own action, which also detaches its listeners.
  return combinedReducer({ preferences, connectivity, clock, liveQueries }, action);
}

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    // The two checks would walk the whole catalog on every action, and live queries carry their zod schemas.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(liveQueryApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
