import type { Supplier } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { selectCategories, useAppSelector } from '../../store';
import { Banner, FormSelectField, Panel, SectionHeading } from '../ui';
import { NameFields } from './NameFields';
import type { ProductForm } from './productFormValues';

export function ProductBasicsPanel({ form, suppliers }: { form: ProductForm; suppliers: Supplier[] }) {
  const { t, localizeText } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useAppSelector(selectCategories);

  return (
    <Panel>
      <SectionHeading title={t('staffCatalog.form.basics')} />
      <NameFields form={form} />
      {categories.length === 0 ? (
        <Banner
          tone="warning"
          message={t('staffCatalog.form.noCategories')}
          action={{ label: t('common.actions.add'), onPress: () => navigation.navigate('StaffCategories') }}
        />
      ) : (
        <FormSelectField
          form={form}
          name="categoryId"
          label={t('staffCatalog.fields.categoryId')}
          options={categories.map(({ id, names }) => ({ value: id, label: localizeText(names) }))}
        />
      )}
      {suppliers.length === 0 ? (
        <Banner
          tone="warning"
          message={t('staffCatalog.form.noSuppliers')}
          action={{ label: t('common.actions.add'), onPress: () => navigation.navigate('StaffSuppliers') }}
        />
      ) : (
        <FormSelectField
          form={form}
          name="supplierId"
          label={t('staffCatalog.fields.supplierId')}
          options={suppliers.map(({ id, name, vettingStatus }) => ({
            value: id,
            label: name,
            subtitle: t(`staffShop.suppliers.status.${vettingStatus}`),
          }))}
        />
      )}
    </Panel>
  );
}
