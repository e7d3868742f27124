import type { BusinessDetails } from '@petik/domain';
import { useRef } from 'react';

import { useTranslation } from '../../i18n';
import { Banner, type Form, FormTextField, type TextInputHandle } from '../ui';

export function BusinessFields<Values extends BusinessDetails>({ form }: { form: Form<Values> }) {
  const { t } = useTranslation();
  const regNoRef = useRef<TextInputHandle>(null);

  return (
    <>
      <FormTextField
        form={form}
        name="companyName"
        label={t('profile.business.companyName')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => regNoRef.current?.focus()}
      />
      <FormTextField
        ref={regNoRef}
        form={form}
        name="regNo"
        label={t('profile.business.regNo')}
        hint={t('profile.business.regNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Banner message={t('profile.business.reviewNotice')} />
    </>
  );
}
