import type { UnknownAction } from '@reduxjs/toolkit';

import type { DatabaseObserver } from '../../services/types';
import { listenerFailed } from '../catalogSlice';
import type { AppDispatch, AppThunk } from '../createStore';

const reportListenerError =
  (error: unknown): AppThunk =>
  (dispatch, _, { crashReporter }) => {
    crashReporter.record(error);
    dispatch(listenerFailed());
  };

/** Creates an observer that dispatches its data, and whose failure the app shows as an error with Retry. */
export function createObserver<Data>(
  dispatch: AppDispatch,
  createAction: (data: Data) => UnknownAction | AppThunk,
): DatabaseObserver<Data> {
  return {
    onData: (data) => dispatch(createAction(data)),
    onPermissionDenied: () => dispatch(listenerFailed()),
    onError: (error) => dispatch(reportListenerError(error)),
  };
}
