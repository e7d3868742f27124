import type { ContactDetails } from '@petik/domain';
import { useRef } from 'react';

import { useTranslation } from '../../i18n';
import { type Form, FormTextField, type TextInputHandle } from '../ui';

export function ContactFields<Values extends ContactDetails>({ form }: { form: Form<Values> }) {
  const { t } = useTranslation();
  const phoneRef = useRef<TextInputHandle>(null);

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormTextField
        ref={phoneRef}
        form={form}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
    </>
  );
}
