import type { Product } from '../catalog/productSchema';
import { type PriceTermsProblem, shiftVolumeBreaks, validatePriceTerms } from '../pricing/priceTermsRules';
import { createFieldEdit, type FieldEdit, findConflictingFields } from './fieldEdit';
import type { ProductField, ProductFields } from './productFields';

export type ProductEdit = FieldEdit<ProductFields>;

export type ProductEditFailure =
  | { kind: 'conflict'; fields: ProductField[] }
  | { kind: 'invalidTerms'; problem: PriceTermsProblem }
  | { kind: 'unitLocked' };

/** Sends the volume breaks with any new wholesale price, so that they are saved as given and not shifted. */
export function createProductEdit(product: ProductFields, fields: ProductFields): ProductEdit {
  const edit = createFieldEdit(product, fields);
  if (!('wholesalePriceSen' in edit.values)) return edit;
  return {
    values: { ...edit.values, volumeBreaks: fields.volumeBreaks },
    replacedValues: { ...edit.replacedValues, volumeBreaks: product.volumeBreaks },
  };
}

/** Overlays `values`, unchecked. Volume breaks follow the wholesale price unless `values` sets them too. */
export function mergeProductValues<Fields extends ProductFields>(
  product: Fields,
  values: Partial<ProductFields>,
): Fields {
  const { wholesalePriceSen } = values;
  const volumeBreaks =
    typeof wholesalePriceSen === 'number'
      ? shiftVolumeBreaks(product, wholesalePriceSen)
      : product.volumeBreaks;
  return { ...product, volumeBreaks, ...values };
}

/** Checks an edit against the current product and returns the edited product. */
export function applyProductEdit(
  product: Product,
  edit: ProductEdit,
  nowMs: number,
): { kind: 'ok'; product: Product } | ProductEditFailure {
  const conflictingFields = findConflictingFields(product, edit);
  if (conflictingFields.length > 0) return { kind: 'conflict', fields: conflictingFields };

  const editedProduct = mergeProductValues(product, edit.values);
  if (product.hasOrders && editedProduct.unit !== product.unit) return { kind: 'unitLocked' };
  const problem = validatePriceTerms(editedProduct);
  if (problem) return { kind: 'invalidTerms', problem };

  const restockedAt = editedProduct.stockQty > product.stockQty ? nowMs : product.restockedAt;
  return { kind: 'ok', product: { ...editedProduct, restockedAt, updatedAt: nowMs } };
}
