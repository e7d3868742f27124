import {
  findReachedTier,
  getMaxOrderQty,
  roundUpToStep,
  type EvaluatedCartLine,
  type LineProblem,
} from '@petik/domain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useRemoveCartLines } from '../../hooks/useRemoveCartLines';
import { useSetCartQty } from '../../hooks/useSetCartQty';
import { useTranslation } from '../../i18n';
import { acceptCartPrices, useAppDispatch } from '../../store';
import { Banner } from '../ui';

type Props = { evaluatedLine: EvaluatedCartLine; problem: LineProblem };

/** Says what stops a line from being ordered, and offers the one tap that fixes it. */
export function LineProblemBanner({ evaluatedLine, problem }: Props) {
  const { line, product } = evaluatedLine;
  const { t, formatMoney, formatNumber, formatQty, formatUnitPrice } = useTranslation();
  const dispatch = useAppDispatch();
  const buyerTerms = useBuyerTerms(line.productId);
  const setCartQty = useSetCartQty();
  const removeCartLines = useRemoveCartLines();

  if (problem.kind === 'priceChanged') {
    const differenceSen = problem.currentPriceSen - problem.acceptedPriceSen;
    const isIncrease = differenceSen > 0;
    return (
      <Banner
        tone={isIncrease ? 'warning' : 'success'}
        icon={isIncrease ? TrendingUp : TrendingDown}
        message={t(isIncrease ? 'cart.price.increased' : 'cart.price.decreased', {
          amount: formatMoney(Math.abs(differenceSen)),
        })}
        action={{ label: t('cart.price.accept'), onPress: () => dispatch(acceptCartPrices([evaluatedLine])) }}
      />
    );
  }

  if (!product || problem.kind === 'unavailable' || problem.kind === 'soldOut') {
    return (
      <Banner
        tone="danger"
        message={t(product ? 'cart.problem.soldOut' : 'cart.problem.unavailable')}
        action={{ label: t('common.actions.remove'), onPress: () => removeCartLines([line.productId]) }}
      />
    );
  }

  const validQty = Math.min(roundUpToStep(line.qty, product.qtyStep), getMaxOrderQty(product));
  const limitQty = problem.kind === 'invalidQty' ? problem.qtyStep : problem.maxQty;
  const problemText = t(`cart.problem.${problem.kind}`, { qty: formatQty(limitQty, product.unit) });
  const { unitPriceSen } = findReachedTier({ product, qty: validQty, ...buyerTerms });
  // A quantity edit accepts the price of its tier, so a fix that drops a tier says so first.
  const texts =
    unitPriceSen > evaluatedLine.unitPriceSen
      ? {
          title: problemText,
          message: t('cart.problem.higherPrice', {
            qty: formatQty(validQty, product.unit),
            unitPrice: formatUnitPrice(unitPriceSen, product.unit),
          }),
        }
      : { message: problemText };

  return (
    <Banner
      tone="danger"
      {...texts}
      action={{
        label: t('cart.changeQty', { qty: formatNumber(validQty) }),
        onPress: () => setCartQty(line.productId, validQty),
      }}
    />
  );
}
