import { findContractPriceIssue, formatSenAsDecimal, priceSenSchema, type Product } from '@petik/domain';
import { z } from 'zod';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { selectProductById, useAppSelector } from '../../store';
import { FormPriceField } from '../staffCatalog/NumberFields';
import { typedSenSchema } from '../staffCatalog/typedFieldSchemas';
import { Button, Column, Sheet, SheetDiscardGuard, showToast, useForm } from '../ui';

function createPriceFormSchema(product: Product) {
  return z.object({
    price: typedSenSchema.pipe(priceSenSchema).superRefine((priceSen, context) => {
      const issue = findContractPriceIssue(product, priceSen);
      if (issue) context.addIssue({ code: 'custom', message: issue });
    }),
  });
}

interface ContractPriceFormProps {
  userId: string;
  product: Product;
  savedPriceSen: number | undefined;
  onClose: () => void;
}

function ContractPriceForm({ userId, product, savedPriceSen, onClose }: ContractPriceFormProps) {
  const { t, formatUnit, formatPercent } = useTranslation();
  const { callFunction } = useServices();
  const setPrice = (priceSen: number | null) =>
    callFunction('setContractPrice', { userId, productId: product.id, priceSen });
  const messageByErrorCode = {
    aboveWholesalePrice: t('staffBusinesses.contract.issue.aboveWholesalePrice'),
    noWholesaleTerms: t('staffBusinesses.contract.issue.noWholesaleTerms'),
    businessNotFound: t('staffBusinesses.missingTitle'),
    productNotFound: t('common.failure.notFound'),
  };

  const restore = useMutation(setPrice);
  const { submit, isSubmitting } = useMutation(setPrice, ({ kind }, priceSen) => {
    if (kind !== 'ok') return showToast({ tone: 'error', message: messageByErrorCode[kind] });
    onClose();
    if (priceSen !== null)
      return showToast({ tone: 'success', message: t('staffBusinesses.contract.saved') });

    const canRestore = savedPriceSen !== undefined && !findContractPriceIssue(product, savedPriceSen);
    showToast({
      message: t('staffBusinesses.contract.removed'),
      action: canRestore
        ? { label: t('common.actions.undo'), onPress: () => void restore.submit(savedPriceSen) }
        : undefined,
    });
  });

  const schema = createPriceFormSchema(product);
  const form = useForm({
    initialValues: { price: savedPriceSen === undefined ? '' : formatSenAsDecimal(savedPriceSen) },
    schema,
    messageByErrorCode,
    onSubmit: ({ price }) => submit(price),
  });

  // Showing the discount while typing exposes a misplaced decimal point.
  const typedPriceSen = schema.safeParse(form.values).data?.price;
  const discountHint =
    typedPriceSen && product.wholesalePriceSen
      ? t('staffBusinesses.contract.discount', {
          percent: formatPercent(1 - typedPriceSen / product.wholesalePriceSen),
        })
      : undefined;

  return (
    <Column gap="lg">
      <FormPriceField
        form={form}
        name="price"
        label={t('staffBusinesses.contract.price')}
        suffix={`/ ${formatUnit(product.unit)}`}
        hint={discountHint}
        onSubmitEditing={form.submitForm}
      />
      <SheetDiscardGuard hasUnsavedEdits={form.dirty} />
      <Column gap="sm">
        <Button
          label={t('common.actions.save')}
          isLoading={form.isSubmitting}
          isDisabled={isSubmitting}
          onPress={form.submitForm}
        />
        {savedPriceSen !== undefined && (
          <Button
            variant="danger"
            label={t('staffBusinesses.contract.remove')}
            isLoading={isSubmitting && !form.isSubmitting}
            onPress={() => void submit(null)}
          />
        )}
      </Column>
    </Column>
  );
}

/** Open while `productId` is set. */
export function ContractPriceSheet({
  productId,
  ...formProps
}: Omit<ContractPriceFormProps, 'product'> & { productId: string | null }) {
  const { t, localizeText, formatUnitPrice, formatQty } = useTranslation();
  const product = useAppSelector((state) =>
    productId === null ? undefined : selectProductById(state, productId),
  );
  const wholesaleTerms =
    product?.wholesalePriceSen && product.wholesaleMinQty
      ? t('staffBusinesses.contract.terms', {
          price: formatUnitPrice(product.wholesalePriceSen, product.unit),
          qty: formatQty(product.wholesaleMinQty, product.unit),
        })
      : undefined;

  return (
    <Sheet
      isOpen={product !== undefined}
      onClose={formProps.onClose}
      title={localizeText(product?.names ?? {})}
      subtitle={wholesaleTerms}
    >
      {product && <ContractPriceForm {...formProps} product={product} />}
    </Sheet>
  );
}
