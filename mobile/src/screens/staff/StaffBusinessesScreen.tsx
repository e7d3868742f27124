import { type BusinessStatus, businessStatusSchema } from '@petik/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { BusinessList } from '../../components/staffBusinesses/BusinessList';
import { Screen, SearchField, SegmentedControl } from '../../components/ui';
import { useStaffBusinessesBadgeCount } from '../../hooks/useStaffBusinessesBadgeCount';
import { useTranslation } from '../../i18n';

export function StaffBusinessesScreen() {
  const { t } = useTranslation();
  const pendingCount = useStaffBusinessesBadgeCount();
  const [status, setStatus] = useState<BusinessStatus>('pending');
  const [query, setQuery] = useState('');
  const statusOptions = businessStatusSchema.options.map((value) => ({
    value,
    label: t(`staffBusinesses.status.${value}`),
    count: value === 'pending' && pendingCount > 0 ? pendingCount : undefined,
  }));

  return (
    <Screen
      title={t('staffBusinesses.title')}
      body="fixed"
      banner={<OfflineBanner />}
      headerContent={
        <>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('staffBusinesses.search')} />
          <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
    >
      <BusinessList key={status} status={status} query={query} onClearQuery={() => setQuery('')} />
    </Screen>
  );
}
