import type { BusinessProfile, BusinessStatus } from '@petik/domain';
import Store from 'lucide-react-native/icons/store';

import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge, ListRow } from '../ui';

const TONE_BY_BUSINESS_STATUS: Record<BusinessStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function BusinessStatusBadge({ status }: { status: BusinessStatus }) {
  const { t } = useTranslation();

  return <Badge tone={TONE_BY_BUSINESS_STATUS[status]} label={t(`profile.business.status.${status}`)} />;
}

export function BusinessSummary({ business }: { business: BusinessProfile }) {
  return (
    <ListRow
      icon={Store}
      tone="accent"
      title={business.companyName}
      subtitle={business.regNo}
      trailing={<BusinessStatusBadge status={business.status} />}
    />
  );
}
