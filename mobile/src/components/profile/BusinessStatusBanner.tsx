import type { BusinessProfile } from '@petik/domain';
import Clock from 'lucide-react-native/icons/clock';

import { useTranslation } from '../../i18n';
import { Banner } from '../ui';

/** Tells the buyer what the status means for their prices, or why staff refused. */
export function BusinessStatusBanner({ business }: { business: BusinessProfile }) {
  const { t } = useTranslation();

  switch (business.status) {
    case 'pending':
      return <Banner tone="warning" icon={Clock} message={t('profile.business.pendingMessage')} />;
    case 'approved':
      return <Banner tone="accent" message={t('profile.business.approvedMessage')} />;
    case 'rejected':
      return (
        <Banner
          tone="danger"
          title={t('profile.business.rejectedTitle')}
          message={business.rejectionReason ?? ''}
        />
      );
  }
}
