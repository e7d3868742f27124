import { getMaxOrderQty, parseTypedQty, type Product } from '@petik/domain';
import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Row, Sheet, TextField } from '../ui';
import { LinePriceRow } from './LinePriceRow';
import { describeQtyProblem } from './qtyMessages';

const MAX_QTY_TEXT_LENGTH = 12;

interface QuantityFormProps {
  product: Product;
  qty: number;
  otherQty?: number;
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

function QuantityForm({ product, qty, otherQty, canRemove, onSubmit }: QuantityFormProps) {
  const translation = useTranslation();
  const { t, formatQty, formatUnit } = translation;
  const [qtyText, setQtyText] = useState(String(qty));
  const [isProblemShown, setIsProblemShown] = useState(false);
  const typedQty = parseTypedQty(qtyText);
  const problem = describeQtyProblem(product, typedQty, translation);
  const validQty = problem === null ? typedQty : null;

  function submitQty() {
    if (validQty !== null) onSubmit(validQty);
    else if (canRemove && typedQty === 0) onSubmit(0);
    else setIsProblemShown(true);
  }

  return (
    <>
      <TextField
        label={t('catalog.qty.label')}
        value={qtyText}
        onChangeText={(text) => {
          setQtyText(text);
          setIsProblemShown(false);
        }}
        suffix={formatUnit(product.unit)}
        hint={t('catalog.qty.limits', {
          step: formatQty(product.qtyStep, product.unit),
          max: formatQty(getMaxOrderQty(product), product.unit),
        })}
        error={isProblemShown && problem !== null ? problem : undefined}
        inputMode={Number.isInteger(product.qtyStep) ? 'numeric' : 'decimal'}
        maxLength={MAX_QTY_TEXT_LENGTH}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitQty}
      />
      <LinePriceRow product={product} qty={validQty} otherQty={otherQty} />
      <Row>
        {canRemove && (
          <Button label={t('common.actions.remove')} variant="secondary" onPress={() => onSubmit(0)} />
        )}
        <Button label={t('common.actions.done')} isFlexible onPress={submitQty} />
      </Row>
    </>
  );
}
