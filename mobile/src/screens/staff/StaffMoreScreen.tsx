import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { PreferenceRows } from '../../components/profile/PreferenceRows';
import { SignOutRow } from '../../components/profile/SignOutRow';
import type { SettingsSection } from '../../components/staffShop/settingsFormValues';
import { SetupReminder } from '../../components/staffShop/SetupReminder';
import { useServiceAreas, useSuppliers } from '../../components/staffShop/useShopData';
import { Badge, ListRow, Panel, Screen, SectionHeading } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectAuthUser, selectCategories, selectShopSettings, useAppSelector } from '../../store';

function CatalogPanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categoryCount = useAppSelector(selectCategories).length;
  const { suppliers, loadState } = useSuppliers();
  const isReady = loadState.status === 'ready';
  const pendingCount = suppliers.filter(({ vettingStatus }) => vettingStatus === 'pending').length;

  return (
    <Panel>
      <SectionHeading title={t('staffShop.more.catalog')} />
      <ListRow
        icon={LayoutGrid}
        title={t('staffShop.categories.title')}
        subtitle={isReady ? t('staffShop.categories.count', { count: categoryCount }) : undefined}
        onPress={() => navigation.navigate('StaffCategories')}
      />
      <ListRow
        icon={Sprout}
        title={t('staffShop.suppliers.title')}
        subtitle={isReady ? t('staffShop.suppliers.count', { count: suppliers.length }) : undefined}
        trailing={
          pendingCount > 0 ? (
            <Badge tone="warning" label={t('staffShop.suppliers.pendingCount', { count: pendingCount })} />
          ) : undefined
        }
        onPress={() => navigation.navigate('StaffSuppliers')}
      />
    </Panel>
  );
}

function ShopPanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectShopSettings);
  const { serviceAreas, loadState } = useServiceAreas();
  const paymentMethods = [
    settings.bankAccount && t('common.paymentMethod.bank_transfer'),
    (settings.paymentPageUrl ?? settings.duitNowQrPayload) && t('common.paymentMethod.ewallet'),
    serviceAreas.some(({ active, codAllowed }) => active && codAllowed) && t('staffShop.areas.cash'),
  ].filter(Boolean);

  const getSubtitle = (text: string) => (loadState.status === 'ready' ? text : undefined);
  const getSectionProps = (section: SettingsSection, subtitle: string) => ({
    title: t(`staffShop.settings.sections.${section}`),
    subtitle: getSubtitle(subtitle),
    onPress: () => navigation.navigate('StaffSettings', { section }),
  });

  return (
    <Panel>
      <SectionHeading title={t('staffShop.more.settings')} />
      <ListRow
        icon={MapPin}
        title={t('staffShop.areas.title')}
        subtitle={getSubtitle(t('staffShop.areas.count', { count: serviceAreas.length }))}
        onPress={() => navigation.navigate('StaffServiceAreas')}
      />
      <ListRow
        icon={Clock}
        {...getSectionProps(
          'delivery',
          t('staffShop.settings.windowCount', { count: settings.deliveryWindows.length }),
        )}
      />
      <ListRow
        icon={Wallet}
        {...getSectionProps('payment', paymentMethods.join(' · ') || t('staffShop.more.notSet'))}
      />
      <ListRow icon={Store} {...getSectionProps('details', settings.shopName)} />
    </Panel>
  );
}

export function StaffMoreScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectAuthUser)?.email;

  return (
    <Screen title={t('common.tabs.staffMore')} banner={<OfflineBanner />}>
      <SetupReminder />
      <CatalogPanel />
      <ShopPanel />
      <Panel>
        <SectionHeading title={t('staffShop.more.account')} detail={email ?? undefined} />
        <PreferenceRows />
        <SignOutRow />
      </Panel>
    </Screen>
  );
}
