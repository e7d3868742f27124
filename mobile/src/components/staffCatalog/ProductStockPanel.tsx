import { DEFAULT_LOW_STOCK_STEP_COUNT, multiplyQty, parseTypedQty, type Product, UNITS } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { Banner, Chip, Field, Panel, Row, SectionHeading } from '../ui';
import { FormPriceField, FormQtyField } from './NumberFields';
import type { ProductForm } from './productFormValues';

/** `liveProduct` is undefined for a new product. */
export function ProductStockPanel({ form, liveProduct }: { form: ProductForm; liveProduct?: Product }) {
  const { t, formatUnit, formatQty } = useTranslation();
  const { unit, qtyStep, stockQty } = form.values;
  const isUnitLocked = liveProduct?.hasOrders ?? false;
  const reservedQty = liveProduct?.reservedQty ?? 0;
  const heldText = formatQty(reservedQty, unit);
  const qtyFieldProps = { form, suffix: formatUnit(unit), isFlexible: true };

  return (
    <Panel>
      <SectionHeading title={t('staffCatalog.form.priceAndStock')} />
      <Field
        label={t('staffCatalog.fields.unit')}
        hint={isUnitLocked ? t('staffCatalog.form.unitLocked') : undefined}
      >
        <Row isWrapping role="radiogroup" aria-label={t('staffCatalog.fields.unit')}>
          {UNITS.map((option) => (
            <Chip
              key={option}
              label={formatUnit(option)}
              isSelected={option === unit}
              isDisabled={isUnitLocked && option !== liveProduct?.unit}
              onPress={() => void form.setFieldValue('unit', option)}
            />
          ))}
        </Row>
      </Field>
      <Row align="flex-start">
        <FormPriceField
          form={form}
          name="retailPrice"
          label={t('staffCatalog.fields.retailPriceSen')}
          isFlexible
        />
        <FormQtyField
          {...qtyFieldProps}
          name="stockQty"
          label={t('staffCatalog.fields.stockQty')}
          hint={reservedQty > 0 ? t('staffCatalog.list.held', { qty: heldText }) : undefined}
        />
      </Row>
      {(parseTypedQty(stockQty) ?? reservedQty) < reservedQty && (
        <Banner tone="warning" message={t('staffCatalog.form.belowHeld', { qty: heldText })} />
      )}
      <Row align="flex-start">
        <FormQtyField {...qtyFieldProps} name="qtyStep" label={t('staffCatalog.fields.qtyStep')} />
        <FormQtyField
          {...qtyFieldProps}
          name="lowStockQty"
          label={t('staffCatalog.fields.lowStockQty')}
          placeholder={String(multiplyQty(parseTypedQty(qtyStep) ?? 1, DEFAULT_LOW_STOCK_STEP_COUNT))}
        />
      </Row>
    </Panel>
  );
}
