import { useTranslation } from '../../i18n';
import { FormTextField, Panel, Text } from '../ui';
import type { SettingsForm } from './settingsFormValues';

export function ShopDetailsPanel({ form }: { form: SettingsForm }) {
  const { t } = useTranslation();

  return (
    <Panel>
      <Text color="textSecondary">{t('staffShop.settings.detailsHint')}</Text>
      <FormTextField
        form={form}
        name="shopName"
        label={t('staffShop.settings.shopName')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="regNo"
        label={t('staffShop.settings.regNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('staffShop.settings.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        form={form}
        name="email"
        label={t('staffShop.settings.email')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="address"
        label={t('staffShop.settings.address')}
        autoComplete="street-address"
        multiline
      />
    </Panel>
  );
}
