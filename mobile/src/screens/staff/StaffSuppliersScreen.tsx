import type { Supplier } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { SupplierCard } from '../../components/staffShop/SupplierCard';
import { SupplierSheet } from '../../components/staffShop/SupplierSheet';
import { useSuppliers } from '../../components/staffShop/useShopData';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffSuppliersScreen({ navigation }: ScreenProps<'StaffSuppliers'>) {
  const { t } = useTranslation();
  const { suppliers, loadState } = useSuppliers();
  const [editing, setEditing] = useState<{ supplier?: Supplier } | null>(null);
  const addAction = { label: t('staffShop.suppliers.add'), icon: Plus, onPress: () => setEditing({}) };

  function renderBody() {
    if (loadState.status !== 'ready') return <LoadPlaceholder loadState={loadState} />;
    if (suppliers.length === 0) {
      return (
        <EmptyState
          title={t('staffShop.suppliers.emptyTitle')}
          message={t('staffShop.suppliers.emptyMessage')}
          art={['kangkung', 'sweet-corn']}
          action={addAction}
        />
      );
    }
    const pendingFirst = [
      ...suppliers.filter(({ vettingStatus }) => vettingStatus === 'pending'),
      ...suppliers.filter(({ vettingStatus }) => vettingStatus !== 'pending'),
    ];
    return pendingFirst.map((supplier) => (
      <SupplierCard key={supplier.id} supplier={supplier} onEdit={() => setEditing({ supplier })} />
    ));
  }

  return (
    <Screen
      title={t('staffShop.suppliers.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={suppliers.length > 0 && <Button {...addAction} />}
    >
      {renderBody()}
      <SupplierSheet
        isOpen={editing !== null}
        supplier={editing?.supplier}
        onClose={() => setEditing(null)}
      />
    </Screen>
  );
}
