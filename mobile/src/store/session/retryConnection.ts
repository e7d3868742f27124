import { listenerFailureCleared } from '../catalogSlice';
import type { AppThunk } from '../createStore';

/** Reconnects to the server now, and attaches again any of the session's listeners that failed. */
export const retryConnection =
  (): AppThunk =>
  (dispatch, _, { database, crashReporter }) => {
    database.reconnect().catch(crashReporter.record);
    dispatch(listenerFailureCleared());
  };
