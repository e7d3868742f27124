import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';

/** Returns a function that starts a call or an email, and says so when the device has no app for it. */
export function useOpenContact() {
  const { t } = useTranslation();
  const { openUrl } = useServices();

  return (scheme: 'tel' | 'mailto', contact: string) => {
    openUrl(`${scheme}:${contact}`).catch(() =>
      showToast({ tone: 'error', message: t('profile.contact.openFailed', { contact }) }),
    );
  };
}
