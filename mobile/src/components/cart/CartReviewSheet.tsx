import type { CartSummary, EvaluatedCartLine } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { selectCartTotalSen, selectIsOffline, useAppSelector } from '../../store';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { AmountRow, Button, Column, Row, Sheet, Text } from '../ui';
import { CartUnitPrice } from './CartUnitPrice';
import { LineProblemBanner } from './LineProblemBanner';

function ChangedLine({ evaluatedLine }: { evaluatedLine: EvaluatedCartLine }) {
  const { line, product, problems } = evaluatedLine;
  const { localizeText, formatQty } = useTranslation();
  const name = localizeText(product?.names ?? line.names);
  const blockingProblem = problems.find(({ kind }) => kind !== 'priceChanged');

  return (
    <Column role="group" aria-label={name} gap="sm">
      <Row gap="md">
        <ProductThumbnail imageUrl={product?.imageUrls[0]} />
        <Column isFlexible>
          <Text variant="bodyBold">{name}</Text>
          <CartUnitPrice evaluatedLine={evaluatedLine} />
        </Column>
        <Text color="textSecondary">{formatQty(line.qty, line.unit)}</Text>
      </Row>
      {blockingProblem && <LineProblemBanner evaluatedLine={evaluatedLine} problem={blockingProblem} />}
    </Column>
  );
}

type Props = { summary: CartSummary; isOpen: boolean; onClose(): void; onContinue(): void };

/** Gathers every changed line before Checkout, however far down a long cart it is. */
export function CartReviewSheet({ summary, isOpen, onClose, onContinue }: Props) {
  const { t, formatMoney } = useTranslation();
  const totalSen = useAppSelector(selectCartTotalSen);
  const isOffline = useAppSelector(selectIsOffline);
  const changedLines = summary.lines.filter(({ problems }) => problems.length > 0);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cart.review.title')}
      subtitle={changedLines.length > 0 ? t('cart.review.subtitle') : undefined}
      footer={
        <Button
          label={t(
            summary.priceChangedLines.length > 0
              ? 'cart.review.acceptAndContinue'
              : 'common.actions.continue',
          )}
          isDisabled={isOffline || summary.blockedLines.length > 0}
          onPress={onContinue}
        />
      }
    >
      {changedLines.map((evaluatedLine) => (
        <ChangedLine key={evaluatedLine.line.productId} evaluatedLine={evaluatedLine} />
      ))}
      <AmountRow isTotal label={t('common.total')} amount={formatMoney(totalSen)} />
    </Sheet>
  );
}
