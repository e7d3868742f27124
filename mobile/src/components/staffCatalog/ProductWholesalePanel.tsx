import { MAX_VOLUME_BREAK_COUNT, parseTypedSen, type PriceTerms, shiftVolumeBreaks } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { Banner, Button, getFieldError, IconButton, Panel, Row, SectionHeading, Text } from '../ui';
import { FormPriceField, FormQtyField } from './NumberFields';
import { formatVolumeBreaks, type ProductForm, type ProductFormValues } from './productFormValues';

/** `savedTerms` is undefined for a new product. */
export function ProductWholesalePanel({ form, savedTerms }: { form: ProductForm; savedTerms?: PriceTerms }) {
  const { t, formatUnit } = useTranslation();
  const [areBreaksEdited, setAreBreaksEdited] = useState(false);
  const { volumeBreaks, unit } = form.values;
  const breaksError = getFieldError(form, 'volumeBreaks');

  function changeWholesalePrice(wholesalePrice: string) {
    const priceSen = parseTypedSen(wholesalePrice);
    if (!savedTerms || areBreaksEdited || priceSen === null) return;
    const shiftedBreaks = formatVolumeBreaks(shiftVolumeBreaks(savedTerms, priceSen));
    void form.setValues({ ...form.values, wholesalePrice, volumeBreaks: shiftedBreaks });
  }

  function replaceBreaks(newBreaks: ProductFormValues['volumeBreaks']) {
    setAreBreaksEdited(true);
    void form.setFieldValue('volumeBreaks', newBreaks);
  }

  const breakFieldProps = { form, isFlexible: true, onChangeText: () => setAreBreaksEdited(true) };

  return (
    <Panel>
      <SectionHeading title={t('staffCatalog.form.wholesale')} />
      <Text color="textSecondary">{t('staffCatalog.form.wholesaleHint')}</Text>
      <Row align="flex-start">
        <FormPriceField
          form={form}
          name="wholesalePrice"
          label={t('staffCatalog.fields.wholesalePriceSen')}
          onChangeText={changeWholesalePrice}
          isFlexible
        />
        <FormQtyField
          form={form}
          name="wholesaleMinQty"
          label={t('staffCatalog.fields.wholesaleMinQty')}
          suffix={formatUnit(unit)}
          isFlexible
        />
      </Row>
      {volumeBreaks.map((_, index) => (
        <Row key={index} align="flex-start">
          <FormPriceField
            {...breakFieldProps}
            name={`volumeBreaks.${index}.price`}
            label={t('staffCatalog.form.breakPrice', { number: index + 1 })}
          />
          <FormQtyField
            {...breakFieldProps}
            name={`volumeBreaks.${index}.minQty`}
            label={t('staffCatalog.form.breakQty', { number: index + 1 })}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                color="textSecondary"
                label={t('staffCatalog.form.removeBreak', { number: index + 1 })}
                onPress={() => replaceBreaks(volumeBreaks.filter((_, otherIndex) => otherIndex !== index))}
              />
            }
          />
        </Row>
      ))}
      {breaksError !== undefined && <Banner tone="danger" message={breaksError} />}
      {volumeBreaks.length > 0 && !areBreaksEdited && (
        <Text variant="caption" color="textSecondary">
          {t('staffCatalog.form.breaksFollow')}
        </Text>
      )}
      {volumeBreaks.length < MAX_VOLUME_BREAK_COUNT && (
        <Row>
          <Button
            label={t('staffCatalog.form.addBreak')}
            icon={Plus}
            variant="secondary"
            size="small"
            onPress={() => replaceBreaks([...volumeBreaks, { price: '', minQty: '' }])}
          />
        </Row>
      )}
    </Panel>
  );
}
