import { getMaxOrderQty, parseTypedQty, type Product } from '@petik/domain';
import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Row, Sheet, TextField } from '../ui';
import { describeQtyProblem } from './qtyMessages';

const MAX_QTY_TEXT_LENGTH = 12;

interface QuantityFormProps {
  product: Product;
  qty: number;
  canRemove: boolean;
  onSubmit: (qty: number) => void;
}

export function QuantitySheet({
  isOpen,
  onClose,
  ...formProps
}: QuantityFormProps & { isOpen: boolean; onClose: () => void }) {
  const { localizeText } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={localizeText(formProps.product.names)}>
      <QuantityForm {...formProps} />
    </Sheet>
  );
}

function QuantityForm({ product, qty, canRemove, onSubmit }: QuantityFormProps) {
  const translation = useTranslation();
  const { t, formatQty, formatUnit } = translation;
  const [qtyText, setQtyText] = useState(String(qty));
  const [error, setError] = useState<string | null>(null);

  function submitQty() {
    const typedQty = parseTypedQty(qtyText);
    const problem = canRemove && typedQty === 0 ? null : describeQtyProblem(product, typedQty, translation);
    setError(problem);
    if (problem === null && typedQty !== null) onSubmit(typedQty);
  }

  return (
    <>
      <TextField
        label={t('catalog.qty.label')}
        value={qtyText}
        onChangeText={(text) => {
          setQtyText(text);
          setError(null);
        }}
        suffix={formatUnit(product.unit)}
        hint={t('catalog.qty.limits', {
          step: formatQty(product.qtyStep, product.unit),
          max: formatQty(getMaxOrderQty(product), product.unit),
        })}
        error={error ?? undefined}
        inputMode={Number.isInteger(product.qtyStep) ? 'numeric' : 'decimal'}
        maxLength={MAX_QTY_TEXT_LENGTH}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitQty}
      />
      <Row>
        {canRemove && (
          <Button label={t('common.actions.remove')} variant="secondary" onPress={() => onSubmit(0)} />
        )}
        <Button label={t('common.actions.done')} isFlexible onPress={submitQty} />
      </Row>
    </>
  );
}
