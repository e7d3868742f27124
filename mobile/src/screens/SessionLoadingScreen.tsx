import { LoadFailure } from '../components/app/LoadFailure';
import { Button, Screen, SkeletonList } from '../components/ui';
import { useTranslation } from '../i18n';
import { selectHasListenerFailed, selectIsOffline, signOut, useAppDispatch, useAppSelector } from '../store';

/** Shown between sign-in and the profile's arrival, when the device has no stored profile. */
export function SessionLoadingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasListenerFailed = useAppSelector(selectHasListenerFailed);

  if (!isOffline && !hasListenerFailed) {
    return (
      <Screen title="Petik">
        <SkeletonList rowCount={6} hasThumbnails />
      </Screen>
    );
  }

  return (
    <Screen
      title="Petik"
      footer={
        <Button variant="secondary" label={t('profile.signOut.action')} onPress={() => dispatch(signOut())} />
      }
    >
      <LoadFailure status={isOffline ? 'offline' : 'error'} />
    </Screen>
  );
}
