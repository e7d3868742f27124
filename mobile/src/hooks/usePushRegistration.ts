import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import type { PushPermissionStatus } from '../services/types';
import { useAppDispatch } from '../store';
import { registerDevice } from '../store/pushThunks';

/** `permissionStatus` is null until it is known, and is read again on returning from the phone's settings. */
export function usePushRegistration() {
  const { push, onForeground } = useServices();
  const dispatch = useAppDispatch();
  const [permissionStatus, setPermissionStatus] = useState<PushPermissionStatus | null>(null);

  useEffect(() => {
    const readPermissionStatus = () => void push.getPermissionStatus().then(setPermissionStatus);
    readPermissionStatus();
    return onForeground(readPermissionStatus);
  }, [push, onForeground]);

  async function registerAndReadPermission() {
    const result = await dispatch(registerDevice());
    setPermissionStatus(await push.getPermissionStatus());
    return result;
  }

  return { permissionStatus, registerDevice: registerAndReadPermission };
}
