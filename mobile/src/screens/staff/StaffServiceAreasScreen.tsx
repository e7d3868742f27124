import type { ServiceArea } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { ServiceAreaList } from '../../components/staffShop/ServiceAreaList';
import { ServiceAreaSheet } from '../../components/staffShop/ServiceAreaSheet';
import { useServiceAreas } from '../../components/staffShop/useShopData';
import { Button, EmptyState, Screen, SearchField } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffServiceAreasScreen({ navigation }: ScreenProps<'StaffServiceAreas'>) {
  const { t } = useTranslation();
  const { serviceAreas, loadState } = useServiceAreas();
  const [query, setQuery] = useState('');
  const [editedAreas, setEditedAreas] = useState<ServiceArea[]>([]);
  const hasAreas = serviceAreas.length > 0;
  const searchText = query.trim().toLowerCase();
  const matchingAreas = serviceAreas.filter(
    ({ postcode, town }) => postcode.startsWith(searchText) || town.toLowerCase().includes(searchText),
  );
  const addAction = {
    label: t('staffShop.areas.add'),
    icon: Plus,
    onPress: () => navigation.navigate('StaffAddServiceAreas'),
  };

  function renderBody() {
    if (loadState.status !== 'ready') return <LoadPlaceholder loadState={loadState} />;
    if (!hasAreas) {
      return (
        <EmptyState
          title={t('staffShop.areas.emptyTitle')}
          message={t('staffShop.areas.emptyMessage')}
          art={['long-bean', 'red-chilli']}
          action={addAction}
        />
      );
    }
    if (matchingAreas.length === 0) {
      const action = {
        label: t('common.clearSearch'),
        variant: 'secondary',
        onPress: () => setQuery(''),
      } as const;
      return <EmptyState title={t('staffShop.areas.noMatchTitle')} action={action} />;
    }
    return <ServiceAreaList serviceAreas={matchingAreas} onEdit={setEditedAreas} />;
  }

  return (
    <Screen
      title={t('staffShop.areas.title')}
      onBack={navigation.goBack}
      headerContent={
        hasAreas && (
          <SearchField value={query} onChangeText={setQuery} placeholder={t('staffShop.areas.search')} />
        )
      }
      banner={<OfflineBanner />}
      footer={hasAreas && <Button {...addAction} />}
      body="fixed"
    >
      {renderBody()}
      <ServiceAreaSheet areas={editedAreas} onClose={() => setEditedAreas([])} />
    </Screen>
  );
}
