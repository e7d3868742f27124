import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { selectBusinessProfile, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';
import { Banner } from '../../ui';

const bannerStyle = { marginHorizontal: spacing.sm, marginBottom: spacing.sm };

/** Tells a pending or rejected business why it sees retail prices. */
export function RetailPriceBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const businessProfile = useAppSelector(selectBusinessProfile);

  if (businessProfile?.status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t('catalog.business.pendingTitle')}
        message={t('catalog.business.pendingMessage')}
        style={bannerStyle}
      />
    );
  }
  if (businessProfile?.status === 'rejected') {
    return (
      <Banner
        tone="danger"
        title={t('catalog.business.rejectedTitle')}
        message={businessProfile.rejectionReason ?? t('catalog.business.rejectedMessage')}
        action={{
          label: t('catalog.business.reapply'),
          onPress: () => navigation.navigate('BusinessApplication'),
        }}
        style={bannerStyle}
      />
    );
  }
  return null;
}
