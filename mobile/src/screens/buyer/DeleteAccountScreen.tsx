import type { DeletionBlocker } from '@petik/domain';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CodeEntry } from '../../components/auth/CodeEntry';
import { useCodeStep } from '../../components/auth/useCodeStep';
import type { CodeDelivery } from '../../components/auth/useSignInRequests';
import { DeletionBlockersPanel } from '../../components/profile/DeletionBlockersPanel';
import { ReauthenticationSheet } from '../../components/profile/ReauthenticationSheet';
import {
  Button,
  Checkbox,
  ListRow,
  Panel,
  Screen,
  SectionHeading,
  showToast,
  useFailureToast,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectAuthUser, useAppSelector } from '../../store';

const CONSEQUENCES = [
  { key: 'removesDetails', icon: UserX },
  { key: 'cancelsOrders', icon: PackageX },
  { key: 'keepsTotals', icon: ReceiptText },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { auth, callFunction } = useServices();
  const showFailureToast = useFailureToast();
  const email = useAppSelector(selectAuthUser)?.email ?? '';
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isReauthenticating, setIsReauthenticating] = useState(false);
  const [blockers, setBlockers] = useState<DeletionBlocker[]>([]);
  const { codeStep, openCodeStep, closeCodeStep } = useCodeStep<CodeDelivery>();

  const deletion = useMutation(
    () => callFunction('deleteAccount', {}),
    (result) => {
      setBlockers(result.kind === 'blocked' ? result.blockers : []);
      if (result.kind === 'recentSignInRequired') setIsReauthenticating(true);
      if (result.kind === 'staffAccount') showFailureToast({ kind: 'forbidden' });
      if (result.kind === 'ok') {
        showToast({ tone: 'success', message: t('profile.deletion.deleted') });
        void auth.signOut();
      }
    },
  );

  function resumeDeletion() {
    setIsReauthenticating(false);
    closeCodeStep();
    void deletion.submit();
  }

  const submitLabel = t('profile.deletion.submit');
  if (codeStep) {
    return (
      <CodeEntry
        initialDelivery={codeStep}
        submitLabel={submitLabel}
        onBack={closeCodeStep}
        onSignedIn={resumeDeletion}
      />
    );
  }

  const footer = (
    <>
      <Checkbox
        label={t('profile.deletion.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        variant="danger"
        label={submitLabel}
        isDisabled={!isAcknowledged}
        isLoading={deletion.isSubmitting}
        onPress={() => void deletion.submit()}
      />
    </>
  );

  return (
    <Screen
      title={t('profile.deletion.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={footer}
    >
      {blockers.length > 0 && <DeletionBlockersPanel blockers={blockers} />}
      <Panel gap="lg">
        <SectionHeading title={t('profile.deletion.heading')} />
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} tone="neutral" title={t(`profile.deletion.${key}`)} />
        ))}
      </Panel>
      <ReauthenticationSheet
        isOpen={isReauthenticating}
        onClose={() => setIsReauthenticating(false)}
        email={email}
        submitLabel={submitLabel}
        onSignedIn={resumeDeletion}
        onCodeDelivery={(delivery) => {
          setIsReauthenticating(false);
          openCodeStep(delivery);
        }}
      />
    </Screen>
  );
}
