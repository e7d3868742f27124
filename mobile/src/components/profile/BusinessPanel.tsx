import Store from 'lucide-react-native/icons/store';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectBusinessProfile, selectProfile, useAppSelector } from '../../store';
import { Button, ListRow, Panel, SkeletonList } from '../ui';
import { BusinessStatusBanner } from './BusinessStatusBanner';
import { BusinessSummary } from './BusinessSummary';

export function BusinessPanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const business = useAppSelector(selectBusinessProfile);
  const isBusiness = useAppSelector((state) => selectProfile(state)?.role === 'business');
  const openApplication = () => navigation.navigate('BusinessApplication');

  if (!business && isBusiness) return <SkeletonList rowCount={1} hasThumbnails />;
  if (!business) {
    return (
      <Panel>
        <ListRow
          icon={Store}
          tone="accent"
          title={t('profile.business.inviteTitle')}
          subtitle={t('profile.business.inviteMessage')}
          onPress={openApplication}
        />
      </Panel>
    );
  }

  return (
    <Panel>
      <BusinessSummary business={business} />
      <BusinessStatusBanner business={business} />
      {business.status === 'pending' && (
        <Button
          variant="secondary"
          size="small"
          label={t('profile.business.editApplication')}
          onPress={openApplication}
        />
      )}
      {business.status === 'rejected' && (
        <Button size="small" label={t('profile.business.reapply')} onPress={openApplication} />
      )}
    </Panel>
  );
}
