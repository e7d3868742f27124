import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { selectProfile, useAppDispatch, useAppSelector } from '../../store';
import { updateProfile } from '../../store/profileThunks';
import { Banner, SwitchRow } from '../ui';

/** The toggle belongs to the account. The prompt under it concerns this phone's permission. */
export function NotificationRow() {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const dispatch = useAppDispatch();
  const isSavedAsEnabled = useAppSelector((state) => selectProfile(state)?.pushEnabled ?? false);
  const [isRequestedAsEnabled, setIsRequestedAsEnabled] = useState(false);
  const { permissionStatus, registerDevice } = usePushRegistration();
  const registration = useMutation(registerDevice);
  const toggle = useMutation(
    (pushEnabled: boolean) => {
      setIsRequestedAsEnabled(pushEnabled);
      return dispatch(updateProfile({ pushEnabled }));
    },
    (_result, pushEnabled) => {
      if (pushEnabled) void registration.submit();
    },
  );
  const isEnabled = toggle.isSubmitting ? isRequestedAsEnabled : isSavedAsEnabled;

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('profile.notifications.title')}
        subtitle={t('profile.notifications.detail')}
        value={isEnabled}
        onChange={(pushEnabled) => void toggle.submit(pushEnabled)}
      />
      {isEnabled && permissionStatus === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('profile.notifications.denied')}
          action={{ label: t('profile.notifications.openSettings'), onPress: () => void openAppSettings() }}
        />
      )}
      {isEnabled && permissionStatus === 'undetermined' && (
        <Banner
          message={t('profile.notifications.undetermined')}
          action={{ label: t('profile.notifications.allow'), onPress: () => void registration.submit() }}
        />
      )}
    </>
  );
}
