import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserX from 'lucide-react-native/icons/user-x';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { BusinessPanel } from '../../components/profile/BusinessPanel';
import { IdentityPanel } from '../../components/profile/IdentityPanel';
import { PreferenceRows } from '../../components/profile/PreferenceRows';
import { ShopContactPanel } from '../../components/profile/ShopContactPanel';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { ListRow, Panel, Screen, SectionHeading } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectAddresses, selectProfile, useAppSelector } from '../../store';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectProfile);
  const addressCount = useAppSelector(selectAddresses).length;

  return (
    <Screen title={t('common.tabs.profile')} banner={<OfflineBanner />}>
      {profile && <IdentityPanel profile={profile} />}
      <BusinessPanel />
      <Panel>
        <ListRow
          icon={MapPin}
          title={t('profile.addresses.title')}
          subtitle={
            addressCount === 0
              ? t('profile.addresses.none')
              : t('profile.addresses.count', { count: addressCount })
          }
          onPress={() => navigation.navigate('Addresses')}
        />
        <ListRow
          icon={ChartColumn}
          title={t('spending.title')}
          subtitle={t('profile.spendingDetail')}
          onPress={() => navigation.navigate('Spending')}
        />
      </Panel>
      <Panel>
        <SectionHeading title={t('profile.settings')} />
        <PreferenceRows />
      </Panel>
      <ShopContactPanel />
      <Panel>
        <SectionHeading title={t('profile.account')} />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title={t('auth.setPassword.title')}
          onPress={() => navigation.navigate('SetPassword')}
        />
        <SignOutRow />
        <ListRow
          icon={UserX}
          tone="danger"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
    </Screen>
  );
}
