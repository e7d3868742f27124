import {
  applyPackedLines,
  getRefundDueSen,
  type Order,
  type OrderLine,
  stockQtySchema,
  subtractQty,
  validatePackedQty,
} from '@petik/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { typedQtySchema } from '../staffCatalog/typedFieldSchemas';
import {
  AmountRow,
  Button,
  Column,
  FormTextField,
  Panel,
  Row,
  Screen,
  Text,
  useDiscardGuard,
  useForm,
} from '../ui';
import { getBuyerName } from './orderTexts';
import { SupplyBadges } from './SupplyBadges';
import type { OrderSupply } from './supplyCounts';
import { useStatusMove } from './useStatusMove';

const QTY_FIELD_WIDTH = 124;

function createPackedLineSchema(line: OrderLine) {
  return typedQtySchema.pipe(stockQtySchema).transform((packedQty, context) => {
    const problem = validatePackedQty(line, packedQty);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return { productId: line.productId, packedQty };
  });
}

/** The form has one text field per product ID, and its output is the move's `packedLines`. */
function createPackFormSchema({ lines }: Order) {
  return z
    .object(Object.fromEntries(lines.map((line) => [line.productId, createPackedLineSchema(line)])))
    .transform((packedLineByProductId) => Object.values(packedLineByProductId));
}

/** Starts each line at what the stock covers. */
function createInitialValues({ lines }: Order, supply: OrderSupply): Record<string, string> {
  return Object.fromEntries(
    lines.map(({ productId, qty }) => [
      productId,
      String(subtractQty(qty, supply?.[productId]?.shortQty ?? 0)),
    ]),
  );
}

export function PackOrderForm({ order, supply }: { order: Order; supply: OrderSupply }) {
  const { t, localizeText, formatQty, formatUnit, formatMoney } = useTranslation();
  const navigation = useAppNavigation();
  const schema = createPackFormSchema(order);
  const [hasEdits, setHasEdits] = useState(false);
  const { discardSheet, allowRemoval } = useDiscardGuard(hasEdits);

  const { submit, isSubmitting } = useStatusMove((isMoved) => {
    if (!isMoved) return;
    allowRemoval();
    navigation.goBack();
  });
  const form = useForm({
    initialValues: createInitialValues(order, supply),
    schema,
    messageByErrorCode: {
      aboveOrdered: t('staffOrders.pack.aboveOrdered'),
      notWhole: t('staffOrders.pack.notWhole'),
    },
    onSubmit: (packedLines) => submit(order, { toStatus: 'packed', packedLines }),
  });

  const packedLines = schema.safeParse(form.values).data;
  const packedOrder = packedLines && applyPackedLines(order, packedLines);
  const refundDueSen = packedOrder ? getRefundDueSen(packedOrder) : 0;

  return (
    <Screen
      title={t('staffOrders.pack.title')}
      subtitle={`${order.reference} · ${getBuyerName(order, t)}`}
      onBack={navigation.goBack}
      footer={
        <>
          <AmountRow
            isTotal
            label={t('staffOrders.pack.newTotal')}
            amount={packedOrder ? formatMoney(packedOrder.totalSen) : '–'}
          />
          {refundDueSen > 0 && (
            <AmountRow
              color="dangerText"
              label={t('staffOrders.refund.due')}
              amount={formatMoney(refundDueSen)}
            />
          )}
          <Button label={t('staffOrders.moveTo.packed')} isLoading={isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Panel gap="lg">
        <Text color="textSecondary">{t('staffOrders.pack.instruction')}</Text>
        {order.lines.map(({ productId, imageUrl, nameSnapshot, qty, unit }) => (
          <Row key={productId} gap="md" align="flex-start">
            <ProductThumbnail imageUrl={imageUrl} />
            <Column isFlexible gap="xxs">
              <Text variant="bodyBold">{localizeText(nameSnapshot)}</Text>
              <Text variant="caption" color="textSecondary">
                {t('staffOrders.pack.ordered', { qty: formatQty(qty, unit) })}
              </Text>
              <SupplyBadges supply={supply?.[productId]} unit={unit} />
            </Column>
            <FormTextField
              form={form}
              name={productId}
              label={t('staffOrders.pack.fieldLabel', { name: localizeText(nameSnapshot) })}
              isLabelHidden
              suffix={unit === 'g500' ? `× ${formatUnit(unit)}` : formatUnit(unit)}
              keyboardType={unit === 'kg' ? 'decimal-pad' : 'number-pad'}
              selectTextOnFocus
              onChangeText={() => setHasEdits(true)}
              style={styles.qtyField}
            />
          </Row>
        ))}
      </Panel>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ qtyField: { width: QTY_FIELD_WIDTH } });
