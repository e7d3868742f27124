import { useTranslation } from '../../i18n';
import { retryConnection, useAppDispatch } from '../../store';
import { ErrorState } from '../ui';

/** Fills a screen whose catalog or profile is neither stored nor reachable, as on a first launch offline. */
export function LoadFailure({ status }: { status: 'offline' | 'error' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = () => dispatch(retryConnection());

  if (status === 'error') return <ErrorState onRetry={retry} />;
  return (
    <ErrorState title={t('common.offline.title')} message={t('common.offline.firstLaunch')} onRetry={retry} />
  );
}
