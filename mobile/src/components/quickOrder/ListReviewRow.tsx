import type { ListLineEdit } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { QuantityStepper } from '../catalog/QuantityStepper';
import { Button, ListRow, Touchable } from '../ui';
import { PlannedRowLayout } from './PlannedRowLayout';
import { ProductQuestion } from './ProductQuestion';
import { ProductSummary } from './ProductSummary';
import { QtyQuestion } from './QtyQuestion';
import type { ReviewRow } from './useReviewRows';

interface ListReviewRowProps {
  row: ReviewRow;
  onEdit: (change: ListLineEdit) => void;
  onChooseProduct: (productId: string) => void;
  onSearch: () => void;
}

export function ListReviewRow({ row, onEdit, onChooseProduct, onSearch }: ListReviewRowProps) {
  const { t } = useTranslation();
  const { line } = row.entry;
  const text = line.sourceText;
  const skipLine = () => onEdit({ isSkipped: true });
  const changeQty = (qty: number) => (qty === 0 ? skipLine() : onEdit({ qty }));

  if (row.state === 'needsProduct') {
    return <ProductQuestion line={line} onChoose={onChooseProduct} onSearch={onSearch} onSkip={skipLine} />;
  }
  if (row.state === 'needsQty') {
    return (
      <QtyQuestion
        line={line}
        product={row.product}
        onChoose={changeQty}
        onSearch={onSearch}
        onSkip={skipLine}
      />
    );
  }
  if (row.state === 'skipped') {
    const restoreButton = (
      <Button
        variant="link"
        size="small"
        label={t('quickOrder.review.restore')}
        aria-label={t('quickOrder.review.restoreLine', { text })}
        onPress={() => onEdit({ isSkipped: false })}
      />
    );
    return <ListRow title={t('quickOrder.quoted', { text })} trailing={restoreButton} />;
  }

  const { product, plan } = row;
  const summary = (
    <Touchable accessibilityHint={t('quickOrder.review.changeProduct')} onPress={onSearch}>
      <ProductSummary product={product} caption={t('quickOrder.quoted', { text })} price={plan} />
    </Touchable>
  );
  const control =
    plan.qty > 0 ? (
      <QuantityStepper
        product={product}
        qty={plan.qty}
        otherQty={plan.otherQty}
        onChange={changeQty}
        canRemove
      />
    ) : (
      <Button variant="secondary" size="small" label={t('quickOrder.review.skip')} onPress={skipLine} />
    );
  return (
    <PlannedRowLayout
      product={product}
      plan={plan}
      summary={summary}
      control={control}
      onChangeQty={changeQty}
    />
  );
}
