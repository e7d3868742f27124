import { type BusinessDetails, businessDetailsSchema } from '@petik/domain';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { BusinessBenefitsPanel } from '../../components/profile/BusinessBenefitsPanel';
import { BusinessFields } from '../../components/profile/BusinessFields';
import { BusinessPanel } from '../../components/profile/BusinessPanel';
import { BusinessStatusBanner } from '../../components/profile/BusinessStatusBanner';
import {
  Button,
  Panel,
  Screen,
  SectionHeading,
  showToast,
  useDiscardGuard,
  useForm,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectBusinessProfile, useAppSelector } from '../../store';

export function BusinessApplicationScreen({ navigation }: ScreenProps<'BusinessApplication'>) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const business = useAppSelector(selectBusinessProfile);
  const isApproved = business?.status === 'approved';

  const form = useForm({
    initialValues: { companyName: business?.companyName ?? '', regNo: business?.regNo ?? '' },
    schema: businessDetailsSchema,
    onSubmit: (details): Promise<void> => submit(details),
  });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.dirty && !isApproved);
  const { submit, isSubmitting } = useMutation(
    (details: BusinessDetails) => callFunction('applyForBusiness', details),
    ({ kind }) => {
      const message = t(kind === 'ok' ? 'profile.business.sent' : 'profile.business.approvedMessage');
      showToast({ tone: 'success', message });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  return (
    <Screen
      title={t('profile.business.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        !isApproved && (
          <Button label={t('profile.business.submit')} isLoading={isSubmitting} onPress={form.submitForm} />
        )
      }
    >
      {business?.status !== 'rejected' && <BusinessBenefitsPanel />}
      {isApproved ? (
        <BusinessPanel />
      ) : (
        <Panel>
          {business?.status === 'rejected' && <BusinessStatusBanner business={business} />}
          <SectionHeading title={t('profile.business.detailsTitle')} />
          <BusinessFields form={form} />
        </Panel>
      )}
      {discardSheet}
    </Screen>
  );
}
