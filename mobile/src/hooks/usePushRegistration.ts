import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import type { PushPermissionStatus } from '../services/types';
import { deviceTokenValue, useAppDispatch } from '../store';

/** `permissionStatus` is null until it is known, and is read again on returning from the phone's settings. */
export function usePushRegistration() {
  const { push, callFunction, onForeground } = useServices();
  const dispatch = useAppDispatch();
  const [permissionStatus, setPermissionStatus] = useState<PushPermissionStatus | null>(null);

  useEffect(() => {
    const readPermissionStatus = () => void push.getPermissionStatus().then(setPermissionStatus);
    readPermissionStatus();
    return onForeground(readPermissionStatus);
  }, [push, onForeground]);

  /** Asks for permission if it is undetermined, then registers the device token. */
  async function registerDevice() {
    const token = await push.register();
    setPermissionStatus(await push.getPermissionStatus());
    if (token === null) return { kind: 'pushDenied' } as const;

    const result = await callFunction('registerDeviceToken', { token, platform: push.platform });
    if (result.kind === 'ok') dispatch(deviceTokenValue.set(token));
    return result;
  }

  return { permissionStatus, registerDevice };
}
