import type { Product, Supplier } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { selectCategories, useAppSelector } from '../../store';
import { OfflineBanner } from '../app/OfflineBanner';
import { Button, Screen, showToast, useDiscardGuard, useForm } from '../ui';
import { BuyerPreviewPanel } from './BuyerPreviewPanel';
import { ConflictSheet } from './ConflictSheet';
import { PriceMoveSheet } from './PriceMoveSheet';
import { ArchivedProductBanner, ArchiveProductPanel } from './ProductArchiveControls';
import { ProductBasicsPanel } from './ProductBasicsPanel';
import { ProductConflictRows } from './ProductConflictRows';
import { ProductDescriptionPanel } from './ProductDescriptionPanel';
import { PRICE_TERMS_PROBLEMS, productFormSchema } from './productFormSchema';
import { createProductFormValues } from './productFormValues';
import { ProductPhotosPanel } from './ProductPhotosPanel';
import { ProductStockPanel } from './ProductStockPanel';
import { ProductWholesalePanel } from './ProductWholesalePanel';
import { usePhotoUpload } from './usePhotoUpload';
import { type ProductConflict, useProductSave } from './useProductSave';

interface ProductEditorProps {
  title: string;
  /** Undefined for a new product. */
  liveProduct?: Product;
  suppliers: Supplier[];
}

function getOnlyId(options: { id: string }[]): string | undefined {
  return options.length === 1 ? options[0]?.id : undefined;
}

export function ProductEditor({ title, liveProduct, suppliers }: ProductEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const categories = useAppSelector(selectCategories);
  const [newProductDefaults] = useState({
    categoryId: getOnlyId(categories),
    supplierId: getOnlyId(suppliers),
  });
  const [productId] = useState(() => liveProduct?.id ?? createId());
  // Edits are relative to the product as it was opened, so that a live change is never overwritten unseen.
  const [baseProduct, setBaseProduct] = useState(liveProduct ?? null);

  const form = useForm({
    initialValues: createProductFormValues(baseProduct ?? newProductDefaults),
    schema: productFormSchema,
    messageByErrorCode: {
      nameRequired: t('staffCatalog.form.nameRequired'),
      ...Object.fromEntries(
        PRICE_TERMS_PROBLEMS.map((problem) => [problem, t(`staffCatalog.termsProblems.${problem}`)]),
      ),
    },
    onSubmit: (fields): Promise<void> => productSave.saveProduct({ baseProduct, fields }),
  });
  const upload = usePhotoUpload((imageUrl) => {
    void form.setValues(
      (values) => ({ ...values, imageUrls: [...new Set([...values.imageUrls, imageUrl])] }),
      false,
    );
  });
  const hasPendingPhotos = upload.pendingPhotos.length > 0;
  const { discardSheet, allowRemoval } = useDiscardGuard(form.dirty || hasPendingPhotos);
  const productSave = useProductSave(productId, () => {
    showToast({ tone: 'success', message: t(liveProduct ? 'common.saved' : 'staffCatalog.form.created') });
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  });
  const { conflict } = productSave;

  function submitForm() {
    if (hasPendingPhotos) return showToast({ message: t('staffCatalog.photos.unfinished') });
    // The form is several screens long, and an invalid picker or volume break cannot take the focus.
    if (!productFormSchema.safeParse(form.values).success) {
      showToast({ tone: 'error', message: t('staffCatalog.form.invalid') });
    }
    void form.submitForm();
  }

  function adoptCurrentValues({ currentProduct, mergedFields }: ProductConflict) {
    productSave.dismissConflict();
    setBaseProduct(currentProduct);
    form.resetForm({ values: createProductFormValues(currentProduct) });
    void form.setValues(createProductFormValues(mergedFields));
  }

  const supplier = suppliers.find(({ id }) => id === form.values.supplierId);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t(liveProduct ? 'common.actions.save' : 'staffCatalog.form.create')}
          isLoading={productSave.isSubmitting}
          isDisabled={liveProduct !== undefined && !form.dirty}
          onPress={submitForm}
        />
      }
    >
      {liveProduct?.active === false && <ArchivedProductBanner productId={productId} />}
      <ProductPhotosPanel
        imageUrls={form.values.imageUrls}
        upload={upload}
        onChange={(imageUrls) => void form.setFieldValue('imageUrls', imageUrls)}
      />
      <ProductBasicsPanel form={form} suppliers={suppliers} />
      <ProductStockPanel form={form} liveProduct={liveProduct} />
      <ProductWholesalePanel form={form} savedTerms={baseProduct ?? undefined} />
      <BuyerPreviewPanel
        values={form.values}
        isSupplierHidden={supplier !== undefined && supplier.vettingStatus !== 'approved'}
      />
      <ProductDescriptionPanel form={form} />
      {liveProduct?.active && <ArchiveProductPanel productId={productId} />}
      <PriceMoveSheet
        moves={productSave.unconfirmedMoves}
        onConfirm={productSave.confirmMoves}
        onClose={productSave.dismissMoves}
      />
      <ConflictSheet
        isOpen={conflict !== null}
        onClose={productSave.dismissConflict}
        onKeepOwn={() =>
          conflict &&
          void productSave.saveProduct({ baseProduct: conflict.currentProduct, fields: conflict.ownFields })
        }
        onUseCurrent={() => conflict && adoptCurrentValues(conflict)}
      >
        {conflict && <ProductConflictRows conflict={conflict} />}
      </ConflictSheet>
      {discardSheet}
    </Screen>
  );
}
