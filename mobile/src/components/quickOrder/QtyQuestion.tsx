import { listPriceTiers, type ParsedListLine, type Product, roundUpToStep } from '@petik/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { selectCartQty, useAppSelector } from '../../store';
import { QuantitySheet } from '../catalog/QuantitySheet';
import { Banner, Chip, Column, Row } from '../ui';

const COMMON_QUANTITIES = [1, 2, 3, 5];

interface QtyQuestionProps {
  line: ParsedListLine;
  product: Product;
  onChoose: (qty: number) => void;
  onSearch: () => void;
  onSkip: () => void;
}

export function QtyQuestion({ line, product, onChoose, onSearch, onSkip }: QtyQuestionProps) {
  const { t, formatQty, localizeText } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cartQty = useAppSelector((state) => selectCartQty(state, product.id));
  const thresholds = listPriceTiers({ product, ...useBuyerTerms(product.id) })
    .map(({ minQty }) => minQty)
    .filter((minQty) => minQty > 0);
  const quantities = [...COMMON_QUANTITIES, ...thresholds]
    .map((qty) => roundUpToStep(qty, product.qtyStep))
    .sort((left, right) => left - right);
  const question = t('quickOrder.review.howMuch', {
    text: line.sourceText,
    name: localizeText(product.names),
    step: formatQty(product.qtyStep, product.unit),
  });

  return (
    <Column gap="sm">
      <Banner tone="warning" icon={CircleQuestionMark} message={question} />
      <Row isWrapping>
        {[...new Set(quantities)].map((qty) => (
          <Chip key={qty} label={formatQty(qty, product.unit)} onPress={() => onChoose(qty)} />
        ))}
        <Chip label={t('quickOrder.review.otherAmount')} onPress={() => setIsSheetOpen(true)} />
        <Chip label={t('quickOrder.review.otherProduct')} onPress={onSearch} />
        <Chip label={t('quickOrder.review.skip')} onPress={onSkip} />
      </Row>
      <QuantitySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        product={product}
        qty={product.qtyStep}
        otherQty={cartQty}
        canRemove={false}
        onSubmit={(qty) => {
          setIsSheetOpen(false);
          onChoose(qty);
        }}
      />
    </Column>
  );
}
