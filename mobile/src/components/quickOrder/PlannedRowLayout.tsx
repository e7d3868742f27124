import { getStockLevel, type PlannedRow, type Product } from '@petik/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { ThresholdHintBanner } from '../cart/ThresholdHintBanner';
import { Banner, Column, Row } from '../ui';
import { describeStockLimit } from './describeStockLimit';

const MIN_SUMMARY_WIDTH = 150;
const MIN_CONTROL_WIDTH = 124;

interface PlannedRowLayoutProps {
  product: Product;
  plan: PlannedRow;
  summary: ReactNode;
  control: ReactNode;
  onChangeQty: (qty: number) => void;
}

/** A product beside its quantity control, above its stock limit and threshold hint. */
export function PlannedRowLayout({ product, plan, summary, control, onChangeQty }: PlannedRowLayoutProps) {
  const translation = useTranslation();
  const { t, formatQty } = translation;
  const { hint } = plan;

  return (
    <Column gap="sm">
      <Row isWrapping justify="flex-end">
        <View style={styles.summary}>{summary}</View>
        <View style={styles.control}>{control}</View>
      </Row>
      {plan.isLimitedByStock && (
        <Banner
          tone={getStockLevel(product) === 'out' ? 'danger' : 'warning'}
          message={describeStockLimit(product, plan, translation)}
        />
      )}
      {plan.cartQty > 0 && (
        <Banner message={t('quickOrder.add.inCart', { qty: formatQty(plan.cartQty, product.unit) })} />
      )}
      {hint && (
        <ThresholdHintBanner
          hint={hint}
          unit={product.unit}
          lineTotalSen={plan.lineTotalSen}
          onApply={() => onChangeQty(hint.rowQty)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SUMMARY_WIDTH },
  control: { minWidth: MIN_CONTROL_WIDTH },
});
