import { DEFAULT_SHOP_SETTINGS, shopSettingsFieldsSchema } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { sizes } from '../../theme';
import { Column, FormTextField, Panel, QrCode, Row, SectionHeading, SwitchRow, Text } from '../ui';
import type { SettingsForm } from './settingsFormValues';
import { TimeRangeSteppers } from './TimeRangeSteppers';

const ALL_DAY_HOURS = '00:00-24:00';
const QR_SIZE = 140;
const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

function QrPreview({ payloadText }: { payloadText: string }) {
  const { t } = useTranslation();
  const payload = shopSettingsFieldsSchema.shape.duitNowQrPayload.safeParse(payloadText).data;
  if (!payload) return null;

  return (
    <Row gap="md">
      <QrCode value={payload} size={QR_SIZE} />
      <Column isFlexible>
        <Text color="textSecondary">{t('staffShop.settings.qrPreview')}</Text>
      </Column>
    </Row>
  );
}

export function PaymentSettingsPanels({ form }: { form: SettingsForm }) {
  const { t } = useTranslation();
  const hours = form.values.paymentConfirmationHours;
  const setHours = (timeRange: string) => void form.setFieldValue('paymentConfirmationHours', timeRange);

  return (
    <>
      <Panel>
        <SectionHeading title={t('common.paymentMethod.bank_transfer')} />
        <Text color="textSecondary">{t('staffShop.settings.bankHint')}</Text>
        <FormTextField
          form={form}
          name="bankAccount.bankName"
          label={t('staffShop.settings.bankName')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="bankAccount.accountName"
          label={t('staffShop.settings.accountName')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="bankAccount.accountNumber"
          label={t('staffShop.settings.accountNumber')}
          keyboardType="number-pad"
        />
      </Panel>
      <Panel>
        <SectionHeading title={t('common.paymentMethod.ewallet')} />
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          form={form}
          name="duitNowQrPayload"
          label={t('staffShop.settings.qrPayload')}
          hint={t('staffShop.settings.qrHint')}
          multiline
          minHeight={3 * sizes.field}
        />
        <QrPreview payloadText={form.values.duitNowQrPayload} />
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          form={form}
          name="paymentPageUrl"
          label={t('staffShop.settings.pageUrl')}
          hint={t('staffShop.settings.pageUrlHint')}
          placeholder="https://"
          keyboardType="url"
        />
      </Panel>
      <Panel>
        <SectionHeading title={t('staffShop.settings.hours')} />
        <Text color="textSecondary">{t('staffShop.settings.hoursHint')}</Text>
        <SwitchRow
          title={t('staffShop.settings.allDay')}
          value={hours === ALL_DAY_HOURS}
          onChange={(isAllDay) =>
            setHours(isAllDay ? ALL_DAY_HOURS : DEFAULT_SHOP_SETTINGS.paymentConfirmationHours)
          }
        />
        {hours !== ALL_DAY_HOURS && <TimeRangeSteppers timeRange={hours} onChange={setHours} />}
      </Panel>
    </>
  );
}
