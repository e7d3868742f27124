import {
  createFieldEdit,
  formatPhoneNumber,
  type ShopSettings,
  shopSettingsFieldsSchema,
} from '@petik/domain';
import { z } from 'zod';

import type { Form } from '../ui';

export type SettingsSection = 'details' | 'delivery' | 'payment';

/** `ShopSettings` with blank text in place of each null. */
export type SettingsFormValues = { [Field in keyof ShopSettings]: NonNullable<ShopSettings[Field]> };
export type SettingsForm = Form<SettingsFormValues>;

export function createSettingsFormValues(settings: ShopSettings): SettingsFormValues {
  return {
    ...settings,
    phone: settings.phone && formatPhoneNumber(settings.phone),
    bankAccount: settings.bankAccount ?? { bankName: '', accountName: '', accountNumber: '' },
    duitNowQrPayload: settings.duitNowQrPayload ?? '',
    paymentPageUrl: settings.paymentPageUrl ?? '',
  };
}

function convertToSettings(values: SettingsFormValues): ShopSettings {
  return {
    ...values,
    bankAccount: Object.values(values.bankAccount).some((text) => text.trim()) ? values.bankAccount : null,
    duitNowQrPayload: values.duitNowQrPayload.trim() || null,
    paymentPageUrl: values.paymentPageUrl.trim() || null,
  };
}

/** Validates and outputs only the fields that differ from `baseSettings`. */
export function createSettingsFormSchema(baseSettings: ShopSettings) {
  const initialSettings = convertToSettings(createSettingsFormValues(baseSettings));
  return z
    .custom<SettingsFormValues>()
    .transform((values) => createFieldEdit(initialSettings, convertToSettings(values)).values)
    .pipe(shopSettingsFieldsSchema.partial());
}
