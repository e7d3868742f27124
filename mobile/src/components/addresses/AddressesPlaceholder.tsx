import { selectHasListenerFailed, selectIsOffline, useAppSelector } from '../../store';
import { LoadFailure } from '../app/LoadFailure';
import { SkeletonList } from '../ui';

/** Stands in for the addresses while they are neither stored nor loaded. */
export function AddressesPlaceholder() {
  const isOffline = useAppSelector(selectIsOffline);
  const hasListenerFailed = useAppSelector(selectHasListenerFailed);

  if (isOffline || hasListenerFailed) return <LoadFailure status={isOffline ? 'offline' : 'error'} />;
  return <SkeletonList rowCount={3} hasThumbnails />;
}
