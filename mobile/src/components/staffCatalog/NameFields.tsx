import type { Locale } from '@petik/domain';
import { useRef } from 'react';

import { useTranslation } from '../../i18n';
import { type Form, FormTextField, type TextInputHandle } from '../ui';

export function NameFields<Values extends { names: Record<Locale, string> }>({
  form,
}: {
  form: Form<Values>;
}) {
  const { t } = useTranslation();
  const chineseRef = useRef<TextInputHandle>(null);
  const malayRef = useRef<TextInputHandle>(null);
  const fieldProps = { form, autoCapitalize: 'words', autoCorrect: false } as const;

  return (
    <>
      <FormTextField
        {...fieldProps}
        name="names.en"
        label={t('staffCatalog.nameIn.en')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => chineseRef.current?.focus()}
      />
      <FormTextField
        {...fieldProps}
        ref={chineseRef}
        name="names.zh"
        label={t('staffCatalog.nameIn.zh')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => malayRef.current?.focus()}
      />
      <FormTextField
        {...fieldProps}
        ref={malayRef}
        name="names.ms"
        label={t('staffCatalog.nameIn.ms')}
        hint={t('staffCatalog.form.nameHint')}
        returnKeyType="done"
      />
    </>
  );
}
