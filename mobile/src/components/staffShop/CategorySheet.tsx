import { type Category, categoryFieldsSchema } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { NameFields } from '../staffCatalog/NameFields';
import { PhotoUploadStatus } from '../staffCatalog/PhotoUploadStatus';
import { namesFormSchema } from '../staffCatalog/productFormSchema';
import { fillLocalizedText } from '../staffCatalog/productFormValues';
import { usePhotoUpload } from '../staffCatalog/usePhotoUpload';
import { Button, Row, Sheet, SheetDiscardGuard, useForm } from '../ui';
import { useSaveCategory } from './useCategoryMutations';

const categoryFormSchema = categoryFieldsSchema.extend({ names: namesFormSchema });

interface CategoryFormProps {
  /** Undefined for a new category. */
  category?: Category;
  /** Undefined when the category cannot be deleted. */
  onDelete?: () => void;
  onClose: () => void;
}

function CategoryForm({ category, onDelete, onClose }: CategoryFormProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [categoryId] = useState(() => category?.id ?? createId());
  const { submit, isSubmitting } = useSaveCategory(onClose);
  const form = useForm({
    initialValues: { names: fillLocalizedText(category?.names), imageUrl: category?.imageUrl ?? null },
    schema: categoryFormSchema,
    messageByErrorCode: { nameRequired: t('staffCatalog.form.nameRequired') },
    onSubmit: (fields) => submit({ id: categoryId, ...fields }),
  });
  const upload = usePhotoUpload((imageUrl) => void form.setFieldValue('imageUrl', imageUrl, false));
  const hasPendingPhoto = upload.pendingPhotos.length > 0;

  return (
    <>
      <Row gap="md" isWrapping>
        <ProductThumbnail imageUrl={form.values.imageUrl} size="medium" isDimmed={hasPendingPhoto} />
        <Button
          label={t('staffShop.categories.choosePicture')}
          variant="secondary"
          size="small"
          isDisabled={hasPendingPhoto}
          onPress={() => upload.addPhotos('library', 1)}
        />
      </Row>
      <PhotoUploadStatus upload={upload} />
      <NameFields form={form} />
      <Button
        label={t('common.actions.save')}
        isLoading={isSubmitting}
        isDisabled={hasPendingPhoto}
        onPress={form.submitForm}
      />
      {onDelete && <Button label={t('staffShop.categories.delete')} variant="danger" onPress={onDelete} />}
      <SheetDiscardGuard hasUnsavedEdits={form.dirty || hasPendingPhoto} />
    </>
  );
}

export function CategorySheet({ isOpen, ...formProps }: CategoryFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  const title = t(formProps.category ? 'staffShop.categories.edit' : 'staffShop.categories.add');

  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <CategoryForm {...formProps} />
    </Sheet>
  );
}
