import { createFieldEdit, type ShopSettings } from '@petik/domain';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { OfflineBanner } from '../app/OfflineBanner';
import { ConflictSheet } from '../staffCatalog/ConflictSheet';
import { Button, Screen, showToast, useDiscardGuard, useForm } from '../ui';
import { DeliverySettingsPanels } from './DeliverySettingsPanels';
import { PaymentSettingsPanels } from './PaymentSettingsPanels';
import {
  createSettingsFormSchema,
  createSettingsFormValues,
  type SettingsSection,
} from './settingsFormValues';
import { ShopDetailsPanel } from './ShopDetailsPanel';

const PANELS_BY_SECTION = {
  details: ShopDetailsPanel,
  delivery: DeliverySettingsPanels,
  payment: PaymentSettingsPanels,
};

interface SettingsEditorProps {
  title: string;
  section: SettingsSection;
  initialSettings: ShopSettings;
}

export function SettingsEditor({ title, section, initialSettings }: SettingsEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callFunction } = useServices();
  const [baseSettings, setBaseSettings] = useState(initialSettings);
  const [conflict, setConflict] = useState<{
    currentSettings: ShopSettings;
    values: Partial<ShopSettings>;
  } | null>(null);
  const Panels = PANELS_BY_SECTION[section];

  const form = useForm({
    initialValues: createSettingsFormValues(baseSettings),
    schema: createSettingsFormSchema(baseSettings),
    messageByErrorCode: {
      invalidAccountNumber: t('staffShop.settings.invalidAccountNumber'),
      invalidQrPayload: t('staffShop.settings.invalidQrPayload'),
      invalidUrl: t('staffShop.settings.invalidUrl'),
    },
    onSubmit: (values): Promise<void> => submit(baseSettings, values),
  });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.dirty);
  const { submit, isSubmitting } = useMutation(
    (replacedSettings: ShopSettings, values: Partial<ShopSettings>) =>
      callFunction('updateShopSettings', { edit: createFieldEdit(replacedSettings, values) }),
    (result, _, values) => {
      if (result.kind === 'conflict') return setConflict({ currentSettings: result.currentSettings, values });
      showToast({ tone: 'success', message: t('common.saved') });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  function saveOwnValues() {
    setConflict(null);
    if (conflict) void submit(conflict.currentSettings, conflict.values);
  }

  function adoptCurrentValues() {
    setConflict(null);
    if (!conflict) return;
    setBaseSettings(conflict.currentSettings);
    form.resetForm({ values: createSettingsFormValues(conflict.currentSettings) });
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          isDisabled={!form.dirty}
          onPress={form.submitForm}
        />
      }
    >
      <Panels form={form} />
      <ConflictSheet
        isOpen={conflict !== null}
        onClose={() => setConflict(null)}
        onKeepOwn={saveOwnValues}
        onUseCurrent={adoptCurrentValues}
      />
      {discardSheet}
    </Screen>
  );
}
