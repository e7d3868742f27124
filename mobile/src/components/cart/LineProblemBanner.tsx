import { getMaxOrderQty, roundUpToStep, type EvaluatedCartLine, type LineProblem } from '@petik/domain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useRemoveCartLines } from '../../hooks/useRemoveCartLines';
import { useSetCartQty } from '../../hooks/useSetCartQty';
import { useTranslation } from '../../i18n';
import { acceptCartPrices, useAppDispatch } from '../../store';
import { Banner } from '../ui';

type Props = { evaluatedLine: EvaluatedCartLine; problem: LineProblem };

/** Says what stops a line from being ordered, and offers the one tap that fixes it. */
export function LineProblemBanner({ evaluatedLine, problem }: Props) {
  const { line, product } = evaluatedLine;
  const { t, formatMoney, formatNumber, formatQty } = useTranslation();
  const dispatch = useAppDispatch();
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
  return (
    <Banner
      tone="danger"
      message={t(`cart.problem.${problem.kind}`, { qty: formatQty(limitQty, product.unit) })}
      action={{
        label: t('cart.changeQty', { qty: formatNumber(validQty) }),
        onPress: () => setCartQty(line.productId, validQty),
      }}
    />
  );
}
