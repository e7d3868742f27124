import { SETUP_STEPS, type SetupStep } from '@petik/domain';
import Carrot from 'lucide-react-native/icons/carrot';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CategorySheet } from '../../components/staffShop/CategorySheet';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { SetupHero } from '../../components/staffShop/SetupHero';
import { SupplierSheet } from '../../components/staffShop/SupplierSheet';
import { useSetupProgress } from '../../components/staffShop/useSetupProgress';
import { Button, type IconComponent, ListRow, Panel, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function StaffSetupScreen({ navigation }: ScreenProps<'StaffSetup'>) {
  const { t } = useTranslation();
  const { loadState, isDoneByStep, hasSuppliers, hasServiceAreas, nextStep, stepCounts } = useSetupProgress();
  const [openSheet, setOpenSheet] = useState<'supplier' | 'category' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const headerProps = { title: t('staffShop.setup.title'), onBack: navigation.goBack };

  // A step skips its list while that is empty, and returns to the guide after the save.
  const steps: Record<SetupStep, { icon: IconComponent; open: () => void }> = {
    shopDetails: { icon: Store, open: () => navigation.navigate('StaffSettings', { section: 'details' }) },
    supplier: {
      icon: Sprout,
      open: () => (hasSuppliers ? navigation.navigate('StaffSuppliers') : setOpenSheet('supplier')),
    },
    category: {
      icon: LayoutGrid,
      open: () => (isDoneByStep.category ? navigation.navigate('StaffCategories') : setOpenSheet('category')),
    },
    product: { icon: Carrot, open: () => navigation.navigate('StaffProductForm') },
    serviceArea: {
      icon: MapPin,
      open: () => navigation.navigate(hasServiceAreas ? 'StaffServiceAreas' : 'StaffAddServiceAreas'),
    },
    deliveryWindow: {
      icon: Clock,
      open: () => navigation.navigate('StaffSettings', { section: 'delivery' }),
    },
    payment: { icon: Wallet, open: () => navigation.navigate('StaffSettings', { section: 'payment' }) },
  };

  if (loadState.status !== 'ready') {
    return (
      <Screen {...headerProps}>
        <LoadPlaceholder loadState={loadState} />
      </Screen>
    );
  }

  return (
    <Screen
      {...headerProps}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t(nextStep ? 'common.actions.continue' : 'common.actions.done')}
          onPress={nextStep ? steps[nextStep].open : navigation.goBack}
        />
      }
    >
      <SetupHero stepCounts={stepCounts} />
      <Panel>
        {SETUP_STEPS.map((step) => (
          <ListRow
            key={step}
            icon={isDoneByStep[step] ? Check : steps[step].icon}
            tone={isDoneByStep[step] ? 'success' : step === nextStep ? 'accent' : 'neutral'}
            title={t(`staffShop.setup.steps.${step}`)}
            subtitle={t(isDoneByStep[step] ? 'staffShop.setup.done' : `staffShop.setup.hints.${step}`)}
            onPress={steps[step].open}
          />
        ))}
      </Panel>
      <SupplierSheet isOpen={openSheet === 'supplier'} isApprovalPreset onClose={closeSheet} />
      <CategorySheet isOpen={openSheet === 'category'} onClose={closeSheet} />
    </Screen>
  );
}
