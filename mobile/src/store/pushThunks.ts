import { z } from 'zod';

import type { CallResult } from '../services/types';
import type { AppThunk } from './createStore';
import { deviceTokenValue } from './deviceToken';
import { definePersistedValue } from './persistedValues';
import { selectProfile } from './sessionSlice';

/** Android reports a first refusal as undetermined, so the permission status alone would prompt twice. */
const hasPromptedForPushValue = definePersistedValue({
  key: 'hasPromptedForPush',
  schema: z.boolean(),
  defaultValue: false,
});

/** Asks for permission if it is undetermined, then registers the device token unless it is registered already. */
export const registerDevice =
  (): AppThunk<Promise<CallResult<'registerDeviceToken'> | { kind: 'pushDenied' }>> =>
  async (dispatch, getState, { push, callFunction }) => {
    const token = await push.register();
    if (token === null) return { kind: 'pushDenied' };
    if (token === deviceTokenValue.select(getState())) return { kind: 'ok' };

    const result = await callFunction('registerDeviceToken', { token, platform: push.platform });
    if (result.kind === 'ok') dispatch(deviceTokenValue.set(token));
    return result;
  };

/** Never prompts. */
export const registerDeviceIfPermitted =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { push }) => {
    if ((await push.getPermissionStatus()) === 'granted') await dispatch(registerDevice());
  };

export const promptForPushOnce = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState();
  if (!selectProfile(state)?.pushEnabled || hasPromptedForPushValue.select(state)) return;
  dispatch(hasPromptedForPushValue.set(true));
  await dispatch(registerDevice());
};
