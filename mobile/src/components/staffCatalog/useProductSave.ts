import {
  createProductEdit,
  findConflictingFields,
  listEditedFields,
  listLargePriceMoves,
  mergeProductValues,
  type PriceMove,
  type Product,
  type ProductField,
  type ProductFields,
  type SaveProductResult,
} from '@petik/domain';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';

/** `baseProduct` holds the values that `fields` replace, and is null for a new product. */
interface Submission {
  baseProduct: Product | null;
  fields: ProductFields;
}

export interface ProductConflict {
  currentProduct: Product;
  conflictingFields: ProductField[];
  /** The current product with every edit of the form. */
  ownFields: ProductFields;
  /** The current product with only the edits that do not conflict. */
  mergedFields: ProductFields;
}

function describeConflict({ baseProduct, fields }: Submission, currentProduct: Product): ProductConflict {
  const edit = createProductEdit(baseProduct ?? currentProduct, fields);
  // Without a base, an earlier attempt created the product although its response was lost.
  const conflictingFields = baseProduct
    ? findConflictingFields(currentProduct, edit)
    : listEditedFields(edit);
  const ownFields = mergeProductValues<ProductFields>(currentProduct, edit.values);
  const currentValues = Object.fromEntries(conflictingFields.map((field) => [field, currentProduct[field]]));
  const mergedFields = mergeProductValues<ProductFields>(currentProduct, {
    ...edit.values,
    ...currentValues,
  });
  return { currentProduct, conflictingFields, ownFields, mergedFields };
}

/** Saves a product, pausing for the confirmation of a large price move or the resolution of a conflict. */
export function useProductSave(productId: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { callFunction, createId } = useServices();
  const [requestId] = useState(createId);
  const [unconfirmed, setUnconfirmed] = useState<{ submission: Submission; moves: PriceMove[] } | null>(null);
  const [conflict, setConflict] = useState<ProductConflict | null>(null);

  function handleResult(result: SaveProductResult, submission: Submission) {
    const showError = (message: string) => showToast({ tone: 'error', message });
    switch (result.kind) {
      case 'ok':
        return onSaved();
      case 'conflict':
        return setConflict(describeConflict(submission, result.currentProduct));
      case 'invalidTerms':
        return showError(t(`staffCatalog.termsProblems.${result.problem}`));
      case 'unitLocked':
        return showError(t('staffCatalog.form.unitLocked'));
      case 'productNotFound':
        return showError(t('staffCatalog.form.notFound'));
      case 'categoryNotFound':
      case 'supplierNotFound':
        return showError(t('staffCatalog.form.referenceMissing'));
    }
  }

  const { submit, isSubmitting } = useMutation(
    ({ baseProduct, fields }: Submission) =>
      baseProduct
        ? callFunction('updateProduct', {
            requestId,
            productId,
            edit: createProductEdit(baseProduct, fields),
          })
        : callFunction('createProduct', { productId, fields }),
    handleResult,
  );

  async function saveProduct(submission: Submission) {
    setConflict(null);
    const moves = listLargePriceMoves(submission.baseProduct, submission.fields);
    if (moves.length > 0) setUnconfirmed({ submission, moves });
    else await submit(submission);
  }

  return {
    saveProduct,
    isSubmitting,
    conflict,
    dismissConflict: () => setConflict(null),
    unconfirmedMoves: unconfirmed?.moves ?? null,
    dismissMoves: () => setUnconfirmed(null),
    confirmMoves() {
      setUnconfirmed(null);
      if (unconfirmed) void submit(unconfirmed.submission);
    },
  };
}
