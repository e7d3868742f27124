import { useTranslation } from '../../i18n';
import { showToast } from './toast';

/** Returns a function that reports a failed request, with Retry when `onRetry` is given. */
export function useFailureToast() {
  const { t, formatFailure } = useTranslation();

  return function showFailureToast(failure: { kind: string }, onRetry?: () => void) {
    showToast({
      tone: 'error',
      message: formatFailure(failure),
      action: onRetry && { label: t('common.actions.retry'), onPress: onRetry },
    });
  };
}
