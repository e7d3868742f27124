import { LOCALES } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { sizes } from '../../theme';
import { FormTextField, Panel, SectionHeading } from '../ui';
import type { ProductForm } from './productFormValues';

const MIN_FIELD_HEIGHT = 1.5 * sizes.field;

export function ProductDescriptionPanel({ form }: { form: ProductForm }) {
  const { t } = useTranslation();
  const fieldProps = { form, multiline: true, minHeight: MIN_FIELD_HEIGHT };

  return (
    <Panel>
      <SectionHeading title={t('staffCatalog.form.details')} />
      {LOCALES.map((locale) => (
        <FormTextField
          key={locale}
          {...fieldProps}
          name={`descriptions.${locale}`}
          label={t(`staffCatalog.descriptionIn.${locale}`)}
        />
      ))}
      <FormTextField
        {...fieldProps}
        name="aliases"
        label={t('staffCatalog.fields.aliases')}
        hint={t('staffCatalog.form.aliasesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Panel>
  );
}
