import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';

/** Returns a function that runs a share, copy or browser action, and tells the buyer when it fails. */
export function useDeviceAction() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  return (action: () => Promise<unknown>) => {
    action().catch((error: unknown) => {
      crashReporter.record(error);
      showToast({ tone: 'error', message: t('orders.deviceFailure') });
    });
  };
}
