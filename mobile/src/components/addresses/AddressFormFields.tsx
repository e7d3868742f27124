import { type AddressFields, postcodeSchema } from '@petik/domain';
import { useRef } from 'react';

import { useTranslation } from '../../i18n';
import { findPostcodeLocation } from '../../services/postcodes';
import { Chip, type Form, FormTextField, Panel, Row, SwitchRow, type TextInputHandle } from '../ui';
import { CoverageBanner } from './CoverageBanner';

const LABEL_SUGGESTIONS = ['home', 'office', 'shop', 'kitchen'] as const;

interface AddressFormFieldsProps {
  form: Form<AddressFields & { isDefault: boolean }>;
  canChangeDefault: boolean;
}

export function AddressFormFields({ form, canChangeDefault }: AddressFormFieldsProps) {
  const { t } = useTranslation();
  const line1Ref = useRef<TextInputHandle>(null);

  function fillInLocation(postcodeText: string) {
    const postcode = postcodeSchema.safeParse(postcodeText).data;
    const location = postcode ? findPostcodeLocation(postcode) : null;
    if (!location) return;
    void form.setValues({
      ...form.values,
      postcode: postcodeText,
      city: location.town,
      state: location.state,
    });
    // The number pad has no key that moves to the next field.
    if (form.values.line1 === '') line1Ref.current?.focus();
  }

  return (
    <>
      <Panel>
        <FormTextField
          form={form}
          name="postcode"
          label={t('profile.addresses.postcode')}
          keyboardType="number-pad"
          autoComplete="postal-code"
          onChangeText={fillInLocation}
        />
        <CoverageBanner postcodeText={form.values.postcode} />
        <FormTextField
          ref={line1Ref}
          form={form}
          name="line1"
          label={t('profile.addresses.line1')}
          placeholder={t('profile.addresses.line1Placeholder')}
          autoComplete="street-address"
          autoCapitalize="words"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <Row align="flex-start">
          <FormTextField
            isFlexible
            form={form}
            name="city"
            label={t('profile.addresses.city')}
            autoCapitalize="words"
          />
          <FormTextField
            isFlexible
            form={form}
            name="state"
            label={t('profile.addresses.state')}
            autoCapitalize="words"
          />
        </Row>
      </Panel>
      <Panel>
        <FormTextField form={form} name="label" label={t('profile.addresses.label')} autoCapitalize="words" />
        <Row isWrapping>
          {LABEL_SUGGESTIONS.map((suggestion) => t(`profile.addresses.suggestions.${suggestion}`)).map(
            (label) => (
              <Chip key={label} label={label} onPress={() => void form.setFieldValue('label', label)} />
            ),
          )}
        </Row>
        {canChangeDefault && (
          <SwitchRow
            title={t('profile.addresses.useAsDefault')}
            value={form.values.isDefault}
            onChange={(isDefault) => void form.setFieldValue('isDefault', isDefault)}
          />
        )}
      </Panel>
    </>
  );
}
