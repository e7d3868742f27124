import { useEffect, useEffectEvent } from 'react';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import type { PushMessage } from '../../services/types';
import { selectIsOffline, selectSessionStatus, useAppDispatch, useAppSelector } from '../../store';
import { registerDeviceIfPermitted } from '../../store/pushThunks';
import { showToast } from '../ui';

/** Keeps the device token registered, shows a push that arrives in the foreground, and opens a tapped one. */
export function PushHandler() {
  const { t } = useTranslation();
  const { push, onForeground, crashReporter } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isStaff = useAppSelector(selectSessionStatus) === 'staff';
  const isOffline = useAppSelector(selectIsOffline);

  function openOrder(orderId: string) {
    navigation.navigate(isStaff ? 'StaffOrderDetail' : 'OrderDetail', { orderId });
  }

  const openTappedPush = useEffectEvent(({ orderId }: PushMessage) => {
    if (orderId !== null) openOrder(orderId);
  });
  const showReceivedPush = useEffectEvent(({ title, body, orderId }: PushMessage) =>
    showToast({
      message: `${title}\n${body}`,
      action: orderId === null ? undefined : { label: t('orders.view'), onPress: () => openOrder(orderId) },
    }),
  );

  useEffect(() => push.onTap((message) => openTappedPush(message)), [push]);
  useEffect(() => push.onReceive((message) => showReceivedPush(message)), [push]);

  // The token can change, and the user can grant permission in the phone's settings.
  useEffect(() => {
    if (isOffline) return;
    const register = () => void dispatch(registerDeviceIfPermitted()).catch(crashReporter.record);
    register();
    return onForeground(register);
  }, [isOffline, dispatch, onForeground, crashReporter]);

  return null;
}
